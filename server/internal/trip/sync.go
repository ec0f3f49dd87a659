package trip

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/database"
)

const (
	recentlyEndedWindow = 48 * time.Hour
	// syncOverlap covers a transaction that commits some time after it set updated_at.
	syncOverlap = time.Minute
)

// Changes is what a driver's app needs to bring its trips up to date.
type Changes struct {
	Trips []Trip
	// NonTerminalIDs is always complete, so the app can drop a trip that was reassigned.
	NonTerminalIDs   []uuid.UUID
	NextUpdatedSince time.Time
}

// Sync returns a driver's trips that changed since updatedSince, and marks the changes by dispatch as
// delivered. Without updatedSince it returns the non-terminal and the recently ended trips.
func (s *Service) Sync(ctx context.Context, driverID uuid.UUID, updatedSince *time.Time) (Changes, error) {
	now := database.Now()
	var candidates []Trip
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Marking comes first, so that the read sees every change that was marked.
		if err := markDelivered(tx, driverID); err != nil {
			return err
		}
		endedCondition, since := "ended_at >= @since", now.Add(-recentlyEndedWindow)
		if updatedSince != nil {
			endedCondition, since = "ended_at IS NOT NULL AND updated_at >= @since", *updatedSince
		}
		// One statement has one snapshot, so the trips and the ids cannot disagree.
		err := tx.Raw(`
			SELECT * FROM trips WHERE driver_id = @driverID AND ended_at IS NULL
			UNION ALL
			SELECT * FROM trips WHERE driver_id = @driverID AND `+endedCondition+`
			ORDER BY scheduled_at, id`, sql.Named("driverID", driverID), sql.Named("since", since)).Scan(&candidates).Error
		if err != nil {
			return fmt.Errorf("load trips of driver %s: %w", driverID, err)
		}
		return nil
	})
	if err != nil {
		return Changes{}, err
	}

	changes := Changes{NonTerminalIDs: []uuid.UUID{}, NextUpdatedSince: now.Add(-syncOverlap)}
	for _, candidate := range candidates {
		if !candidate.hasEnded() {
			changes.NonTerminalIDs = append(changes.NonTerminalIDs, candidate.ID)
		}
		if updatedSince == nil || !candidate.UpdatedAt.Before(*updatedSince) {
			changes.Trips = append(changes.Trips, candidate)
		}
	}
	return changes, nil
}

// GetOwn returns a trip that the driver currently has.
func (s *Service) GetOwn(ctx context.Context, driverID, id uuid.UUID) (Trip, error) {
	return loadTrip(s.db.WithContext(ctx).Where("driver_id = ?", driverID), id)
}
