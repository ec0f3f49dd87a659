// Package board answers the polls of the dispatcher's live board: the day's trips, and what needs attention.
package board

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"amberline/server/internal/database"
	"amberline/server/internal/trip"
)

const (
	maxTripCount = 100
	lookahead    = 12 * time.Hour
)

// Board holds the trips of today and the next 12 hours, and every trip in progress.
type Board struct {
	InProgressCount int
	UpcomingCount   int
	CompletedCount  int
	// TripCount also includes cancelled trips.
	TripCount int
	// Trips has at most maxTripCount: in progress, then upcoming, then ended; each by pickup time.
	Trips []trip.Details
}

// Service reads the board.
type Service struct {
	db       *gorm.DB
	timeZone *time.Location
}

// NewService returns a Service whose days are those of timeZone.
func NewService(db *gorm.DB, timeZone *time.Location) *Service {
	return &Service{db: db, timeZone: timeZone}
}

// Get returns the current board.
func (s *Service) Get(ctx context.Context) (Board, error) {
	from, to := getWindow(database.Now().In(s.timeZone))
	groups := []trip.Filter{
		{Statuses: []trip.Status{trip.StatusInProgress}},
		{Statuses: []trip.Status{trip.StatusUnassigned, trip.StatusAssigned, trip.StatusAccepted}, From: &from, To: &to},
		{Statuses: []trip.Status{trip.StatusCompleted, trip.StatusCancelled}, From: &from, To: &to},
	}

	var board Board
	// One snapshot, so that a trip that changes status meanwhile appears exactly once.
	snapshot := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, group := range groups {
			if err := board.addCounts(tx, group); err != nil {
				return fmt.Errorf("count trips with statuses %v: %w", group.Statuses, err)
			}
			if err := board.addTrips(tx, group); err != nil {
				return fmt.Errorf("list trips with statuses %v: %w", group.Statuses, err)
			}
		}
		return nil
	}, snapshot)
	return board, err
}

// getWindow returns the pickup times on the board: from the start of now's day to the later of that day's
// end and the lookahead.
func getWindow(now time.Time) (from, to time.Time) {
	year, month, day := now.Date()
	from = time.Date(year, month, day, 0, 0, 0, 0, now.Location())
	to = time.Date(year, month, day+1, 0, 0, 0, 0, now.Location())
	if lookaheadEnd := now.Add(lookahead); lookaheadEnd.After(to) {
		to = lookaheadEnd
	}
	return from, to
}

func (b *Board) addCounts(tx *gorm.DB, group trip.Filter) error {
	var totals []struct {
		Status trip.Status
		Count  int
	}
	if err := tx.Table("trips").Scopes(group.Apply).Select("status, count(*)").Group("status").Scan(&totals).Error; err != nil {
		return err
	}
	for _, total := range totals {
		b.TripCount += total.Count
		switch total.Status {
		case trip.StatusInProgress:
			b.InProgressCount += total.Count
		case trip.StatusUnassigned, trip.StatusAssigned, trip.StatusAccepted:
			b.UpcomingCount += total.Count
		case trip.StatusCompleted:
			b.CompletedCount += total.Count
		case trip.StatusCancelled:
		}
	}
	return nil
}

func (b *Board) addTrips(tx *gorm.DB, group trip.Filter) error {
	remainingCount := maxTripCount - len(b.Trips)
	if remainingCount == 0 {
		return nil
	}
	var trips []trip.Details
	err := tx.Scopes(trip.SelectDetails, group.Apply).Order("trips.scheduled_at, trips.id").Limit(remainingCount).Find(&trips).Error
	b.Trips = append(b.Trips, trips...)
	return err
}
