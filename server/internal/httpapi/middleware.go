package httpapi

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"countersign/internal/config"
)

// The policy has no form-action, because browsers apply it to the redirect back to the app too.
const contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' data:; " +
	"base-uri 'none'; frame-ancestors 'none'"

// logRequests logs the route template instead of the URL, which can hold a secret or a search term.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := rand.Text()
		c.Header("X-Request-Id", requestID)

		c.Next()

		level := slog.LevelInfo
		if c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
		}
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
			slog.String("clientAddress", c.ClientIP()),
		}
		if userID := getCaller(c).UserID; userID != "" {
			attributes = append(attributes, slog.String("userId", userID))
		}
		if failure := c.Errors.Last(); failure != nil {
			attributes = append(attributes, slog.String("error", failure.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func observeRequests(dependencies Dependencies) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		dependencies.ObserveRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), time.Since(startedAt))
	}
}

func setSecurityHeaders(settings config.Config) gin.HandlerFunc {
	usesTLS := strings.HasPrefix(settings.BaseURL(), "https://")
	return func(c *gin.Context) {
		header := c.Writer.Header()
		header.Set("Cache-Control", "no-store")
		header.Set("Content-Security-Policy", contentSecurityPolicy)
		header.Set("Referrer-Policy", "no-referrer")
		header.Set("X-Content-Type-Options", "nosniff")
		header.Set("X-Frame-Options", "DENY")
		if usesTLS {
			header.Set("Strict-Transport-Security", "max-age=31536000")
		}
	}
}

// recoverFromPanics replaces gin.Recovery, which logs the request's URL and headers.
func recoverFromPanics(c *gin.Context) {
	defer func() {
		switch value := recover(); value {
		case nil:
		case http.ErrAbortHandler:
			panic(value)
		default:
			writeProblem(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}
