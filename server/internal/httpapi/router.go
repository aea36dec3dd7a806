// Package httpapi serves the API of openapi.yaml and the HTML pages.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"countersign/internal/attachment"
	"countersign/internal/auth"
	"countersign/internal/config"
	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/notification"
	"countersign/internal/problem"
	"countersign/internal/report"
	"countersign/internal/user"
)

const minCompressedBytes = 1024

var errRouteNotFound = problem.New(problem.CodeNotFound, "Nothing is at this address.")

// Dependencies are the services behind the handlers.
type Dependencies struct {
	Config      config.Config
	Logger      *slog.Logger
	Auth        *auth.Service
	Engine      *engine.Engine
	Users       *user.Service
	Reports     *report.Service
	Feed        *notification.Feed
	Hub         *notification.Hub
	Attachments *attachment.Service

	PingDatabase func(ctx context.Context) error
	// ObserveRequest receives the route template, which is empty if no route matched.
	ObserveRequest func(method, route string, status int, duration time.Duration)
	// HeartbeatInterval applies to /events. Zero selects the default.
	HeartbeatInterval time.Duration
	CanSendMail       bool
}

// handlers implements api.StrictServerInterface, with one file for each area of the API.
type handlers struct {
	Dependencies
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the handler of every route.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router, err := newRouter(dependencies)
	if err != nil {
		return nil, err
	}
	h := &handlers{Dependencies: dependencies}

	writeRequestError := func(c *gin.Context, err error) { writeProblem(c, describeRequestError(err)) }
	server := api.NewStrictHandlerWithOptions(h, nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	api.RegisterHandlersWithOptions(router.Group("", h.guardOperation(operations)), server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
	h.registerPages(router)
	h.registerHealthHeadRoutes(router)
	router.GET("/events", h.streamEvents)
	return stripBasePath(dependencies.Config.BasePath(), router), nil
}

func newRouter(dependencies Dependencies) (*gin.Engine, error) {
	router := gin.New()
	router.RedirectTrailingSlash = false
	router.HandleMethodNotAllowed = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(dependencies.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.Use(
		logRequests(dependencies.Logger),
		observeRequests(dependencies),
		setSecurityHeaders(dependencies.Config),
		gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes), gzip.WithCustomShouldCompressFn(shouldCompress)),
		recoverFromPanics,
	)
	router.NoRoute(func(c *gin.Context) {
		writeProblem(c, errRouteNotFound)
	})
	router.NoMethod(func(c *gin.Context) {
		writeProblem(c, problem.New(problem.CodeMethodNotAllowed, "This address does not accept that method."))
	})
	return router, nil
}

// shouldCompress leaves out files, whose byte ranges refer to the uncompressed content, and the WebSocket.
func shouldCompress(c *gin.Context) bool {
	switch c.FullPath() {
	case "/attachments/:id", "/reports/:id/export", "/events":
		return false
	}
	return strings.Contains(c.GetHeader("Accept-Encoding"), "gzip") && c.GetHeader("Range") == ""
}

// stripBasePath serves a request with or without basePath, so a reverse proxy may keep or remove it.
func stripBasePath(basePath string, next http.Handler) http.Handler {
	if basePath == "" {
		return next
	}
	stripped := http.StripPrefix(basePath, next)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		switch {
		case request.URL.Path == basePath:
			request = request.Clone(request.Context())
			request.URL.Path = "/"
			next.ServeHTTP(writer, request)
		case strings.HasPrefix(request.URL.Path, basePath+"/"):
			stripped.ServeHTTP(writer, request)
		default:
			next.ServeHTTP(writer, request)
		}
	})
}
