package user_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"countersign/internal/auth"
	"countersign/internal/engine"
	"countersign/internal/store/storetest"
	"countersign/internal/user"
)

func newService(t testing.TB) *user.Service {
	t.Helper()
	database := storetest.Open(t)
	return &user.Service{
		Store: database,
		Auth:  auth.NewService(auth.Options{Store: database, SigningKey: []byte("test key"), Now: time.Now, PasswordCost: bcrypt.MinCost}),
		Tasks: engine.New(engine.Options{Store: database, Now: time.Now}),
		Now:   time.Now,
	}
}

// newServiceWithUsers holds the users of cleanList: Zoë, and her manager Mira.
func newServiceWithUsers(t *testing.T) *user.Service {
	t.Helper()
	users := newService(t)
	_, err := importText(t, users, cleanList)
	require.NoError(t, err)
	return users
}

// describeUsers returns "email|name|groups|manager|status" for each user.
func describeUsers(t *testing.T, users *user.Service) (lines []string) {
	t.Helper()
	accounts, err := users.List(t.Context())
	require.NoError(t, err)
	for _, account := range accounts {
		fields := []string{account.Email, account.DisplayName, strings.Join(account.Groups, ","), account.ManagerEmail, string(account.GetStatus())}
		lines = append(lines, strings.Join(fields, "|"))
	}
	return lines
}

func TestAddNormalizesTheProfile(t *testing.T) {
	users := newServiceWithUsers(t)
	profile := user.Profile{Email: " Ben@Example.com", DisplayName: "Ben  Carter ", Groups: []string{"staff", " staff"}, ManagerEmail: "MIRA@example.com"}

	_, err := users.Add(t.Context(), profile, "a long password")

	require.NoError(t, err)
	assert.Contains(t, describeUsers(t, users), "ben@example.com|Ben Carter|staff|mira@example.com|active")
}

func TestAddRefusesInvalidInput(t *testing.T) {
	users := newServiceWithUsers(t)

	for expectedError, testCase := range map[string]struct {
		profile  user.Profile
		password string
	}{
		"already exists":          {profile: user.Profile{Email: "ZOE@example.com", DisplayName: "Zoe"}},
		"is not an email address": {profile: user.Profile{Email: "ben", DisplayName: "Ben"}},
		"limit of 200 characters": {profile: user.Profile{Email: "ben@example.com", DisplayName: strings.Repeat("B", 201)}},
		"manager: no user":        {profile: user.Profile{Email: "ben@example.com", DisplayName: "Ben", ManagerEmail: "nobody@example.com"}},
		"at least 8 characters":   {profile: user.Profile{Email: "ben@example.com", DisplayName: "Ben"}, password: "short"},
	} {
		_, err := users.Add(t.Context(), testCase.profile, testCase.password)

		assert.ErrorContains(t, err, expectedError)
	}
	assert.Len(t, describeUsers(t, users), 2)
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	for expected, changes := range map[string]user.Changes{
		"zoe@example.com|Zoe|finance,staff|mira@example.com|pending":            {DisplayName: new("Zoe")},
		"zoe@example.com|Łukasik, Zoë||mira@example.com|pending":                {Groups: &[]string{}},
		"zoe@example.com|Łukasik, Zoë|finance,staff||pending":                   {ManagerEmail: new("")},
		"zoe.l@example.com|Łukasik, Zoë|finance,staff|mira@example.com|pending": {Email: new("Zoe.L@example.com")},
	} {
		users := newServiceWithUsers(t)

		_, err := users.Update(t.Context(), "zoe@example.com", changes)

		require.NoError(t, err)
		assert.Contains(t, describeUsers(t, users), expected)
	}
}

func TestUpdateRefusesInvalidChanges(t *testing.T) {
	users := newServiceWithUsers(t)

	for expectedError, changes := range map[string]user.Changes{
		"manager zoe@example.com would create a manager cycle":  {ManagerEmail: new("zoe@example.com")},
		"manager mira@example.com would create a manager cycle": {ManagerEmail: new("mira@example.com")},
		"a user with the email zoe@example.com already exists":  {Email: new("zoe@example.com")},
	} {
		_, err := users.Update(t.Context(), "mira@example.com", changes)

		assert.EqualError(t, err, expectedError)
	}
}

func TestInviteIssuesNoLinkIfOneUserIsDisabled(t *testing.T) {
	users := newServiceWithUsers(t)
	_, err := users.Disable(t.Context(), "zoe@example.com")
	require.NoError(t, err)

	_, err = users.Invite(t.Context(), []string{"mira@example.com", "zoe@example.com"})

	assert.ErrorContains(t, err, "zoe@example.com is disabled")
	pendingIDs, err := users.Store.Read(t.Context()).ListPendingPasswordLinkIDs(true, users.Now(), 10)
	require.NoError(t, err)
	assert.Empty(t, pendingIDs)
}
