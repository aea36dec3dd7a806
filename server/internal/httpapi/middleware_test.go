package httpapi

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

func serveWithRecovery(ctx context.Context, handler gin.HandlerFunc) *httptest.ResponseRecorder {
	router := gin.New()
	router.GET("/", recoverFromPanics, handler)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequestWithContext(ctx, http.MethodGet, "/", nil))
	return response
}

func TestPanicBecomesAGenericProblem(t *testing.T) {
	response := serveWithRecovery(t.Context(), func(*gin.Context) { panic("internal detail") })

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.Equal(t, "application/problem+json", response.Header().Get("Content-Type"))
	assert.NotContains(t, response.Body.String(), "internal detail")
}

func TestUnwrappedContextIsCancelledWithTheRequest(t *testing.T) {
	requestCtx, cancel := context.WithCancel(t.Context())
	cancel()
	var contextErr error

	serveWithRecovery(requestCtx, func(c *gin.Context) {
		ctx, _ := unwrapContext(c)
		contextErr = ctx.Err()
	})

	assert.ErrorIs(t, contextErr, context.Canceled)
}
