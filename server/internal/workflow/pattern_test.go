package workflow

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCompilePatternRejectsSyntaxThatIsNotPortable(t *testing.T) {
	patterns := []string{
		`(?i)as`, `(?=a)`, `(?<!a)b`, `(?P<n>a)`, `(a)\1`, `\Aa\z`, `\Qa\E`, `\pL`, `\B`, `\x{41}`, `\u0041`,
		`[[:alpha:]]`, `[]a]`, `[^]`, `[\b]`, `[\d-x]`, `[a-\s]`, `a{,3}`, `a{01}`, `a}`, `a]`, `^*a`, `a\`,
	}
	for _, pattern := range patterns {
		_, err := compilePattern(pattern)
		assert.Error(t, err, pattern)
	}
}

func TestCompilePatternRejectsNestedUnboundedQuantifiers(t *testing.T) {
	for _, pattern := range []string{`(a+)+`, `(?:a*)*`, `(\d{2,}-?){1,}`, `(?:x|(y+z)?)*`} {
		_, err := compilePattern(pattern)
		assert.ErrorContains(t, err, "nested unbounded quantifiers", pattern)
	}
}
