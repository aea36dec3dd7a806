package user

import (
	"encoding/csv"
	"fmt"
	"slices"
	"strings"
	"unicode"
)

// maxHeaderLineNumber bounds the search for the header below titles and notes.
const maxHeaderLineNumber = 50

type column int

const (
	columnEmail column = iota
	columnName
	columnFirstName
	columnLastName
	columnGroups
	columnManagerEmail
	columnManager
)

var delimiters = []rune{',', ';', '\t', '|'}

// headerSpellings lists the accepted headers in lower case, without spaces and punctuation.
var headerSpellings = map[column][]string{
	columnEmail:        {"email", "emails", "emailaddress", "mail", "mailaddress", "workemail", "useremail", "employeeemail", "primaryemail"},
	columnName:         {"name", "names", "fullname", "displayname", "employeename", "staffname"},
	columnFirstName:    {"firstname", "givenname", "forename"},
	columnLastName:     {"lastname", "surname", "familyname"},
	columnGroups:       {"groups", "group", "groupnames", "groupname", "usergroups", "memberof"},
	columnManagerEmail: {"manageremail", "managersemail", "manageremailaddress", "managermail", "linemanageremail", "supervisoremail"},
	columnManager:      {"manager", "managers", "linemanager", "supervisor", "reportsto"},
}

// header is the row that names the columns.
type header struct {
	lineNumber int
	delimiter  rune
	cells      []string
	indexes    map[column]int
}

// findHeader returns the first line that, with one of the delimiters, names an email and a name column.
func findHeader(text string) (header, error) {
	lineNumber := 0
	for line := range strings.Lines(text) {
		if lineNumber++; lineNumber > maxHeaderLineNumber {
			break
		}
		for _, delimiter := range delimiters {
			cells, err := newCSVReader(line, delimiter).Read()
			if err != nil {
				continue
			}
			candidate := header{lineNumber: lineNumber, delimiter: delimiter, cells: cells}
			if err := candidate.indexColumns(); candidate.has(columnEmail) && (candidate.has(columnName) || candidate.has(columnLastName)) {
				return candidate, err
			}
		}
	}
	return header{}, RowErrors{{1, fmt.Sprintf(
		"no header with the columns email and name in the first %d rows; expected email,name,groups,manager", maxHeaderLineNumber)}}
}

func (h *header) indexColumns() (err error) {
	h.indexes = map[column]int{}
	for index, cell := range h.cells {
		key := normalizeHeaderCell(cell)
		for name, spellings := range headerSpellings {
			if !slices.Contains(spellings, key) {
				continue
			}
			if previous, isDuplicate := h.indexes[name]; isDuplicate {
				err = h.newError("columns %q and %q hold the same kind of value; delete or rename one", h.cells[previous], cell)
			}
			h.indexes[name] = index
		}
	}
	// Beside a column of manager emails, "manager" holds names.
	if index, ok := h.indexes[columnManagerEmail]; ok {
		h.indexes[columnManager] = index
	}
	if h.has(columnName) && h.has(columnFirstName) != h.has(columnLastName) {
		err = h.newError("a name column beside only a first name or a last name column is ambiguous; keep name, or first name and last name")
	}
	if h.has(columnName) {
		delete(h.indexes, columnFirstName)
		delete(h.indexes, columnLastName)
	}
	return err
}

func (h *header) has(name column) bool {
	_, ok := h.indexes[name]
	return ok
}

// getCell returns "" if the header lacks the column or the row ends before it.
func (h *header) getCell(cells []string, name column) string {
	if index, ok := h.indexes[name]; ok && index < len(cells) {
		return cells[index]
	}
	return ""
}

func (h *header) listIgnoredColumns() []string {
	isUsed := map[int]bool{}
	for _, index := range h.indexes {
		isUsed[index] = true
	}
	var names []string
	for index, cell := range h.cells {
		if name := strings.TrimSpace(cell); name != "" && !isUsed[index] {
			names = append(names, name)
		}
	}
	return names
}

func (h *header) newError(format string, arguments ...any) error {
	return RowErrors{{h.lineNumber, fmt.Sprintf(format, arguments...)}}
}

func normalizeHeaderCell(cell string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, cell)
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With tabs this option would also skip empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
