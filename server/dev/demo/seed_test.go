package demo

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/auth"
	"countersign/internal/engine"
	"countersign/internal/store/storetest"
)

// seedAndListInbox seeds an organization and returns the Inbox of the user with the given email.
func seedAndListInbox(t *testing.T, organization Organization, includeWork bool, email string) engine.Inbox {
	t.Helper()
	ctx, database := context.Background(), storetest.Open(t)
	require.NoError(t, Seed(ctx, Options{Store: database, DataDir: t.TempDir(), Organization: organization, IncludeWork: includeWork}))
	user, err := database.Read(ctx).GetUserByEmail(email)
	require.NoError(t, err)
	workflowEngine := engine.New(engine.Options{Store: database, Now: time.Now})
	inbox, err := workflowEngine.ListTasks(ctx, auth.Caller{UserID: user.ID}, engine.InboxRequest{PageRequest: engine.PageRequest{Limit: 50}})
	require.NoError(t, err)
	return inbox
}

func TestSeedFillsTheHarborInbox(t *testing.T) {
	inbox := seedAndListInbox(t, Organizations[0], true, harborMira)

	require.Len(t, inbox.Items, 10)
	assert.Equal(t, "Dock scanners for bay 4", inbox.Items[0].Title)
}

func TestSeedShowsAClaimADelegationAndASubstitution(t *testing.T) {
	tasks := map[string]engine.Task{}
	for _, task := range seedAndListInbox(t, Organizations[0], true, harborZoe).Items {
		tasks[task.Title] = task
	}

	assert.NotNil(t, tasks["Forklift licence renewal"].ClaimedBy)
	assert.Contains(t, tasks, "First aid training, two days")
	assert.NotNil(t, tasks["Stretch film, 40 rolls"].OnBehalfOf)
}

func TestSeedFillsTheNorthfieldInbox(t *testing.T) {
	assert.Len(t, seedAndListInbox(t, Organizations[1], true, northfieldMira).Items, 3)
}

func TestSeedWithoutWorkCreatesNoTasks(t *testing.T) {
	assert.Empty(t, seedAndListInbox(t, Organizations[0], false, harborMira).Items)
}
