package delivery

import (
	"context"
	"errors"
	"fmt"
	"time"

	"countersign/internal/auth"
	"countersign/internal/mail"
	"countersign/internal/store"
)

// PasswordMail is the channel of invitation and password reset links.
type PasswordMail struct {
	Store    *store.Store
	Auth     *auth.Service
	Composer mail.Composer
	// Sender is nil if mail is not configured.
	Sender mail.Sender
}

// GetKind implements Channel.
func (PasswordMail) GetKind() store.DeliveryKind { return store.DeliveryPasswordMail }

// CollectDeliveries implements Channel. A link stays pending until it is sent, so there is never a
// further batch.
func (c PasswordMail) CollectDeliveries(ctx context.Context, now time.Time) (bool, error) {
	if c.Sender == nil {
		return false, nil
	}
	ids, err := c.Auth.ListPendingPasswordLinkIDs(ctx, batchSize)
	if err != nil || len(ids) == 0 {
		return false, err
	}
	return false, c.Store.Write(ctx, func(q *store.Queries) error {
		return q.CreateDeliveries(buildDeliveries(c.GetKind(), ids, now))
	})
}

// Send implements Channel.
func (c PasswordMail) Send(ctx context.Context, delivery store.Delivery, _ time.Time) error {
	link, err := c.Auth.GetPasswordLink(ctx, delivery.SourceID)
	if c.Sender == nil || errors.Is(err, store.ErrNotFound) || link.IsMailed {
		return nil
	}
	if err != nil {
		return err
	}
	composeMessage := c.Composer.ComposePasswordReset
	if link.IsInvitation {
		composeMessage = c.Composer.ComposeInvitation
	}
	message, err := composeMessage(mail.Recipient{Email: link.Email, DisplayName: link.DisplayName}, link.URL, link.ExpiresAt)
	if err != nil {
		return err
	}
	err = sendMessage(ctx, c.Sender, message)
	if err != nil && !errors.Is(err, errUndeliverable) {
		return err
	}
	// An undeliverable link is marked too, or it would be collected again.
	return errors.Join(err, c.Auth.MarkPasswordLinkMailed(context.WithoutCancel(ctx), link.ID))
}

func sendMessage(ctx context.Context, sender mail.Sender, message mail.Message) error {
	err := sender.Send(ctx, message)
	if errors.Is(err, mail.ErrRecipientRejected) {
		return fmt.Errorf("%w: %w", errUndeliverable, err)
	}
	return err
}
