package workflow

import (
	"bytes"
	"encoding/json"
	"fmt"
	"time"

	"github.com/shopspring/decimal"
)

// Values maps field keys to JSON values. Values returned by ApplyValues are canonical and have no
// entry for an empty field.
type Values = map[string]json.RawMessage

// Location is the value of a location field.
type Location struct {
	Lat        float64   `json:"lat"`
	Lon        float64   `json:"lon"`
	AccuracyM  float64   `json:"accuracyM"`
	CapturedAt time.Time `json:"capturedAt"`
}

// EncodeJSON marshals a value whose type cannot fail to marshal. It leaves <, > and & unescaped,
// so a stored value keeps the canonical bytes by which the next submission is compared with it.
func EncodeJSON(value any) json.RawMessage {
	var buffer bytes.Buffer
	encoder := json.NewEncoder(&buffer)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(value); err != nil {
		panic(fmt.Sprintf("encode %T as JSON: %v", value, err))
	}
	return bytes.TrimSuffix(buffer.Bytes(), []byte("\n"))
}

// DecodeValue returns a stored value as T, or the zero T when it is absent or has another type.
func DecodeValue[T any](value json.RawMessage) T {
	var result T
	if len(value) > 0 && json.Unmarshal(value, &result) != nil {
		return *new(T)
	}
	return result
}

// DecodeNumber returns a stored number exactly. ok is false when value is absent or not a number.
func DecodeNumber(value json.RawMessage) (number decimal.Decimal, ok bool) {
	if len(value) == 0 {
		return decimal.Zero, false
	}
	number, err := decimal.NewFromString(string(value))
	return number, err == nil
}

// setValue stores value under key, or deletes key when value is empty.
func setValue(values Values, key string, value json.RawMessage) {
	if len(value) == 0 {
		delete(values, key)
		return
	}
	values[key] = value
}

// visitValues calls visit for each non-empty value of fields. For a table it visits the cells,
// with the table as topLevelField.
func visitValues(fields []*Field, values Values, visit func(topLevelField, field *Field, value json.RawMessage)) {
	for _, field := range fields {
		value, ok := values[field.Key]
		if !ok {
			continue
		}
		if field.Type != FieldTable {
			visit(field, field, value)
			continue
		}
		for _, row := range DecodeValue[[]Values](value) {
			visitValues(field.Columns, row, func(_, column *Field, cell json.RawMessage) { visit(field, column, cell) })
		}
	}
}
