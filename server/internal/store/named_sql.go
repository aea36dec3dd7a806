package store

import (
	"strconv"
	"strings"
	"unicode"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// namedSQL is SQL with @name parameters. It binds each argument once, whereas GORM binds one again
// for each use, and the access conditions use theirs dozens of times. A slice may be used only once.
type namedSQL struct {
	text      string
	arguments map[string]any
	// placeholderPrefix precedes the number of an argument that is already bound.
	placeholderPrefix string
}

// rawNamed is GORM's Raw for a frequent statement that repeats its @name parameters.
func (q *Queries) rawNamed(text string, arguments map[string]any) *gorm.DB {
	statement := namedSQL{text: text, arguments: arguments, placeholderPrefix: "?"}
	if q.isPostgres() {
		statement.placeholderPrefix = "$"
	}
	return q.db.Raw("?", statement)
}

// Build implements clause.Expression.
func (s namedSQL) Build(builder clause.Builder) {
	statement := builder.(*gorm.Statement)
	placeholders := make(map[string]string, len(s.arguments))
	statement.SQL.Grow(len(s.text))
	for remaining := s.text; ; {
		literal, afterSign, hasParameter := strings.Cut(remaining, "@")
		statement.SQL.WriteString(literal)
		if !hasParameter {
			return
		}
		remaining = strings.TrimLeftFunc(afterSign, unicode.IsLetter)
		name := strings.TrimSuffix(afterSign, remaining)
		argument, hasArgument := s.arguments[name]
		if !hasArgument {
			panic("no argument for the SQL parameter @" + name)
		}
		// See textParameter.
		_, isText := argument.(string)
		if isText {
			statement.SQL.WriteString("CAST(")
		}
		if placeholder, isBound := placeholders[name]; isBound {
			statement.SQL.WriteString(placeholder)
		} else {
			statement.AddVar(statement, argument)
			placeholders[name] = s.placeholderPrefix + strconv.Itoa(len(statement.Vars))
		}
		if isText {
			statement.SQL.WriteString(" AS TEXT)")
		}
	}
}
