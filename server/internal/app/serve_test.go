package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
)

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, shutDown := context.WithCancel(t.Context())
	defer shutDown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		shutDown()
		select {
		case <-time.After(100 * time.Millisecond):
			writer.WriteHeader(http.StatusCreated)
		case <-request.Context().Done():
		}
	})
	serveErrors := make(chan error)
	go func() { serveErrors <- app.ServeHTTP(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusCreated, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}
