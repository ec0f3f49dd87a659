package trip

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/event"
	"amberline/server/internal/router"
)

// Claiming a request postpones it, which keeps other workers from it and is also the retry delay.
const claimRouteRequestSQL = `
	UPDATE route_requests SET due_at = now() + interval '1 minute'
	WHERE trip_id = (
		SELECT trip_id FROM route_requests WHERE due_at <= now() ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED
	)
	RETURNING trip_id`

type routeRequest struct {
	TripID uuid.UUID `gorm:"primaryKey"`
	DueAt  time.Time
}

type routeEnds struct {
	from, to router.Position
}

// RequestRoutes makes PlanRequestedRoutes plan the routes of trips, for a caller that cannot wait for the router.
func (s *Service) RequestRoutes(tx *gorm.DB, trips []Trip) error {
	if s.router == nil {
		return nil
	}
	requests := make([]routeRequest, len(trips))
	for index, requested := range trips {
		requests[index] = routeRequest{TripID: requested.ID, DueAt: requested.CreatedAt}
	}
	if err := tx.CreateInBatches(requests, insertBatchSize).Error; err != nil {
		return fmt.Errorf("request routes of %d trips: %w", len(trips), err)
	}
	return nil
}

// PlanRequestedRoutes plans the routes that are due, and stops at the first failure.
func (s *Service) PlanRequestedRoutes(ctx context.Context) error {
	// A timetable repeats the same few pairs of stops.
	polylinesByEnds := map[routeEnds]*string{}
	for ctx.Err() == nil {
		var claimedIDs []uuid.UUID
		if err := s.db.WithContext(ctx).Raw(claimRouteRequestSQL).Scan(&claimedIDs).Error; err != nil {
			return fmt.Errorf("claim route request: %w", err)
		}
		if len(claimedIDs) == 0 {
			return nil
		}
		if err := s.planRequestedRoute(context.WithoutCancel(ctx), claimedIDs[0], polylinesByEnds); err != nil {
			return fmt.Errorf("plan route of trip %s: %w", claimedIDs[0], err)
		}
	}
	return nil
}

func (s *Service) planRequestedRoute(ctx context.Context, id uuid.UUID, polylinesByEnds map[routeEnds]*string) error {
	db := s.db.WithContext(ctx)
	requested, err := loadTrip(db, id)
	if err != nil {
		return err
	}
	ends := requested.getRouteEnds()
	if _, isKnown := polylinesByEnds[ends]; !isKnown && requested.needsRoute() {
		polyline, err := s.router.FindRoute(ctx, ends.from, ends.to)
		if err != nil && !errors.Is(err, router.ErrNoRoute) {
			return err
		}
		polylinesByEnds[ends] = trimOptional(&polyline)
	}

	return db.Transaction(func(tx *gorm.DB) error {
		current, err := lockTrip(tx, id)
		if err != nil {
			return err
		}
		// The lookup uses the current stops, which a dispatcher may have moved while the router answered.
		if polyline := polylinesByEnds[current.getRouteEnds()]; polyline != nil && current.needsRoute() {
			current.PlannedPolyline = polyline
			if err := saveTrip(tx, &current, event.TripUpdated); err != nil {
				return err
			}
		}
		return tx.Delete(&routeRequest{TripID: id}).Error
	})
}

func (t *Trip) needsRoute() bool {
	return t.PlannedPolyline == nil && !t.hasEnded()
}

func (t *Trip) getRouteEnds() routeEnds {
	return routeEnds{from: t.Pickup.getPosition(), to: t.Dropoff.getPosition()}
}
