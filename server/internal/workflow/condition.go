package workflow

import (
	"bytes"
	"encoding/json"
	"slices"

	"go.yaml.in/yaml/v4"
)

// Operator compares a field's value with a condition's value.
type Operator string

// The operators.
const (
	OperatorEq      Operator = "eq"
	OperatorNe      Operator = "ne"
	OperatorGt      Operator = "gt"
	OperatorGte     Operator = "gte"
	OperatorLt      Operator = "lt"
	OperatorLte     Operator = "lte"
	OperatorIn      Operator = "in"
	OperatorIsEmpty Operator = "isEmpty"
)

var operators = []Operator{
	OperatorEq, OperatorNe, OperatorGt, OperatorGte, OperatorLt, OperatorLte, OperatorIn, OperatorIsEmpty,
}

// Condition is a comparison of one field, or a conjunction (All) or disjunction (Any) of conditions.
type Condition struct {
	Field    string   `json:"field,omitempty"`
	Operator Operator `json:"operator,omitempty"`
	// Value has the JSON type of the field. It is an array for OperatorIn, and an optional boolean
	// for OperatorIsEmpty.
	Value json.RawMessage `json:"value,omitempty"`
	All   []*Condition    `json:"all,omitempty"`
	Any   []*Condition    `json:"any,omitempty"`

	position  position
	valueNode *yaml.Node
}

// Matches evaluates the condition. An empty field equals only false, and is neither greater nor
// less than any value.
func (c *Condition) Matches(values Values) bool {
	if len(c.All) > 0 {
		return !slices.ContainsFunc(c.All, func(operand *Condition) bool { return !operand.Matches(values) })
	}
	if len(c.Any) > 0 {
		return slices.ContainsFunc(c.Any, func(operand *Condition) bool { return operand.Matches(values) })
	}
	actual := values[c.Field]
	switch c.Operator {
	case OperatorIsEmpty:
		return isEmptyJSON(actual) == (string(c.Value) != "false")
	case OperatorEq:
		return isEqualValue(actual, c.Value)
	case OperatorNe:
		return !isEqualValue(actual, c.Value)
	case OperatorIn:
		candidates := DecodeValue[[]json.RawMessage](c.Value)
		return slices.ContainsFunc(candidates, func(candidate json.RawMessage) bool { return isEqualValue(actual, candidate) })
	default:
		return len(actual) > 0 && c.Operator.acceptsOrder(compareValues(actual, c.Value))
	}
}

func (o Operator) acceptsOrder(order int) bool {
	switch o {
	case OperatorGt:
		return order > 0
	case OperatorGte:
		return order >= 0
	case OperatorLt:
		return order < 0
	default:
		return order <= 0
	}
}

func isEqualValue(actual, expected json.RawMessage) bool {
	if len(actual) == 0 {
		return string(expected) == "false"
	}
	return compareValues(actual, expected) == 0
}

// compareValues orders numbers numerically and other canonical values bytewise, which orders dates.
func compareValues(a, b json.RawMessage) int {
	numberA, isNumberA := DecodeNumber(a)
	numberB, isNumberB := DecodeNumber(b)
	if isNumberA && isNumberB {
		return numberA.Cmp(numberB)
	}
	return bytes.Compare(a, b)
}

// listFieldKeys returns the keys of the fields that the condition reads. c may be nil.
func (c *Condition) listFieldKeys() []string {
	if c == nil {
		return nil
	}
	if c.Field != "" {
		return []string{c.Field}
	}
	var keys []string
	for _, operand := range slices.Concat(c.All, c.Any) {
		keys = append(keys, operand.listFieldKeys()...)
	}
	return keys
}
