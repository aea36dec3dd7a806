package workflow

import (
	"encoding/json"
	"strings"

	"github.com/shopspring/decimal"
)

// computeValue returns a computed field's value from its sibling values, and a message when the
// result is outside the field's limits. A product with an empty factor and a sum over no rows are empty.
func (f *Field) computeValue(siblings Values) (json.RawMessage, string) {
	calculate := f.calculateProduct
	if f.Sum != "" {
		calculate = f.calculateSum
	}
	number, ok := calculate(siblings)
	if !ok {
		return nil, ""
	}
	number = f.roundNumber(number)
	if hasTooManyDigits(number) {
		return nil, messageTooManyDigits
	}
	return json.RawMessage(number.String()), f.checkNumber(number)
}

func (f *Field) calculateProduct(siblings Values) (decimal.Decimal, bool) {
	product := decimal.NewFromInt(1)
	for _, key := range f.Product {
		factor, ok := DecodeNumber(siblings[key])
		if !ok {
			return decimal.Zero, false
		}
		product = product.Mul(factor)
	}
	return product, true
}

func (f *Field) calculateSum(siblings Values) (decimal.Decimal, bool) {
	tableKey, columnKey := f.splitSum()
	rows := DecodeValue[[]Values](siblings[tableKey])
	sum := decimal.Zero
	for _, row := range rows {
		if term, ok := DecodeNumber(row[columnKey]); ok {
			sum = sum.Add(term)
		}
	}
	return sum, len(rows) > 0
}

func (f *Field) splitSum() (tableKey, columnKey string) {
	tableKey, columnKey, _ = strings.Cut(f.Sum, ".")
	return tableKey, columnKey
}

// listOperandKeys returns the keys of the sibling fields that a computed field is calculated from.
func (f *Field) listOperandKeys() []string {
	if f.Sum == "" {
		return f.Product
	}
	tableKey, _ := f.splitSum()
	return []string{tableKey}
}

// listDependencyKeys returns the keys of the sibling fields that determine the field's value or visibility.
func (f *Field) listDependencyKeys() []string {
	return append(f.VisibleWhen.listFieldKeys(), f.listOperandKeys()...)
}
