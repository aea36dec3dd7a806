package notification

import (
	"sync"

	"countersign/internal/store"
)

// subscriptionCapacity is the number of events by which a subscriber may lag before it is dropped.
const subscriptionCapacity = 256

// Change is a committed change to an instance.
type Change struct {
	InstanceID string
	// UserIDs are the users whose lists or open screens may show the instance.
	UserIDs       []string
	Notifications []store.Notification
}

// Event is a message for one subscriber. The zero Event means that events may have been lost, so
// the client must reload.
type Event struct {
	InstanceID string
	// Notification is nil if the event reports only that the instance changed.
	Notification *store.Notification
}

// Hub distributes changes to the subscribers in this process. It never waits for a subscriber.
type Hub struct {
	mutex sync.Mutex
	// channels holds the set of subscriber channels for each user id.
	channels map[string]map[chan *Event]struct{}
	isClosed bool
}

// NewHub returns a hub without subscribers.
func NewHub() *Hub {
	return &Hub{channels: map[string]map[chan *Event]struct{}{}}
}

// Subscribe returns the events of a user. The channel is closed by unsubscribe, by Close, and when
// the subscriber lags too far behind.
func (h *Hub) Subscribe(userID string) (events <-chan *Event, unsubscribe func()) {
	channel := make(chan *Event, subscriptionCapacity)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.channels[userID] == nil {
		h.channels[userID] = map[chan *Event]struct{}{}
	}
	h.channels[userID][channel] = struct{}{}
	if h.isClosed {
		h.removeChannel(userID, channel)
	}
	return channel, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.removeChannel(userID, channel)
	}
}

// Publish sends each notification to its recipient, and the instance id to change.UserIDs.
func (h *Hub) Publish(change Change) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for index, notification := range change.Notifications {
		h.sendEvent(notification.UserID, &Event{InstanceID: change.InstanceID, Notification: &change.Notifications[index]})
	}
	event := &Event{InstanceID: change.InstanceID}
	for _, userID := range change.UserIDs {
		h.sendEvent(userID, event)
	}
}

// RequestReload sends the zero Event to every subscriber.
func (h *Hub) RequestReload() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for userID := range h.channels {
		h.sendEvent(userID, &Event{})
	}
}

// CountSubscribers returns the number of open subscriptions.
func (h *Hub) CountSubscribers() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscriberCount := 0
	for _, channels := range h.channels {
		subscriberCount += len(channels)
	}
	return subscriberCount
}

// Close ends all current and future subscriptions.
func (h *Hub) Close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isClosed = true
	for userID, channels := range h.channels {
		for channel := range channels {
			h.removeChannel(userID, channel)
		}
	}
}

// sendEvent requires h.mutex.
func (h *Hub) sendEvent(userID string, event *Event) {
	for channel := range h.channels[userID] {
		select {
		case channel <- event:
		default:
			h.removeChannel(userID, channel)
		}
	}
}

// removeChannel requires h.mutex.
func (h *Hub) removeChannel(userID string, channel chan *Event) {
	if _, isSubscribed := h.channels[userID][channel]; !isSubscribed {
		return
	}
	close(channel)
	delete(h.channels[userID], channel)
	if len(h.channels[userID]) == 0 {
		delete(h.channels, userID)
	}
}
