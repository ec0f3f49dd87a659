package driver

import (
	"context"
	"database/sql"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"amberline/server/internal/cursor"
	"amberline/server/internal/database"
)

const pageSize = 200

// Service registers and lists drivers.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Register creates the pending driver of a verified phone number, or returns the one that it already has.
func (s *Service) Register(ctx context.Context, authUID uuid.UUID, phone string, profile Profile) (Driver, error) {
	candidate := Driver{ID: uuid.New(), AuthUID: &authUID, Phone: phone, Status: StatusPending}
	if err := candidate.SetProfile(profile); err != nil {
		return Driver{}, err
	}
	db := s.db.WithContext(ctx)
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&candidate).Error; err != nil {
		return Driver{}, fmt.Errorf("insert driver: %w", err)
	}
	var stored Driver
	if err := db.Take(&stored, "auth_uid = ?", authUID).Error; err != nil {
		return Driver{}, fmt.Errorf("load registered driver: %w", err)
	}
	return stored, nil
}

// Filter selects drivers. A zero field selects all.
type Filter struct {
	Status Status
	// Query is part of a name, plate or phone number.
	Query string
}

type sortKey struct {
	IsReviewed bool
	Name       string
	ID         uuid.UUID
}

// List returns a page of drivers, pending ones first and then by name, and the cursor of the next page.
func (s *Service) List(ctx context.Context, filter Filter, pageCursor *string) ([]Driver, *string, error) {
	var drivers []Driver
	err := database.RunWithCustomPlans(s.db.WithContext(ctx), func(tx *gorm.DB) (err error) {
		drivers, err = findAfterCursor(tx, filter, pageCursor)
		return err
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list drivers: %w", err)
	}
	page, nextCursor := cursor.CutPage(drivers, pageSize, func(last Driver) sortKey {
		return sortKey{IsReviewed: last.Status != StatusPending, Name: last.Name, ID: last.ID}
	})
	return page, nextCursor, nil
}

// findAfterCursor returns a page, plus the one row that cursor.CutPage needs.
func findAfterCursor(tx *gorm.DB, filter Filter, pageCursor *string) ([]Driver, error) {
	query := tx.Where("status <> ?", StatusDeleted)
	if filter.Status != "" {
		query = query.Where("status = ?", filter.Status)
	}
	if text := strings.TrimSpace(filter.Query); text != "" {
		// A text of only separators would leave the pattern that matches every phone number.
		query = query.Where(
			`name ILIKE @pattern OR plate ILIKE @pattern OR phone LIKE nullif(translate(@pattern, ' -().', ''), '%%')`,
			sql.Named("pattern", database.BuildContainsPattern(text)))
	}
	if pageCursor != nil {
		var after sortKey
		if err := cursor.Decode(*pageCursor, &after); err != nil {
			return nil, err
		}
		query = query.Where("(status <> 'pending', lower(name), id) > (?, lower(?), ?)",
			after.IsReviewed, after.Name, after.ID)
	}

	var drivers []Driver
	err := query.Order("status <> 'pending', lower(name), id").Limit(pageSize + 1).Find(&drivers).Error
	return drivers, err
}
