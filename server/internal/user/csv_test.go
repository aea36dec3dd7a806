package user_test

import (
	"errors"
	"io"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"countersign/internal/user"
)

const cleanList = "email,name,groups,manager\n" +
	"zoe@example.com,\"Łukasik, Zoë\",\"staff,finance\",mira@example.com\n" +
	"mira@example.com,Mira Okafor,,\n"

var savedLists = map[string]string{
	"clean":            cleanList,
	"byte order mark":  "\uFEFF" + cleanList,
	"CRLF":             strings.ReplaceAll(cleanList, "\n", "\r\n"),
	"CR":               strings.ReplaceAll(cleanList, "\n", "\r"),
	"no final newline": strings.TrimSuffix(cleanList, "\n"),
	"decomposed text":  strings.ReplaceAll(cleanList, "ë", "e\u0308"),
	"title rows":       "sep=,\n\"Staff\" list, March; by name and email\n,,,\n\n" + cleanList,
	"empty rows":       strings.ReplaceAll(cleanList, "\n", "\n\n , ,,\n"),
	"repeated header":  cleanList + "email,name,groups,manager\n",
	"semicolons":       "email;name;groups;manager\nzoe@example.com;Łukasik, Zoë;staff,finance;mira@example.com\nmira@example.com;Mira Okafor;;\n",
	"tabs":             "groups\temail\tname\tmanager\nstaff, finance\tzoe@example.com\tŁukasik, Zoë\tmira@example.com\n\tmira@example.com\tMira Okafor\n",
	"other headers and extra columns": "Employee No,Full Name,Manager,Manager E-mail,E-Mail Address,Group(s),\n" +
		"7,\"Łukasik, Zoë\",Mira Okafor,mira@example.com,zoe@example.com,finance;staff,\n8,Mira Okafor,,,mira@example.com,,\n",
	"padded cells": " Email , NAME ,groups, manager\n" +
		" Zoe@Example.com\u00a0, \" Łukasik,  Zoë \", \"staff, finance, staff\", MIRA@example.com \nmira@example.com , Mira\u00a0Okafor , , \n",
	"padded quoted cells": `"email" , "name" , "groups" , "manager" ` + "\n" +
		`zoe@example.com , "Łukasik, Zoë"  , "staff,finance" , mira@example.com` + "\n" + `mira@example.com , "Mira Okafor" , "" , "" `,
	"first and last name": "First name,Surname,Email,Groups,Reports to\n" +
		"\"Łukasik,\",Zoë,zoe@example.com,staff|finance,mira@example.com\nMira,Okafor,mira@example.com,,\n",
}

var invalidLists = map[string]struct{ text, expectedError string }{
	"empty file":        {"", "row 1: no header with the columns email and name"},
	"no header":         {"zoe@example.com,Zoe\n", "row 1: no header"},
	"only a header":     {"email,name\n", "row 1: no user follows the header"},
	"two email columns": {"Staff\nemail,name,work email\n", `row 2: columns "email" and "work email" hold the same kind of value`},
	"name and surname":  {"email,name,surname\n", "row 1: a name column beside only a first name or a last name column is ambiguous"},
	"Windows-1252":      {"email,name\nmira@example.com,Mira\nzoe@example.com,Zo\xeb\n", "row 3: text is not UTF-8"},
	"NUL":               {"email,name\nzoe@example.com,Zo\x00e\n", "row 2: text is not UTF-8"},
	"control character": {"email,name\nzoe@example.com,\x1b[2JZoe\n", "row 2: name \"\\x1b[2JZoe\" contains a control character"},
	"duplicate email":   {cleanList + "\nZOE@example.com,Zoe\n", "row 5: duplicate email zoe@example.com, also in row 2"},
	"invalid email":     {"email,name\nZoe <zoe@example.com>,Zoe\n", `row 2: email "Zoe <zoe@example.com>" is not an email address`},
	"invisible space":   {"email,name\nzoe\u200b@example.com,Zoe\n", "is not an email address"},
	"missing name":      {"Staff\n\nemail,name\nzoe@example.com\n", "row 4: name is empty"},
	"manager by name":   {"email,name,manager\nzoe@example.com,Zoe,Mira Okafor\n", `row 2: manager "Mira Okafor" is not an email address`},
	"unquoted comma":    {"email,name\nzoe@example.com,Adams, Zoe\n", "row 2: row has 3 cells and the header has 2"},
	"unclosed quote":    {"email,name\nzoe@example.com,\"Zoe\nmira@example.com,Mira\n", "row 2: extraneous or missing \" in quoted-field"},
	"group case":        {cleanList + "ben@example.com,Ben,Finance\n", `row 4: group "Finance" is also spelled "finance"`},
	"group period":      {cleanList + "ben@example.com,Ben,staff.\n", `row 4: group "staff." is also spelled "staff"`},
	"long row":          {"email,name\n" + strings.Repeat(",", 70_000), "row 2: row exceeds the limit of 64 kB"},
	"many errors":       {"email,name\n" + strings.Repeat("x,y\n", 1000), "stopped after 50 errors"},
}

func parseList(t *testing.T, text string) user.List {
	t.Helper()
	list, err := user.ParseList(strings.NewReader(text))
	require.NoError(t, err)
	return list
}

func parseProfiles(t *testing.T, text string) (profiles []user.Profile) {
	t.Helper()
	for _, row := range parseList(t, text).Rows {
		profiles = append(profiles, row.Profile)
	}
	return profiles
}

func TestEverySavedFormGivesTheSameUsers(t *testing.T) {
	expected := []user.Profile{
		{Email: "zoe@example.com", DisplayName: "Łukasik, Zoë", Groups: []string{"finance", "staff"}, ManagerEmail: "mira@example.com"},
		{Email: "mira@example.com", DisplayName: "Mira Okafor"},
	}
	for name, text := range savedLists {
		t.Run(name, func(t *testing.T) { assert.Equal(t, expected, parseProfiles(t, text)) })
	}
}

func TestUTF16WithAByteOrderMarkIsRead(t *testing.T) {
	text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanList)
	require.NoError(t, err)

	assert.Equal(t, parseProfiles(t, cleanList), parseProfiles(t, text))
}

func TestIgnoredColumnsAreReported(t *testing.T) {
	list := parseList(t, savedLists["other headers and extra columns"])

	assert.Equal(t, []string{"Employee No", "Manager"}, list.IgnoredColumns)
}

func TestInvalidListNamesRowAndCause(t *testing.T) {
	for name, testCase := range invalidLists {
		t.Run(name, func(t *testing.T) {
			_, err := user.ParseList(strings.NewReader(testCase.text))

			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

type endlessReader struct{}

func (endlessReader) Read(buffer []byte) (int, error) { return len(buffer), nil }

func TestListOver50MegabytesIsRefused(t *testing.T) {
	_, err := user.ParseList(io.MultiReader(strings.NewReader(cleanList), endlessReader{}))

	assert.ErrorContains(t, err, "limit of 50 MB")
}

// FuzzImport checks that any file is either refused with its rows, or imported so that a second
// import changes nothing.
func FuzzImport(f *testing.F) {
	sample, err := os.ReadFile("testdata/users.csv")
	require.NoError(f, err)
	f.Add(string(sample))
	for _, text := range savedLists {
		f.Add(text)
	}
	for _, testCase := range invalidLists {
		f.Add(testCase.text)
	}
	users := newService(f)

	f.Fuzz(func(t *testing.T, text string) {
		list, err := user.ParseList(strings.NewReader(text))
		if err == nil {
			_, err = users.Import(t.Context(), list, func(int) {})
		}
		if err != nil {
			_, namesRows := errors.AsType[user.RowErrors](err)
			require.True(t, namesRows, "error without a row: %v", err)
			return
		}
		repeated, err := users.PreviewImport(t.Context(), list)
		require.NoError(t, err)
		require.Equal(t, user.ImportResult{UnchangedCount: len(list.Rows)}, repeated)
	})
}
