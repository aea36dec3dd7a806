package notification

import (
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const eventTimeout = 20 * time.Second

// startReplica runs a relay and returns the events of user mira on its hub.
func startReplica(t *testing.T, server *miniredis.Miniredis) (*Relay, <-chan *Event) {
	t.Helper()
	hub := NewHub()
	events := subscribeUser(t, hub, "mira")
	client := redis.NewClient(&redis.Options{Addr: server.Addr()})
	relay := NewRelay(hub, "events", slog.New(slog.DiscardHandler))
	var group sync.WaitGroup
	group.Go(func() { relay.Run(t.Context(), client) })
	t.Cleanup(func() {
		group.Wait()
		require.NoError(t, client.Close())
	})
	require.Equal(t, &Event{}, receiveEvent(t, events), "the first event reports the subscription")
	return relay, events
}

func receiveEvent(t *testing.T, events <-chan *Event) *Event {
	t.Helper()
	select {
	case event := <-events:
		return event
	case <-time.After(eventTimeout):
		require.FailNow(t, "no event before the timeout")
		return nil
	}
}

func buildChange(instanceID string) Change {
	return Change{InstanceID: instanceID, UserIDs: []string{"mira"}}
}

func TestChangeReachesEachReplicaOnce(t *testing.T) {
	server := miniredis.RunT(t)
	first, firstEvents := startReplica(t, server)
	second, secondEvents := startReplica(t, server)

	first.Publish(buildChange("from-first"))
	assert.Equal(t, "from-first", receiveEvent(t, secondEvents).InstanceID)
	second.Publish(buildChange("from-second"))

	assert.Equal(t, "from-first", receiveEvent(t, firstEvents).InstanceID)
	assert.Equal(t, "from-second", receiveEvent(t, firstEvents).InstanceID)
}

func TestLocalDeliveryWorksWithoutRedis(t *testing.T) {
	server := miniredis.RunT(t)
	relay, events := startReplica(t, server)
	server.Close()

	for range 2 * relayCapacity {
		relay.Publish(buildChange("instance-1"))
		require.Equal(t, "instance-1", receiveEvent(t, events).InstanceID)
	}
}

func TestClientsReloadAfterARedisOutage(t *testing.T) {
	server := miniredis.RunT(t)
	_, events := startReplica(t, server)

	server.Close()
	require.NoError(t, server.Restart())

	assert.Equal(t, &Event{}, receiveEvent(t, events))
}
