package trip

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ActorType is the kind of party that changed a trip.
type ActorType string

// The actor types of the audit log.
const (
	ActorDispatcher ActorType = "dispatcher"
	ActorDriver     ActorType = "driver"
	ActorSystem     ActorType = "system"
)

// Actor is who changed a trip.
type Actor struct {
	Type ActorType
	ID   *uuid.UUID
}

// SystemActor is the server itself.
var SystemActor = Actor{Type: ActorSystem}

// NewDispatcherActor returns the actor for a dispatcher.
func NewDispatcherActor(id uuid.UUID) Actor {
	return Actor{Type: ActorDispatcher, ID: &id}
}

// NewDriverActor returns the actor for a driver.
func NewDriverActor(id uuid.UUID) Actor {
	return Actor{Type: ActorDriver, ID: &id}
}

// Action is what happened to a trip.
type Action string

// The actions of the audit log.
const (
	ActionCreated            Action = "created"
	ActionImported           Action = "imported"
	ActionEdited             Action = "edited"
	ActionAssigned           Action = "assigned"
	ActionUnassigned         Action = "unassigned"
	ActionAccepted           Action = "accepted"
	ActionStarted            Action = "started"
	ActionCompleted          Action = "completed"
	ActionCancelled          Action = "cancelled"
	ActionCompletionReported Action = "completion_reported"
	ActionDrivenAfterRemoval Action = "driven_after_removal"
	ActionReminderSent       Action = "reminder_sent"
)

// AuditEntry is a row of the trip_audit_entries table.
type AuditEntry struct {
	ID         int64
	TripID     uuid.UUID
	OccurredAt time.Time `gorm:"autoCreateTime"`
	Actor      Actor     `gorm:"embedded;embeddedPrefix:actor_"`
	Action     Action
	// DriverID is the driver that the entry concerns.
	DriverID      *uuid.UUID
	ChangedFields []string `gorm:"serializer:json"`
	Reason        *string
	// ReportedAt is the time that the driver or dispatcher stated.
	ReportedAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (AuditEntry) TableName() string {
	return "trip_audit_entries"
}

// NamedAuditEntry is an entry with the current names of its parties.
type NamedAuditEntry struct {
	AuditEntry
	ActorName  string
	DriverName *string
}

// AppendAudit adds entries to the audit log, in order.
func AppendAudit(tx *gorm.DB, entries ...AuditEntry) error {
	if err := tx.CreateInBatches(entries, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d audit entries: %w", len(entries), err)
	}
	return nil
}

// GetAuditLog returns a trip's audit log, oldest entry first.
func (s *Service) GetAuditLog(ctx context.Context, id uuid.UUID) ([]NamedAuditEntry, error) {
	db := s.db.WithContext(ctx)
	if _, err := loadTrip(db, id); err != nil {
		return nil, err
	}
	var entries []NamedAuditEntry
	err := db.Raw(`
		SELECT entries.*, coalesce(dispatchers.name, actors.name, '') AS actor_name, drivers.name AS driver_name
		FROM trip_audit_entries AS entries
		LEFT JOIN dispatchers ON dispatchers.id = entries.actor_id
		LEFT JOIN drivers AS actors ON actors.id = entries.actor_id
		LEFT JOIN drivers ON drivers.id = entries.driver_id
		WHERE entries.trip_id = ?
		ORDER BY entries.id`, id).Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("load audit log of trip %s: %w", id, err)
	}
	return entries, nil
}
