package mail_test

import (
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/mail"
	"countersign/internal/mail/mailtest"
)

func sendMessage(t *testing.T, smtpURL string, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(smtpURL, "Countersign <countersign@harbor.example>")
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSendTransmitsTextAndHTML(t *testing.T) {
	server := mailtest.StartServer(t)

	require.NoError(t, sendMessage(t, server.URL, composeTask(t, "Pallet jack")))

	envelopes := server.ListEnvelopes()
	require.Len(t, envelopes, 1)
	assert.Equal(t, []string{"mira@harbor.example"}, envelopes[0].Recipients)
	assert.Contains(t, envelopes[0].Data, "Content-Type: text/plain")
	assert.Contains(t, envelopes[0].Data, "Content-Type: text/html")
}

func TestUserTextAddsNoHeaderOrRecipient(t *testing.T) {
	server := mailtest.StartServer(t)
	message := composeTask(t, "Jack\r\nBcc: other@harbor.example")
	message.Recipient.DisplayName = `Okafor, "Mira" <other@harbor.example>`

	require.NoError(t, sendMessage(t, server.URL, message))

	envelope := server.ListEnvelopes()[0]
	parsed, err := netmail.ReadMessage(strings.NewReader(envelope.Data))
	require.NoError(t, err)
	assert.Empty(t, parsed.Header.Get("Bcc"))
	assert.Equal(t, []string{"mira@harbor.example"}, envelope.Recipients)
}

func TestSendRequiresTLSByDefault(t *testing.T) {
	server := mailtest.StartServer(t)

	err := sendMessage(t, strings.TrimSuffix(server.URL, "?tls=none"), composeTask(t, "Pallet jack"))

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.ListEnvelopes())
}

func TestUnknownRecipientIsAPermanentError(t *testing.T) {
	message := composeTask(t, "Pallet jack")
	message.Recipient.Email = mailtest.UnknownRecipient

	assert.ErrorIs(t, sendMessage(t, mailtest.StartServer(t).URL, message), mail.ErrRecipientRejected)
}

func TestUnavailableServerIsATemporaryError(t *testing.T) {
	server := mailtest.StartServer(t)
	server.IsUnavailable.Store(true)

	err := sendMessage(t, server.URL, composeTask(t, "Pallet jack"))

	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestInvalidSMTPURLIsRefusedWithoutItsPassword(t *testing.T) {
	for _, smtpURL := range []string{
		"http://user:secret@mail.example", "smtp://user:secret@", "smtp://user:secret@mail.example:port",
		"smtp://user:secret@mail.example?tls=off", "smtps://user:secret@mail.example?tls=none",
	} {
		_, err := mail.NewSMTPSender(smtpURL, "countersign@harbor.example")

		require.ErrorContains(t, err, "SMTP URL must be", smtpURL)
		assert.NotContains(t, err.Error(), "secret")
	}
}
