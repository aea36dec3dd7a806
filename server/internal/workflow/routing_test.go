package workflow

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestResolveTarget(t *testing.T) {
	step := parseFixture(t, "purchase-request.yaml").FindStep("manager-approval")
	tests := map[string]struct {
		pathID, values string
		expected       Target
	}{
		"a matching route overrides the target": {"approve", `{"total":5000.01}`, Target{StepID: "finance-check"}},
		"gt excludes the boundary":              {"approve", `{"total":5000}`, Target{StepID: "place-order"}},
		"an empty value matches no route":       {"approve", `{}`, Target{StepID: "place-order"}},
		"an end path has no step":               {"reject", `{"total":6000}`, Target{EndStatus: EndRejected}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, step.FindPath(test.pathID).ResolveTarget(parseValues(t, test.values)))
		})
	}
}

func TestListUpcomingStepsFollowsRoutes(t *testing.T) {
	definition := parseFixture(t, "purchase-request.yaml")

	steps := definition.ListUpcomingSteps("manager-approval", parseValues(t, `{"total":6000}`))

	assert.Equal(t, []*Step{definition.FindStep("finance-check"), definition.FindStep("place-order")}, steps)
}

func TestCalculateProgress(t *testing.T) {
	definition := parseFixture(t, "purchase-request.yaml")
	tests := map[string]struct {
		stepID, values string
		expected       Progress
	}{
		"the short route":             {"manager-approval", `{"total":10}`, Progress{2, 3}},
		"the long route":              {"place-order", `{"total":6000}`, Progress{4, 4}},
		"sent back to the start":      {"request", `{"total":6000}`, Progress{1, 4}},
		"values changed after routed": {"finance-check", `{"total":10}`, Progress{3, 4}},
		"a finished instance":         {"", `{"total":10}`, Progress{3, 3}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, definition.CalculateProgress(test.stepID, parseValues(t, test.values)))
		})
	}
}
