package workflow

import (
	"fmt"
	"slices"
	"strings"
)

// maxReportedErrors bounds the output for a file with many errors.
const maxReportedErrors = 50

// DefinitionError is one error in a definition file.
type DefinitionError struct {
	File  string
	Line  int
	Cause string
}

func (e DefinitionError) Error() string { return fmt.Sprintf("%s:%d: %s", e.File, e.Line, e.Cause) }

// DefinitionErrors lists the errors of one file in line order.
type DefinitionErrors []DefinitionError

func (e DefinitionErrors) Error() string {
	messages := make([]string, len(e))
	for index, definitionError := range e {
		messages[index] = definitionError.Error()
	}
	return strings.Join(messages, "\n")
}

// position records where a YAML mapping and each of its keys are in the file.
type position struct {
	line     int
	keyLines map[string]int
}

// getLine returns the line of key, or that of the mapping when key is absent.
func (p position) getLine(key string) int {
	if line, ok := p.keyLines[key]; ok {
		return line
	}
	return p.line
}

func (p position) hasKey(key string) bool {
	_, ok := p.keyLines[key]
	return ok
}

type errorCollector struct {
	fileName string
	errors   DefinitionErrors
}

func (c *errorCollector) addError(line int, format string, arguments ...any) {
	if len(c.errors) >= maxReportedErrors {
		return
	}
	definitionError := DefinitionError{File: c.fileName, Line: max(line, 1), Cause: fmt.Sprintf(format, arguments...)}
	// An aliased YAML node is decoded once per alias.
	if !slices.Contains(c.errors, definitionError) {
		c.errors = append(c.errors, definitionError)
	}
}

func (c *errorCollector) hasErrors() bool { return len(c.errors) > 0 }

func (c *errorCollector) sortErrors() DefinitionErrors {
	slices.SortStableFunc(c.errors, func(a, b DefinitionError) int { return a.Line - b.Line })
	return c.errors
}
