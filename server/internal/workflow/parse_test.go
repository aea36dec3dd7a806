package workflow

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

func TestParseReadsAStep(t *testing.T) {
	step := parseFixture(t, "purchase-request.yaml").FindStep("manager-approval")

	assert.Equal(t, RoleManager, step.Assignee.Role)
	assert.Equal(t, 48*time.Hour, step.DueIn)
	assert.Equal(t, ModeReadOnly, step.Fields["total"])
	assert.True(t, step.FindPath("approve").RequiresReauth)
}

func TestParseSetsDefaults(t *testing.T) {
	step := parseFixture(t, "site-claim.yaml").FindStep("review")

	assert.Equal(t, CompletionAny, step.Completion)
	assert.True(t, step.Paths[0].RequiresValidation)
	assert.Equal(t, StylePrimary, step.Paths[0].Style)
	assert.Equal(t, StyleSecondary, step.Paths[1].Style)
}

func TestParseKeepsOptionsAsTyped(t *testing.T) {
	source := strings.Replace(readFixture(t, "purchase-request.yaml"),
		"[Warehouse, Fleet, IT, Office]", "[No, 007, 1.10, null, true, 2027-03-01]", 1)

	assert.Equal(t, []string{"No", "007", "1.10", "null", "true", "2027-03-01"},
		parseSource(t, source).FindField("costCentre").Options)
}

func TestFingerprintIgnoresEncodingAndFormatting(t *testing.T) {
	source := readFixture(t, "purchase-request.yaml")
	windowsSource := strings.ReplaceAll(source, "\n", "\r\n")
	utf16Source, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(windowsSource)
	require.NoError(t, err)
	variants := map[string]string{
		"CRLF with a byte order mark": "\uFEFF" + windowsSource,
		"UTF-16":                      utf16Source,
		"comments and markers":        "# Purchases\n---\n" + source + "---\n",
		"an alias":                    strings.NewReplacer("ownerGroup: purchasing", "ownerGroup: &owner purchasing", "group: purchasing", "group: *owner").Replace(source),
	}
	for name, variant := range variants {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, parseSource(t, source).Fingerprint(), parseSource(t, variant).Fingerprint())
		})
	}
}

func TestFingerprintChangesWithContent(t *testing.T) {
	source := readFixture(t, "purchase-request.yaml")

	assert.NotEqual(t, parseSource(t, source).Fingerprint(),
		parseSource(t, strings.Replace(source, "value: 5000", "value: 6000", 1)).Fingerprint())
}

func TestParseRejectsFile(t *testing.T) {
	aliasExpansion := "a0: &a0 [x, x, x, x, x, x, x, x]\n"
	for level := 1; level < 12; level++ {
		aliasExpansion += fmt.Sprintf("a%d: &a%[1]d [%s]\n", level, strings.Repeat(fmt.Sprintf("*a%d,", level-1), 8))
	}
	tests := map[string]struct{ source, expected string }{
		"that is empty":             {"# nothing\n", "test.yaml:1: file is empty"},
		"over the size limit":       {strings.Repeat("#", MaxDefinitionBytes+1), "exceeds the limit of 1 MB"},
		"with a syntax error":       {"id: a\nname: b\n\tsteps: c\n", "test.yaml:3: invalid YAML"},
		"indented with a tab":       {"steps:\n\t- id: a\n", "line 2 is indented with a tab"},
		"with a non-breaking space": {"id:\u00a0a\nname: b\n", "line 1 has a non-breaking space"},
		"in a Markdown fence":       {"```yaml\nid: a\n```\n", "remove the Markdown code fence on line 1"},
		"in a legacy code page":     {"id: a\nname: Caf\xe9 order\n", "test.yaml:2: "},
		"with two documents":        {"id: a\n---\nid: b\n", "second YAML document"},
		"that is a list":            {"- id: a\n", "test.yaml:1: the workflow must be a mapping"},
		"nested too deeply":         {strings.Repeat("[", 10_000), "depth"},
		"with expanding aliases":    {aliasExpansion, "aliases included"},
		"with a recursive alias":    {"fields: &a [*a]\n", "aliases included"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := Parse("test.yaml", []byte(test.source))

			assert.ErrorContains(t, err, test.expected)
		})
	}
}

func TestParseLimitsTheErrorCount(t *testing.T) {
	var source strings.Builder
	for index := range 70_000 {
		fmt.Fprintf(&source, "k%d: 1\n", index)
	}

	_, err := Parse("test.yaml", []byte(source.String()))

	assert.Len(t, err, maxReportedErrors)
}

// FuzzParse checks that a file yields either located errors or a definition that can be run.
func FuzzParse(f *testing.F) {
	f.Add(readFixture(f, "purchase-request.yaml"))
	f.Add(readFixture(f, "site-claim.yaml"))
	f.Add("steps: [{paths: [{routes: [{condition: {all: [~]}}]}]}]")
	f.Fuzz(func(t *testing.T, source string) {
		definition, err := Parse("test.yaml", []byte(source))
		if err != nil {
			assert.Regexp(t, `^test\.yaml:[1-9]\d*: .`, err.Error())
			return
		}
		for _, step := range definition.Steps {
			applied, _ := definition.ApplyValues(Submission{Step: step, Path: step.Paths[0]})
			progress := definition.CalculateProgress(step.ID, applied.Values)
			assert.LessOrEqual(t, progress.StepNumber, progress.StepCount)
			assert.LessOrEqual(t, len(definition.BuildForm(step, nil, nil)), MaxFormFields)
		}
	})
}
