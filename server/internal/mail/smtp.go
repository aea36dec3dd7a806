package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 20 * time.Second

// ErrRecipientRejected means that the recipient's address is invalid or was permanently refused.
// A retry cannot succeed.
var ErrRecipientRejected = errors.New("recipient rejected")

// errInvalidSMTPURL never quotes the URL, which can hold a password.
var errInvalidSMTPURL = errors.New(
	"SMTP URL must be smtp://[USER:PASSWORD@]HOST[:PORT][?tls=none] or smtps://[USER:PASSWORD@]HOST[:PORT]")

// SMTPSender sends each message over a new SMTP connection.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender validates smtpURL and from without connecting. The smtp scheme requires STARTTLS
// unless the query is tls=none; the smtps scheme uses implicit TLS.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", from, err)
	}
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" {
		return nil, errInvalidSMTPURL
	}
	options, err := buildClientOptions(parsed)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(parsed.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: fromAddress}, nil
}

func buildClientOptions(smtpURL *url.URL) ([]gomail.Option, error) {
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout)}
	switch {
	case smtpURL.Scheme == "smtps" && smtpURL.RawQuery == "":
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	case smtpURL.Scheme == "smtp" && smtpURL.RawQuery == "":
		options = append(options, gomail.WithPort(gomail.DefaultPortTLS))
	case smtpURL.Scheme == "smtp" && smtpURL.RawQuery == "tls=none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, errInvalidSMTPURL
	}
	if port, err := strconv.Atoi(smtpURL.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if smtpURL.User != nil {
		password, _ := smtpURL.User.Password()
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtpURL.User.Username()), gomail.WithPassword(password))
	}
	return options, nil
}

// Send transmits message as multipart/alternative.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg()
	encoded.FromMailAddress(s.from)
	to := netmail.Address{Name: message.Recipient.DisplayName, Address: message.Recipient.Email}
	if err := encoded.To(to.String()); err != nil {
		return fmt.Errorf("%w: %w", ErrRecipientRejected, err)
	}
	encoded.Subject(message.Subject)
	// Suppresses out-of-office replies (RFC 3834).
	encoded.SetGenHeader("Auto-Submitted", "auto-generated")
	encoded.SetBodyString(gomail.TypeTextPlain, message.Text)
	encoded.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	err := s.client.DialAndSendWithContext(ctx, encoded)
	switch {
	case encoded.IsDelivered():
		// The server accepted the message. Reporting a later error would send it twice.
		return nil
	case isUnknownRecipient(err):
		return fmt.Errorf("%w: %w", ErrRecipientRejected, err)
	default:
		return fmt.Errorf("send mail: %w", err)
	}
}

// isUnknownRecipient matches the enhanced status code "bad destination mailbox address" only. Other
// permanent replies, such as "relay denied", stem from settings that an administrator can correct.
func isUnknownRecipient(err error) bool {
	sendErr, ok := errors.AsType[*gomail.SendError](err)
	return ok && sendErr.EnhancedStatusCode() == "5.1.1"
}
