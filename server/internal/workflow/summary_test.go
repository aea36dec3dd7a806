package workflow

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatTitle(t *testing.T) {
	definition := parseFixture(t, "site-claim.yaml")
	tests := map[string]struct{ values, expected string }{
		"markup stays text":                      {`{"subject":"<b>=1+1</b>"}`, "<b>=1+1</b>"},
		"an empty value gives the name":          {`{}`, "Site claim"},
		"a long value is cut on a rune boundary": {`{"subject":"` + strings.Repeat("é", 300) + `"}`, strings.Repeat("é", 199) + "…"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, definition.FormatTitle(parseValues(t, test.values)))
		})
	}
}

func TestBuildSearchTextIncludesCellsAndOmitsRestrictedValues(t *testing.T) {
	values := parseValues(t, `{"subject":"Fuel","assetTag":"A1","items":[{"serial":"B2"},{"serial":"A1"}],"account":"NL01"}`)

	assert.Equal(t, "Fuel\nA1\nB2", parseFixture(t, "site-claim.yaml").BuildSearchText(values))
}

func TestListReferences(t *testing.T) {
	definition := parseFixture(t, "site-claim.yaml")
	values := parseValues(t, `{"colleague":"u1","items":[{"receipt":["a"]}],"photos":["b"]}`)

	assert.Equal(t, []Reference{{"items", "a"}, {"photos", "b"}}, definition.ListReferences(FieldAttachment, values))
	assert.Equal(t, []Reference{{"colleague", "u1"}}, definition.ListReferences(FieldPerson, values))
}
