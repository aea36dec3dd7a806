package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"countersign/internal/httpapi/api"
	"countersign/internal/problem"
)

const readinessTimeout = 2 * time.Second

var errDatabaseUnavailable = problem.New(problem.CodeUnavailable, "The server cannot reach its database.")

func (h *handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness ignores Redis and the mail server, because no request needs them.
func (h *handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.PingDatabase(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}

// registerHealthHeadRoutes serves the monitors that send HEAD instead of GET.
func (h *handlers) registerHealthHeadRoutes(router *gin.Engine) {
	router.HEAD("/healthz", func(c *gin.Context) { c.Status(http.StatusOK) })
	router.HEAD("/readyz", func(c *gin.Context) {
		if _, err := h.GetReadiness(c, api.GetReadinessRequestObject{}); err != nil {
			writeProblem(c, err)
		}
	})
}
