package engine_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/engine"
	"countersign/internal/problem"
	"countersign/internal/store"
	"countersign/internal/store/storetest"
)

const raceRoundCount = 10

var boardMembers = []string{"board1", "board2", "board3"}

// cluster is two engines with separate connections to one database.
type cluster struct {
	*fixture
	replicas [2]*engine.Engine
	mutex    sync.Mutex
	changes  []engine.Change
}

func newCluster(t *testing.T) *cluster {
	t.Helper()
	t.Parallel()
	options := storetest.NewOptions(t)
	c := &cluster{fixture: newFixture(t, storetest.OpenWithOptions(t, options))}
	for index := range c.replicas {
		c.replicas[index] = engine.New(engine.Options{Store: storetest.OpenWithOptions(t, options), Now: c.getNow, Listener: c.recordChange})
	}
	return c
}

func (c *cluster) recordChange(change engine.Change) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.changes = append(c.changes, change)
}

// runConcurrently spreads callCount calls over the replicas and returns their errors.
func (c *cluster) runConcurrently(callCount int, call func(replica *engine.Engine, index int) error) []error {
	errs := make([]error, callCount)
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() { errs[index] = call(c.replicas[index%len(c.replicas)], index) })
	}
	group.Wait()
	return errs
}

func (c *cluster) startProposal(t *testing.T, pathID string) string {
	t.Helper()
	result, err := c.replicas[0].Submit(t.Context(), c.getCaller("staff1"), newStart(pathID, "staff2"))
	require.NoError(t, err)
	return result.InstanceID
}

// approveConcurrently sends every board member's approval of their only task.
func (c *cluster) approveConcurrently(t *testing.T) []error {
	t.Helper()
	var answers []engine.Submission
	for _, userID := range boardMembers {
		answers = append(answers, newAnswer(c.listTasks(userID)[0].ID, "approve"))
	}
	return c.runConcurrently(len(answers), func(replica *engine.Engine, index int) error {
		_, err := replica.Submit(t.Context(), c.getCaller(boardMembers[index]), answers[index])
		return err
	})
}

func TestSimultaneousAnswersMakeOneTransition(t *testing.T) {
	c := newCluster(t)
	for range raceRoundCount {
		instanceID := c.startProposal(t, "sign")

		var outcomes []string
		for _, err := range c.approveConcurrently(t) {
			outcomes = append(outcomes, fmt.Sprint(err == nil, " ", problem.GetCode(err)))
		}

		require.ElementsMatch(t, []string{"true ", "false task_closed", "false task_closed"}, outcomes)
		require.Len(t, c.getInstance("staff1", instanceID).History, 2)
	}
}

func TestSimultaneousParallelApprovalsAllSucceedAndAdvanceOnce(t *testing.T) {
	c := newCluster(t)
	for range raceRoundCount {
		instanceID := c.startProposal(t, "vote")

		require.Equal(t, make([]error, len(boardMembers)), c.approveConcurrently(t))

		instance := c.getInstance("staff1", instanceID)
		require.Equal(t, "Signature", instance.StepName)
		require.Len(t, instance.OpenTasks, 1)
		require.NoError(t, c.WithdrawInstance(t.Context(), c.getCaller("staff1"), engine.Remark{ID: store.NewID(), InstanceID: instanceID, Text: "Done"}))
	}
}

func TestSimultaneousRepeatsStartOneInstance(t *testing.T) {
	c := newCluster(t)
	submission := newStart("sign", "")

	errs := c.runConcurrently(8, func(replica *engine.Engine, _ int) error {
		result, err := replica.Submit(t.Context(), c.getCaller("staff1"), submission)
		assert.Equal(t, "PP/2027/0001", result.Signature)
		return err
	})

	require.Equal(t, make([]error, 8), errs)
	assert.Len(t, c.listTasks("board1"), 1)
}

func TestSimultaneousStartsGetConsecutiveSignatures(t *testing.T) {
	c := newCluster(t)
	signatures, expectedSignatures := make([]string, 24), make([]string, 24)

	errs := c.runConcurrently(len(signatures), func(replica *engine.Engine, index int) error {
		result, err := replica.Submit(t.Context(), c.getCaller("staff1"), newStart("sign", ""))
		signatures[index], expectedSignatures[index] = result.Signature, fmt.Sprintf("PP/2027/%04d", index+1)
		return err
	})

	require.Equal(t, make([]error, len(signatures)), errs)
	assert.ElementsMatch(t, expectedSignatures, signatures)
}

func TestReplicasSendOneReminderPerTask(t *testing.T) {
	c := newCluster(t)
	for range raceRoundCount {
		c.startProposal(t, "review")
	}
	c.clockOffset.Add(int64(25 * time.Hour))

	errs := c.runConcurrently(4, func(replica *engine.Engine, _ int) error { return replica.ProcessDueTasks(t.Context()) })

	require.Equal(t, make([]error, 4), errs)
	reminderCount := 0
	for _, change := range c.changes {
		for _, notification := range change.Notifications {
			if notification.Kind == store.NotificationTaskDue {
				reminderCount++
			}
		}
	}
	assert.Equal(t, raceRoundCount, reminderCount)
}

func TestGroupChangeDuringSubmissionsOrphansNoTask(t *testing.T) {
	c := newCluster(t)
	const startCount = 24

	errs := c.runConcurrently(startCount+1, func(replica *engine.Engine, index int) error {
		if index == startCount/2 {
			_, err := c.changeUsers(func(q *store.Queries) error { return q.SetUserGroups("board1", nil) })
			return err
		}
		_, err := replica.Submit(t.Context(), c.getCaller("staff1"), newStart("vote", ""))
		return err
	})

	require.Equal(t, make([]error, startCount+1), errs)
	assert.Empty(t, c.listTasks("board1"))
}

func TestChangeNamesEveryoneWhoseScreensItAffects(t *testing.T) {
	c := newCluster(t)
	c.startProposal(t, "sign")

	_, err := c.replicas[1].Submit(t.Context(), c.getCaller("board1"), newAnswer(c.listTasks("board1")[0].ID, "approve"))

	require.NoError(t, err)
	require.Len(t, c.changes, 2)
	assert.ElementsMatch(t, []string{"staff1", "board1", "board2", "board3", "owner1", "owner2"}, c.changes[1].UserIDs)
}

func TestRefusedSubmissionPublishesNoChange(t *testing.T) {
	c := newCluster(t)

	_, err := c.replicas[0].Submit(t.Context(), c.getCaller("staff1"), newStart("review", "nobody"))

	require.Error(t, err)
	assert.Empty(t, c.changes)
}
