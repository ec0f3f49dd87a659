package tripcsv

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"amberline/server/internal/driver"
	"amberline/server/internal/trip"
)

// ImportedTrip is a trip with the row that it came from.
type ImportedTrip struct {
	trip.Details
	Row int
}

// ImportResult is what an import did, or what a dry run would do.
type ImportResult struct {
	Trips []ImportedTrip
	// Duplicates are the rows that were skipped.
	Duplicates []RowError
}

// Service imports and exports trips.
type Service struct {
	db       *gorm.DB
	trips    *trip.Service
	timeZone *time.Location
}

// NewService returns a Service for files whose times are in timeZone.
func NewService(db *gorm.DB, trips *trip.Service, timeZone *time.Location) *Service {
	return &Service{db: db, trips: trips, timeZone: timeZone}
}

// Import creates a trip for each row of content that is not a duplicate. It stores nothing when isDryRun
// is true, or when it returns an error such as ErrTooManyRows or an *InvalidFileError.
func (s *Service) Import(ctx context.Context, actor trip.Actor, content []byte, isDryRun bool) (ImportResult, error) {
	catalog, err := loadCatalog(ctx, s.db)
	if err != nil {
		return ImportResult{}, err
	}
	rows, err := parseFile(content, s.timeZone, catalog)
	if err != nil {
		return ImportResult{}, err
	}
	if isDryRun {
		return planImport(s.db.WithContext(ctx), rows)
	}

	var result ImportResult
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockImports(tx); err != nil {
			return err
		}
		if result, err = planImport(tx, rows); err != nil {
			return err
		}
		return s.insertTrips(tx, actor, result.Trips)
	})
	return result, err
}

// lockImports serializes imports, so that each one sees the trips of the one before as duplicates.
func lockImports(tx *gorm.DB) error {
	// The wait is as long as another import, which the usual lock_timeout does not allow for.
	if err := tx.Exec(`SET LOCAL lock_timeout = '20s'`).Error; err != nil {
		return fmt.Errorf("set lock_timeout: %w", err)
	}
	if err := tx.Exec(`SELECT pg_advisory_xact_lock(hashtext('trip_import'))`).Error; err != nil {
		return fmt.Errorf("wait for other imports: %w", err)
	}
	return nil
}

func planImport(db *gorm.DB, rows []parsedRow) (ImportResult, error) {
	newRows, duplicates, err := separateDuplicates(db, rows)
	if err != nil {
		return ImportResult{}, err
	}
	result := ImportResult{Trips: make([]ImportedTrip, len(newRows)), Duplicates: duplicates}
	for index, row := range newRows {
		built, err := trip.Build(row.draft)
		if err != nil {
			return ImportResult{}, fmt.Errorf("build trip of row %d: %w", row.number, err)
		}
		result.Trips[index] = ImportedTrip{Row: row.number, Details: trip.Details{
			Trip:   built,
			Driver: driver.Summary{Name: row.driver.Name, Plate: row.driver.Plate, Phone: row.driver.Phone, Seats: row.driver.Seats},
		}}
	}
	return result, nil
}

func (s *Service) insertTrips(tx *gorm.DB, actor trip.Actor, importedTrips []ImportedTrip) error {
	if len(importedTrips) == 0 {
		return nil
	}
	trips := make([]trip.Trip, len(importedTrips))
	for index, imported := range importedTrips {
		trips[index] = imported.Trip
	}
	if err := trip.Insert(tx, trips, actor, trip.ActionImported); err != nil {
		return err
	}
	return s.trips.RequestRoutes(tx, trips)
}
