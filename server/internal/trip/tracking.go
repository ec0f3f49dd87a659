package trip

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/database"
	"amberline/server/internal/event"
	"amberline/server/internal/location"
)

// dispatchEndGrace is how long after dispatch ends a trip its points still count, while the phone learns of it.
const dispatchEndGrace = time.Minute

// Upload is the outcome of a batch of points.
type Upload struct {
	location.BatchResult
	IsTripInProgress bool
}

// DrivenPath is the plausible part of a driver's points, and the number of points stored.
type DrivenPath struct {
	Polyline   string
	PointCount int
}

// RecordPoints stores a batch from anyone who is or was the trip's driver, in any status of the trip.
func (s *Service) RecordPoints(ctx context.Context, batch location.Batch) (Upload, error) {
	db := s.db.WithContext(ctx)
	result, err := location.InsertDuringTrip(db, batch)
	if !errors.Is(err, location.ErrNotInProgress) {
		return Upload{BatchResult: result, IsTripInProgress: true}, err
	}

	var upload Upload
	err = db.Transaction(func(tx *gorm.DB) error {
		current, err := lockAsAssignee(tx, batch.DriverID, batch.TripID)
		if err != nil {
			return err
		}
		upload.IsTripInProgress = current.Status == StatusInProgress && current.hasDriver(batch.DriverID)
		if upload.BatchResult, err = location.Insert(tx, batch); err != nil || upload.StoredCount == 0 {
			return err
		}
		if current.wasRemovedFrom(batch.DriverID, *upload.NewestStoredAt) {
			if err := flagDrivenAfterRemoval(tx, current.ID, batch.DriverID); err != nil {
				return err
			}
		}
		if current.hasEnded() && current.hasDriver(batch.DriverID) {
			return recomputeDistance(tx, current)
		}
		return nil
	})
	return upload, err
}

// GetOwnPath returns a driver's path on a trip that the driver has or had.
func (s *Service) GetOwnPath(ctx context.Context, driverID, id uuid.UUID) (DrivenPath, error) {
	db := s.db.WithContext(ctx)
	if err := requireAssignee(db, driverID, id); err != nil {
		return DrivenPath{}, err
	}
	return loadPath(db, id, driverID)
}

// GetPath returns a driver's path on a trip. A nil driverID selects the current driver.
func (s *Service) GetPath(ctx context.Context, id uuid.UUID, driverID *uuid.UUID) (DrivenPath, error) {
	db := s.db.WithContext(ctx)
	current, err := loadTrip(db, id)
	if driverID == nil {
		driverID = current.DriverID
	}
	if err != nil || driverID == nil {
		return DrivenPath{}, err
	}
	return loadPath(db, id, *driverID)
}

// ListLatestLocations returns the newest position of each trip in progress.
func (s *Service) ListLatestLocations(ctx context.Context) ([]location.Latest, error) {
	return location.ListLatest(s.db.WithContext(ctx), database.Now())
}

func loadPath(db *gorm.DB, tripID, driverID uuid.UUID) (DrivenPath, error) {
	fixes, err := location.LoadFixes(db, tripID, driverID, nil)
	if err != nil {
		return DrivenPath{}, err
	}
	return DrivenPath{Polyline: location.BuildPath(fixes).EncodePolyline(), PointCount: len(fixes)}, nil
}

// wasRemovedFrom reports whether a point at pointTime shows the driver on a reassigned or cancelled trip.
func (t *Trip) wasRemovedFrom(driverID uuid.UUID, pointTime time.Time) bool {
	if !t.hasDriver(driverID) {
		return true
	}
	return t.Status == StatusCancelled && (t.StartedAt == nil || pointTime.After(t.CancelledAt.Add(dispatchEndGrace)))
}

// saveEnded is saveTrip for a trip that has just ended, which fixes its distance and duration.
func saveEnded(tx *gorm.DB, ended *Trip, eventType event.Type) error {
	var err error
	if ended.DistanceM, err = measureDistanceM(tx, *ended); err != nil {
		return err
	}
	if ended.StartedAt != nil {
		ended.DurationS = max(0, int(ended.GetEndTime().Sub(*ended.StartedAt).Round(time.Second).Seconds()))
	}
	return saveTrip(tx, ended, eventType)
}

func recomputeDistance(tx *gorm.DB, ended Trip) error {
	distanceM, err := measureDistanceM(tx, ended)
	if err != nil || distanceM == ended.DistanceM {
		return err
	}
	ended.DistanceM = distanceM
	return saveTrip(tx, &ended, event.TripUpdated)
}

func measureDistanceM(tx *gorm.DB, ended Trip) (int, error) {
	if ended.DriverID == nil {
		return 0, nil
	}
	var cutoff *time.Time
	if ended.IsEndedByDispatch {
		cutoff = new(ended.GetEndTime().Add(dispatchEndGrace))
	}
	fixes, err := location.LoadFixes(tx, ended.ID, *ended.DriverID, cutoff)
	if err != nil {
		return 0, err
	}
	return location.BuildPath(fixes).MeasureDistanceM(), nil
}
