package report

import (
	"github.com/shopspring/decimal"

	"countersign/internal/store"
)

// A valid number has at most 15 digits on either side of the decimal point. These are the powers of
// ten of the three parts of a store.SplitAmount, which cover ten digits each.
const (
	highExponent   = 5
	middleExponent = -5
	lowExponent    = -15
)

func splitAmount(amount decimal.Decimal) store.SplitAmount {
	high := amount.Shift(-highExponent).IntPart()
	remainder := amount.Sub(decimal.New(high, highExponent))
	middle := remainder.Shift(-middleExponent).IntPart()
	remainder = remainder.Sub(decimal.New(middle, middleExponent))
	return store.SplitAmount{AmountHigh: high, AmountMiddle: middle, AmountLow: remainder.Shift(-lowExponent).IntPart()}
}

func joinAmount(parts store.SplitAmount) decimal.Decimal {
	return decimal.Sum(
		decimal.New(parts.AmountHigh, highExponent),
		decimal.New(parts.AmountMiddle, middleExponent),
		decimal.New(parts.AmountLow, lowExponent),
	)
}
