// Package trip holds the trip state machine, with its audit log, delivery tracking and queries.
//
// A transaction locks the driver first, then trips in id order, and reads points in a later statement.
package trip

import (
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"amberline/server/internal/apperror"
	"amberline/server/internal/database"
	"amberline/server/internal/event"
	"amberline/server/internal/router"
)

// Status is the state of a trip.
type Status string

// A trip moves down this list. Dispatch can also cancel it, or move it back before it starts.
const (
	StatusUnassigned Status = "unassigned"
	StatusAssigned   Status = "assigned"
	StatusAccepted   Status = "accepted"
	StatusInProgress Status = "in_progress"
	StatusCompleted  Status = "completed"
	StatusCancelled  Status = "cancelled"
)

// ErrNotFound is also the answer for another driver's trip.
var ErrNotFound = apperror.New(apperror.NotFound, "This trip does not exist.")

// Stop is a pickup or a drop-off.
type Stop struct {
	Lat     float64
	Lng     float64
	Address string
	Label   *string
}

// Trip is a row of the trips table.
type Trip struct {
	ID                uuid.UUID
	DriverID          *uuid.UUID
	Status            Status
	Reference         *string
	ScheduledAt       time.Time
	Pickup            Stop `gorm:"embedded;embeddedPrefix:pickup_"`
	Dropoff           Stop `gorm:"embedded;embeddedPrefix:dropoff_"`
	PassengerCount    int
	Notes             *string
	PlannedPolyline   *string
	StartedAt         *time.Time
	CompletedAt       *time.Time
	CancelledAt       *time.Time
	CancelReason      *string
	IsEndedByDispatch bool
	DistanceM         int
	DurationS         int
	Version           int
	CreatedAt         time.Time
	UpdatedAt         time.Time `gorm:"autoUpdateTime:false"`
}

// GetEndTime returns when the trip was completed or cancelled; nil when it is non-terminal.
func (t *Trip) GetEndTime() *time.Time {
	if t.CompletedAt != nil {
		return t.CompletedAt
	}
	return t.CancelledAt
}

func (t *Trip) hasEnded() bool {
	return t.GetEndTime() != nil
}

func (t *Trip) hasDriver(driverID uuid.UUID) bool {
	return t.DriverID != nil && *t.DriverID == driverID
}

// ConflictError is a refusal that also tells the client the trip's current state.
type ConflictError struct {
	Reason *apperror.Error
	Trip   Trip
}

func (e *ConflictError) Error() string {
	return e.Reason.Error()
}

func (e *ConflictError) Unwrap() error {
	return e.Reason
}

func newConflict(current Trip, code apperror.Code, message string) error {
	return &ConflictError{Reason: apperror.New(code, message), Trip: current}
}

var statusDescriptions = map[Status]string{
	StatusUnassigned: "has no driver",
	StatusAssigned:   "has not been accepted",
	StatusAccepted:   "has not started",
	StatusInProgress: "has already started",
	StatusCompleted:  "is already completed",
	StatusCancelled:  "was cancelled",
}

func newTransitionConflict(current Trip) error {
	return newConflict(current, apperror.InvalidTransition, "This trip "+statusDescriptions[current.Status]+".")
}

// Service changes and queries trips.
type Service struct {
	db     *gorm.DB
	router router.Finder
	logger *slog.Logger
}

// NewService returns a Service. With a nil routeFinder, trips have only the planned routes given to them.
func NewService(db *gorm.DB, routeFinder router.Finder, logger *slog.Logger) *Service {
	return &Service{db: db, router: routeFinder, logger: logger}
}

func loadTrip(db *gorm.DB, id uuid.UUID) (Trip, error) {
	var loaded Trip
	err := db.Take(&loaded, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Trip{}, ErrNotFound
	}
	if err != nil {
		return Trip{}, fmt.Errorf("load trip %s: %w", id, err)
	}
	return loaded, nil
}

var tripLock = clause.Locking{Strength: "NO KEY UPDATE"}

func lockTrip(tx *gorm.DB, id uuid.UUID) (Trip, error) {
	return loadTrip(tx.Clauses(tripLock), id)
}

// saveTrip stores a locked trip as its next version, and tells its driver.
func saveTrip(tx *gorm.DB, changed *Trip, eventType event.Type) error {
	changed.Version++
	changed.UpdatedAt = database.Now()
	if err := tx.Model(changed).Where("id = ?", changed.ID).Select("*").Updates(changed).Error; err != nil {
		return fmt.Errorf("update trip %s: %w", changed.ID, err)
	}
	if changed.DriverID == nil {
		return nil
	}
	return event.Publish(tx, event.Event{Type: eventType, DriverID: *changed.DriverID, TripID: changed.ID})
}
