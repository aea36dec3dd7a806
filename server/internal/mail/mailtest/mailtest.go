// Package mailtest runs an SMTP server on loopback for tests.
package mailtest

import (
	"crypto/tls"
	"io"
	"net"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// UnknownRecipient is the address that the server refuses permanently.
const UnknownRecipient = "unknown@harbor.example"

// Envelope is a received message.
type Envelope struct {
	Recipients []string
	Data       string
}

// Server records the messages that it receives.
type Server struct {
	// URL is the value for COUNTERSIGN_SMTP_URL.
	URL string
	// IsUnavailable makes the server answer every message with a temporary failure.
	IsUnavailable atomic.Bool

	mutex     sync.Mutex
	envelopes []Envelope
}

// StartServer starts a server without TLS or authentication that stops when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	listener := listenOnLoopback(t)
	server := &Server{URL: "smtp://" + listener.Addr().String() + "?tls=none"}
	server.serve(t, listener, nil)
	return server
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// serve offers STARTTLS and requires authentication if tlsConfig is set.
func (s *Server) serve(t testing.TB, listener net.Listener, tlsConfig *tls.Config) {
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: s, isAuthorized: tlsConfig == nil}, nil
	}))
	smtpServer.TLSConfig = tlsConfig
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
}

// ListEnvelopes returns the messages received so far.
func (s *Server) ListEnvelopes() []Envelope {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.envelopes)
}

type session struct {
	server       *Server
	isAuthorized bool
	recipients   []string
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthorized {
		return smtp.ErrAuthRequired
	}
	if s.server.IsUnavailable.Load() {
		return &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}, Message: "Try again later"}
	}
	return nil
}

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "No such user"}
	}
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.envelopes = append(s.server.envelopes, Envelope{Recipients: s.recipients, Data: string(data)})
	return nil
}

func (s *session) Reset() { s.recipients = nil }

func (s *session) Logout() error { return nil }
