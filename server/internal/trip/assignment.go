package trip

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"amberline/server/internal/database"
)

// assignment links a trip to a driver who has or had it, and tracks whether that driver's app has fetched
// the latest change by dispatch.
type assignment struct {
	DriverID       uuid.UUID `gorm:"primaryKey"`
	TripID         uuid.UUID `gorm:"primaryKey"`
	ChangedAt      time.Time
	DeliveredAt    *time.Time
	ReminderSentAt *time.Time
}

func (assignment) TableName() string {
	return "trip_assignments"
}

// IsAssignee reports whether a driver has or had a trip.
func IsAssignee(db *gorm.DB, driverID, tripID uuid.UUID) (bool, error) {
	var rowCount int64
	err := db.Model(&assignment{}).Where("driver_id = ? AND trip_id = ?", driverID, tripID).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("find assignment of trip %s: %w", tripID, err)
	}
	return rowCount > 0, nil
}

func requireAssignee(db *gorm.DB, driverID, tripID uuid.UUID) error {
	isAssignee, err := IsAssignee(db, driverID, tripID)
	if err == nil && !isAssignee {
		return ErrNotFound
	}
	return err
}

// markUndelivered records that the driver of each trip has a change to fetch.
func markUndelivered(tx *gorm.DB, trips ...Trip) error {
	now := database.Now()
	var assignments []assignment
	for _, changed := range trips {
		if changed.DriverID != nil {
			assignments = append(assignments, assignment{DriverID: *changed.DriverID, TripID: changed.ID, ChangedAt: now})
		}
	}
	if len(assignments) == 0 {
		return nil
	}
	err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(assignments, insertBatchSize).Error
	if err != nil {
		return fmt.Errorf("mark %d changes as undelivered: %w", len(assignments), err)
	}
	return nil
}

// markDelivered settles all of a driver's undelivered changes. It locks them in the order of their trips.
func markDelivered(tx *gorm.DB, driverID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE trip_assignments
		SET delivered_at = ?, known_scheduled_at = (SELECT scheduled_at FROM trips WHERE id = trip_id)
		WHERE (driver_id, trip_id) IN (
			SELECT driver_id, trip_id FROM trip_assignments
			WHERE driver_id = ? AND delivered_at IS NULL
			ORDER BY trip_id FOR UPDATE
		)`, database.Now(), driverID).Error
	if err != nil {
		return fmt.Errorf("mark changes for driver %s as delivered: %w", driverID, err)
	}
	return nil
}

// flagDrivenAfterRemoval tells dispatch, once, that a driver drove a cancelled or reassigned trip.
func flagDrivenAfterRemoval(tx *gorm.DB, tripID, driverID uuid.UUID) error {
	flagged := tx.Model(&assignment{}).
		Where("driver_id = ? AND trip_id = ? AND driven_after_removal_at IS NULL", driverID, tripID).
		Update("driven_after_removal_at", database.Now())
	if flagged.Error != nil {
		return fmt.Errorf("flag trip %s as driven after removal: %w", tripID, flagged.Error)
	}
	if flagged.RowsAffected == 0 {
		return nil
	}
	return AppendAudit(tx, AuditEntry{
		TripID: tripID, Actor: SystemActor, Action: ActionDrivenAfterRemoval, DriverID: &driverID,
	})
}
