package report

import (
	"encoding/json"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"countersign/internal/store"
)

// generateNumbers returns the extreme valid numbers, and seeded random ones of every magnitude.
func generateNumbers() []decimal.Decimal {
	const maxCoefficient = 999_999_999_999_999
	numbers := []decimal.Decimal{
		decimal.Zero, decimal.New(maxCoefficient, 0), decimal.New(-maxCoefficient, 0), decimal.New(1, -15), decimal.New(-1, -15),
	}
	random := rand.New(rand.NewPCG(1, 1))
	for range 2000 {
		coefficient := (random.Int64N(2*maxCoefficient) - maxCoefficient) >> random.IntN(50)
		numbers = append(numbers, decimal.New(coefficient, -random.Int32N(16)))
	}
	return numbers
}

func TestNumberSortKeysOrderLikeTheNumbers(t *testing.T) {
	numbers := generateNumbers()

	slices.SortFunc(numbers, func(a, b decimal.Decimal) int {
		return strings.Compare(encodeSortKey(json.Number(a.String())), encodeSortKey(json.Number(b.String())))
	})

	assert.True(t, slices.IsSortedFunc(numbers, decimal.Decimal.Cmp))
}

func TestSplitAmountsSumExactly(t *testing.T) {
	numbers := generateNumbers()

	var sums store.SplitAmount
	for _, number := range numbers {
		parts := splitAmount(number)
		sums.AmountHigh += parts.AmountHigh
		sums.AmountMiddle += parts.AmountMiddle
		sums.AmountLow += parts.AmountLow
	}

	assert.Equal(t, decimal.Sum(decimal.Zero, numbers...).String(), joinAmount(sums).String())
}
