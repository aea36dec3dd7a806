package webhook_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/webhook"
)

const secret = "whsec_dGVzdC1rZXktb2YtdGhpcnR5LXR3by1ieXRlcy0tLS0="

func postEvent(t *testing.T, endpointURL string) error {
	t.Helper()
	client, err := webhook.NewClient([]string{endpointURL}, secret)
	require.NoError(t, err)
	return client.Post(t.Context(), client.ListEndpointIDs()[0], "event-1", []byte(`{"type":"instance.started"}`), time.Now())
}

func startReceiver(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server
}

func TestReceiverVerifiesTheSignature(t *testing.T) {
	verifier, err := standardwebhooks.NewWebhook(secret)
	require.NoError(t, err)
	verification := make(chan error, 1)
	receiver := startReceiver(t, func(_ http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		verification <- verifier.Verify(body, request.Header)
	})

	require.NoError(t, postEvent(t, receiver.URL))

	assert.NoError(t, <-verification)
}

func TestRedirectIsAFailureAndIsNotFollowed(t *testing.T) {
	var requestCount atomic.Int64
	receiver := startReceiver(t, func(writer http.ResponseWriter, request *http.Request) {
		requestCount.Add(1)
		http.Redirect(writer, request, "/moved", http.StatusTemporaryRedirect)
	})

	require.ErrorContains(t, postEvent(t, receiver.URL), "response status 307")
	assert.EqualValues(t, 1, requestCount.Load())
}

func TestErrorOmitsThePathAndQueryOfTheEndpoint(t *testing.T) {
	receiver := startReceiver(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	err := postEvent(t, receiver.URL+"/hook?token=confidential")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "confidential")
}

func TestNewClientRefusesAURLWithoutAScheme(t *testing.T) {
	_, err := webhook.NewClient([]string{"https://erp.example/hook", "erp.example/hook"}, secret)

	assert.ErrorContains(t, err, "webhook URL 2 of 2")
}

func TestNewClientRefusesASecretThatIsNotBase64(t *testing.T) {
	_, err := webhook.NewClient([]string{"https://erp.example/hook"}, "not base64")

	assert.ErrorContains(t, err, "webhook secret must be")
}
