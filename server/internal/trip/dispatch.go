package trip

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/database"
	"amberline/server/internal/event"
)

// completionTolerance allows for a form that states the time in whole minutes.
const completionTolerance = time.Minute

// Assign gives an unstarted trip to an active driver, or to nobody when driverID is nil. A non-nil
// expectedVersion must be the trip's version.
func (s *Service) Assign(
	ctx context.Context, actor Actor, id uuid.UUID, driverID *uuid.UUID, expectedVersion *int,
) (Details, error) {
	return s.changeAsDispatch(ctx, id, func(tx *gorm.DB) error {
		current, err := lockForAssignment(tx, id, driverID)
		if err != nil {
			return err
		}
		if expectedVersion != nil {
			if err := checkVersion(current, *expectedVersion); err != nil {
				return err
			}
		}
		if current.hasEnded() || current.Status == StatusInProgress {
			return newTransitionConflict(current)
		}
		if reflect.DeepEqual(current.DriverID, driverID) {
			return nil
		}
		reassigned, err := changeDriver(tx, actor, current, driverID, nil)
		if err != nil {
			return err
		}
		return markUndelivered(tx, current, reassigned)
	})
}

// Cancel ends a non-terminal trip. Cancelling it again is a no-op.
func (s *Service) Cancel(ctx context.Context, actor Actor, id uuid.UUID, reason *string) (Details, error) {
	return s.changeAsDispatch(ctx, id, func(tx *gorm.DB) error {
		current, err := lockTrip(tx, id)
		if err != nil || current.Status == StatusCancelled {
			return err
		}
		if current.Status == StatusCompleted {
			return newTransitionConflict(current)
		}

		current.Status = StatusCancelled
		current.CancelledAt = new(database.Now())
		current.CancelReason = trimOptional(reason)
		current.IsEndedByDispatch = true
		if err := saveEnded(tx, &current, event.TripCancelled); err != nil {
			return err
		}
		if err := markUndelivered(tx, current); err != nil {
			return err
		}
		return AppendAudit(tx, AuditEntry{TripID: id, Actor: actor, Action: ActionCancelled, Reason: current.CancelReason})
	})
}

// CompleteAsDispatch ends a trip in progress at statedTime, or now when that is nil. Completing it again
// is a no-op.
func (s *Service) CompleteAsDispatch(
	ctx context.Context, actor Actor, id uuid.UUID, statedTime *time.Time,
) (Details, error) {
	return s.changeAsDispatch(ctx, id, func(tx *gorm.DB) error {
		current, err := lockTrip(tx, id)
		if err != nil || current.Status == StatusCompleted {
			return err
		}
		if current.Status != StatusInProgress {
			return newTransitionConflict(current)
		}

		completedAt := database.Now()
		if statedTime != nil {
			completedAt = clampTime(*statedTime, *current.StartedAt, completedAt)
			if completedAt.Sub(*statedTime).Abs() > completionTolerance {
				return apperror.NewFieldError("completedAt", "must be between the start of the trip and now")
			}
		}
		current.IsEndedByDispatch = true
		return completeTrip(tx, actor, &current, completedAt)
	})
}

// ReleaseUnstarted returns a driver's unstarted trips to dispatch. The caller holds the driver's update
// lock. That driver can no longer fetch changes, so none stays undelivered.
func ReleaseUnstarted(tx *gorm.DB, actor Actor, driverID uuid.UUID, reason string) error {
	var unstarted []Trip
	err := tx.Clauses(tripLock).Order("id").
		Find(&unstarted, "driver_id = ? AND status IN ?", driverID, []Status{StatusAssigned, StatusAccepted}).Error
	if err != nil {
		return fmt.Errorf("lock unstarted trips of driver %s: %w", driverID, err)
	}
	for _, current := range unstarted {
		if _, err := changeDriver(tx, actor, current, nil, &reason); err != nil {
			return err
		}
	}
	return markDelivered(tx, driverID)
}

// HasTripInProgress reports whether a driver is on a trip.
func HasTripInProgress(db *gorm.DB, driverID uuid.UUID) (bool, error) {
	var tripCount int64
	err := db.Model(&Trip{}).Where("driver_id = ? AND status = 'in_progress'", driverID).Count(&tripCount).Error
	if err != nil {
		return false, fmt.Errorf("find trip in progress of driver %s: %w", driverID, err)
	}
	return tripCount > 0, nil
}

// changeAsDispatch runs change in a transaction, and returns the trip as that leaves it.
func (s *Service) changeAsDispatch(ctx context.Context, id uuid.UUID, change func(tx *gorm.DB) error) (Details, error) {
	var details Details
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := change(tx)
		if err == nil {
			details, err = loadDetails(tx, id)
		}
		return err
	})
	return details, err
}

func lockForAssignment(tx *gorm.DB, id uuid.UUID, driverID *uuid.UUID) (Trip, error) {
	if driverID == nil {
		return lockTrip(tx, id)
	}
	driverErr := lockAssignableDrivers(tx, *driverID)
	if driverErr != nil && !errors.Is(driverErr, errDriverNotActive) {
		return Trip{}, driverErr
	}
	current, err := lockTrip(tx, id)
	if err == nil && driverErr != nil {
		return Trip{}, &ConflictError{Reason: errDriverNotActive, Trip: current}
	}
	return current, err
}

// changeDriver moves a locked trip to another driver or to nobody, and tells both drivers. It locks no
// assignment, so that its caller can lock them in the order of their trips.
func changeDriver(tx *gorm.DB, actor Actor, before Trip, driverID *uuid.UUID, reason *string) (Trip, error) {
	after := before
	after.DriverID, after.Status = driverID, StatusAssigned
	entry := AuditEntry{TripID: before.ID, Actor: actor, Action: ActionAssigned, DriverID: driverID, Reason: reason}
	if driverID == nil {
		after.Status = StatusUnassigned
		entry.Action, entry.DriverID = ActionUnassigned, before.DriverID
	}

	if err := saveTrip(tx, &after, event.TripAssigned); err != nil {
		return Trip{}, err
	}
	if before.DriverID != nil {
		removal := event.Event{Type: event.TripRemoved, DriverID: *before.DriverID, TripID: before.ID}
		if err := event.Publish(tx, removal); err != nil {
			return Trip{}, err
		}
	}
	return after, AppendAudit(tx, entry)
}
