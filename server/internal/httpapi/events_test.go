package httpapi_test

import (
	"net/http"
	"runtime"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/notification"
	"countersign/internal/store"
)

const closeInvalidToken = 4401

func useFastHeartbeat(options *app.Options) { options.HeartbeatInterval = 10 * time.Millisecond }

func publishNotification(server *apitest.Server, userID string) {
	server.Hub.Publish(notification.Change{
		InstanceID:    "instance-1",
		Notifications: []store.Notification{{ID: "notification-1", UserID: userID, Title: "Pallet jack"}},
	})
}

func TestSocketAuthenticatesByFirstMessage(t *testing.T) {
	server := apitest.NewServer(t)
	mira := server.AddUser(apitest.User{Name: "Mira"})
	socket := apitest.DialSocket(t, server.URL, "")

	require.NoError(t, socket.WriteJSON(api.LiveAuthentication{Type: api.LiveAuthenticationTypeAuthenticate, AccessToken: mira.AccessToken}))
	socket.ReadEvent(api.LiveEventTypeReady)
	publishNotification(server, mira.UserID)

	assert.Equal(t, "Pallet jack", socket.ReadEvent(api.LiveEventTypeNotification).Notification.Title)
}

func TestSocketClosesOnAnInvalidFirstMessage(t *testing.T) {
	server := apitest.NewServer(t)
	for _, message := range []string{`{"type":"authenticate","accessToken":"invalid"}`, `{"type":"authenticate"}`, "text"} {
		socket := apitest.DialSocket(t, server.URL, "")

		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(message)))

		events, closeCode := socket.ReadUntilClose()
		assert.Empty(t, events, message)
		assert.Equal(t, closeInvalidToken, closeCode, message)
	}
}

func TestEventsIgnoresATokenInTheQueryString(t *testing.T) {
	server := apitest.NewServer(t)
	mira := server.AddUser(apitest.User{Name: "Mira"})

	apitest.RequireProblem(t, server.Anonymous.Get("/events?access_token="+mira.AccessToken), http.StatusUnauthorized, "invalid_token")
}

func TestEventsRefusesAPlainRequest(t *testing.T) {
	mira := apitest.NewServer(t).AddUser(apitest.User{Name: "Mira"})

	apitest.RequireProblem(t, mira.Get("/events"), http.StatusBadRequest, "malformed_request")
}

func TestSocketReceivesHeartbeats(t *testing.T) {
	socket := apitest.NewServer(t, useFastHeartbeat).AddUser(apitest.User{Name: "Mira"}).OpenSocket()

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeHeartbeat}, socket.ReadEvent(api.LiveEventTypeHeartbeat))
}

func TestIdleSocketOfARevokedSessionCloses(t *testing.T) {
	mira := apitest.NewServer(t, useFastHeartbeat).AddUser(apitest.User{Name: "Mira"})
	socket := mira.OpenSocket()

	apitest.RequireStatus(t, mira.Post("/auth/revoke", nil), http.StatusNoContent)

	_, closeCode := socket.ReadUntilClose()
	assert.Equal(t, closeInvalidToken, closeCode)
}

func TestRevokedSessionReceivesNoNotification(t *testing.T) {
	server := apitest.NewServer(t)
	mira := server.AddUser(apitest.User{Name: "Mira"})
	socket := mira.OpenSocket()
	apitest.RequireStatus(t, mira.Post("/auth/revoke", nil), http.StatusNoContent)

	publishNotification(server, mira.UserID)

	events, closeCode := socket.ReadUntilClose()
	assert.Empty(t, events)
	assert.Equal(t, closeInvalidToken, closeCode)
}

func TestRevokedSessionReceivesNoInstanceID(t *testing.T) {
	server := apitest.NewServer(t)
	mira := server.AddUser(apitest.User{Name: "Mira"})
	socket := mira.OpenSocket()
	apitest.RequireStatus(t, mira.Post("/auth/revoke", nil), http.StatusNoContent)

	server.Hub.Publish(notification.Change{InstanceID: "instance-1", UserIDs: []string{mira.UserID}})

	events, _ := socket.ReadUntilClose()
	assert.Empty(t, events)
}

func TestSocketClosesWhenItsTokenExpires(t *testing.T) {
	server := apitest.NewServer(t, useFastHeartbeat)
	socket := server.AddUser(apitest.User{Name: "Mira"}).OpenSocket()

	server.AdvanceClock(time.Hour)

	_, closeCode := socket.ReadUntilClose()
	assert.Equal(t, closeInvalidToken, closeCode)
}

func TestShutdownAsksClientsToReconnect(t *testing.T) {
	server := apitest.NewServer(t)
	socket := server.AddUser(apitest.User{Name: "Mira"}).OpenSocket()

	server.Hub.Close()

	_, closeCode := socket.ReadUntilClose()
	assert.Equal(t, websocket.CloseTryAgainLater, closeCode)
}

func TestDisconnectEndsTheSubscription(t *testing.T) {
	server := apitest.NewServer(t)
	socket := server.AddUser(apitest.User{Name: "Mira"}).OpenSocket()

	require.NoError(t, socket.Close())

	assert.Eventually(t, func() bool { return server.Hub.CountSubscribers() == 0 }, apitest.EventTimeout, time.Millisecond)
}

func measureMemoryBytes() int {
	runtime.GC()
	var statistics runtime.MemStats
	runtime.ReadMemStats(&statistics)
	return int(statistics.HeapAlloc + statistics.StackInuse)
}

// The figure includes the client's side of each socket.
func TestIdleSocketTakesAtMost50KB(t *testing.T) {
	const socketCount = 200
	mira := apitest.NewServer(t).AddUser(apitest.User{Name: "Mira"})
	initialBytes := measureMemoryBytes()

	for range socketCount {
		mira.OpenSocket()
	}

	assert.Less(t, (measureMemoryBytes()-initialBytes)/socketCount, 50_000)
}

func TestSocketThatIsNeverReadDelaysNobody(t *testing.T) {
	server := apitest.NewServer(t)
	mira, ben := server.AddUser(apitest.User{Name: "Mira"}), server.AddUser(apitest.User{Name: "Ben"})
	mira.OpenSocket()
	activeSocket := ben.OpenSocket()
	// The messages exceed the TCP buffers and the hub's queue together.
	largeChange := notification.Change{InstanceID: strings.Repeat("x", 1<<20), UserIDs: []string{mira.UserID}}
	for range 1000 {
		server.Hub.Publish(largeChange)
	}

	publishNotification(server, ben.UserID)

	activeSocket.ReadEvent(api.LiveEventTypeNotification)
	assert.Equal(t, 1, server.Hub.CountSubscribers())
}
