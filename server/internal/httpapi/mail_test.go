package httpapi_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/mail"
	"countersign/internal/store"
)

// recordingSender records every attempt, and fails it with err.
type recordingSender struct {
	mutex    sync.Mutex
	messages []mail.Message
	err      error
}

func (s *recordingSender) Send(_ context.Context, message mail.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
	return s.err
}

func (s *recordingSender) listSubjects(user *apitest.Client) []string {
	var subjects []string
	for _, message := range s.messages {
		if message.Recipient.Email == user.Email {
			subjects = append(subjects, message.Subject)
		}
	}
	return subjects
}

func newMailingOrganization(t *testing.T) (*organization, *recordingSender) {
	t.Helper()
	sender := &recordingSender{}
	return newOrganization(t, func(options *app.Options) { options.MailSender = sender }), sender
}

// runDeliveries does the work of one poll of the job runner, without Redis.
func (o *organization) runDeliveries() {
	o.t.Helper()
	assert.NoError(o.t, o.Outbox.CollectDeliveries(o.t.Context()))
	for _, kind := range o.Outbox.ListKinds() {
		ids, err := o.Outbox.ListDueIDs(o.t.Context(), kind)
		assert.NoError(o.t, err)
		for _, id := range ids {
			assert.NoError(o.t, o.Outbox.AttemptDelivery(o.t.Context(), id))
		}
	}
}

func (o *organization) countDeliveries(kind store.DeliveryKind) int64 {
	o.t.Helper()
	deliveryCount, err := o.Store.Read(o.t.Context()).CountDeliveries(kind)
	require.NoError(o.t, err)
	return deliveryCount
}

func TestAssigneeGetsMailThatLinksToTheTask(t *testing.T) {
	o, sender := newMailingOrganization(t)
	task := o.startPurchase()

	o.runDeliveries()

	require.Equal(t, []string{"New task: Pallet truck (PR/2027/0001)"}, sender.listSubjects(o.mira))
	assert.Contains(t, sender.messages[0].Text, o.URL+"/open?taskId="+task.ID)
}

func TestInitiatorGetsMailAboutTheOutcome(t *testing.T) {
	o, sender := newMailingOrganization(t)
	o.answerTask(o.mira, o.startPurchase(), "reject", object{"comment": "Over budget"})

	o.runDeliveries()

	assert.Equal(t, []string{"Rejected: Pallet truck (PR/2027/0001)"}, sender.listSubjects(o.tomas))
}

func TestMailAboutAClosedTaskIsDropped(t *testing.T) {
	o, sender := newMailingOrganization(t)
	o.answerTask(o.mira, o.startPurchase(), "approve")

	o.runDeliveries()

	assert.Empty(t, sender.listSubjects(o.mira))
}

func TestUserWhoLeftTheGroupGetsNoMailAboutItsTask(t *testing.T) {
	o, sender := newMailingOrganization(t)
	o.startFinanceCheck()
	o.setGroups(o.priya)

	o.runDeliveries()

	assert.Empty(t, sender.listSubjects(o.priya))
	assert.Len(t, sender.listSubjects(o.zoe), 1)
}

func TestDisabledUserGetsNoMail(t *testing.T) {
	o, sender := newMailingOrganization(t)
	o.answerTask(o.mira, o.startPurchase(), "reject", object{"comment": "Over budget"})
	o.disableUser(o.tomas)

	o.runDeliveries()

	assert.Empty(t, sender.listSubjects(o.tomas))
}

func TestMailHoldsNoRestrictedValue(t *testing.T) {
	o, sender := newMailingOrganization(t)
	o.startReview(object{"bankCode": "RESTRICTED-CODE"})

	o.runDeliveries()

	require.Len(t, sender.messages, 1)
	assert.NotContains(t, formatJSON(t, sender.messages), "RESTRICTED-CODE")
}

func TestConcurrentWorkersSendAMailOnce(t *testing.T) {
	o, sender := newMailingOrganization(t)
	for range 5 {
		o.startPurchase()
	}
	var group sync.WaitGroup

	for range 8 {
		group.Go(o.runDeliveries)
	}
	group.Wait()

	subjects := sender.listSubjects(o.mira)
	assert.Len(t, subjects, 5)
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(subjects))), 5)
}

func TestFailedMailWaitsForItsRetryDelay(t *testing.T) {
	o, sender := newMailingOrganization(t)
	sender.err = errors.New("connection refused")
	o.startPurchase()
	o.runDeliveries()

	o.AdvanceClock(4 * time.Second)
	o.runDeliveries()
	assert.Len(t, sender.messages, 1)

	o.AdvanceClock(time.Second)
	o.runDeliveries()
	assert.Len(t, sender.messages, 2)
}

func TestMailIsAbandonedAfter150Attempts(t *testing.T) {
	o, sender := newMailingOrganization(t)
	sender.err = errors.New("connection refused")
	o.startPurchase()

	for range 155 {
		o.runDeliveries()
		o.AdvanceClock(30 * time.Minute)
	}

	assert.Len(t, sender.messages, 150)
	assert.Contains(t, o.GetLog(), "delivery abandoned")
}

func TestDeliveryClaimedByACrashedWorkerIsSentLater(t *testing.T) {
	o, sender := newMailingOrganization(t)
	o.startPurchase()
	require.NoError(t, o.Outbox.CollectDeliveries(t.Context()))
	ids, err := o.Outbox.ListDueIDs(t.Context(), store.DeliveryNotificationMail)
	require.NoError(t, err)
	require.NoError(t, o.Store.Write(t.Context(), func(q *store.Queries) error {
		_, err := q.ClaimDelivery(ids[0], o.Now(), o.Now().Add(time.Minute))
		return err
	}))

	o.AdvanceClock(time.Minute)
	o.runDeliveries()

	assert.Len(t, sender.messages, 1)
}

func TestNoMailAccumulatesWithoutAMailServer(t *testing.T) {
	o := newOrganization(t)
	o.startPurchase()

	require.NoError(t, o.Outbox.CollectDeliveries(t.Context()))

	pendingIDs, err := o.Store.Read(t.Context()).ListPendingMailNotificationIDs(1)
	require.NoError(t, err)
	assert.Empty(t, pendingIDs)
	assert.Zero(t, o.countDeliveries(store.DeliveryNotificationMail))
}

func TestPasswordResetMailIsSentOnceWithAWorkingLink(t *testing.T) {
	o, sender := newMailingOrganization(t)
	require.NoError(t, o.Auth.RequestPasswordReset(t.Context(), o.mira.Email, "127.0.0.1"))

	o.runDeliveries()
	o.runDeliveries()

	require.Equal(t, []string{"Reset your password for Harbor Logistics"}, sender.listSubjects(o.mira))
	link, err := url.Parse(regexp.MustCompile(`http://\S+`).FindString(sender.messages[0].Text))
	require.NoError(t, err)
	apitest.RequireStatus(t, o.Anonymous.Get(link.RequestURI()), http.StatusOK)
}

func TestInvitationToAnUnknownMailboxIsNotRetried(t *testing.T) {
	o, sender := newMailingOrganization(t)
	sender.err = mail.ErrRecipientRejected
	require.NoError(t, o.Store.Write(t.Context(), func(q *store.Queries) error {
		_, err := o.Auth.CreateInvitation(q, store.User{ID: o.otto.UserID})
		return err
	}))

	o.runDeliveries()
	o.AdvanceClock(time.Hour)
	o.runDeliveries()

	assert.Equal(t, []string{"Your invitation to Harbor Logistics"}, sender.listSubjects(o.otto))
}

// inviteNewUsers issues invitations to userCount new users.
func (o *organization) inviteNewUsers(userCount int) {
	o.t.Helper()
	users := make([]store.User, userCount)
	emails := make([]string, userCount)
	for index := range users {
		emails[index] = fmt.Sprintf("user%d@example.com", index)
		users[index] = store.User{ID: store.NewID(), Email: emails[index], DisplayName: "New user"}
	}
	require.NoError(o.t, o.Store.Write(o.t.Context(), func(q *store.Queries) error { return q.CreateUsers(users) }))
	_, err := o.Users.Invite(o.t.Context(), emails)
	require.NoError(o.t, err)
}

func TestFailingInvitationsDoNotBlockLaterOnes(t *testing.T) {
	const moreThanOneBatch = 501
	o, sender := newMailingOrganization(t)
	sender.err = errors.New("mailbox full")
	o.inviteNewUsers(moreThanOneBatch)

	o.runDeliveries()
	o.runDeliveries()

	assert.Len(t, sender.messages, moreThanOneBatch)
}

func TestPasswordResetDoesNotWaitBehindInvitations(t *testing.T) {
	o, _ := newMailingOrganization(t)
	o.inviteNewUsers(3)
	require.NoError(t, o.Auth.RequestPasswordReset(t.Context(), o.mira.Email, "127.0.0.1"))

	require.NoError(t, o.Outbox.CollectDeliveries(t.Context()))

	assert.EqualValues(t, 1, o.countDeliveries(store.DeliveryPasswordResetMail))
}

func TestAbandonedInvitationIsNotCollectedAgain(t *testing.T) {
	o, sender := newMailingOrganization(t)
	sender.err = errors.New("connection refused")
	o.inviteNewUsers(1)

	for range 155 {
		o.runDeliveries()
		o.AdvanceClock(30 * time.Minute)
	}

	assert.Len(t, sender.messages, 150)
}
