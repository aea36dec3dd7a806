package httpapi

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"countersign/internal/auth"
	"countersign/internal/httpapi/api"
	"countersign/internal/notification"
	"countersign/internal/problem"
)

const (
	defaultHeartbeatInterval = 25 * time.Second
	// pongTimeout tolerates one lost heartbeat.
	pongTimeout           = time.Minute
	authenticationTimeout = 10 * time.Second
	socketWriteTimeout    = 10 * time.Second
	maxClientMessageBytes = 4096
	closeInvalidToken     = 4401
)

var (
	errSubscriptionEnded = errors.New("subscription ended")
	errUpgradeRequired   = problem.New(problem.CodeMalformedRequest, "This address accepts only a WebSocket connection.")
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: socketWriteTimeout,
	// An idle socket holds only its small read buffer.
	ReadBufferSize:  256,
	WriteBufferPool: &sync.Pool{},
	// No cookie authorizes a socket, so a page of another origin gains nothing by opening one.
	CheckOrigin: func(*http.Request) bool { return true },
}

// eventSocket sends the events of one user over one WebSocket.
type eventSocket struct {
	*handlers
	conn        *websocket.Conn
	accessToken string
}

// streamEvents upgrades the connection and returns, which frees the request's memory.
func (h *handlers) streamEvents(c *gin.Context) {
	accessToken := getBearerToken(c)
	isUpgrade := websocket.IsWebSocketUpgrade(c.Request)
	// A browser cannot set a header on a WebSocket, so it sends the token as its first message.
	if isTokenDeferred := isUpgrade && accessToken == ""; !isTokenDeferred {
		if _, err := h.Auth.Authenticate(c.Request.Context(), accessToken); err != nil {
			writeProblem(c, err)
			return
		}
	}
	if !isUpgrade {
		writeProblem(c, errUpgradeRequired)
		return
	}
	c.Status(http.StatusSwitchingProtocols) // For the request log; Upgrade writes the response itself.
	conn, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has written the response.
	}
	socket := &eventSocket{handlers: h, conn: conn, accessToken: accessToken}
	go socket.serve()
}

func (s *eventSocket) serve() {
	s.conn.SetReadLimit(maxClientMessageBytes)
	closeCode := websocket.CloseTryAgainLater
	if err := s.forwardEvents(); problem.GetCode(err) == problem.CodeInvalidToken {
		closeCode = closeInvalidToken
	}
	_ = s.conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(time.Second))
	_ = s.conn.Close()
}

// forwardEvents returns the reason for closing the socket.
func (s *eventSocket) forwardEvents() error {
	if s.accessToken == "" {
		if err := s.readAccessToken(); err != nil {
			return err
		}
	}
	caller, err := s.authenticate()
	if err != nil {
		return err
	}
	events, unsubscribe := s.Hub.Subscribe(caller.UserID)
	defer unsubscribe()
	go func() {
		s.discardClientMessages()
		unsubscribe()
	}()
	heartbeats := time.NewTicker(cmp.Or(s.HeartbeatInterval, defaultHeartbeatInterval))
	defer heartbeats.Stop()

	err = s.writeMessage(api.LiveEvent{Type: api.LiveEventTypeReady})
	for err == nil {
		select {
		case event, isOpen := <-events:
			if !isOpen {
				return errSubscriptionEnded
			}
			err = s.sendEvent(event)
		case <-heartbeats.C:
			err = s.sendHeartbeat()
		}
	}
	return err
}

func (s *eventSocket) readAccessToken() error {
	if err := s.conn.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return err
	}
	_, payload, err := s.conn.ReadMessage()
	if err != nil {
		return err
	}
	var message api.LiveAuthentication
	if json.Unmarshal(payload, &message) != nil || message.Type != api.LiveAuthenticationTypeAuthenticate {
		return auth.ErrInvalidToken
	}
	s.accessToken = message.AccessToken
	return nil
}

// authenticate asks the database, so it sees a session that another process has ended.
func (s *eventSocket) authenticate() (auth.Caller, error) {
	return s.Auth.Authenticate(context.Background(), s.accessToken)
}

// discardClientMessages processes control frames until the client disconnects or stops answering pings.
func (s *eventSocket) discardClientMessages() {
	extendDeadline := func(string) error { return s.conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.conn.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.conn.NextReader()
	}
}

// sendEvent sends nothing to a session that has ended since the last heartbeat.
func (s *eventSocket) sendEvent(event *notification.Event) error {
	if _, err := s.authenticate(); err != nil {
		return err
	}
	switch {
	case event.Notification != nil:
		return s.writeMessage(api.LiveEvent{
			Type:         api.LiveEventTypeNotification,
			InstanceID:   &event.InstanceID,
			Notification: new(renderNotification(*event.Notification)),
		})
	case event.InstanceID != "":
		return s.writeMessage(api.LiveEvent{Type: api.LiveEventTypeInstanceChanged, InstanceID: &event.InstanceID})
	default:
		return s.writeMessage(api.LiveEvent{Type: api.LiveEventTypeReady})
	}
}

// sendHeartbeat sends a message besides the ping, because JavaScript clients do not see pings.
func (s *eventSocket) sendHeartbeat() error {
	if _, err := s.authenticate(); err != nil {
		return err
	}
	if err := s.conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return s.writeMessage(api.LiveEvent{Type: api.LiveEventTypeHeartbeat})
}

func (s *eventSocket) writeMessage(message api.LiveEvent) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return s.conn.WriteJSON(message)
}
