package trip

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"amberline/server/internal/apperror"
	"amberline/server/internal/database"
	"amberline/server/internal/location"
	"amberline/server/internal/plaintext"
)

const (
	minScheduledYear = 2000
	maxScheduledYear = 2199
)

// Draft is what dispatch states about a new trip.
type Draft struct {
	// ID is generated when nil.
	ID              *uuid.UUID
	DriverID        *uuid.UUID
	Reference       *string
	ScheduledAt     time.Time
	Pickup          Stop
	Dropoff         Stop
	PassengerCount  int
	Notes           *string
	PlannedPolyline *string
}

// Build returns the first version of a draft's trip, without storing it.
func Build(draft Draft) (Trip, error) {
	now := database.Now()
	built := Trip{
		ID:              uuid.New(),
		DriverID:        draft.DriverID,
		Status:          StatusUnassigned,
		Reference:       draft.Reference,
		ScheduledAt:     draft.ScheduledAt,
		Pickup:          draft.Pickup,
		Dropoff:         draft.Dropoff,
		PassengerCount:  draft.PassengerCount,
		Notes:           draft.Notes,
		PlannedPolyline: draft.PlannedPolyline,
		Version:         1,
		CreatedAt:       now,
		UpdatedAt:       now,
	}
	if draft.ID != nil {
		built.ID = *draft.ID
	}
	if draft.DriverID != nil {
		built.Status = StatusAssigned
	}
	built.normalize()
	return built, built.validate()
}

// normalize brings the fields that dispatch edits into their stored form.
func (t *Trip) normalize() {
	t.Reference = trimOptional(t.Reference)
	t.Notes = trimOptional(t.Notes)
	t.PlannedPolyline = trimOptional(t.PlannedPolyline)
	t.ScheduledAt = database.NormalizeTime(t.ScheduledAt)
	for _, stop := range []*Stop{&t.Pickup, &t.Dropoff} {
		stop.Address = strings.TrimSpace(stop.Address)
		stop.Label = trimOptional(stop.Label)
	}
}

// validate checks the rules that openapi.yaml cannot express.
func (t *Trip) validate() error {
	switch {
	case t.ScheduledAt.Year() < minScheduledYear || t.ScheduledAt.Year() > maxScheduledYear:
		return apperror.NewFieldError("scheduledAt",
			fmt.Sprintf("must be in the years %d to %d", minScheduledYear, maxScheduledYear))
	case plaintext.IsBlank(t.Pickup.Address):
		return apperror.NewFieldError("pickup.address", "must not be blank")
	case plaintext.IsBlank(t.Dropoff.Address):
		return apperror.NewFieldError("dropoff.address", "must not be blank")
	case t.PlannedPolyline != nil && !location.IsValidPolyline(*t.PlannedPolyline):
		return apperror.NewFieldError("plannedPolyline", "must be an encoded polyline of precision 5")
	}
	return nil
}

// trimOptional returns nil for a blank text.
func trimOptional(text *string) *string {
	if text == nil || plaintext.IsBlank(*text) {
		return nil
	}
	return new(strings.TrimSpace(*text))
}
