package report

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"countersign/internal/store"
)

// validNumbers generates numbers of at most 15 digits.
var validNumbers = rapid.Custom(func(t *rapid.T) decimal.Decimal {
	const maxCoefficient = 999_999_999_999_999
	return decimal.New(rapid.Int64Range(-maxCoefficient, maxCoefficient).Draw(t, "coefficient"), rapid.Int32Range(-15, 0).Draw(t, "exponent"))
})

func TestNumberSortKeysOrderLikeTheNumbers(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		a, b := validNumbers.Draw(t, "a"), validNumbers.Draw(t, "b")

		keyOrder := strings.Compare(encodeSortKey(json.Number(a.String())), encodeSortKey(json.Number(b.String())))

		assert.Equal(t, a.Cmp(b), keyOrder)
	})
}

func TestSplitAmountsSumExactly(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var sums store.SplitAmount
		expected := decimal.Zero
		for _, amount := range rapid.SliceOf(validNumbers).Draw(t, "amounts") {
			parts := splitAmount(amount)
			sums.AmountHigh += parts.AmountHigh
			sums.AmountMiddle += parts.AmountMiddle
			sums.AmountLow += parts.AmountLow
			expected = expected.Add(amount)
		}

		assert.Equal(t, expected.String(), joinAmount(sums).String())
	})
}
