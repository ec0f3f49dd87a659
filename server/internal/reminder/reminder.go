// Package reminder sends an SMS to a driver whose app has not fetched a change by dispatch.
package reminder

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"amberline/server/internal/database"
	"amberline/server/internal/sms"
	"amberline/server/internal/trip"
)

const (
	pickupWindow = 12 * time.Hour
	// leaseDuration exceeds the SMS timeout. A failed send keeps its lease, so this is also the retry delay.
	leaseDuration      = 20 * time.Second
	maxConcurrentSends = 4
)

const acquireLeaseSQL = `
	INSERT INTO reminder_leases (driver_id, expires_at) VALUES (?, now() + make_interval(secs => ?))
	ON CONFLICT (driver_id) DO UPDATE SET expires_at = excluded.expires_at
	WHERE reminder_leases.expires_at <= now()`

// A trip that changed again during the send has a new changed_at, and so stays unreported. The rows are
// locked in the order of their trips, as everywhere else.
const markRemindedSQL = `
	UPDATE trip_assignments
	SET reminder_sent_at = now(), known_scheduled_at = (SELECT scheduled_at FROM trips WHERE id = trip_id)
	WHERE (driver_id, trip_id) IN (
		SELECT driver_id, trip_id FROM trip_assignments
		JOIN json_to_recordset(?) AS reported (trip_id uuid, changed_at timestamptz) USING (trip_id, changed_at)
		WHERE driver_id = ?
		ORDER BY trip_id FOR UPDATE OF trip_assignments
	)`

// Service sends reminders.
type Service struct {
	DB  *gorm.DB
	SMS sms.Sender
	// Delay is how long a change must have been undelivered.
	Delay    time.Duration
	TimeZone *time.Location
}

// change is a change by dispatch that has reached its driver neither through the app nor by SMS. Its JSON
// form is a record of markRemindedSQL.
type change struct {
	TripID      uuid.UUID `json:"trip_id"`
	ChangedAt   time.Time `json:"changed_at"`
	ScheduledAt time.Time `json:"-"`
	Phone       string    `json:"-"`
	IsCancelled bool      `json:"-"`
	IsRemoved   bool      `json:"-"`
}

// SendDue sends one SMS to each driver who has an overdue change near its pickup time. For a postponed
// trip that is the earlier time, at which the driver would still arrive.
func (s *Service) SendDue(ctx context.Context) error {
	now := database.Now()
	var driverIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Scopes(scopeUnreportedChanges(now)).
		Where("trip_assignments.changed_at <= ?", now.Add(-s.Delay)).
		Where("least(trips.scheduled_at, trip_assignments.known_scheduled_at) <= ?", now.Add(pickupWindow)).
		Group("trip_assignments.driver_id").Order("min(trips.scheduled_at)").
		Pluck("trip_assignments.driver_id", &driverIDs).Error
	if err != nil {
		return fmt.Errorf("list drivers to remind: %w", err)
	}

	var sends errgroup.Group
	sends.SetLimit(maxConcurrentSends)
	for _, driverID := range driverIDs {
		if ctx.Err() != nil {
			break
		}
		sends.Go(func() error {
			// A cancellation between sending and recording would cause a second SMS.
			if err := s.remindDriver(context.WithoutCancel(ctx), driverID); err != nil {
				return fmt.Errorf("remind driver %s: %w", driverID, err)
			}
			return nil
		})
	}
	return sends.Wait()
}

// remindDriver holds a lease and no row lock, so a slow gateway blocks no request.
func (s *Service) remindDriver(ctx context.Context, driverID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	lease := db.Exec(acquireLeaseSQL, driverID, leaseDuration.Seconds())
	if lease.Error != nil || lease.RowsAffected == 0 {
		return lease.Error
	}

	// The changes are read under the lease, because another worker may just have reported them.
	var changes []change
	err := db.Scopes(scopeUnreportedChanges(database.Now())).
		Select(`trip_assignments.trip_id, trip_assignments.changed_at, trips.scheduled_at, drivers.phone,
			trips.status = 'cancelled' AS is_cancelled, trips.driver_id IS DISTINCT FROM drivers.id AS is_removed`).
		Where("trip_assignments.driver_id = ?", driverID).Order("trips.scheduled_at").Scan(&changes).Error
	if err != nil {
		return fmt.Errorf("list changes: %w", err)
	}
	if len(changes) > 0 {
		if err := s.SMS.Send(ctx, sms.Message{To: changes[0].Phone, Text: s.buildText(changes)}); err != nil {
			return err
		}
		if err := db.Transaction(func(tx *gorm.DB) error { return recordReminder(tx, driverID, changes) }); err != nil {
			return fmt.Errorf("record reminder: %w", err)
		}
	}
	return db.Exec(`DELETE FROM reminder_leases WHERE driver_id = ?`, driverID).Error
}

func recordReminder(tx *gorm.DB, driverID uuid.UUID, changes []change) error {
	entries := make([]trip.AuditEntry, len(changes))
	for index, reported := range changes {
		entries[index] = trip.AuditEntry{
			TripID: reported.TripID, Actor: trip.SystemActor, Action: trip.ActionReminderSent, DriverID: &driverID,
		}
	}
	if err := trip.AppendAudit(tx, entries...); err != nil {
		return err
	}
	changesJSON, err := json.Marshal(changes)
	if err != nil {
		return err
	}
	return tx.Exec(markRemindedSQL, string(changesJSON), driverID).Error
}

func scopeUnreportedChanges(now time.Time) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Table("trip_assignments").
			Joins("JOIN trips ON trips.id = trip_assignments.trip_id").
			Joins("JOIN drivers ON drivers.id = trip_assignments.driver_id").
			Where("trip_assignments.delivered_at IS NULL AND trip_assignments.reminder_sent_at IS NULL").
			Where("drivers.status = 'active' AND trips.status <> 'completed'").
			Where("trips.scheduled_at >= ?", now.Add(-pickupWindow))
	}
}

// buildText takes changes in pickup order. It names no stop, so the text always fits in one SMS.
func (s *Service) buildText(changes []change) string {
	first := changes[0]
	pickupTime := first.ScheduledAt.In(s.TimeZone).Format("Mon 2 Jan at 15:04 MST")
	switch {
	case len(changes) > 1:
		return fmt.Sprintf("Amberline: Dispatch has added, changed or removed %d of your trips. The earliest is on %s. Open the app before you drive.",
			len(changes), pickupTime)
	case first.IsRemoved:
		return fmt.Sprintf("Amberline: The trip on %s is no longer assigned to you. Open the app for details.", pickupTime)
	case first.IsCancelled:
		return fmt.Sprintf("Amberline: Your trip on %s is cancelled. Open the app for details.", pickupTime)
	default:
		return fmt.Sprintf("Amberline: You have a new or changed trip on %s. Open the app for details.", pickupTime)
	}
}
