package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
)

// EventTimeout bounds the wait for anything that the server does in the background.
const EventTimeout = 30 * time.Second

// Socket is a client's connection to /events.
type Socket struct {
	*websocket.Conn

	t testing.TB
}

// DialSocket connects to /events of serverURL, with accessToken in the header unless it is empty.
func DialSocket(t testing.TB, serverURL, accessToken string) Socket {
	t.Helper()
	header := http.Header{}
	if accessToken != "" {
		header.Set("Authorization", "Bearer "+accessToken)
	}
	conn, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(serverURL, "http")+"/events", header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = conn.Close() })
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(EventTimeout)))
	return Socket{Conn: conn, t: t}
}

// OpenSocket returns a socket of the client's session that is ready to receive events.
func (c *Client) OpenSocket() Socket {
	c.server.t.Helper()
	socket := DialSocket(c.server.t, c.server.URL, c.AccessToken)
	socket.ReadEvent(api.LiveEventTypeReady)
	return socket
}

// ReadEvent returns the next event of eventType, and skips the events before it.
func (s Socket) ReadEvent(eventType api.LiveEventType) api.LiveEvent {
	s.t.Helper()
	for {
		var event api.LiveEvent
		require.NoError(s.t, s.ReadJSON(&event), "waiting for a %s event", eventType)
		if event.Type == eventType {
			return event
		}
	}
}

// ReadUntilClose returns the remaining events and the server's close code.
func (s Socket) ReadUntilClose() (events []api.LiveEvent, closeCode int) {
	s.t.Helper()
	for {
		var event api.LiveEvent
		if err := s.ReadJSON(&event); err != nil {
			var closeErr *websocket.CloseError
			require.ErrorAs(s.t, err, &closeErr)
			return events, closeErr.Code
		}
		events = append(events, event)
	}
}
