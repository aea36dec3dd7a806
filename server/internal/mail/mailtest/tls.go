package mailtest

import (
	"crypto/tls"
	"encoding/pem"
	"net/http/httptest"
	"net/url"
	"os"
	"path/filepath"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// Both need percent-encoding in a URL.
const (
	expectedUsername = "countersign@harbor.example"
	expectedPassword = "p@ss:w/rd#%" //nolint:gosec // Only the test server accepts it.
)

// StartTLSServer starts a server that requires TLS and authentication: STARTTLS for the scheme smtp,
// and implicit TLS for smtps. certificatePath is a PEM file with its self-signed certificate.
func StartTLSServer(t testing.TB, scheme string) (server *Server, certificatePath string) {
	t.Helper()
	// httptest has a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	defer certificateSource.Close()
	certificatePath = filepath.Join(t.TempDir(), "certificate.pem")
	certificate := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw})
	require.NoError(t, os.WriteFile(certificatePath, certificate, 0o600))

	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	listener := listenOnLoopback(t)
	if scheme == "smtps" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	address := url.URL{Scheme: scheme, User: url.UserPassword(expectedUsername, expectedPassword), Host: listener.Addr().String()}
	server = &Server{URL: address.String()}
	server.serve(t, listener, tlsConfig)
	return server, certificatePath
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != expectedUsername || password != expectedPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthorized = true
		return nil
	}), nil
}
