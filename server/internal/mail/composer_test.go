package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/mail"
)

var (
	composer  = mail.Composer{OrganizationName: "Harbor Logistics", BaseURL: "https://portal.example/flow"}
	recipient = mail.Recipient{Email: "mira@harbor.example", DisplayName: "Mira Okafor"}
	dueAt     = time.Date(2027, time.March, 1, 9, 30, 0, 0, time.FixedZone("CET", 3600))
)

func composeTask(t *testing.T, title string) mail.Message {
	t.Helper()
	instance := mail.Instance{ID: "instance-1", Title: title, Signature: "PR/2027/0142", WorkflowName: "Purchase request"}
	message, err := composer.ComposeTaskAssigned(recipient, instance, mail.Task{ID: "task-1", StepName: "Approval", DueAt: &dueAt})
	require.NoError(t, err)
	return message
}

func TestTaskMailLinksToTheTaskInBothParts(t *testing.T) {
	message := composeTask(t, "Pallet jack")

	assert.Contains(t, message.Text, "https://portal.example/flow/open?taskId=task-1")
	assert.Contains(t, message.HTML, `href="https://portal.example/flow/open?taskId=task-1"`)
}

func TestTaskMailStatesTheDueTimeInUTC(t *testing.T) {
	assert.Contains(t, composeTask(t, "Pallet jack").Text, "Due: Mon 1 Mar 2027, 08:30 UTC")
}

func TestTitleStaysText(t *testing.T) {
	for _, testCase := range []struct{ title, expectedLine, expectedHTML string }{
		{"=1+1", "=1+1", "=1&#43;1"},
		{"<b>x</b>", "<b>x</b>", "&lt;b&gt;x&lt;/b&gt;"},
		{"100%_", "100%_", "100%_"},
		{"{{.ActionURL}}", "{{.ActionURL}}", "{{.ActionURL}}"},
		{"first\r\nsecond", "first second", "first\r\nsecond"},
	} {
		t.Run(testCase.title, func(t *testing.T) {
			message := composeTask(t, testCase.title)

			assert.Equal(t, "New task: "+testCase.expectedLine+" (PR/2027/0142)", message.Subject)
			assert.Contains(t, message.Text, "New task: "+testCase.expectedLine+"\n")
			assert.Contains(t, message.HTML, ">"+testCase.expectedHTML+"</h1>")
		})
	}
}

func TestOutcomeMailNamesTheStatusAndLinksToTheInstance(t *testing.T) {
	instance := mail.Instance{ID: "instance-1", Title: "Pallet jack", Signature: "PR/2027/0142", Status: "Rejected"}

	message, err := composer.ComposeOutcome(recipient, instance, "PR/2027/0142 was rejected by Jonas Weber")

	require.NoError(t, err)
	assert.Equal(t, "Rejected: Pallet jack (PR/2027/0142)", message.Subject)
	assert.Contains(t, message.Text, "https://portal.example/flow/open?instanceId=instance-1")
}
