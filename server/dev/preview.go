package main

import (
	"net"
	"net/http"
	"net/url"
)

// isLoopbackURL reports whether rawURL belongs to a browser preview on this computer.
func isLoopbackURL(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && parsed.Scheme == "http" && (parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback())
}

// allowPreviewOrigins adds the CORS headers that the browser preview needs. A phone needs none.
func allowPreviewOrigins(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		origin := request.Header.Get("Origin")
		if !isLoopbackURL(origin) {
			next.ServeHTTP(writer, request)
			return
		}
		header := writer.Header()
		header.Set("Access-Control-Allow-Origin", origin)
		header.Set("Access-Control-Expose-Headers", "*")
		if request.Method == http.MethodOptions {
			header.Set("Access-Control-Allow-Methods", "*")
			header.Set("Access-Control-Allow-Headers", request.Header.Get("Access-Control-Request-Headers"))
			header.Set("Access-Control-Max-Age", "600")
			writer.WriteHeader(http.StatusNoContent)
			return
		}
		next.ServeHTTP(writer, request)
	})
}
