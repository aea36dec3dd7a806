package engine_test

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"countersign/internal/auth"
	"countersign/internal/engine"
	"countersign/internal/problem"
	"countersign/internal/store"
	"countersign/internal/store/storetest"
)

const (
	seedCount   = 6
	actionCount = 120
	// observerID stays in the owner group, so it sees every instance.
	observerID = "owner2"
)

var userIDs = slices.Sorted(maps.Keys(initialGroups))

// simulation lets random users take random actions, whether they may or not.
type simulation struct {
	*fixture
	random       *rand.Rand
	instances    []engine.InstanceDetail
	isDisabled   map[string]bool
	successCount int
	heldTasks    []heldTask
	// absences is keyed by the id of the absent user.
	absences map[string]engine.Absence
	// waitingSignatures are the instances that the last change of users reported as needing another owner.
	waitingSignatures []string
}

type heldTask struct {
	engine.Task
	holderID string
}

func pickItem[Item any](s *simulation, items []Item) Item {
	return items[s.random.IntN(len(items))]
}

func TestRandomActionsKeepTheInvariants(t *testing.T) {
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			s := &simulation{
				fixture: newFixture(t, storetest.Open(t)), random: rand.New(rand.NewPCG(seed, 0)),
				isDisabled: map[string]bool{}, absences: map[string]engine.Absence{},
			}
			require.NoError(t, s.startInstance(t.Context(), s.getCaller("staff1")))
			for range actionCount {
				s.takeAction(t.Context())
				s.checkInvariants()
			}
			require.Greater(t, s.successCount, actionCount/3, "too few actions were accepted to test anything")
		})
	}
}

func (s *simulation) takeAction(ctx context.Context) {
	userID := pickItem(s, userIDs)
	if s.isDisabled[userID] {
		return
	}
	action := pickItem(s, []func(context.Context, auth.Caller) error{
		s.startInstance, s.actOnTask, s.actOnTask, s.actOnTask, s.actOnTask, s.actOnTask,
		s.actOnInstance, s.setAbsence, s.setAbsence, s.passTime, s.changeUser,
	})
	if err := action(ctx, s.getCaller(userID)); problem.GetCode(err) == "" {
		require.NoError(s.t, err)
		s.successCount++
	}
}

func (s *simulation) startInstance(ctx context.Context, caller auth.Caller) error {
	result, err := s.Submit(ctx, caller, newStart(pickItem(s, []string{"review", "vote", "vote", "sign"}), pickItem(s, userIDs)))
	if err == nil {
		s.instances = append(s.instances, s.getInstance(observerID, result.InstanceID))
	}
	return err
}

// actOnTask mostly acts as a holder of the task, and otherwise as caller.
func (s *simulation) actOnTask(ctx context.Context, caller auth.Caller) error {
	if len(s.heldTasks) == 0 {
		return s.startInstance(ctx, caller)
	}
	task := pickItem(s, s.heldTasks)
	if s.random.IntN(5) > 0 {
		caller = s.getCaller(task.holderID)
	}
	transfer := engine.Transfer{ID: store.NewID(), TaskID: task.ID, UserID: pickItem(s, userIDs), Comment: "Reason"}
	paths := task.Version.FindStep(task.StepID).Paths
	var err error
	switch s.random.IntN(10) {
	case 0:
		err = s.ClaimTask(ctx, caller, task.ID)
	case 1:
		err = s.ReleaseTask(ctx, caller, task.ID)
	case 2, 3:
		err = s.DelegateTask(ctx, caller, transfer)
	case 4:
		err = s.ReassignTask(ctx, s.getCaller(observerID), task.InstanceID, transfer)
	case 5:
		_, err = s.Submit(ctx, caller, newAnswer(task.ID, pickItem(s, paths).ID))
	default:
		_, err = s.Submit(ctx, caller, newAnswer(task.ID, paths[0].ID))
	}
	return err
}

func (s *simulation) actOnInstance(ctx context.Context, caller auth.Caller) error {
	remark := engine.Remark{ID: store.NewID(), InstanceID: pickItem(s, s.instances).ID, Text: "Reason"}
	switch s.random.IntN(3) {
	case 0:
		return s.WithdrawInstance(ctx, caller, remark)
	case 1:
		return s.CancelInstance(ctx, caller, remark)
	default:
		_, err := s.AddComment(ctx, caller, remark)
		return err
	}
}

func (s *simulation) setAbsence(ctx context.Context, caller auth.Caller) error {
	substitute := engine.Person{ID: pickItem(s, userIDs)}
	absence := engine.Absence{Substitute: substitute, StartsOn: s.getNow(), EndsOn: s.getNow(), Location: time.UTC}
	err := s.SetAbsence(ctx, caller, absence)
	if err == nil {
		s.absences[caller.UserID] = absence
	}
	return err
}

func (s *simulation) passTime(ctx context.Context, _ auth.Caller) error {
	s.clockOffset.Add(int64(7 * time.Hour))
	return s.ProcessDueTasks(ctx)
}

func (s *simulation) changeUser(context.Context, auth.Caller) error {
	userID := pickItem(s, []string{"staff1", "staff2", "board1", "board2", "board3"})
	s.isDisabled[userID] = s.random.IntN(3) == 0
	groups := pickItem(s, [][]string{{"staff"}, {"staff", "board"}, {"staff", "board"}})
	result, err := s.changeUsers(func(q *store.Queries) error {
		return errors.Join(q.SetUserDisabled(userID, s.isDisabled[userID]), q.SetUserGroups(userID, groups))
	})
	s.waitingSignatures = nil
	for _, task := range result.Waiting {
		s.waitingSignatures = append(s.waitingSignatures, task.Signature)
	}
	return err
}

func (s *simulation) checkInvariants() {
	isAnswerable := make(map[string]bool)
	s.heldTasks = nil
	for _, userID := range userIDs {
		for _, task := range s.listTasks(userID) {
			s.checkHolder(userID, task)
			isClaimedByOther := task.ClaimedBy != nil && task.ClaimedBy.ID != userID && task.OnBehalfOf == nil
			if !s.isDisabled[userID] && !isClaimedByOther {
				// A substitute does not count, because their access ends without anyone acting.
				isAnswerable[task.ID] = isAnswerable[task.ID] || task.OnBehalfOf == nil
				s.heldTasks = append(s.heldTasks, heldTask{Task: task, holderID: userID})
			}
		}
	}
	for index, previous := range s.instances {
		instance := s.getInstance(observerID, previous.ID)
		s.instances[index] = instance
		require.Equal(s.t, previous.History, instance.History[:len(previous.History)], "history only grows")
		s.checkApprovers(instance)
		if instance.Status == engine.StatusActive {
			require.NotEmpty(s.t, instance.OpenTasks, "%s is active", instance.Signature)
			for _, task := range instance.OpenTasks {
				require.True(s.t, isAnswerable[task.ID] || slices.Contains(s.waitingSignatures, instance.Signature),
					"%s has a task of %s that no enabled user can answer", instance.Signature, task.AssigneeName)
			}
		} else {
			require.Empty(s.t, instance.OpenTasks, "%s has ended", instance.Signature)
		}
	}
}

// checkHolder requires that userID is the assignee of task, in its group, or today's direct substitute of such a user.
func (s *simulation) checkHolder(userID string, task engine.Task) {
	if task.OnBehalfOf != nil {
		absence := s.absences[task.OnBehalfOf.ID]
		require.Equal(s.t, userID, absence.Substitute.ID, "substitute in %s", task.Signature)
		require.Equal(s.t, s.getNow().YearDay(), absence.EndsOn.YearDay(), "day of the absence in %s", task.Signature)
		userID = task.OnBehalfOf.ID
	}
	if groupName := task.Assignee.GetGroupName(); groupName != "" {
		require.Contains(s.t, s.getCaller(userID).Groups, groupName, "groups of %s, who holds %s", userID, task.Signature)
	} else {
		require.Equal(s.t, task.Assignee.GetUserID(), userID, "assignee of %s", task.Signature)
	}
}

// checkApprovers requires that the initiator approves nothing, and that nobody answers one parallel step twice.
func (s *simulation) checkApprovers(instance engine.InstanceDetail) {
	var voterNames []string
	for _, entry := range instance.History {
		if entry.StepID != "vote" {
			voterNames = nil
		}
		if entry.Kind != store.EntryCompleted || entry.StepID == "draft" {
			continue
		}
		for _, name := range []string{entry.ActorName, entry.OnBehalfOfName} {
			require.NotEqual(s.t, instance.Initiator.DisplayName, name, "%s is self-approved", instance.Signature)
			if name != "" && entry.StepID == "vote" {
				require.NotContains(s.t, voterNames, name, "%s has two approvals by one person", instance.Signature)
				voterNames = append(voterNames, name)
			}
		}
	}
}
