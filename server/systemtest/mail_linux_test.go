package systemtest_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/mail/mailtest"
)

// Go reads trusted certificates from SSL_CERT_FILE on Linux, once in each process.

func TestMailIsSentWithTLSAndAuthentication(t *testing.T) {
	for _, scheme := range []string{"smtp", "smtps"} {
		t.Run(scheme, func(t *testing.T) {
			i := newInstallation(t)
			smtp, certificatePath := mailtest.StartTLSServer(t, scheme)
			i.configureMail(smtp.URL)
			i.environment = append(i.environment, "SSL_CERT_FILE="+certificatePath)
			i.startServer()

			require.NoError(t, i.sendReport(newReport()))

			waitUntil(t, "the mail arrives", func() bool { return len(smtp.ListEnvelopes()) > 0 })
			assert.Equal(t, []string{i.mira.Email}, smtp.ListEnvelopes()[0].Recipients)
		})
	}
}

func TestMailIsNotSentToAServerWithAnUntrustedCertificate(t *testing.T) {
	i := newInstallation(t)
	smtp, _ := mailtest.StartTLSServer(t, "smtp")
	i.configureMail(smtp.URL)
	server := i.startServer()

	require.NoError(t, i.sendReport(newReport()))

	waitUntil(t, "the cause is logged", func() bool { return strings.Contains(server.getLog(), "certificate signed by unknown authority") })
	assert.Empty(t, smtp.ListEnvelopes())
}
