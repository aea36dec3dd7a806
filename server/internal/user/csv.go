package user

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"countersign/internal/store"
)

const (
	maxListBytes = 50 << 20
	maxLineBytes = 64 << 10
	// maxErrorCount bounds the output for a file with many errors.
	maxErrorCount = 50
)

var (
	lineBreakNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// encoding/csv refuses padding between a closing quote and the end of its cell.
	paddingAfterQuotePattern = regexp.MustCompile(`" +([,;|\t\n]|$)`)
)

// List is a parsed user list.
type List struct {
	Rows []Row
	// HasGroups and HasManager are false if the file lacks that column. Existing users then keep their value.
	HasGroups      bool
	HasManager     bool
	IgnoredColumns []string
}

// Row is one user of a List. Number is the line in the file on which the row starts, from 1.
type Row struct {
	Number int
	Profile
}

// RowError is the cause that makes one row invalid.
type RowError struct {
	RowNumber int
	Cause     string
}

// RowErrors lists up to maxErrorCount invalid rows.
type RowErrors []RowError

func (e RowErrors) Error() string {
	lines := make([]string, len(e))
	for index, rowError := range e {
		lines[index] = fmt.Sprintf("row %d: %s", rowError.RowNumber, rowError.Cause)
	}
	if len(e) == maxErrorCount {
		lines = append(lines, fmt.Sprintf("stopped after %d errors", maxErrorCount))
	}
	return strings.Join(lines, "\n")
}

func (e *RowErrors) add(rowNumber int, format string, arguments ...any) {
	if len(*e) < maxErrorCount {
		*e = append(*e, RowError{rowNumber, fmt.Sprintf(format, arguments...)})
	}
}

func (e RowErrors) toError() error {
	if len(e) == 0 {
		return nil
	}
	slices.SortStableFunc(e, func(a, b RowError) int { return a.RowNumber - b.RowNumber })
	return e
}

// ParseList reads a user list as spreadsheets save it. An error about the content is a RowErrors.
func ParseList(source io.Reader) (List, error) {
	text, err := readText(source)
	if err != nil {
		return List{}, err
	}
	columns, err := findHeader(text)
	if err != nil {
		return List{}, err
	}
	rows, rowErrors := readRows(text, columns)
	checkDuplicates(rows, &rowErrors)
	if len(rows) == 0 && len(rowErrors) == 0 {
		rowErrors.add(columns.lineNumber, "no user follows the header")
	}
	return List{
		Rows:           rows,
		HasGroups:      columns.has(columnGroups),
		HasManager:     columns.has(columnManager),
		IgnoredColumns: columns.listIgnoredColumns(),
	}, rowErrors.toError()
}

// readText accepts UTF-8, and UTF-16 with a byte order mark. It does not guess other encodings.
func readText(source io.Reader) (string, error) {
	content, err := io.ReadAll(io.LimitReader(source, maxListBytes+1))
	if err != nil {
		return "", err
	}
	if len(content) > maxListBytes {
		return "", fmt.Errorf("file exceeds the limit of %d MB", maxListBytes>>20)
	}
	if content, _, err = transform.Bytes(unicode.BOMOverride(transform.Nop), content); err != nil {
		return "", err
	}
	text := lineBreakNormalizer.Replace(string(content))
	lineNumber := 0
	for line := range strings.Lines(text) {
		lineNumber++
		if !store.IsStorableText(line) {
			return "", RowErrors{{lineNumber, `text is not UTF-8; save the file as "CSV UTF-8"`}}
		}
		if len(line) > maxLineBytes {
			return "", RowErrors{{lineNumber, fmt.Sprintf("row exceeds the limit of %d kB", maxLineBytes>>10)}}
		}
	}
	return paddingAfterQuotePattern.ReplaceAllString(text, `"$1`), nil
}

func readRows(text string, columns header) (rows []Row, rowErrors RowErrors) {
	for range columns.lineNumber {
		_, text, _ = strings.Cut(text, "\n")
	}
	reader := newCSVReader(text, columns.delimiter)
	reader.ReuseRecord = true
	for len(rowErrors) < maxErrorCount {
		cells, err := reader.Read()
		if parseErr, ok := errors.AsType[*csv.ParseError](err); ok {
			rowErrors.add(columns.lineNumber+parseErr.StartLine, "%v", parseErr.Err)
			continue
		}
		if err != nil {
			break
		}
		if isBlank(cells) || slices.Equal(cells, columns.cells) {
			continue
		}
		line, _ := reader.FieldPos(0)
		profile, err := readProfile(cells, columns)
		if err != nil {
			rowErrors.add(columns.lineNumber+line, "%v", err)
			continue
		}
		rows = append(rows, Row{Number: columns.lineNumber + line, Profile: profile})
	}
	return rows, rowErrors
}

func readProfile(cells []string, columns header) (Profile, error) {
	if len(cells) > len(columns.cells) && !isBlank(cells[len(columns.cells):]) {
		return Profile{}, fmt.Errorf("row has %d cells and the header has %d; put quotes around a value that contains %q",
			len(cells), len(columns.cells), columns.delimiter)
	}
	name := columns.getCell(cells, columnName)
	if !columns.has(columnName) {
		name = columns.getCell(cells, columnFirstName) + " " + columns.getCell(cells, columnLastName)
	}
	return normalizeProfile(Profile{
		Email:        columns.getCell(cells, columnEmail),
		DisplayName:  name,
		Groups:       SplitGroups(columns.getCell(cells, columnGroups)),
		ManagerEmail: columns.getCell(cells, columnManager),
	})
}

// checkDuplicates finds repeated emails, and group names that differ only in case,
// character width or a final period.
func checkDuplicates(rows []Row, rowErrors *RowErrors) {
	rowNumberByEmail := make(map[string]int, len(rows))
	spellingByGroup := map[string]string{}
	for _, row := range rows {
		if previous, isDuplicate := rowNumberByEmail[row.Email]; isDuplicate {
			rowErrors.add(row.Number, "duplicate email %s, also in row %d", row.Email, previous)
		}
		rowNumberByEmail[row.Email] = row.Number
		for _, group := range row.Groups {
			key := strings.ToLower(strings.TrimRight(norm.NFKC.String(group), "."))
			if spelling, ok := spellingByGroup[key]; !ok {
				spellingByGroup[key] = group
			} else if spelling != group {
				rowErrors.add(row.Number, "group %q is also spelled %q; use one spelling", group, spelling)
			}
		}
	}
}

func isBlank(cells []string) bool {
	return !slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" })
}
