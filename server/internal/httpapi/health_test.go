package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/apitest"
)

func TestServerIsReadyWithoutRedis(t *testing.T) {
	apitest.RequireStatus(t, apitest.NewServer(t).Anonymous.Get("/readyz"), http.StatusOK)
}

func TestServerWithoutItsDatabaseIsAliveButNotReady(t *testing.T) {
	server := apitest.NewServer(t)

	require.NoError(t, server.Store.Close())

	apitest.RequireStatus(t, server.Anonymous.Get("/healthz"), http.StatusOK)
	apitest.RequireProblem(t, server.Anonymous.Get("/readyz"), http.StatusServiceUnavailable, "unavailable")
}

func TestHealthChecksAcceptHEAD(t *testing.T) {
	client := apitest.NewServer(t).Anonymous

	apitest.RequireStatus(t, client.Send(http.MethodHead, "/healthz", nil), http.StatusOK)
	apitest.RequireStatus(t, client.Send(http.MethodHead, "/readyz", nil), http.StatusOK)
}

func TestReadinessByHEADFailsWithoutTheDatabase(t *testing.T) {
	server := apitest.NewServer(t)

	require.NoError(t, server.Store.Close())

	apitest.RequireStatus(t, server.Anonymous.Send(http.MethodHead, "/readyz", nil), http.StatusServiceUnavailable)
}
