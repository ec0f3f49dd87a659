package trip

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/database"
	"amberline/server/internal/driver"
	"amberline/server/internal/event"
	"amberline/server/internal/router"
)

// insertBatchSize keeps an INSERT below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

var errDriverNotActive = apperror.New(apperror.DriverNotActive, "Only an active driver can be assigned.")

// Create stores a new trip. If a trip has the draft's id, it returns that trip unchanged.
func (s *Service) Create(ctx context.Context, actor Actor, draft Draft) (Details, error) {
	created, err := Build(draft)
	if err != nil {
		return Details{}, err
	}
	if existing, err := s.GetDetails(ctx, created.ID); !errors.Is(err, ErrNotFound) {
		return existing, err
	}
	if created.PlannedPolyline == nil {
		created.PlannedPolyline = s.planRoute(ctx, created)
	}

	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return Insert(tx, []Trip{created}, actor, ActionCreated)
	})
	// A unique violation means that a concurrent request with the same id has won.
	if err != nil && !database.IsUniqueViolation(err) {
		return Details{}, err
	}
	return s.GetDetails(ctx, created.ID)
}

// Insert stores trips from Build with their audit entries, and tells their drivers, who must be active.
func Insert(tx *gorm.DB, trips []Trip, actor Actor, action Action) error {
	var entries []AuditEntry
	var events []event.Event
	driverIDs := map[uuid.UUID]struct{}{}
	for _, created := range trips {
		entries = append(entries, AuditEntry{TripID: created.ID, Actor: actor, Action: action})
		if created.DriverID == nil {
			continue
		}
		driverID := *created.DriverID
		driverIDs[driverID] = struct{}{}
		entries = append(entries, AuditEntry{TripID: created.ID, Actor: actor, Action: ActionAssigned, DriverID: &driverID})
		events = append(events, event.Event{Type: event.TripAssigned, DriverID: driverID, TripID: created.ID})
	}

	if err := lockAssignableDrivers(tx, slices.Collect(maps.Keys(driverIDs))...); err != nil {
		return err
	}
	if err := tx.CreateInBatches(trips, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d trips: %w", len(trips), err)
	}
	if err := markUndelivered(tx, trips...); err != nil {
		return err
	}
	if err := AppendAudit(tx, entries...); err != nil {
		return err
	}
	return event.Publish(tx, events...)
}

// lockAssignableDrivers takes distinct ids.
func lockAssignableDrivers(tx *gorm.DB, driverIDs ...uuid.UUID) error {
	if len(driverIDs) == 0 {
		return nil
	}
	statuses, err := driver.LockStatusesForShare(tx, driverIDs)
	switch {
	case err != nil:
		return err
	case len(statuses) < len(driverIDs):
		return apperror.NewFieldError("driverId", "must be the id of a driver")
	case slices.ContainsFunc(statuses, func(status driver.Status) bool { return status != driver.StatusActive }):
		return errDriverNotActive
	}
	return nil
}

// planRoute returns nil when there is no route, since a router must never fail a trip. It waits for the
// router, so call it outside a transaction.
func (s *Service) planRoute(ctx context.Context, planned Trip) *string {
	if s.router == nil {
		return nil
	}
	polyline, err := s.router.FindRoute(ctx, planned.Pickup.getPosition(), planned.Dropoff.getPosition())
	if err != nil {
		s.logger.WarnContext(ctx, "route planning failed", "tripId", planned.ID, "error", err)
		return nil
	}
	return trimOptional(&polyline)
}

func (s Stop) getPosition() router.Position {
	return router.Position{Lat: s.Lat, Lng: s.Lng}
}
