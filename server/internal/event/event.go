// Package event announces changes to every server instance through PostgreSQL's NOTIFY.
package event

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Channel is the NOTIFY channel. Its suffix is the version of the payload format.
const Channel = "driver_events_v1"

// Type says what changed.
type Type string

// All types but SessionChanged are also the types of DriverEvent in openapi.yaml.
const (
	TripAssigned  Type = "trip.assigned"
	TripUpdated   Type = "trip.updated"
	TripCancelled Type = "trip.cancelled"
	TripRemoved   Type = "trip.removed"
	DriverUpdated Type = "driver.updated"
	// SessionChanged makes the driver's sockets check that their session is still valid.
	SessionChanged Type = "session.changed"
)

// Event holds only ids. The instance that has the driver's socket loads the current data.
type Event struct {
	Type     Type      `json:"type"`
	DriverID uuid.UUID `json:"driverId"`
	TripID   uuid.UUID `json:"tripId,omitzero"`
}

// Publish sends the events when tx commits, and drops them when it rolls back.
func Publish(tx *gorm.DB, events ...Event) error {
	if len(events) == 0 {
		return nil
	}
	eventsJSON, err := json.Marshal(events)
	if err != nil {
		return fmt.Errorf("encode events: %w", err)
	}
	err = tx.Exec(`SELECT pg_notify(?, payload) FROM json_array_elements_text(?) AS payload`,
		Channel, string(eventsJSON)).Error
	if err != nil {
		return fmt.Errorf("publish %d events: %w", len(events), err)
	}
	return nil
}
