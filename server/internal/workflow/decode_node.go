package workflow

import (
	"maps"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
	"go.yaml.in/yaml/v4"
)

// decoder converts YAML nodes to definition types. It reads scalars as written, so `007` and `No`
// stay strings, and it records the line of every key for the validator.
type decoder struct{ *errorCollector }

// valueDecoder decodes node, the value of key, into the target that it was created for.
type valueDecoder func(key string, node *yaml.Node)

// properties maps the permitted keys of a mapping to their decoders.
type properties map[string]valueDecoder

// stringFormat restricts a scalar to a pattern.
type stringFormat struct {
	pattern     *regexp.Regexp
	description string
}

func resolveAlias(node *yaml.Node) *yaml.Node {
	if node.Kind == yaml.AliasNode {
		return node.Alias
	}
	return node
}

func isNullNode(node *yaml.Node) bool {
	return node.Kind == yaml.ScalarNode && node.ShortTag() == "!!null"
}

// decodeEntries calls decodeEntry for each entry of a mapping, and rejects duplicate keys.
func (d decoder) decodeEntries(name string, node *yaml.Node, decodeEntry func(key, value *yaml.Node)) position {
	result := position{line: node.Line, keyLines: map[string]int{}}
	if node.Kind != yaml.MappingNode {
		d.addError(node.Line, "%s must be a mapping of keys to values", name)
		return result
	}
	for index := 0; index < len(node.Content); index += 2 {
		key := resolveAlias(node.Content[index])
		if firstLine, ok := result.keyLines[key.Value]; ok {
			d.addError(key.Line, "duplicate key %q, first defined on line %d", key.Value, firstLine)
			continue
		}
		result.keyLines[key.Value] = key.Line
		decodeEntry(key, resolveAlias(node.Content[index+1]))
	}
	return result
}

func (d decoder) decodeMapping(name string, node *yaml.Node, decoders properties, requiredKeys ...string) position {
	result := d.decodeEntries(name, node, func(key, value *yaml.Node) {
		if decodeValue, ok := decoders[key.Value]; ok {
			decodeValue(key.Value, value)
			return
		}
		d.addError(key.Line, "unknown key %q in %s; expected one of: %s",
			key.Value, name, strings.Join(slices.Sorted(maps.Keys(decoders)), ", "))
	})
	for _, key := range requiredKeys {
		if node.Kind == yaml.MappingNode && !result.hasKey(key) {
			d.addError(node.Line, "missing key %q in %s", key, name)
		}
	}
	return result
}

// readScalar returns the text of a non-blank scalar.
func (d decoder) readScalar(key string, node *yaml.Node) (string, bool) {
	switch {
	case node.Kind != yaml.ScalarNode:
		d.addError(node.Line, "%s must be a single value, not a list or mapping", key)
	case strings.TrimSpace(node.Value) == "":
		d.addError(node.Line, "%s must not be empty", key)
	case strings.ContainsRune(node.Value, 0):
		d.addError(node.Line, "%s must not contain a NUL character", key)
	default:
		return node.Value, true
	}
	return "", false
}

func (d decoder) bindString(target *string) valueDecoder {
	return func(key string, node *yaml.Node) { *target, _ = d.readScalar(key, node) }
}

func (d decoder) bindOptionalString(target *string) valueDecoder {
	return func(key string, node *yaml.Node) {
		if node.Kind != yaml.ScalarNode || node.Value != "" {
			*target, _ = d.readScalar(key, node)
		}
	}
}

func (d decoder) bindFormattedString(target *string, format stringFormat) valueDecoder {
	return func(key string, node *yaml.Node) {
		text, ok := d.readScalar(key, node)
		if ok && !format.pattern.MatchString(text) {
			d.addError(node.Line, "%s %q must be %s", key, text, format.description)
		}
		*target = text
	}
}

func parseBoolean(text string) (value, ok bool) {
	value = strings.EqualFold(text, "true")
	return value, value || strings.EqualFold(text, "false")
}

func (d decoder) bindBoolean(target *bool) valueDecoder {
	return func(key string, node *yaml.Node) {
		text, ok := d.readScalar(key, node)
		if !ok {
			return
		}
		if *target, ok = parseBoolean(text); !ok {
			d.addError(node.Line, "%s %q must be true or false", key, text)
		}
	}
}

func (d decoder) bindInteger(target **int, minimum, maximum int) valueDecoder {
	return func(key string, node *yaml.Node) {
		text, ok := d.readScalar(key, node)
		if !ok {
			return
		}
		value, err := strconv.Atoi(text)
		if err != nil || value < minimum || value > maximum {
			d.addError(node.Line, "%s %q must be an integer from %d to %d", key, text, minimum, maximum)
			return
		}
		*target = &value
	}
}

func (d decoder) bindDecimal(target **decimal.Decimal) valueDecoder {
	return func(key string, node *yaml.Node) {
		text, ok := d.readScalar(key, node)
		if !ok {
			return
		}
		value, message := parseNumber(text)
		if message != "" {
			d.addError(node.Line, "%s %q must be a number of at most %d digits", key, text, MaxSignificantDigits)
			return
		}
		*target = &value
	}
}

// bindStrings decodes a non-empty list of distinct scalars.
func (d decoder) bindStrings(target *[]string) valueDecoder {
	return func(key string, node *yaml.Node) {
		seen := map[string]bool{}
		bindList(d, target, func(item *yaml.Node) string {
			text, ok := d.readScalar("an item of "+key, item)
			if ok && seen[text] {
				d.addError(item.Line, "duplicate item %q in %s", text, key)
			}
			seen[text] = true
			return text
		})(key, node)
	}
}

func bindEnum[T ~string](d decoder, target *T, allowedValues ...T) valueDecoder {
	return func(key string, node *yaml.Node) {
		text, ok := d.readScalar(key, node)
		if ok && !slices.Contains(allowedValues, T(text)) {
			d.addError(node.Line, "%s %q must be one of: %s", key, text, joinValues(allowedValues))
			return
		}
		*target = T(text)
	}
}

func joinValues[T ~string](values []T) string {
	texts := make([]string, len(values))
	for index, value := range values {
		texts[index] = string(value)
	}
	return strings.Join(texts, ", ")
}

func bindObject[T any](target **T, decodeObject func(node *yaml.Node) *T) valueDecoder {
	return func(_ string, node *yaml.Node) { *target = decodeObject(node) }
}

// bindList decodes a list that has at least one item.
func bindList[T any](d decoder, target *[]T, decodeItem func(node *yaml.Node) T) valueDecoder {
	return func(key string, node *yaml.Node) {
		if node.Kind != yaml.SequenceNode || len(node.Content) == 0 {
			d.addError(node.Line, "%s must be a list with at least one item", key)
			return
		}
		for _, item := range node.Content {
			*target = append(*target, decodeItem(resolveAlias(item)))
		}
	}
}

// allowEmpty accepts null and an empty collection in place of what decodeValue expects.
func allowEmpty(decodeValue valueDecoder) valueDecoder {
	return func(key string, node *yaml.Node) {
		if isEmpty := isNullNode(node) || (node.Kind != yaml.ScalarNode && len(node.Content) == 0); !isEmpty {
			decodeValue(key, node)
		}
	}
}
