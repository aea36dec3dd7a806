package engine_test

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"sync/atomic"
	"time"

	"github.com/stretchr/testify/require"

	"countersign/internal/auth"
	"countersign/internal/engine"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

var startTime = time.Date(2027, time.March, 1, 9, 0, 0, 0, time.UTC)

// fixture is an engine with the workflow in testdata. Its users are named by their ids.
type fixture struct {
	*engine.Engine
	t           require.TestingT
	store       *store.Store
	clockOffset atomic.Int64
}

var initialGroups = map[string][]string{
	"staff1": {"staff"}, "staff2": {"staff"},
	"board1": {"staff", "board"}, "board2": {"board"}, "board3": {"board"},
	"owner1": {"staff", "owners"}, "owner2": {"owners"},
}

func newFixture(t require.TestingT, database *store.Store) *fixture {
	f := &fixture{t: t, store: database}
	f.Engine = engine.New(engine.Options{Store: database, Now: f.getNow})
	require.NoError(t, database.Write(context.Background(), func(q *store.Queries) error {
		for id, groups := range initialGroups {
			user := store.User{ID: id, Email: id + "@example.com", DisplayName: id, ManagerID: new("board1")}
			if err := q.CreateUser(&user, groups); err != nil {
				return err
			}
		}
		return nil
	}))
	source, err := os.ReadFile("testdata/proposal.yaml")
	require.NoError(t, err)
	_, err = f.ApplyDefinitions(context.Background(), []engine.DefinitionFile{{Name: "proposal.yaml", Source: source}})
	require.NoError(t, err)
	return f
}

func (f *fixture) getNow() time.Time {
	return startTime.Add(time.Duration(f.clockOffset.Load()))
}

func (f *fixture) getCaller(userID string) auth.Caller {
	groups, err := f.store.Read(context.Background()).ListUserGroups(userID)
	require.NoError(f.t, err)
	return auth.Caller{UserID: userID, DisplayName: userID, Groups: groups}
}

func (f *fixture) listTasks(userID string) []engine.Task {
	inbox, err := f.ListTasks(context.Background(), f.getCaller(userID), engine.InboxRequest{PageRequest: engine.PageRequest{Limit: 200}})
	require.NoError(f.t, err)
	return inbox.Items
}

func (f *fixture) getInstance(userID, instanceID string) engine.InstanceDetail {
	instance, err := f.GetInstance(context.Background(), f.getCaller(userID), instanceID)
	require.NoError(f.t, err)
	return instance
}

// changeUsers applies change as an administrative command does.
func (f *fixture) changeUsers(change func(*store.Queries) error) (result engine.Reconciliation, err error) {
	err = f.store.Write(context.Background(), func(q *store.Queries) (err error) {
		if err = change(q); err == nil {
			result, err = f.ReconcileTasks(q)
		}
		return err
	})
	return result, err
}

func newStart(pathID, reviewerID string) engine.Submission {
	return engine.Submission{ID: store.NewID(), DefinitionID: "proposal", PathID: pathID, Values: workflow.Values{
		"subject":  json.RawMessage(`"New canteen"`),
		"reviewer": json.RawMessage(fmt.Sprintf("%q", reviewerID)),
	}}
}

func newAnswer(taskID, pathID string) engine.Submission {
	return engine.Submission{ID: store.NewID(), DefinitionID: "proposal", TaskID: taskID, PathID: pathID}
}
