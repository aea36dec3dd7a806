// Package demo holds the development server's fictional organizations and seeds their databases.
package demo

// Password is the password of every demo user.
const Password = "countersign-dev"

// Organization is one demo server. Slug is its base path and the directory of its workflow files.
type Organization struct {
	Slug  string
	Name  string
	Users []User

	listScenarios func(*seeder) []scenario
}

// User is a test login. ManagerEmail is empty or names a user listed earlier.
type User struct {
	Email        string
	DisplayName  string
	Groups       []string
	ManagerEmail string
	// Role describes the login in the development server's start-up output.
	Role string
}

const (
	harborJonas = "jonas@harbor.example"
	harborMira  = "mira@harbor.example"
	harborTomas = "tomas@harbor.example"
	harborAmara = "amara@harbor.example"
	harborLuis  = "luis@harbor.example"
	harborZoe   = "zoe@harbor.example"
	harborPriya = "priya@harbor.example"
	harborBen   = "ben@harbor.example"
	harborHanna = "hanna@harbor.example"
	harborOmar  = "omar@harbor.example"

	northfieldElena = "elena@northfield.example"
	northfieldMira  = "mira@northfield.example"
	northfieldSam   = "sam@northfield.example"
	northfieldYuki  = "yuki@northfield.example"
	northfieldNoah  = "noah@northfield.example"
)

// Organizations lists the demo servers.
var Organizations = []Organization{
	{Slug: "harbor", Name: "Harbor Logistics", listScenarios: listHarborScenarios, Users: []User{
		{harborJonas, "Jonas Weber", []string{"staff", "managers"}, "", "Mira's manager"},
		{harborMira, "Mira Okafor", []string{"staff", "managers"}, harborJonas, "warehouse manager, the fullest Inbox"},
		{harborTomas, "Tomas Lind", []string{"staff", "warehouse"}, harborMira, "warehouse, reports to Mira"},
		{harborAmara, "Amara Diallo", []string{"staff", "warehouse"}, harborMira, "warehouse, reports to Mira"},
		{harborLuis, "Luís Ferreira", []string{"staff", "maintenance"}, harborMira, "maintenance"},
		{harborZoe, "Zoë Łukasik", []string{"staff", "finance"}, harborJonas, "finance, stands in for Ben"},
		{harborPriya, "Priya Raman", []string{"staff", "finance"}, harborJonas, "finance"},
		{harborBen, "Ben Carter", []string{"staff", "purchasing"}, harborJonas, "purchasing"},
		{harborHanna, "Hanna Visser", []string{"staff", "hr"}, harborJonas, "HR"},
		{harborOmar, "Omar Haddad", []string{"staff", "safety"}, harborJonas, "safety"},
	}},
	{Slug: "northfield", Name: "Northfield Clinics", listScenarios: listNorthfieldScenarios, Users: []User{
		{northfieldElena, "Elena Rossi", []string{"staff", "leads"}, "", "Mira's manager"},
		{northfieldMira, "Mira Okafor", []string{"staff", "leads"}, northfieldElena, "clinic lead"},
		{northfieldSam, "Sam Adeyemi", []string{"staff"}, northfieldMira, "nurse, reports to Mira"},
		{northfieldYuki, "Yuki Tanaka", []string{"staff", "stores"}, northfieldMira, "stores"},
		{northfieldNoah, "Noah Berg", []string{"staff", "it"}, northfieldElena, "IT"},
	}},
}
