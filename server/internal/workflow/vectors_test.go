package workflow

import (
	"encoding/json"
	"fmt"
	"maps"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// vectorField is a field as the API sends it, without its label.
type vectorField map[string]json.RawMessage

// fieldVectors is the file that the app's src/lib/fields runs too.
type fieldVectors struct {
	Values []struct {
		Field vectorField
		Cases []struct {
			Value json.RawMessage
			Error string
		}
	}
	Patterns []struct {
		Pattern               string
		Matching, NotMatching []string
	}
	Conditions struct {
		Fields []vectorField
		Cases  []struct {
			Condition             json.RawMessage
			Matching, NotMatching []Values
		}
	}
	Forms []struct {
		Fields []vectorField
		Cases  []struct {
			Name               string
			Values             Values
			RequiresValidation *bool
			ExpectedValues     json.RawMessage
			ExpectedErrors     FieldErrors
		}
	}
}

func readVectors(t *testing.T) fieldVectors {
	t.Helper()
	source, err := os.ReadFile("../../../testdata/field-vectors.json")
	require.NoError(t, err)
	var vectors fieldVectors
	require.NoError(t, json.Unmarshal(source, &vectors))
	return vectors
}

func labelFields(fields []vectorField) []vectorField {
	labelled := make([]vectorField, len(fields))
	for index, field := range fields {
		labelled[index] = maps.Clone(field)
		labelled[index]["label"] = field["key"]
		if columns, ok := field["columns"]; ok {
			labelled[index]["columns"] = EncodeJSON(labelFields(DecodeValue[[]vectorField](columns)))
		}
	}
	return labelled
}

// buildVectorDefinition parses a one-step workflow whose form has the given fields.
func buildVectorDefinition(t *testing.T, fields []vectorField) *Definition {
	t.Helper()
	fields = labelFields(fields)
	modes := map[string]FieldMode{}
	for _, field := range fields {
		mode := ModeEditable
		if DecodeValue[bool](field["required"]) {
			mode = ModeRequired
		}
		modes[DecodeValue[string](field["key"])] = mode
		delete(field, "required")
	}
	return parseSource(t, fmt.Sprintf(`{
		id: vectors, name: Vectors, signaturePrefix: V, startGroups: [staff], ownerGroup: staff, fields: %s,
		steps: [{id: start, name: Start, fields: %s, paths: [{id: end, name: End, endStatus: Completed}]}]}`,
		EncodeJSON(fields), EncodeJSON(modes)))
}

func applyStartValues(definition *Definition, values Values, requiresValidation bool) (Applied, FieldErrors) {
	path := &Path{RequiresValidation: requiresValidation}
	return definition.ApplyValues(Submission{Step: definition.GetStartStep(), Path: path, Submitted: values})
}

func TestValueVectors(t *testing.T) {
	for _, vector := range readVectors(t).Values {
		vector.Field["key"] = EncodeJSON("value")
		definition := buildVectorDefinition(t, []vectorField{vector.Field})
		for _, test := range vector.Cases {
			_, fieldErrors := applyStartValues(definition, Values{"value": test.Value}, true)
			assert.Equal(t, test.Error, fieldErrors["value"], "field %s, value %s", vector.Field, test.Value)
		}
	}
}

func TestPatternVectors(t *testing.T) {
	for _, vector := range readVectors(t).Patterns {
		pattern, err := compilePattern(vector.Pattern)
		require.NoError(t, err, vector.Pattern)
		for _, text := range vector.Matching {
			assert.Regexp(t, pattern, text)
		}
		for _, text := range vector.NotMatching {
			assert.NotRegexp(t, pattern, text)
		}
	}
}

func TestConditionVectors(t *testing.T) {
	vectors := readVectors(t).Conditions
	for _, vector := range vectors.Cases {
		dependent := vectorField{"key": EncodeJSON("dependent"), "type": EncodeJSON("text"), "visibleWhen": vector.Condition}
		definition := buildVectorDefinition(t, append([]vectorField{dependent}, vectors.Fields...))
		matchesValues := func(values Values) bool {
			applied, fieldErrors := applyStartValues(definition, values, true)
			require.Empty(t, fieldErrors)
			return definition.FindField("dependent").VisibleWhen.Matches(applied.Values)
		}
		for _, values := range vector.Matching {
			assert.True(t, matchesValues(values), "condition %s, values %s", vector.Condition, values)
		}
		for _, values := range vector.NotMatching {
			assert.False(t, matchesValues(values), "condition %s, values %s", vector.Condition, values)
		}
	}
}

func TestFormVectors(t *testing.T) {
	for _, vector := range readVectors(t).Forms {
		definition := buildVectorDefinition(t, vector.Fields)
		for _, test := range vector.Cases {
			t.Run(test.Name, func(t *testing.T) {
				requiresValidation := test.RequiresValidation == nil || *test.RequiresValidation

				applied, fieldErrors := applyStartValues(definition, test.Values, requiresValidation)

				assert.Equal(t, test.ExpectedErrors, fieldErrors)
				if test.ExpectedValues != nil {
					assert.JSONEq(t, string(test.ExpectedValues), string(EncodeJSON(applied.Values)))
				}
			})
		}
	}
}
