// Package apitest runs the whole server for a test, and checks every API response against openapi.yaml.
package apitest

import (
	"bytes"
	"context"
	"log/slog"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"countersign/internal/app"
	"countersign/internal/config"
	"countersign/internal/store"
	"countersign/internal/store/storetest"
)

// Password is the password of every user that AddUser creates.
const Password = "correct horse battery"

// StartTime is where the clock of a Server stands until AdvanceClock moves it.
var StartTime = time.Date(2027, time.March, 1, 9, 0, 0, 0, time.UTC)

// Server is an App on an empty database, listening on loopback. It runs no background work.
type Server struct {
	*app.App
	// URL is the address of the listener, without the base path.
	URL string
	// Anonymous sends requests without an access token.
	Anonymous *Client

	t           testing.TB
	clockOffset atomic.Int64
	log         logBuffer
}

// User describes a user to create. Email defaults to the lower-case first name at example.com.
type User struct {
	Name    string
	Email   string
	Groups  []string
	Manager *Client
}

// NewServer starts a Server that stops when the test ends. Each configure function may change the options.
func NewServer(t testing.TB, configure ...func(*app.Options)) *Server {
	t.Helper()
	httpServer := httptest.NewUnstartedServer(nil)
	t.Cleanup(httpServer.Close)
	server := &Server{t: t, URL: "http://" + httpServer.Listener.Addr().String()}
	server.Anonymous = &Client{server: server}

	database := storetest.NewOptions(t)
	options := app.Options{
		Config: config.Config{
			DataDirectory:    database.DataDir,
			DatabaseURL:      database.DatabaseURL,
			PublicURL:        server.URL,
			OrganizationName: "Harbor Logistics",
		},
		Logger:       slog.New(slog.NewJSONHandler(&server.log, nil)),
		Now:          func() time.Time { return StartTime.Add(time.Duration(server.clockOffset.Load())) },
		PasswordCost: bcrypt.MinCost,
	}
	for _, apply := range configure {
		apply(&options)
	}

	var err error
	server.App, err = app.Open(context.Background(), options)
	require.NoError(t, err)
	t.Cleanup(func() {
		httpServer.Close()
		require.NoError(t, server.Close())
		if t.Failed() {
			t.Log("server log:\n" + server.GetLog())
		}
	})
	httpServer.Config.Handler, err = server.NewHandler()
	require.NoError(t, err)
	httpServer.Start()
	return server
}

// AdvanceClock moves the server's clock. Access tokens last 15 minutes; see Client.NewSession.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// GetLog returns everything that the server has logged.
func (s *Server) GetLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.buffer.String()
}

// AddUser creates a user and returns a signed-in client.
func (s *Server) AddUser(user User) *Client {
	s.t.Helper()
	passwordHash, err := s.Auth.HashPassword(Password)
	require.NoError(s.t, err)
	row := store.User{ID: store.NewID(), Email: user.Email, DisplayName: user.Name, PasswordHash: passwordHash}
	if row.Email == "" {
		row.Email = strings.ToLower(strings.Fields(user.Name)[0]) + "@example.com"
	}
	if user.Manager != nil {
		row.ManagerID = &user.Manager.UserID
	}
	require.NoError(s.t, s.Store.Write(context.Background(), func(queries *store.Queries) error {
		return queries.CreateUser(&row, user.Groups)
	}))
	return (&Client{server: s, UserID: row.ID, Email: row.Email}).NewSession()
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *logBuffer) Write(line []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(line)
}
