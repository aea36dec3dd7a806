package engine_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"countersign/internal/engine"
	"countersign/internal/problem"
	"countersign/internal/store"
	"countersign/internal/store/storetest"
	"countersign/internal/workflow"
)

// FuzzSubmit requires that a submission is either refused with a problem, or
// stored so that it reads back and repeats.
func FuzzSubmit(f *testing.F) {
	f.Add("review", `{"subject": "Desk", "reviewer": "staff2"}`, "Thanks")
	f.Add("vote", `{"subject": "<b>=1+1</b>\n100%_", "isUrgent": true, "neededBy": "2027-02-30"}`, "")
	f.Add("sign", `{"subject": "A", "items": [{"code": "00123", "quantity": 1e14, "unitPrice": 0.1}], "total": 1}`, "")
	f.Add("sign", `{"subject": "A", "items": [null, {"quantity": 1e999999999}]}`, "")
	f.Add("sign", `{"subject": "A", "site": {"lat": 1, "lon": 2, "accuracyM": 3, "capturedAt": "2027-03-01T09:00:00+13:00"}}`, "")
	f.Add("sign", `{"subject": "\ud800", "files": ["missing", "missing"], "unknown": {}}`, "\x00\xff")
	f.Add("review", `{"subject": "A", "reviewer": "\u0000"}`, "")
	f.Add("missing", `{}`, "")

	fixture := newFixture(f, storetest.Open(f))
	caller := fixture.getCaller("staff1")
	f.Fuzz(func(t *testing.T, pathID, encodedValues, comment string) {
		var values workflow.Values
		if json.Unmarshal([]byte(encodedValues), &values) != nil {
			return
		}
		submission := engine.Submission{ID: store.NewID(), DefinitionID: "proposal", PathID: pathID, Values: values, Comment: comment}

		result, err := fixture.Submit(t.Context(), caller, submission)
		if problem.GetCode(err) != "" {
			return
		}
		require.NoError(t, err)

		repeated, err := fixture.Submit(t.Context(), caller, submission)
		require.NoError(t, err)
		require.Equal(t, result, repeated)
		instance, err := fixture.GetInstance(t.Context(), caller, result.InstanceID)
		require.NoError(t, err)
		require.Len(t, instance.History[0].Changes, len(instance.Values))
	})
}
