// Package redistest gives each test its own Redis: miniredis by default, or a redis-server process
// when COUNTERSIGN_TEST_DATABASE_URL selects the suite for real services.
package redistest

import (
	"context"
	"net"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"countersign/internal/store/storetest"
)

const startTimeout = 20 * time.Second

// Server is a Redis server without persistence on a free loopback port.
type Server struct {
	// URL is the value for COUNTERSIGN_REDIS_URL.
	URL string

	address string
	stop    func()
}

// StartServer starts a server that stops when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	address := FindFreeAddress(t)
	server := &Server{URL: "redis://" + address, address: address}
	server.Start(t)
	t.Cleanup(server.Stop)
	return server
}

// FindFreeAddress returns a loopback HOST:PORT on which nothing listens.
func FindFreeAddress(t testing.TB) string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

// Start starts a stopped server again, empty and at the same address.
func (s *Server) Start(t testing.TB) {
	t.Helper()
	if os.Getenv(storetest.DatabaseURLVariable) == "" {
		server := miniredis.NewMiniRedis()
		require.NoError(t, server.StartAddr(s.address))
		s.stop = server.Close
		return
	}
	s.startProcess(t)
}

// Stop ends the server and discards its data.
func (s *Server) Stop() {
	s.stop()
	s.stop = func() {}
}

func (s *Server) startProcess(t testing.TB) {
	t.Helper()
	host, port, err := net.SplitHostPort(s.address)
	require.NoError(t, err)
	//nolint:gosec // The arguments are a loopback address and a temporary directory.
	command := exec.CommandContext(context.Background(), "redis-server", "--bind", host, "--port", port, "--save", "", "--dir", t.TempDir())
	require.NoError(t, command.Start())
	s.stop = func() {
		_ = command.Process.Kill()
		_ = command.Wait()
	}

	client := redis.NewClient(&redis.Options{Addr: s.address})
	defer func() { _ = client.Close() }()
	require.Eventually(t, func() bool { return client.Ping(context.Background()).Err() == nil }, startTimeout, 20*time.Millisecond)
}
