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

// PasswordMail is the channel of invitations or of password reset links. Each has its own queue, so
// a reset link does not expire behind the invitations of a whole organization.
type PasswordMail struct {
	IsInvitation bool
	Store        *store.Store
	Auth         *auth.Service
	Composer     mail.Composer
	// Sender is nil if mail is not configured.
	Sender mail.Sender
}

// GetKind implements Channel.
func (c PasswordMail) GetKind() store.DeliveryKind {
	if c.IsInvitation {
		return store.DeliveryInvitationMail
	}
	return store.DeliveryPasswordResetMail
}

// CollectDeliveries implements Channel. Without a Sender a link stays pending, and is sent if mail
// is configured before it expires.
func (c PasswordMail) CollectDeliveries(ctx context.Context, now time.Time) (bool, error) {
	if c.Sender == nil {
		return false, nil
	}
	ids, err := c.Store.Read(ctx).ListPendingPasswordLinkIDs(c.IsInvitation, now, batchSize)
	if err != nil || len(ids) == 0 {
		return false, err
	}
	return len(ids) == batchSize, c.Store.Write(ctx, func(q *store.Queries) error {
		claimedIDs, err := q.ClaimPasswordLinkMail(ids)
		if err != nil {
			return err
		}
		return q.CreateDeliveries(buildDeliveries(c.GetKind(), claimedIDs, now))
	})
}

// Send implements Channel.
func (c PasswordMail) Send(ctx context.Context, delivery store.Delivery, _ time.Time) error {
	link, err := c.Auth.GetPasswordLink(ctx, delivery.SourceID)
	if c.Sender == nil || errors.Is(err, store.ErrNotFound) {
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
	return sendMessage(ctx, c.Sender, message)
}

func sendMessage(ctx context.Context, sender mail.Sender, message mail.Message) error {
	err := sender.Send(ctx, message)
	if errors.Is(err, mail.ErrRecipientRejected) {
		return fmt.Errorf("%w: %w", errUndeliverable, err)
	}
	return err
}
