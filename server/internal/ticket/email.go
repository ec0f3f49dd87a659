package ticket

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/mailer"
)

// Claiming a ticket postpones it for longer than a send can take, so no other worker sends it meanwhile.
const claimTicketSQL = `
	UPDATE tickets SET email_due_at = now() + interval '2 minutes'
	WHERE id = (
		SELECT id FROM tickets WHERE email_due_at <= now() ORDER BY email_due_at LIMIT 1 FOR UPDATE SKIP LOCKED
	)
	RETURNING id`

// Emailer forwards each new ticket to the support address.
type Emailer struct {
	DB           *gorm.DB
	Mailer       mailer.Sender
	SupportEmail string
	TimeZone     *time.Location
}

// SendDue emails the tickets that are due, and stops at the first failure.
func (e *Emailer) SendDue(ctx context.Context) error {
	for ctx.Err() == nil {
		var claimedIDs []uuid.UUID
		if err := e.DB.WithContext(ctx).Raw(claimTicketSQL).Scan(&claimedIDs).Error; err != nil {
			return fmt.Errorf("claim ticket to email: %w", err)
		}
		if len(claimedIDs) == 0 {
			return nil
		}
		// A cancellation between sending and recording would cause a second email.
		if err := e.sendTicket(context.WithoutCancel(ctx), claimedIDs[0]); err != nil {
			return fmt.Errorf("email ticket %s: %w", claimedIDs[0], err)
		}
	}
	return nil
}

func (e *Emailer) sendTicket(ctx context.Context, id uuid.UUID) error {
	db := e.DB.WithContext(ctx)
	details, err := getDetails(db, id)
	if err != nil {
		return err
	}
	if err := e.Mailer.Send(ctx, e.buildMessage(details)); err != nil {
		retry := db.Exec(`UPDATE tickets SET email_due_at = now() + interval '15 seconds' WHERE id = ?`, id)
		return errors.Join(err, retry.Error)
	}
	return db.Exec(`UPDATE tickets SET email_due_at = NULL WHERE id = ?`, id).Error
}

func (e *Emailer) buildMessage(details Details) mailer.Message {
	lines := []string{
		details.Message,
		"",
		"Driver: " + details.Driver.Name,
		"Phone: " + details.Driver.Phone,
		"Plate: " + details.Driver.Plate,
		"Sent: " + details.CreatedAt.In(e.TimeZone).Format("Mon 2 Jan 2006, 15:04 MST"),
		"Ticket: " + details.ID.String(),
	}
	if details.TripID != nil {
		lines = append(lines, "Trip: "+details.TripID.String())
	}
	// The app uploads a photo after it has created the ticket, so the email cannot tell whether one follows.
	lines = append(lines, "", "Open Tickets in Amberline Dispatch to see any photo and to close this ticket.")
	return mailer.Message{To: e.SupportEmail, Subject: "[Amberline] " + details.Subject, Text: strings.Join(lines, "\n")}
}
