package delivery

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"countersign/internal/engine"
	"countersign/internal/store"
	"countersign/internal/webhook"
	"countersign/internal/workflow"
)

// eventBatchSize is small, because one payload can approach 1 MB.
const eventBatchSize = 100

// Webhooks is the channel of instance events. Each event has one delivery for each endpoint.
type Webhooks struct {
	Store  *store.Store
	Engine *engine.Engine
	Client *webhook.Client
}

type webhookPayload struct {
	Type      store.InstanceEventType `json:"type"`
	Timestamp time.Time               `json:"timestamp"`
	Data      webhookInstance         `json:"data"`
}

type webhookInstance struct {
	InstanceID     string          `json:"instanceId"`
	DefinitionID   string          `json:"definitionId"`
	Signature      string          `json:"signature"`
	Title          string          `json:"title"`
	Status         string          `json:"status"`
	StepID         string          `json:"stepId"`
	InitiatorEmail string          `json:"initiatorEmail"`
	StartedAt      time.Time       `json:"startedAt"`
	EndedAt        *time.Time      `json:"endedAt"`
	Values         workflow.Values `json:"values"`
}

// GetKind implements Channel.
func (Webhooks) GetKind() store.DeliveryKind { return store.DeliveryWebhook }

// CollectDeliveries implements Channel. It stores the payload, so every retry sends the same bytes.
func (c Webhooks) CollectDeliveries(ctx context.Context, now time.Time) (bool, error) {
	events, err := c.Store.Read(ctx).ListInstanceEvents(eventBatchSize)
	if err != nil || len(events) == 0 {
		return false, err
	}
	eventIDs := make([]string, len(events))
	deliveriesByEventID := map[string][]store.Delivery{}
	for index, event := range events {
		eventIDs[index] = event.ID
		if deliveriesByEventID[event.ID], err = c.buildEventDeliveries(ctx, event, now); err != nil {
			return false, fmt.Errorf("event %s: %w", event.ID, err)
		}
	}
	return len(events) == eventBatchSize, c.Store.Write(ctx, func(q *store.Queries) error {
		claimedIDs, err := q.ClaimInstanceEvents(eventIDs)
		if err != nil {
			return err
		}
		var deliveries []store.Delivery
		for _, eventID := range claimedIDs {
			deliveries = append(deliveries, deliveriesByEventID[eventID]...)
		}
		return q.CreateDeliveries(deliveries)
	})
}

// Send implements Channel.
func (c Webhooks) Send(ctx context.Context, delivery store.Delivery, now time.Time) error {
	err := c.Client.Post(ctx, delivery.EndpointID, delivery.SourceID, []byte(delivery.Payload), now)
	if errors.Is(err, webhook.ErrUnknownEndpoint) {
		return fmt.Errorf("%w: %w", errUndeliverable, err)
	}
	return err
}

func (c Webhooks) buildEventDeliveries(ctx context.Context, event store.InstanceEvent, now time.Time) ([]store.Delivery, error) {
	endpointIDs := c.Client.ListEndpointIDs()
	if len(endpointIDs) == 0 {
		return nil, nil
	}
	payload, err := c.encodePayload(ctx, event)
	if err != nil {
		return nil, err
	}
	deliveries := make([]store.Delivery, len(endpointIDs))
	for index, endpointID := range endpointIDs {
		deliveries[index] = store.Delivery{
			ID: store.NewID(), Kind: c.GetKind(), SourceID: event.ID, EndpointID: endpointID, Payload: string(payload), NextAttemptAt: now,
		}
	}
	return deliveries, nil
}

func (c Webhooks) encodePayload(ctx context.Context, event store.InstanceEvent) ([]byte, error) {
	q := c.Store.Read(ctx)
	instance, err := q.GetInstance(event.InstanceID)
	if err != nil {
		return nil, err
	}
	initiator, err := q.GetUser(instance.InitiatorID)
	if err != nil {
		return nil, err
	}
	version, err := c.Engine.GetVersion(ctx, instance.VersionID)
	if err != nil {
		return nil, err
	}
	var values workflow.Values
	if err := json.Unmarshal([]byte(event.FieldValues), &values); err != nil {
		return nil, err
	}
	return json.Marshal(webhookPayload{Type: event.Type, Timestamp: event.CreatedAt, Data: webhookInstance{
		InstanceID:     instance.ID,
		DefinitionID:   instance.DefinitionID,
		Signature:      instance.Signature,
		Title:          event.Title,
		Status:         event.Status,
		StepID:         event.StepID,
		InitiatorEmail: initiator.Email,
		StartedAt:      instance.StartedAt,
		EndedAt:        event.EndedAt,
		// A receiver belongs to no group, so this removes every viewGroups value.
		Values: version.FilterValues(nil, values),
	}})
}
