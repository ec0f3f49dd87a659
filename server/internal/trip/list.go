package trip

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/cursor"
	"amberline/server/internal/database"
	"amberline/server/internal/driver"
)

const pageSize = 50

// Details is a trip as dispatch sees it. The driver's fields are zero when it has none.
type Details struct {
	Trip
	Driver         driver.Summary `gorm:"embedded;embeddedPrefix:driver_"`
	IsDelivered    bool
	ReminderSentAt *time.Time
}

// SelectDetails is the GORM scope that selects Details. Conditions must qualify their columns.
func SelectDetails(db *gorm.DB) *gorm.DB {
	return db.Table("trips").
		Select(`trips.*, ` + driver.SummaryColumns + `, assignments.delivered_at IS NOT NULL AS is_delivered,
			assignments.reminder_sent_at`).
		Joins("LEFT JOIN drivers ON drivers.id = trips.driver_id").
		Joins(`LEFT JOIN trip_assignments AS assignments
			ON assignments.driver_id = trips.driver_id AND assignments.trip_id = trips.id`)
}

// Filter selects trips. A zero field selects all.
type Filter struct {
	Statuses []Status
	DriverID *uuid.UUID
	// From and To are a half-open range of pickup times.
	From *time.Time
	To   *time.Time
	// Query is part of a reference, a stop's label or an address.
	Query string
}

// Apply is the GORM scope of the filter.
func (f Filter) Apply(db *gorm.DB) *gorm.DB {
	if len(f.Statuses) > 0 {
		db = db.Where("trips.status IN ?", f.Statuses)
	}
	if f.DriverID != nil {
		db = db.Where("trips.driver_id = ?", *f.DriverID)
	}
	if f.From != nil {
		db = db.Where("trips.scheduled_at >= ?", *f.From)
	}
	if f.To != nil {
		db = db.Where("trips.scheduled_at < ?", *f.To)
	}
	if text := strings.TrimSpace(f.Query); text != "" {
		db = applySearch(db, text)
	}
	return db
}

var shortSearchPattern = regexp.MustCompile(`^[0-9A-Za-z]{1,2}$`)

// applySearch matches one or two letters or digits only at the start of a word. Elsewhere they form no
// trigram, so the search would read every trip.
func applySearch(db *gorm.DB, text string) *gorm.DB {
	if !shortSearchPattern.MatchString(text) {
		return db.Where("trips.search_text LIKE lower(?)", database.BuildContainsPattern(text))
	}
	prefix := strings.ToLower(text) + "%"
	return db.Where("trips.search_text LIKE ANY (ARRAY[?, ?, ?, ?])", prefix, "%\n"+prefix, "% "+prefix, "%-"+prefix)
}

// GetDetails returns any trip.
func (s *Service) GetDetails(ctx context.Context, id uuid.UUID) (Details, error) {
	return loadDetails(s.db.WithContext(ctx), id)
}

// List returns a page of trips by pickup time, and the cursor of the next page.
func (s *Service) List(
	ctx context.Context, filter Filter, isAscending bool, pageCursor *string,
) ([]Details, *string, error) {
	var trips []Details
	err := database.RunWithCustomPlans(s.db.WithContext(ctx), func(tx *gorm.DB) error {
		query, err := applyKeyset(tx.Scopes(SelectDetails, filter.Apply), "scheduled_at", isAscending, pageCursor)
		if err != nil {
			return err
		}
		return query.Find(&trips).Error
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list trips: %w", err)
	}
	page, nextCursor := cursor.CutPage(trips, pageSize, func(last Details) sortKey {
		return sortKey{Time: last.ScheduledAt, ID: last.ID}
	})
	return page, nextCursor, nil
}

func loadDetails(db *gorm.DB, id uuid.UUID) (Details, error) {
	var details Details
	err := db.Scopes(SelectDetails).Take(&details, "trips.id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Details{}, ErrNotFound
	}
	if err != nil {
		return Details{}, fmt.Errorf("load details of trip %s: %w", id, err)
	}
	return details, nil
}

type sortKey struct {
	Time time.Time
	ID   uuid.UUID
}

// applyKeyset orders a query by a time column of trips, and limits it to the page after pageCursor plus
// the one row that cursor.CutPage needs.
func applyKeyset(query *gorm.DB, timeColumn string, isAscending bool, pageCursor *string) (*gorm.DB, error) {
	direction, operator := "DESC", "<"
	if isAscending {
		direction, operator = "ASC", ">"
	}
	if pageCursor != nil {
		var last sortKey
		if err := cursor.Decode(*pageCursor, &last); err != nil {
			return nil, err
		}
		query = query.Where(fmt.Sprintf("(trips.%s, trips.id) %s (?, ?)", timeColumn, operator), last.Time, last.ID)
	}
	return query.Order(fmt.Sprintf("trips.%s %s, trips.id %[2]s", timeColumn, direction)).Limit(pageSize + 1), nil
}
