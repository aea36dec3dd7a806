package workflow

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// invalidEdit replaces the first occurrence of original in a valid fixture.
type invalidEdit struct{ original, replacement, expectedError string }

func assertEditsAreRejected(t *testing.T, fixtureName string, edits map[string]invalidEdit) {
	t.Helper()
	source := readFixture(t, fixtureName)
	for name, edit := range edits {
		t.Run(name, func(t *testing.T) {
			require.Contains(t, source, edit.original)

			_, err := Parse("test.yaml", []byte(strings.Replace(source, edit.original, edit.replacement, 1)))

			assert.ErrorContains(t, err, "test.yaml:"+edit.expectedError)
		})
	}
}

func TestParseRejectsInvalidKeysAndValues(t *testing.T) {
	assertEditsAreRejected(t, "purchase-request.yaml", map[string]invalidEdit{
		"unknown key":             {"dueIn: 48h", "dueOn: 48h", `30: unknown key "dueOn" in a step`},
		"duplicate key":           {"icon: cart-outline", "name: Other", `5: duplicate key "name", first defined on line 2`},
		"missing startGroups":     {"startGroups: [staff]", "", `1: missing key "startGroups"`},
		"missing ownerGroup":      {"ownerGroup: purchasing", "", `1: missing key "ownerGroup"`},
		"empty startGroups":       {"[staff]", "[]", `8: startGroups must be a list with at least one item`},
		"unknown type":            {"type: date", "type: time", `14: type "time" must be one of`},
		"unknown mode":            {"neededBy: editable", "neededBy: optional", `22: mode of field neededBy "optional"`},
		"invalid duration":        {"48h", "2 days", `30: dueIn "2 days" must be a positive duration`},
		"invalid boolean":         {"requiresReauth: true", "requiresReauth: maybe", `35: requiresReauth "maybe" must be true or false`},
		"key of another type":     {"type: date", "type: date, min: 1", `14: key "min" does not apply`},
		"choice without options":  {", options: [Warehouse, Fleet, IT, Office]", "", `13: missing key "options"`},
		"duplicate option":        {"Fleet, IT", "IT, IT", `13: duplicate item "IT"`},
		"min above max":           {"min: 0", "min: 2, max: 1", `15: min 2 of field "total" is greater than max 1`},
		"reserved field key":      {"key: quote", "key: constructor", `16: field key "constructor" is reserved`},
		"pattern read unlike":     {`'^PO-`, `'(?i)^PO-`, "17: invalid pattern: `(?i` at offset 0"},
		"two kinds of assignee":   {"{ role: manager }", "{ role: manager, group: hr }", `29: an assignee must have exactly one`},
		"target and end status":   {"endStatus: Completed", "endStatus: Completed, targetStepId: request", `56: path "ordered" must have exactly one`},
		"parallel single user":    {"dueIn: 48h", "completion: all", `30: completion "all" in step "manager-approval" needs a group`},
		"escalation without time": {"dueIn: 48h", "escalationAssignee: { group: hr }", `30: escalationAssignee in step "manager-approval" needs dueIn`},
	})
}

func TestParseRejectsInvalidReferences(t *testing.T) {
	assertEditsAreRejected(t, "purchase-request.yaml", map[string]invalidEdit{
		"duplicate field key": {"key: quote", "key: total", `16: duplicate field key "total", first defined on line 15`},
		"duplicate step id":   {"id: finance-check", "id: request", `42: duplicate step id "request"`},
		"duplicate path id":   {"id: send-back", "id: reject", `40: duplicate path id "reject"`},
		"title field":         {"titleField: subject", "titleField: topic", `7: titleField refers to unknown field "topic"`},
		"form field":          {"orderNumber: required", "order: required", `54: step place-order refers to unknown field "order"`},
		"path target":         {"targetStepId: place-order\n", "targetStepId: buy\n", `38: targetStepId refers to unknown step "buy"`},
		"route target":        {"targetStepId: finance-check", "targetStepId: audit", `37: targetStepId refers to unknown step "audit"`},
		"assignee field":      {"{ role: manager }", "{ field: subject }", `29: an assignee of step manager-approval refers to field "subject" of type text`},
		"report column":       {"status, total]", "status, cost]", `62: a column of report purchases-by-cost-centre refers to unknown field "cost"`},
		"chart sum":           {"sum: total", "sum: subject", `63: chart.sum refers to field "subject" of type text`},
	})
}

func TestParseRejectsInvalidGraphs(t *testing.T) {
	assertEditsAreRejected(t, "purchase-request.yaml", map[string]invalidEdit{
		"unreachable step":       {"targetStepId: finance-check", "targetStepId: place-order", `42: step "finance-check" is unreachable`},
		"step without an end":    {"endStatus: Completed", "targetStepId: place-order", `51: no path with an endStatus can be reached from step "place-order"`},
		"step without assignee":  {"assignee: { group: finance }", "", `42: missing key "assignee"`},
		"return to a bare start": {"assignee: { role: initiator }", "", `20: missing key "assignee" in step "request", which the path on line 39`},
	})
}

func TestParseRejectsInvalidConditions(t *testing.T) {
	const condition = "{ field: total, operator: gt, value: 5000 }"
	tooDeep := strings.Repeat("{ all: [", MaxConditionDepth) + condition + strings.Repeat("] }", MaxConditionDepth)
	assertEditsAreRejected(t, "purchase-request.yaml", map[string]invalidEdit{
		"unknown field":     {"field: total", "field: sum", `37: condition with operator gt refers to unknown field "sum"`},
		"unordered type":    {"field: total", "field: subject", `37: condition with operator gt refers to field "subject" of type text`},
		"mistyped value":    {"value: 5000", "value: lots", `37: value "lots" for field "total" must be a number`},
		"missing value":     {", value: 5000", "", `37: missing key "value"`},
		"unknown option":    {condition, "{ field: costCentre, operator: in, value: [Sales] }", `37: value "Sales" for field "costCentre" must be one of`},
		"invalid in a list": {condition, "{ field: total, operator: in, value: [1, []] }", `37: value must be a single value`},
		"mixed forms":       {"value: 5000", "value: 5000, any: [" + condition + "]", `37: a condition must be one of`},
		"too deep":          {condition, tooDeep, `37: condition depth exceeds the limit of 8`},
	})
}

func TestParseRejectsInvalidDependencies(t *testing.T) {
	assertEditsAreRejected(t, "site-claim.yaml", map[string]invalidEdit{
		"restricted title":       {"titleField: subject", "titleField: account", `4: titleField "account" has viewGroups`},
		"restricted visibleWhen": {"type: boolean", "type: boolean, viewGroups: [hr]", `13: visibleWhen of field "colleague" reads "isShared"`},
		"restricted operand":     {"type: table", "type: table\n    viewGroups: [hr]", `22: field "total" is computed from "items"`},
		"dependency cycle": {
			"type: boolean", "type: boolean, visibleWhen: { field: colleague, operator: isEmpty }",
			`12: field "isShared" depends on itself: isShared -> colleague -> isShared`,
		},
		"unknown sum column":   {"items.price", "items.cost", `21: sum refers to unknown field "items.cost"`},
		"unknown factor":       {"Price, type: number", "Price, type: number, product: [total, total]", `20: product refers to unknown field "total"`},
		"nested table":         {"Serial, type: scan", "Serial, type: table", `18: column "serial" must not be a table`},
		"restricted column":    {"Serial, type: scan", "Serial, type: scan, viewGroups: [hr]", `18: key "viewGroups" does not apply`},
		"read-only scan field": {"assetTag: editable", "assetTag: readOnly", `7: scan.field "assetTag" must be required or editable`},
	})
}

func TestParseRejectsARequiredFieldWhoseConditionTheFormCannotEvaluate(t *testing.T) {
	source := strings.NewReplacer(
		"field: isShared, operator: eq, value: true", "field: total, operator: gt, value: 100",
		"      total: required\n", "",
	).Replace(readFixture(t, "site-claim.yaml"))

	_, err := Parse("test.yaml", []byte(source))

	assert.ErrorContains(t, err, `test.yaml:33: visibleWhen of required field "colleague" reads "total"`)
}

func TestParseRejectsAFormOverTheFieldLimit(t *testing.T) {
	var modes strings.Builder
	for index := range MaxFormFields {
		fmt.Fprintf(&modes, "f%d: editable, ", index)
	}
	source := strings.Replace(readFixture(t, "site-claim.yaml"), "{ subject: readOnly", "{ "+modes.String()+"subject: readOnly", 1)

	_, err := Parse("test.yaml", []byte(source))

	assert.ErrorContains(t, err, `step "review" has 305 fields; the limit is 300`)
}
