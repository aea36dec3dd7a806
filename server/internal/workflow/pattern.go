package workflow

import (
	"errors"
	"fmt"
	"regexp"
	"regexp/syntax"
	"slices"
	"strings"
)

const maxPatternLength = 512

// JavaScript's definitions of \s and the dot, which differ from Go's outside ASCII.
const (
	javaScriptWhitespace = `\t-\r \x{A0}\x{1680}\x{2000}-\x{200A}\x{2028}\x{2029}\x{202F}\x{205F}\x{3000}\x{FEFF}`
	javaScriptDot        = `[^\n\r\x{2028}\x{2029}]`
)

var (
	// patternToken matches one escape, group opening, counted repetition or single character.
	patternToken = regexp.MustCompile(`(?s)\\x[0-9A-Fa-f]{2}|\\.?|\(\?.?|\{(?:0|[1-9]\d*)(?:,(?:0|[1-9]\d*)?)?\}|.`)
	// portableEscape matches the escapes that have one meaning in both languages.
	portableEscape = regexp.MustCompile("^\\\\(?:[dDwWsSbtnrfv]|x[0-9A-Fa-f]{2}|[ -/:-@[-`{-~])$")
	// quantifiedAssertion and classEscapeInRange match token sequences that only Go accepts.
	quantifiedAssertion = regexp.MustCompile(`^(?:\^|\$|\\b)(?:[*+?]|\{.+)$`)
	classEscapeInRange  = regexp.MustCompile(`^\\[dDwWsS]-[^\]]`)
)

// compilePattern compiles a pattern so that it matches what the app's RegExp matches. It rejects
// syntax that the two engines read differently, and nesting that makes JavaScript backtrack
// exponentially.
func compilePattern(pattern string) (*regexp.Regexp, error) {
	if len(pattern) > maxPatternLength {
		return nil, fmt.Errorf("length %d exceeds the limit of %d", len(pattern), maxPatternLength)
	}
	translated, err := translatePattern(pattern)
	if err != nil {
		return nil, err
	}
	tree, err := syntax.Parse(pattern, syntax.Perl)
	if err != nil {
		return nil, err
	}
	if hasNestedUnboundedQuantifier(tree, false) {
		return nil, errors.New("nested unbounded quantifiers, as in (a+)*, are not allowed; use a bounded one such as {1,20}")
	}
	return regexp.Compile(translated)
}

func translatePattern(pattern string) (string, error) {
	var translated strings.Builder
	var previousToken string
	// classStart is the offset of the open character class, or -1 outside a class.
	classStart := -1
	for offset := 0; offset < len(pattern); {
		token := patternToken.FindString(pattern[offset:])
		isInClass := classStart >= 0
		if isInClass && (token[0] == '(' || token[0] == '{') {
			token = token[:1]
		}
		isPortable := isPortableToken(previousToken, token)
		if isInClass {
			isPortable = isPortableClassToken(pattern[classStart:offset], token, pattern[offset:])
		}
		if !isPortable {
			return "", fmt.Errorf("`%s` at offset %d is not read alike by Go and JavaScript", token, offset)
		}
		translated.WriteString(translateToken(token, isInClass))
		switch token {
		case "[":
			classStart = offset
		case "]":
			classStart = -1
		}
		previousToken = token
		offset += len(token)
	}
	return translated.String(), nil
}

func isPortableToken(previousToken, token string) bool {
	switch {
	case token[0] == '\\':
		return portableEscape.MatchString(token)
	case strings.HasPrefix(token, "(?"):
		return token == "(?:"
	default:
		return !slices.Contains([]string{"{", "}", "]"}, token) && !quantifiedAssertion.MatchString(previousToken+token)
	}
}

// isPortableClassToken checks a token inside a character class. classPrefix is the class up to the
// token, and remainder is the pattern from the token on.
func isPortableClassToken(classPrefix, token, remainder string) bool {
	switch token {
	case "[", `\S`, `\b`:
		return false
	case "]":
		return classPrefix != "[" && classPrefix != "[^"
	default:
		return token[0] != '\\' || (portableEscape.MatchString(token) && !classEscapeInRange.MatchString(remainder))
	}
}

func translateToken(token string, isInClass bool) string {
	switch {
	case token == `\s` && isInClass:
		return javaScriptWhitespace
	case token == `\s`:
		return "[" + javaScriptWhitespace + "]"
	case token == `\S`:
		return "[^" + javaScriptWhitespace + "]"
	case token == "." && !isInClass:
		return javaScriptDot
	default:
		return token
	}
}

func hasNestedUnboundedQuantifier(node *syntax.Regexp, isInsideUnbounded bool) bool {
	isUnbounded := node.Op == syntax.OpStar || node.Op == syntax.OpPlus || (node.Op == syntax.OpRepeat && node.Max < 0)
	if isUnbounded && isInsideUnbounded {
		return true
	}
	return slices.ContainsFunc(node.Sub, func(child *syntax.Regexp) bool {
		return hasNestedUnboundedQuantifier(child, isInsideUnbounded || isUnbounded)
	})
}
