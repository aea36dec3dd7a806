package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/store"
)

func subscribeUser(t *testing.T, hub *Hub, userID string) <-chan *Event {
	t.Helper()
	events, unsubscribe := hub.Subscribe(userID)
	t.Cleanup(unsubscribe)
	return events
}

func TestChangeReachesEverySubscriptionOfItsUsersOnly(t *testing.T) {
	hub := NewHub()
	phone, tablet, outsider := subscribeUser(t, hub, "mira"), subscribeUser(t, hub, "mira"), subscribeUser(t, hub, "ben")

	hub.Publish(Change{InstanceID: "instance-1", UserIDs: []string{"mira"}})

	assert.Equal(t, &Event{InstanceID: "instance-1"}, <-phone)
	assert.Equal(t, &Event{InstanceID: "instance-1"}, <-tablet)
	assert.Empty(t, outsider)
}

func TestNotificationReachesOnlyItsRecipient(t *testing.T) {
	hub := NewHub()
	recipient, participant := subscribeUser(t, hub, "mira"), subscribeUser(t, hub, "tomas")

	hub.Publish(Change{UserIDs: []string{"tomas"}, Notifications: []store.Notification{{ID: "notification-1", UserID: "mira"}}})

	assert.Equal(t, "notification-1", (<-recipient).Notification.ID)
	assert.Nil(t, (<-participant).Notification)
	assert.Empty(t, participant)
}

func TestStalledSubscriberIsDroppedAndDelaysNobody(t *testing.T) {
	hub := NewHub()
	subscribeUser(t, hub, "mira")
	active := subscribeUser(t, hub, "mira")

	for range subscriptionCapacity + 1 {
		hub.Publish(Change{InstanceID: "instance-1", UserIDs: []string{"mira"}})
		require.NotNil(t, <-active)
	}

	assert.Equal(t, 1, hub.CountSubscribers())
}

func TestCloseEndsCurrentAndLaterSubscriptions(t *testing.T) {
	hub := NewHub()
	current := subscribeUser(t, hub, "mira")

	hub.Close()

	assert.Nil(t, <-current)
	assert.Nil(t, <-subscribeUser(t, hub, "mira"))
}
