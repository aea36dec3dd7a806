package httpapi

import (
	"context"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"countersign/internal/auth"
	"countersign/internal/httpapi/api"
)

type callerKey struct{}

type route struct{ method, path string }

// loadOperations indexes the operations of openapi.yaml by Gin route.
var loadOperations = sync.OnceValues(func() (map[route]*openapi3.Operation, error) {
	specification, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI specification: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[route]*openapi3.Operation{}
	for path, item := range specification.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[route{method, toGinPath.Replace(path)}] = operation
		}
	}
	return operations, nil
})

// guardOperation authenticates and validates a request before the generated code decodes it.
// An operation requires an access token unless openapi.yaml gives it an empty security list.
func (h *handlers) guardOperation(operations map[route]*openapi3.Operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[route{c.Request.Method, c.FullPath()}]
		if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
			caller, err := h.Auth.Authenticate(c.Request.Context(), getBearerToken(c))
			if err != nil {
				writeProblem(c, err)
				return
			}
			c.Set(callerKey{}, caller)
		}
		if err := validateRequest(c, operation); err != nil {
			writeProblem(c, describeRequestError(err))
		}
	}
}

// getBearerToken returns the token of the Authorization header, or "" if it holds none.
func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// unwrapContext returns the request's own context and its caller, which is zero for a public
// operation. A handler calls it first: the context that it receives is the pooled *gin.Context,
// which is never cancelled and must not be handed to other goroutines.
func unwrapContext(ctx context.Context) (context.Context, auth.Caller) {
	c := getGinContext(ctx)
	return c.Request.Context(), getCaller(c)
}

// getGinContext takes the context that a handler received.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.(*gin.Context)
}

func getCaller(c *gin.Context) auth.Caller {
	value, _ := c.Get(callerKey{})
	caller, _ := value.(auth.Caller)
	return caller
}
