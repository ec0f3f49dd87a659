package trip

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/database"
	"amberline/server/internal/driver"
	"amberline/server/internal/event"
)

// maxBackdating bounds the times of a phone whose clock was reset, so that they remain storable.
const maxBackdating = 365 * 24 * time.Hour

// Transition is a driver's request to move a trip to its next status. One that was already applied is a
// no-op success, because the app repeats a request until it sees the response.
type Transition struct {
	DriverID uuid.UUID
	TripID   uuid.UUID
	// OccurredAt is when the driver acted, on the server's clock.
	OccurredAt time.Time
}

// Accept moves an assigned trip to accepted.
func (s *Service) Accept(ctx context.Context, request Transition) (Trip, error) {
	return s.changeAsDriver(ctx, request, func(tx *gorm.DB, current *Trip) error {
		switch {
		case !current.hasDriver(request.DriverID):
			return ErrNotFound
		case current.Status == StatusCancelled:
			return newTransitionConflict(*current)
		case current.Status != StatusAssigned:
			return nil
		}
		current.Status = StatusAccepted
		if err := saveTrip(tx, current, event.TripUpdated); err != nil {
			return err
		}
		return AppendAudit(tx, request.newAuditEntry(ActionAccepted))
	})
}

// Start moves an accepted trip to in_progress, unless the driver is on another trip.
func (s *Service) Start(ctx context.Context, request Transition) (Trip, error) {
	return s.changeAsDriver(ctx, request, func(tx *gorm.DB, current *Trip) error {
		switch {
		case !current.hasDriver(request.DriverID):
			return ErrNotFound
		case current.Status == StatusInProgress || current.Status == StatusCompleted:
			return nil
		case current.Status != StatusAccepted:
			return newTransitionConflict(*current)
		}
		unstarted := *current
		current.Status = StatusInProgress
		current.StartedAt = new(request.getBoundedTime())
		err := saveTrip(tx, current, event.TripUpdated)
		if database.IsUniqueViolation(err) {
			return newConflict(unstarted, apperror.TripInProgress, "Complete your current trip first.")
		}
		if err != nil {
			return err
		}
		return AppendAudit(tx, request.newAuditEntry(ActionStarted))
	})
}

// Complete ends a trip in progress. For a cancelled or reassigned trip it fails, and flags the trip.
func (s *Service) Complete(ctx context.Context, request Transition) (Trip, error) {
	result, err := s.changeAsDriver(ctx, request, func(tx *gorm.DB, current *Trip) error {
		switch {
		case !current.hasDriver(request.DriverID) || current.Status == StatusCancelled:
			// The flag must commit, so the refusal follows the transaction.
			return flagDrivenAfterRemoval(tx, request.TripID, request.DriverID)
		case current.Status == StatusCompleted && current.IsEndedByDispatch:
			return recordReportedCompletion(tx, request)
		case current.Status == StatusCompleted:
			return nil
		case current.Status != StatusInProgress:
			return newTransitionConflict(*current)
		}
		return completeTrip(tx, NewDriverActor(request.DriverID), current, request.getBoundedTime())
	})
	switch {
	case err != nil:
		return Trip{}, err
	case !result.hasDriver(request.DriverID):
		return Trip{}, ErrNotFound
	case result.Status == StatusCancelled:
		return Trip{}, newTransitionConflict(result)
	}
	return result, nil
}

func (s *Service) changeAsDriver(
	ctx context.Context, request Transition, change func(tx *gorm.DB, current *Trip) error,
) (Trip, error) {
	var current Trip
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var err error
		if current, err = lockAsAssignee(tx, request.DriverID, request.TripID); err != nil {
			return err
		}
		return change(tx, &current)
	})
	return current, err
}

// lockAsAssignee locks a trip that the driver has or had. Locking the driver too orders the request
// against a suspension or deletion that began after its token was checked.
func lockAsAssignee(tx *gorm.DB, driverID, tripID uuid.UUID) (Trip, error) {
	assignee, err := driver.LockForShare(tx, driverID)
	if err != nil {
		return Trip{}, err
	}
	if assignee.Status == driver.StatusSuspended {
		return Trip{}, driver.ErrSuspended
	}
	if err := requireAssignee(tx, driverID, tripID); err != nil {
		return Trip{}, err
	}
	return lockTrip(tx, tripID)
}

// completeTrip ends a locked trip in progress, no earlier than it started.
func completeTrip(tx *gorm.DB, actor Actor, current *Trip, completedAt time.Time) error {
	current.Status = StatusCompleted
	current.CompletedAt = new(clampTime(completedAt, *current.StartedAt, completedAt))
	if err := saveEnded(tx, current, event.TripUpdated); err != nil {
		return err
	}
	return AppendAudit(tx, AuditEntry{
		TripID: current.ID, Actor: actor, Action: ActionCompleted, ReportedAt: current.CompletedAt,
	})
}

// recordReportedCompletion keeps, once, the driver's own end time of a trip that dispatch completed.
func recordReportedCompletion(tx *gorm.DB, request Transition) error {
	var entryCount int64
	err := tx.Model(&AuditEntry{}).Where("trip_id = ? AND action = ?", request.TripID, ActionCompletionReported).
		Count(&entryCount).Error
	if err != nil {
		return fmt.Errorf("find reported completion of trip %s: %w", request.TripID, err)
	}
	if entryCount > 0 {
		return nil
	}
	return AppendAudit(tx, request.newAuditEntry(ActionCompletionReported))
}

func (t Transition) getBoundedTime() time.Time {
	now := database.Now()
	return clampTime(t.OccurredAt, now.Add(-maxBackdating), now)
}

func (t Transition) newAuditEntry(action Action) AuditEntry {
	return AuditEntry{
		TripID: t.TripID, Actor: NewDriverActor(t.DriverID), Action: action, ReportedAt: new(t.getBoundedTime()),
	}
}

// clampTime limits value to [earliest, latest]. If those are reversed, earliest wins.
func clampTime(value, earliest, latest time.Time) time.Time {
	if value.After(latest) {
		value = latest
	}
	if value.Before(earliest) {
		value = earliest
	}
	return database.NormalizeTime(value)
}
