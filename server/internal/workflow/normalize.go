package workflow

import (
	"bytes"
	"encoding/json"
	"fmt"
	"math"
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/shopspring/decimal"
)

// Messages shown at a field. The app's src/lib/fields has the same texts, and
// testdata/field-vectors.json checks both.
const (
	messageRequired          = "This field is required"
	messageNotEditable       = "This field cannot be changed at this step"
	messageUnknownField      = "This field is not part of the form"
	messageInvalidText       = "Enter text"
	messageInvalidCharacter  = "This contains a character that cannot be saved"
	messageTextMismatch      = "This is not in the expected format"
	messageScanMismatch      = "Code does not match this field"
	messageInvalidNumber     = "Enter a valid number"
	messageTooManyDigits     = "Use at most 15 digits"
	messageNotInteger        = "Enter a whole number"
	messageInvalidDate       = "Enter a valid date"
	messageInvalidChoice     = "Choose one of the options"
	messageInvalidBoolean    = "Choose yes or no"
	messageInvalidPerson     = "Choose a person"
	messageInvalidLocation   = "Record the location again"
	messageInvalidAttachment = "Attach the files again"
	messageInvalidTable      = "Enter the rows again"
)

const (
	maxIDLength = 64
	// maxNumberLength and maxNumberExponent reject input such as 1e9999 before any arithmetic.
	maxNumberLength   = 64
	maxNumberExponent = 64
)

// normalizeValue checks a submitted value of any type but table against the field's type and
// limits. It returns the canonical JSON, which is nil for an empty value, or a message.
func (f *Field) normalizeValue(value json.RawMessage) (canonical json.RawMessage, message string) {
	if isEmptyJSON(value) {
		return nil, ""
	}
	switch f.Type {
	case FieldText, FieldScan:
		return normalizeString(value, messageInvalidText, f.checkText)
	case FieldChoice:
		return normalizeString(value, messageInvalidChoice, f.checkChoice)
	case FieldDate:
		return normalizeString(value, messageInvalidDate, checkDate)
	case FieldPerson:
		return normalizeString(value, messageInvalidPerson, checkPerson)
	case FieldNumber:
		return f.normalizeNumber(value)
	case FieldBoolean:
		return normalizeBoolean(value)
	case FieldLocation:
		return normalizeLocation(value)
	case FieldAttachment:
		return normalizeAttachments(value)
	default:
		panic(fmt.Sprintf("normalizeValue called for field %q of type %q", f.Key, f.Type))
	}
}

// isEmptyJSON reports whether value is absent, null, a blank string or an empty array.
func isEmptyJSON(value json.RawMessage) bool {
	value = bytes.TrimSpace(value)
	if len(value) == 0 {
		return true
	}
	switch value[0] {
	case '"':
		return strings.TrimFunc(DecodeValue[string](value), isWhitespace) == ""
	case '[':
		return bytes.HasPrefix(bytes.TrimSpace(value[1:]), []byte("]"))
	default:
		return string(value) == "null"
	}
}

// isWhitespace matches the characters that JavaScript's String.prototype.trim removes.
func isWhitespace(character rune) bool {
	return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
}

func normalizeString(value json.RawMessage, typeMessage string, check func(string) string) (json.RawMessage, string) {
	var text string
	if json.Unmarshal(value, &text) != nil {
		return nil, typeMessage
	}
	if !utf8.Valid(value) || strings.ContainsRune(text, 0) {
		return nil, messageInvalidCharacter
	}
	if message := check(text); message != "" {
		return nil, message
	}
	return EncodeJSON(text), ""
}

func (f *Field) checkText(text string) string {
	maxLength, mismatchMessage := maxTextLength, messageTextMismatch
	if f.Type == FieldScan {
		maxLength, mismatchMessage = MaxScanLength, messageScanMismatch
	}
	if f.MaxLength != nil {
		maxLength = min(maxLength, *f.MaxLength)
	}
	if utf8.RuneCountInString(text) > maxLength {
		return "Use at most " + formatCount(maxLength, "character")
	}
	if f.compiledPattern != nil && !f.compiledPattern.MatchString(text) {
		return mismatchMessage
	}
	return ""
}

func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}

func (f *Field) checkChoice(text string) string {
	if !slices.Contains(f.Options, text) {
		return messageInvalidChoice
	}
	return ""
}

func checkDate(text string) string {
	if _, err := time.Parse(time.DateOnly, text); err != nil {
		return messageInvalidDate
	}
	return ""
}

func checkPerson(id string) string {
	if len(id) > maxIDLength {
		return messageInvalidPerson
	}
	return ""
}

func parseNumber(text string) (number decimal.Decimal, message string) {
	if len(text) > maxNumberLength {
		return decimal.Zero, messageInvalidNumber
	}
	number, err := decimal.NewFromString(text)
	if err != nil {
		return decimal.Zero, messageInvalidNumber
	}
	if number.Exponent() > maxNumberExponent || number.Exponent() < -maxNumberExponent || hasTooManyDigits(number) {
		return decimal.Zero, messageTooManyDigits
	}
	return number, ""
}

// hasTooManyDigits counts the digits of the plain notation, without the zero before a leading point.
func hasTooManyDigits(number decimal.Decimal) bool {
	integerPart, fractionPart, _ := strings.Cut(number.Abs().String(), ".")
	return len(strings.TrimPrefix(integerPart, "0"))+len(fractionPart) > MaxSignificantDigits
}

func (f *Field) normalizeNumber(value json.RawMessage) (json.RawMessage, string) {
	number, message := parseNumber(string(bytes.TrimSpace(value)))
	if message == "" {
		message = f.checkNumber(number)
	}
	if message != "" {
		return nil, message
	}
	return json.RawMessage(number.String()), ""
}

func (f *Field) checkNumber(number decimal.Decimal) string {
	switch {
	case hasTooManyDigits(number):
		return messageTooManyDigits
	case !f.roundNumber(number).Equal(number):
		if *f.DecimalPlaces == 0 {
			return messageNotInteger
		}
		return "Use at most " + formatCount(*f.DecimalPlaces, "decimal place")
	case f.Min != nil && number.LessThan(*f.Min):
		return fmt.Sprintf("Enter %s or more", f.Min)
	case f.Max != nil && number.GreaterThan(*f.Max):
		return fmt.Sprintf("Enter %s or less", f.Max)
	default:
		return ""
	}
}

// roundNumber rounds half away from zero to the field's decimalPlaces, if it has any.
func (f *Field) roundNumber(number decimal.Decimal) decimal.Decimal {
	if f.DecimalPlaces == nil {
		return number
	}
	return number.Round(int32(*f.DecimalPlaces))
}

func normalizeBoolean(value json.RawMessage) (json.RawMessage, string) {
	var isTrue bool
	if json.Unmarshal(value, &isTrue) != nil {
		return nil, messageInvalidBoolean
	}
	return EncodeJSON(isTrue), ""
}

func normalizeLocation(value json.RawMessage) (json.RawMessage, string) {
	// A member that the JSON omits keeps its out-of-range initial value.
	location := Location{Lat: math.Inf(1), Lon: math.Inf(1), AccuracyM: -1}
	if json.Unmarshal(value, &location) != nil {
		return nil, messageInvalidLocation
	}
	location.CapturedAt = location.CapturedAt.UTC()
	isValidTime := location.CapturedAt.Year() >= 1970 && location.CapturedAt.Year() <= 9999
	if math.Abs(location.Lat) > 90 || math.Abs(location.Lon) > 180 || location.AccuracyM < 0 || !isValidTime {
		return nil, messageInvalidLocation
	}
	return EncodeJSON(location), ""
}

func normalizeAttachments(value json.RawMessage) (json.RawMessage, string) {
	var ids []string
	if json.Unmarshal(value, &ids) != nil {
		return nil, messageInvalidAttachment
	}
	if len(ids) > MaxAttachments {
		return nil, fmt.Sprintf("Attach at most %d files", MaxAttachments)
	}
	for index, id := range ids {
		if id == "" || len(id) > maxIDLength || strings.ContainsRune(id, 0) || slices.Contains(ids[:index], id) {
			return nil, messageInvalidAttachment
		}
	}
	return EncodeJSON(ids), ""
}
