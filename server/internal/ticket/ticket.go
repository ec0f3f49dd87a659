// Package ticket keeps drivers' support tickets and their photos, and emails them to support.
package ticket

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"amberline/server/internal/apperror"
	"amberline/server/internal/cursor"
	"amberline/server/internal/database"
	"amberline/server/internal/driver"
	"amberline/server/internal/objectstore"
	"amberline/server/internal/plaintext"
	"amberline/server/internal/trip"
)

const (
	pageSize         = 50
	minMessageLength = 10
)

var errNotFound = apperror.New(apperror.NotFound, "This ticket does not exist.")

// Status says whether a ticket still needs an answer.
type Status string

// The statuses of a ticket.
const (
	StatusOpen   Status = "open"
	StatusClosed Status = "closed"
)

// Ticket is a driver's message to support.
type Ticket struct {
	ID        uuid.UUID
	DriverID  uuid.UUID
	TripID    *uuid.UUID
	Subject   string
	Message   string
	Status    Status
	CreatedAt time.Time
}

// Details is a ticket with what a dispatcher sees beside it.
type Details struct {
	Ticket
	HasAttachment bool
	Driver        driver.Summary `gorm:"embedded;embeddedPrefix:driver_"`
}

// Service manages tickets.
type Service struct {
	db          *gorm.DB
	objectStore objectstore.Store
}

// NewService returns a Service on db. Photos are disabled when objectStore is nil.
func NewService(db *gorm.DB, objectStore objectstore.Store) *Service {
	return &Service{db: db, objectStore: objectStore}
}

// Create opens a ticket. When the driver already has a ticket with ticket.ID, it returns that one.
func (s *Service) Create(ctx context.Context, ticket Ticket) (Details, error) {
	ticket.Status = StatusOpen
	ticket.CreatedAt = database.Now()
	ticket.Subject = plaintext.CollapseSpaces(ticket.Subject)
	ticket.Message = strings.TrimSpace(ticket.Message)
	if plaintext.IsBlank(ticket.Subject) {
		return Details{}, apperror.NewFieldError("subject", "must not be blank")
	}
	if utf8.RuneCountInString(ticket.Message) < minMessageLength {
		return Details{}, apperror.NewFieldError("message", fmt.Sprintf("must have at least %d characters", minMessageLength))
	}

	db := s.db.WithContext(ctx)
	if err := db.Transaction(func(tx *gorm.DB) error { return insertTicket(tx, ticket) }); err != nil {
		return Details{}, err
	}
	stored, err := getDetails(db, ticket.ID)
	if err == nil && stored.DriverID != ticket.DriverID {
		return Details{}, errNotFound
	}
	return stored, err
}

func insertTicket(tx *gorm.DB, ticket Ticket) error {
	// The lock keeps a concurrent account deletion from missing this ticket.
	if _, err := driver.LockForShare(tx, ticket.DriverID); err != nil {
		return err
	}
	if ticket.TripID != nil {
		isAssignee, err := trip.IsAssignee(tx, ticket.DriverID, *ticket.TripID)
		if err != nil {
			return err
		}
		if !isAssignee {
			return trip.ErrNotFound
		}
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&ticket).Error; err != nil {
		return fmt.Errorf("insert ticket %s: %w", ticket.ID, err)
	}
	return nil
}

type sortKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// List returns a page of tickets, newest first, and the cursor of the next page. A nil status means all.
func (s *Service) List(ctx context.Context, status *Status, pageCursor *string) ([]Details, *string, error) {
	query := s.db.WithContext(ctx).Scopes(selectDetails)
	if status != nil {
		query = query.Where("tickets.status = ?", *status)
	}
	if pageCursor != nil {
		var key sortKey
		if err := cursor.Decode(*pageCursor, &key); err != nil {
			return nil, nil, err
		}
		query = query.Where("(tickets.created_at, tickets.id) < (?, ?)", key.CreatedAt, key.ID)
	}

	var tickets []Details
	if err := query.Order("tickets.created_at DESC, tickets.id DESC").Limit(pageSize + 1).Find(&tickets).Error; err != nil {
		return nil, nil, fmt.Errorf("list tickets: %w", err)
	}
	page, nextCursor := cursor.CutPage(tickets, pageSize, func(last Details) sortKey {
		return sortKey{CreatedAt: last.CreatedAt, ID: last.ID}
	})
	return page, nextCursor, nil
}

// SetStatus closes or reopens a ticket.
func (s *Service) SetStatus(ctx context.Context, id uuid.UUID, status Status) (Details, error) {
	db := s.db.WithContext(ctx)
	if err := db.Model(&Ticket{}).Where("id = ?", id).Update("status", status).Error; err != nil {
		return Details{}, fmt.Errorf("set status of ticket %s: %w", id, err)
	}
	return getDetails(db, id)
}

// CountOpen returns the number of open tickets.
func (s *Service) CountOpen(ctx context.Context) (int, error) {
	var count int64
	if err := s.db.WithContext(ctx).Model(&Ticket{}).Where("status = ?", StatusOpen).Count(&count).Error; err != nil {
		return 0, fmt.Errorf("count open tickets: %w", err)
	}
	return int(count), nil
}

// EraseForDriver deletes a driver's tickets. DeleteOrphanedPhotos then removes their photos from storage.
func EraseForDriver(tx *gorm.DB, driverID uuid.UUID) error {
	if err := tx.Delete(&Ticket{}, "driver_id = ?", driverID).Error; err != nil {
		return fmt.Errorf("delete tickets of driver %s: %w", driverID, err)
	}
	return nil
}

func getDetails(db *gorm.DB, id uuid.UUID) (Details, error) {
	var details Details
	err := db.Scopes(selectDetails).Take(&details, "tickets.id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Details{}, errNotFound
	}
	if err != nil {
		return Details{}, fmt.Errorf("get ticket %s: %w", id, err)
	}
	return details, nil
}

func selectDetails(db *gorm.DB) *gorm.DB {
	return db.Table("tickets").
		Select(`tickets.*,
			EXISTS (SELECT FROM ticket_attachments WHERE ticket_id = tickets.id) AS has_attachment,
			` + driver.SummaryColumns).
		Joins("JOIN drivers ON drivers.id = tickets.driver_id")
}
