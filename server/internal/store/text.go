package store

import (
	"strings"
	"unicode/utf8"
)

// IsStorableText reports whether both databases accept text. PostgreSQL refuses NUL and invalid UTF-8.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
