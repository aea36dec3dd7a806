package workflow

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const storedClaim = `{"subject":"Fuel","isShared":true,"colleague":"u1","items":[{"price":2}],"total":2,"account":"NL01"}`

func applyToClaim(t *testing.T, stepID, group, submitted string) (Applied, FieldErrors) {
	t.Helper()
	definition := parseFixture(t, "site-claim.yaml")
	step := definition.FindStep(stepID)
	return definition.ApplyValues(Submission{
		Step: step, Path: step.Paths[0], Groups: []string{group},
		Stored: parseValues(t, storedClaim), Submitted: parseValues(t, submitted),
	})
}

func TestApplyValuesRecordsChanges(t *testing.T) {
	tests := map[string]struct{ stepID, group, submitted, expectedChanges string }{
		"an absent key keeps its value":       {"claim", "staff", `{}`, `null`},
		"a new value replaces the stored one": {"claim", "staff", `{"subject":"Toll"}`, `[{"key":"subject","previous":"Fuel","current":"Toll"}]`},
		"null clears a value": {
			"review", "finance", `{"account":null}`, `[{"key":"account","previous":"NL01"}]`,
		},
		"hiding a field clears it": {
			"claim", "staff", `{"isShared":false}`,
			`[{"key":"isShared","previous":true,"current":false},{"key":"colleague","previous":"u1"}]`,
		},
		"an equal value in another notation is no change": {"claim", "staff", `{"items":[{"price":2.00,"serial":""}]}`, `null`},
		"an unchanged read-only value is accepted":        {"review", "managers", `{"subject":"\u0046uel"}`, `null`},
		"a wrong total is ignored":                        {"claim", "staff", `{"total":900}`, `null`},
		"null for an unknown key is ignored":              {"claim", "staff", `{"removed":null}`, `null`},
		"null does not clear a value the user cannot see": {"claim", "staff", `{"account":null}`, `null`},
		"the start step writes a restricted field": {
			"claim", "staff", `{"account":"NL02"}`, `[{"key":"account","previous":"NL01","current":"NL02"}]`,
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			applied, fieldErrors := applyToClaim(t, test.stepID, test.group, test.submitted)

			require.Empty(t, fieldErrors)
			assert.JSONEq(t, test.expectedChanges, string(EncodeJSON(applied.Changes)))
		})
	}
}

func TestApplyValuesRejects(t *testing.T) {
	tests := map[string]struct {
		stepID, submitted string
		expected          FieldErrors
	}{
		"a changed read-only value":  {"review", `{"subject":"Toll"}`, FieldErrors{"subject": messageNotEditable}},
		"a cleared read-only value":  {"review", `{"subject":null}`, FieldErrors{"subject": messageNotEditable}},
		"a field outside the form":   {"review", `{"assetTag":"AS-000001"}`, FieldErrors{"assetTag": messageNotEditable}},
		"a guessed restricted value": {"review", `{"account":"NL01"}`, FieldErrors{"account": messageNotEditable}},
		"an unknown key":             {"claim", `{"colour":"red"}`, FieldErrors{"colour": messageUnknownField}},
		"a cleared required value":   {"claim", `{"subject":""}`, FieldErrors{"subject": messageRequired}},
		"invalid UTF-8":              {"claim", "{\"subject\":\"\xff\"}", FieldErrors{"subject": messageInvalidCharacter}},
		"an unknown column":          {"claim", `{"items":[{"x":1}]}`, FieldErrors{"items": "Row 1, x: " + messageUnknownField}},
		"an overlong scanned value":  {"claim", `{"assetTag":"` + strings.Repeat("1", 4097) + `"}`, FieldErrors{"assetTag": "Use at most 4096 characters"}},
		"too many rows":              {"claim", `{"items":[` + strings.Repeat("{},", 500) + `{}]}`, FieldErrors{"items": "Use at most 500 rows"}},
		"too many attachments":       {"claim", `{"photos":[` + strings.Repeat(`"a",`, 50) + `"a"]}`, FieldErrors{"photos": "Attach at most 50 files"}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, fieldErrors := applyToClaim(t, test.stepID, "staff", test.submitted)

			assert.Equal(t, test.expected, fieldErrors)
		})
	}
}

func TestApplyValuesRejectsHugeExponents(t *testing.T) {
	_, fieldErrors := applyToClaim(t, "claim", "staff", `{"items":[{"price":1e9999},{"price":1e999999999}]}`)

	assert.Equal(t, messageTooManyDigits, fieldErrors["items.0.price"])
	assert.Equal(t, messageInvalidNumber, fieldErrors["items.1.price"])
}

// FuzzApplyValues checks that accepted values are canonical: submitting them again changes nothing.
func FuzzApplyValues(f *testing.F) {
	f.Add(storedClaim)
	f.Add(`{"subject":"a\u2028<b>","account":"x","items":[{"price":-1e2,"receipt":["a"]},{}],"photos":[ ]}`)
	definition := parseFixture(f, "site-claim.yaml")
	f.Fuzz(func(t *testing.T, source string) {
		submission := Submission{Step: definition.GetStartStep(), Path: &Path{}}
		if json.Unmarshal([]byte(source), &submission.Submitted) != nil {
			return
		}
		first, fieldErrors := definition.ApplyValues(submission)
		if fieldErrors != nil {
			return
		}
		submission.Stored, submission.Submitted = first.Values, first.Values
		second, fieldErrors := definition.ApplyValues(submission)
		require.Empty(t, fieldErrors)
		assert.Empty(t, second.Changes)
	})
}
