package mail

import (
	"net/url"
	"time"
)

// timeLayout names the zone, because the server does not know the recipient's.
const timeLayout = "Mon 2 Jan 2006, 15:04 UTC"

// Composer renders the messages of one organization.
type Composer struct {
	OrganizationName string
	// BaseURL is the server's public address, without a trailing slash.
	BaseURL string
}

// Instance describes the workflow instance that a message is about.
type Instance struct {
	ID           string
	Title        string
	Signature    string
	WorkflowName string
	// Status is Active, Completed, Rejected or Cancelled.
	Status string
}

// Task describes the task that a message is about.
type Task struct {
	ID            string
	StepName      string
	InitiatorName string
	DueAt         *time.Time
}

// ComposeTaskAssigned announces a new task.
func (c Composer) ComposeTaskAssigned(recipient Recipient, instance Instance, task Task) (Message, error) {
	return c.composeTask(recipient, instance, task, "New task", "This task is waiting for you in your Inbox.")
}

// ComposeTaskDue is the reminder for a task that has reached its due time. summary says whether it
// was escalated.
func (c Composer) ComposeTaskDue(recipient Recipient, instance Instance, task Task, summary string) (Message, error) {
	return c.composeTask(recipient, instance, task, "Task due", summary+".")
}

// ComposeOutcome reports the final status of an instance. summary says who ended it.
func (c Composer) ComposeOutcome(recipient Recipient, instance Instance, summary string) (Message, error) {
	return c.render(recipient, content{
		Subject:     instance.Status + ": " + instance.Title + " (" + instance.Signature + ")",
		Label:       instance.Status,
		Heading:     instance.Title,
		Paragraph:   summary + ".",
		Details:     listInstanceDetails(instance),
		ActionLabel: "View workflow",
		ActionURL:   c.buildOpenURL("instanceId", instance.ID),
		Footer:      "You received this message because you started this workflow.",
	})
}

// ComposeInvitation carries the link with which a new user chooses a password.
func (c Composer) ComposeInvitation(recipient Recipient, linkURL string, expiresAt time.Time) (Message, error) {
	return c.render(recipient, content{
		Subject:     "Your invitation to " + c.OrganizationName,
		Label:       "Invitation",
		Heading:     "Welcome, " + recipient.DisplayName,
		Paragraph:   c.OrganizationName + " has set up an account for you. Choose a password, then sign in with the Countersign app.",
		Details:     listLinkDetails(recipient, expiresAt),
		ActionLabel: "Choose a password",
		ActionURL:   linkURL,
		Footer:      "The link works once. If it has expired, ask your administrator for a new one.",
	})
}

// ComposePasswordReset carries the link with which a user replaces their password.
func (c Composer) ComposePasswordReset(recipient Recipient, linkURL string, expiresAt time.Time) (Message, error) {
	return c.render(recipient, content{
		Subject:     "Reset your password for " + c.OrganizationName,
		Label:       "Password",
		Heading:     "Reset your password",
		Paragraph:   "Someone asked to reset the password of your account. Choosing a new one signs you out on every device.",
		Details:     listLinkDetails(recipient, expiresAt),
		ActionLabel: "Choose a new password",
		ActionURL:   linkURL,
		Footer:      "The link works once. If you did not ask for it, ignore this message: your password stays the same.",
	})
}

func (c Composer) composeTask(recipient Recipient, instance Instance, task Task, label, paragraph string) (Message, error) {
	details := append(listInstanceDetails(instance), detail{"Started by", task.InitiatorName}, detail{"Step", task.StepName})
	if task.DueAt != nil {
		details = append(details, detail{"Due", task.DueAt.UTC().Format(timeLayout)})
	}
	return c.render(recipient, content{
		Subject:     label + ": " + instance.Title + " (" + instance.Signature + ")",
		Label:       label,
		Heading:     instance.Title,
		Paragraph:   paragraph,
		Details:     details,
		ActionLabel: "Open task",
		ActionURL:   c.buildOpenURL("taskId", task.ID),
		Footer:      "You received this message because the task was assigned to you.",
	})
}

func (c Composer) render(recipient Recipient, input content) (Message, error) {
	input.OrganizationName = c.OrganizationName
	return renderMessage(recipient, input)
}

func (c Composer) buildOpenURL(parameter, id string) string {
	return c.BaseURL + "/open?" + url.Values{parameter: {id}}.Encode()
}

func listInstanceDetails(instance Instance) []detail {
	return []detail{{"Workflow", instance.WorkflowName}, {"Reference", instance.Signature}}
}

func listLinkDetails(recipient Recipient, expiresAt time.Time) []detail {
	return []detail{{"Account", recipient.Email}, {"Link expires", expiresAt.UTC().Format(timeLayout)}}
}
