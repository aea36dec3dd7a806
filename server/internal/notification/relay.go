package notification

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/redis/go-redis/v9"

	"countersign/internal/store"
)

// relayCapacity is the number of changes that may wait for Redis. Further changes are not relayed.
const relayCapacity = 4096

// Relay copies changes between the hubs of several replicas through a Redis channel. Delivery in
// the publishing process does not depend on Redis.
type Relay struct {
	hub         *Hub
	channelName string
	logger      *slog.Logger
	replicaID   string
	outgoing    chan Change
}

type relayMessage struct {
	ReplicaID string
	Change    Change
}

// NewRelay returns a relay for hub. The replicas of one organization share channelName.
func NewRelay(hub *Hub, channelName string, logger *slog.Logger) *Relay {
	return &Relay{
		hub:         hub,
		channelName: channelName,
		logger:      logger,
		replicaID:   store.NewID(),
		outgoing:    make(chan Change, relayCapacity),
	}
}

// Publish delivers change locally and queues it for the other replicas. It never blocks.
func (r *Relay) Publish(change Change) {
	r.hub.Publish(change)
	select {
	case r.outgoing <- change:
	default:
	}
}

// Run exchanges changes with Redis until ctx is cancelled.
func (r *Relay) Run(ctx context.Context, client *redis.Client) {
	var group sync.WaitGroup
	group.Go(func() { r.sendChanges(ctx, client) })
	r.receiveChanges(ctx, client)
	group.Wait()
}

func (r *Relay) sendChanges(ctx context.Context, client *redis.Client) {
	for {
		select {
		case <-ctx.Done():
			return
		case change := <-r.outgoing:
			payload, err := json.Marshal(relayMessage{ReplicaID: r.replicaID, Change: change})
			if err == nil {
				err = client.Publish(ctx, r.channelName, payload).Err()
			}
			if err != nil {
				// The job runner reports a Redis outage once, at a higher level.
				r.logger.DebugContext(ctx, "change not relayed", "instanceId", change.InstanceID, "error", err)
			}
		}
	}
}

func (r *Relay) receiveChanges(ctx context.Context, client *redis.Client) {
	subscription := client.Subscribe(ctx, r.channelName)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	// The client reconnects by itself, and closes the channel after subscription.Close.
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			// Redis keeps no message for a replica that was disconnected.
			r.hub.RequestReload()
		case *redis.Message:
			var message relayMessage
			if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
				r.logger.WarnContext(ctx, "relayed change is not valid JSON", "error", err)
			} else if message.ReplicaID != r.replicaID {
				r.hub.Publish(message.Change)
			}
		}
	}
}
