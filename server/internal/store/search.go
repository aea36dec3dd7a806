package store

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// searchTextMatches is the condition that takes a BuildContainsPattern argument.
const searchTextMatches = `search_text LIKE ? ESCAPE '\'`

var (
	likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
	// Unicode has no decomposition for these letters.
	strokeRemover = strings.NewReplacer("ł", "l", "ø", "o", "đ", "d", "ħ", "h", "ı", "i")
)

// FoldSearchText joins parts into the value of a search_text column, without
// case or accents. Folding in Go makes both databases match alike.
func FoldSearchText(parts ...string) string {
	decomposed := norm.NFKD.String(strings.Join(parts, "\n"))
	unmarked := strings.Map(func(character rune) rune {
		if character == 0 || unicode.Is(unicode.Mn, character) {
			return -1
		}
		return character
	}, decomposed)
	return strokeRemover.Replace(cases.Fold().String(unmarked))
}

// BuildContainsPattern returns the LIKE pattern that finds query, taken
// literally, anywhere in a search_text column.
func BuildContainsPattern(query string) string {
	return "%" + likeEscaper.Replace(FoldSearchText(strings.TrimSpace(query))) + "%"
}
