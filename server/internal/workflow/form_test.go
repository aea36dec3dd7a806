package workflow

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBuildForm(t *testing.T) {
	definition := parseFixture(t, "site-claim.yaml")
	account, total := definition.FindField("account"), definition.FindField("total")
	tests := map[string]struct {
		stepID, group, values string
		expected              FormField
	}{
		"a computed field is read-only":                 {"claim", "staff", `{}`, FormField{Field: total, ReadOnly: true}},
		"a member edits a restricted field":             {"review", "finance", `{}`, FormField{Field: account}},
		"an initiator enters a restricted field":        {"claim", "staff", `{}`, FormField{Field: account, Required: true}},
		"a withheld stored value is not required again": {"claim", "staff", storedClaim, FormField{Field: account}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			form := definition.BuildForm(definition.FindStep(test.stepID), []string{test.group}, parseValues(t, test.values))

			assert.Contains(t, form, test.expected)
		})
	}
}

func TestBuildFormOmitsUnlistedAndRestrictedFields(t *testing.T) {
	definition := parseFixture(t, "site-claim.yaml")

	var keys []string
	for _, field := range definition.BuildForm(definition.FindStep("review"), []string{"managers"}, nil) {
		keys = append(keys, field.Key)
	}

	assert.Equal(t, []string{"subject", "colleague", "total", "photos"}, keys)
}

func TestFilterValuesAppliesViewGroups(t *testing.T) {
	definition := parseFixture(t, "site-claim.yaml")
	values := parseValues(t, storedClaim)

	assert.Contains(t, definition.FilterValues([]string{"finance"}, values), "account")
	assert.NotContains(t, definition.FilterValues([]string{"staff"}, values), "account")
}

func TestFilterFormValuesAddsOnlyWhatTheFormReads(t *testing.T) {
	definition := parseFixture(t, "site-claim.yaml")
	values := parseValues(t, storedClaim)
	values["assetTag"] = EncodeJSON("AS-000001")

	result := definition.FilterFormValues(definition.FindStep("review"), []string{"managers"}, values)

	assert.JSONEq(t, `{"subject":"Fuel","isShared":true,"colleague":"u1","items":[{"price":2}],"total":2}`, string(EncodeJSON(result)))
}
