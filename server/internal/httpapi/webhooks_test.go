package httpapi_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/store"
)

type webhookRequest struct {
	id   string
	body string
}

// webhookReceiver answers its first failureCount requests with 503.
type webhookReceiver struct {
	url string

	mutex    sync.Mutex
	requests []webhookRequest
}

func startWebhookReceiver(t *testing.T, failureCount int) *webhookReceiver {
	t.Helper()
	receiver := &webhookReceiver{}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		receiver.mutex.Lock()
		defer receiver.mutex.Unlock()
		receiver.requests = append(receiver.requests, webhookRequest{id: request.Header.Get("Webhook-Id"), body: string(body)})
		if len(receiver.requests) <= failureCount {
			writer.WriteHeader(http.StatusServiceUnavailable)
		}
	}))
	t.Cleanup(server.Close)
	receiver.url = server.URL
	return receiver
}

func (r *webhookReceiver) configure(options *app.Options) {
	options.Config.WebhookURLs = append(options.Config.WebhookURLs, r.url)
	options.Config.WebhookSecret = "whsec_dGVzdC1rZXk="
}

func (r *webhookReceiver) listRequests() []webhookRequest {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.requests
}

func TestWebhookDescribesTheInstanceWithoutRestrictedValues(t *testing.T) {
	receiver := startWebhookReceiver(t, 0)
	o := newOrganization(t, receiver.configure)
	result := o.submit(o.tomas, newContractSubmission("board", object{"code": "CT-0001", "margin": 17.5, "bankCode": "RESTRICTED"}))

	o.runDeliveries()

	var payload struct{ Data json.RawMessage }
	require.NoError(t, json.Unmarshal([]byte(receiver.listRequests()[0].body), &payload))
	assert.JSONEq(t, formatJSON(t, object{
		"instanceId": result.InstanceID, "definitionId": "contract", "signature": "CT/2027/0001", "title": "Cleaning contract",
		"status": "Active", "stepId": "board", "initiatorEmail": "tomas@example.com",
		"startedAt": "2027-03-01T09:00:00Z", "endedAt": nil,
		"values": object{"subject": "Cleaning contract", "code": "CT-0001"},
	}), string(payload.Data))
}

func TestWebhooksReportEachTransition(t *testing.T) {
	receiver := startWebhookReceiver(t, 0)
	o := newOrganization(t, receiver.configure)
	instanceID := o.answerTask(o.mira, o.startPurchase(), "approve").InstanceID
	o.answerTask(o.ben, o.findTask(o.ben, instanceID), "ordered", object{"values": object{"orderNumber": "PO-00001"}})

	o.runDeliveries()

	var eventTypes []string
	for _, request := range receiver.listRequests() {
		var payload struct{ Type string }
		require.NoError(t, json.Unmarshal([]byte(request.body), &payload))
		eventTypes = append(eventTypes, payload.Type)
	}
	assert.Equal(t, []string{"instance.started", "instance.advanced", "instance.completed"}, eventTypes)
}

func TestWebhookRetryRepeatsTheSameMessageToTheFailedEndpointOnly(t *testing.T) {
	failing, healthy := startWebhookReceiver(t, 1), startWebhookReceiver(t, 0)
	o := newOrganization(t, failing.configure, healthy.configure)
	o.startPurchase()

	o.runDeliveries()
	o.AdvanceClock(time.Minute)
	o.runDeliveries()

	require.Len(t, healthy.listRequests(), 1)
	expected := healthy.listRequests()[0]
	assert.Equal(t, []webhookRequest{expected, expected}, failing.listRequests())
	assert.Zero(t, o.countDeliveries(store.DeliveryWebhook))
}

func TestNoEventAccumulatesWithoutAnEndpoint(t *testing.T) {
	o := newOrganization(t)
	o.startPurchase()

	events, err := o.Store.Read(t.Context()).ListInstanceEvents(1)
	require.NoError(t, err)
	assert.Empty(t, events)
}

func TestWebhookDescribesTheInstanceAtTheTimeOfItsEvent(t *testing.T) {
	type instance struct {
		Status  string
		StepID  string
		EndedAt *time.Time
		Values  struct{ OrderNumber string }
	}
	receiver := startWebhookReceiver(t, 0)
	o := newOrganization(t, receiver.configure)
	instanceID := o.answerTask(o.mira, o.startPurchase(), "approve").InstanceID
	o.answerTask(o.ben, o.findTask(o.ben, instanceID), "ordered", object{"values": object{"orderNumber": "PO-00001"}})

	o.runDeliveries()

	var payload struct{ Data instance }
	require.NoError(t, json.Unmarshal([]byte(receiver.listRequests()[0].body), &payload))
	assert.Equal(t, instance{Status: "Active", StepID: "manager-approval"}, payload.Data)
}
