// Package account makes the changes to a driver that reach its trips, sessions and other data.
package account

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/auth"
	"amberline/server/internal/driver"
	"amberline/server/internal/event"
	"amberline/server/internal/trip"
)

// Eraser deletes one kind of a driver's personal data.
type Eraser func(tx *gorm.DB, driverID uuid.UUID) error

// DriverChanges is an edit by dispatch. A nil field is unchanged.
type DriverChanges struct {
	Status *driver.Status
	Name   *string
	Plate  *string
	Seats  *int
}

// Service edits, suspends and deletes drivers.
type Service struct {
	db      *gorm.DB
	erasers []Eraser
}

// NewService returns a Service whose DeleteDriver runs the erasers.
func NewService(db *gorm.DB, erasers ...Eraser) *Service {
	return &Service{db: db, erasers: erasers}
}

// UpdateDriver applies changes. Suspension returns the driver's unstarted trips to dispatch.
func (s *Service) UpdateDriver(
	ctx context.Context, actor trip.Actor, id uuid.UUID, changes DriverChanges,
) (driver.Driver, error) {
	var updated driver.Driver
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var err error
		if updated, err = driver.LockForUpdate(tx, id); err != nil {
			return err
		}
		updated.Status = *cmp.Or(changes.Status, &updated.Status)
		err = updated.SetProfile(driver.Profile{
			Name:  *cmp.Or(changes.Name, &updated.Name),
			Plate: *cmp.Or(changes.Plate, &updated.Plate),
			Seats: *cmp.Or(changes.Seats, &updated.Seats),
		})
		if err != nil {
			return err
		}
		if err := saveDriver(tx, updated); err != nil {
			return err
		}
		if updated.Status == driver.StatusSuspended {
			return trip.ReleaseUnstarted(tx, actor, id, "The driver was suspended.")
		}
		return nil
	})
	return updated, err
}

// DeleteDriver erases a driver's personal data and returns its unstarted trips to dispatch. Ended trips
// keep the driver's id.
func (s *Service) DeleteDriver(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := driver.LockForUpdate(tx, id)
		if err != nil {
			return err
		}
		isOnTrip, err := trip.HasTripInProgress(tx, id)
		if err != nil {
			return err
		}
		if isOnTrip {
			return apperror.New(apperror.TripInProgress, "Complete your current trip first.")
		}

		if err := trip.ReleaseUnstarted(tx, trip.NewDriverActor(id), id, "The driver deleted their account."); err != nil {
			return err
		}
		for _, erase := range s.erasers {
			if err := erase(tx, id); err != nil {
				return err
			}
		}
		erased := driver.Driver{ID: id, Seats: current.Seats, Status: driver.StatusDeleted, CreatedAt: current.CreatedAt}
		if err := saveDriver(tx, erased); err != nil {
			return err
		}
		return auth.EraseIdentity(tx, *current.AuthUID)
	})
}

// saveDriver also makes the driver's sockets check their session, which closes them after a suspension
// or deletion.
func saveDriver(tx *gorm.DB, changed driver.Driver) error {
	if err := tx.Save(&changed).Error; err != nil {
		return fmt.Errorf("update driver %s: %w", changed.ID, err)
	}
	return event.Publish(tx, event.Event{Type: event.DriverUpdated, DriverID: changed.ID})
}
