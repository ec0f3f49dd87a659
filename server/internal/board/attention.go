package board

import (
	"context"
	_ "embed"
	"fmt"
	"time"

	"github.com/google/uuid"

	"amberline/server/internal/apperror"
	"amberline/server/internal/driver"
)

const maxAttentionItemCount = 100

//go:embed attention.sql
var attentionItemsSQL string

// The joins come after the limit, so that they cost the same for any number of items.
var listAttentionSQL = `
	SELECT page.*, trip_assignments.reminder_sent_at,
		` + driver.SummaryColumns + `
	FROM (
		SELECT *, count(*) OVER () AS total_count
		FROM (` + attentionItemsSQL + `) AS items
		WHERE NOT is_dismissible OR id NOT IN (SELECT item_id FROM attention_dismissals)
		ORDER BY priority, since, id
		LIMIT ?
	) AS page
	LEFT JOIN drivers ON drivers.id = page.driver_id
	LEFT JOIN trip_assignments USING (driver_id, trip_id)
	ORDER BY page.priority, page.since, page.id`

// A dismissal lasts as long as attention.sql looks back.
const insertDismissalSQL = `
	INSERT INTO attention_dismissals (item_id, dispatcher_id, expires_at) VALUES (?, ?, now() + interval '30 days')
	ON CONFLICT DO NOTHING`

// AttentionItem is a condition that needs a dispatcher.
type AttentionItem struct {
	// ID is stable while the condition lasts.
	ID string
	// Kind is a value of AttentionKind in openapi.yaml.
	Kind           string
	Since          time.Time
	IsDismissible  bool
	TripID         *uuid.UUID
	ScheduledAt    *time.Time
	ReminderSentAt *time.Time
	DriverID       *uuid.UUID
	Driver         driver.Summary `gorm:"embedded;embeddedPrefix:driver_"`
}

// Attention holds the most urgent items that have not been dismissed.
type Attention struct {
	Items []AttentionItem
	// ItemCount includes the items beyond maxAttentionItemCount.
	ItemCount          int
	PendingDriverCount int
}

// GetAttention returns what needs a dispatcher now.
func (s *Service) GetAttention(ctx context.Context) (Attention, error) {
	db := s.db.WithContext(ctx)
	var rows []struct {
		AttentionItem
		TotalCount int
	}
	if err := db.Raw(listAttentionSQL, maxAttentionItemCount).Scan(&rows).Error; err != nil {
		return Attention{}, fmt.Errorf("list attention items: %w", err)
	}
	var pendingDriverCount int64
	if err := db.Model(&driver.Driver{}).Where("status = ?", driver.StatusPending).Count(&pendingDriverCount).Error; err != nil {
		return Attention{}, fmt.Errorf("count pending drivers: %w", err)
	}

	attention := Attention{PendingDriverCount: int(pendingDriverCount)}
	for _, row := range rows {
		attention.Items = append(attention.Items, row.AttentionItem)
		attention.ItemCount = row.TotalCount
	}
	return attention, nil
}

// Dismiss hides an item from all dispatchers. A repeat is a no-op success.
func (s *Service) Dismiss(ctx context.Context, dispatcherID uuid.UUID, itemID string) error {
	db := s.db.WithContext(ctx)
	var items []AttentionItem
	if err := db.Raw(`SELECT * FROM (`+attentionItemsSQL+`) AS items WHERE id = ?`, itemID).Scan(&items).Error; err != nil {
		return fmt.Errorf("find attention item: %w", err)
	}
	if len(items) == 0 {
		return apperror.New(apperror.NotFound, "This item no longer needs attention.")
	}
	if !items[0].IsDismissible {
		return apperror.NewFieldError("id", "must name a dismissible item")
	}
	if err := db.Exec(insertDismissalSQL, itemID, dispatcherID).Error; err != nil {
		return fmt.Errorf("dismiss attention item %s: %w", itemID, err)
	}
	return nil
}
