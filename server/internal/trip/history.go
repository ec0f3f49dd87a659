package trip

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/cursor"
)

// HistoryQuery selects a driver's trips that ended in [From, To).
type HistoryQuery struct {
	DriverID uuid.UUID
	From     time.Time
	To       time.Time
	// TimeZone defines the days of the daily totals.
	TimeZone *time.Location
	Cursor   *string
}

// Totals are sums over completed and cancelled trips.
type Totals struct {
	TripCount int
	DistanceM int
	DurationS int
}

// DailyTotal holds the totals of one calendar day.
type DailyTotal struct {
	// Date is that day's midnight in UTC.
	Date time.Time
	Totals
}

// History is a page of ended trips, newest first, with the totals of the whole range.
type History struct {
	Trips       []Trip
	NextCursor  *string
	Totals      Totals
	DailyTotals []DailyTotal
}

// GetHistory returns a page of a driver's history.
func (s *Service) GetHistory(ctx context.Context, query HistoryQuery) (History, error) {
	if query.To.Before(query.From) {
		return History{}, apperror.NewFieldError("to", "must not be before from")
	}
	db := s.db.WithContext(ctx)
	pageQuery, err := applyKeyset(db.Scopes(query.applyRange), "ended_at", false, query.Cursor)
	if err != nil {
		return History{}, err
	}
	var trips []Trip
	if err := pageQuery.Find(&trips).Error; err != nil {
		return History{}, fmt.Errorf("load history of driver %s: %w", query.DriverID, err)
	}

	var history History
	history.Trips, history.NextCursor = cursor.CutPage(trips, pageSize, func(last Trip) sortKey {
		return sortKey{Time: *last.GetEndTime(), ID: last.ID}
	})
	if err := history.loadTotals(db, query); err != nil {
		return History{}, fmt.Errorf("sum history of driver %s: %w", query.DriverID, err)
	}
	return history, nil
}

func (q HistoryQuery) applyRange(db *gorm.DB) *gorm.DB {
	return db.Model(&Trip{}).Where("driver_id = ? AND ended_at >= ? AND ended_at < ?", q.DriverID, q.From, q.To)
}

// loadTotals groups by day in Go, because PostgreSQL may not know a zone name that a phone uses.
func (h *History) loadTotals(db *gorm.DB, query HistoryQuery) error {
	rows, err := db.Scopes(query.applyRange).Select("ended_at, distance_m, duration_s").Order("ended_at").Rows()
	if err != nil {
		return err
	}
	defer rows.Close()

	for rows.Next() {
		var endedAt time.Time
		var distanceM, durationS int
		if err := rows.Scan(&endedAt, &distanceM, &durationS); err != nil {
			return err
		}
		year, month, day := endedAt.In(query.TimeZone).Date()
		date := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
		if len(h.DailyTotals) == 0 || date.After(h.DailyTotals[len(h.DailyTotals)-1].Date) {
			h.DailyTotals = append(h.DailyTotals, DailyTotal{Date: date})
		}
		h.DailyTotals[len(h.DailyTotals)-1].addTrip(distanceM, durationS)
		h.Totals.addTrip(distanceM, durationS)
	}
	return rows.Err()
}

func (t *Totals) addTrip(distanceM, durationS int) {
	t.TripCount++
	t.DistanceM += distanceM
	t.DurationS += durationS
}
