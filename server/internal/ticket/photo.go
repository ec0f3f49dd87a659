package ticket

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"amberline/server/internal/apperror"
	"amberline/server/internal/database"
	"amberline/server/internal/objectstore"
)

const (
	// maxUploadDuration exceeds the deadline of any request.
	maxUploadDuration = 10 * time.Minute
	orphanBatchSize   = 100
)

var (
	errPhotosDisabled = apperror.New(apperror.NotFound, "Photos are not enabled on this server.")
	errNoPhoto        = apperror.New(apperror.NotFound, "This ticket has no photo.")
)

// Photo is a ticket's attachment.
type Photo struct {
	ContentType string
	Content     []byte
}

type attachment struct {
	ObjectKey   string `gorm:"primaryKey"`
	TicketID    *uuid.UUID
	ContentType string
	KeepUntil   time.Time
}

// TableName implements GORM's Tabler.
func (attachment) TableName() string {
	return "ticket_attachments"
}

// AttachPhoto stores a JPEG or PNG image as the photo of the driver's ticket, in place of any earlier one.
func (s *Service) AttachPhoto(ctx context.Context, driverID, ticketID uuid.UUID, content []byte) error {
	if s.objectStore == nil {
		return errPhotosDisabled
	}
	db := s.db.WithContext(ctx)
	if err := lockOwnTicket(db, driverID, ticketID); err != nil {
		return err
	}
	contentType, err := detectContentType(content)
	if err != nil {
		return err
	}

	upload := attachment{
		ObjectKey:   "tickets/" + uuid.NewString(),
		ContentType: contentType,
		KeepUntil:   database.Now().Add(maxUploadDuration),
	}
	if err := db.Create(&upload).Error; err != nil {
		return fmt.Errorf("record upload for ticket %s: %w", ticketID, err)
	}
	if err := s.objectStore.Put(ctx, upload.ObjectKey, contentType, content); err != nil {
		return apperror.Wrap(apperror.Unavailable, "The photo could not be stored. Try again later.", err)
	}

	return db.Transaction(func(tx *gorm.DB) error {
		if err := lockOwnTicket(tx, driverID, ticketID); err != nil {
			return err
		}
		if err := tx.Model(&attachment{}).Where("ticket_id = ?", ticketID).Update("ticket_id", nil).Error; err != nil {
			return fmt.Errorf("detach photo from ticket %s: %w", ticketID, err)
		}
		if err := tx.Model(&upload).Updates(attachment{TicketID: &ticketID, KeepUntil: database.Now()}).Error; err != nil {
			return fmt.Errorf("attach photo to ticket %s: %w", ticketID, err)
		}
		return nil
	})
}

// GetPhoto returns a ticket's photo.
func (s *Service) GetPhoto(ctx context.Context, ticketID uuid.UUID) (Photo, error) {
	if s.objectStore == nil {
		return Photo{}, errPhotosDisabled
	}
	var stored attachment
	err := s.db.WithContext(ctx).Take(&stored, "ticket_id = ?", ticketID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Photo{}, errNoPhoto
	}
	if err != nil {
		return Photo{}, fmt.Errorf("get attachment of ticket %s: %w", ticketID, err)
	}

	content, err := s.objectStore.Get(ctx, stored.ObjectKey)
	if errors.Is(err, objectstore.ErrNotFound) {
		return Photo{}, errNoPhoto
	}
	if err != nil {
		return Photo{}, apperror.Wrap(apperror.Unavailable, "The photo could not be loaded. Try again later.", err)
	}
	return Photo{ContentType: stored.ContentType, Content: content}, nil
}

// DeleteOrphanedPhotos removes a batch of the stored objects that belong to no ticket.
func (s *Service) DeleteOrphanedPhotos(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var orphans []attachment
	if err := db.Where("ticket_id IS NULL AND keep_until <= ?", database.Now()).Limit(orphanBatchSize).Find(&orphans).Error; err != nil {
		return fmt.Errorf("list orphaned photos: %w", err)
	}
	for _, orphan := range orphans {
		if err := s.objectStore.Delete(ctx, orphan.ObjectKey); err != nil {
			return err
		}
		if err := db.Delete(&orphan).Error; err != nil {
			return fmt.Errorf("delete record of photo %s: %w", orphan.ObjectKey, err)
		}
	}
	return nil
}

// lockOwnTicket fails unless the ticket is the driver's. Outside a transaction, that check is all it does.
func lockOwnTicket(db *gorm.DB, driverID, ticketID uuid.UUID) error {
	err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Take(&Ticket{}, "id = ? AND driver_id = ?", ticketID, driverID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errNotFound
	}
	if err != nil {
		return fmt.Errorf("lock ticket %s: %w", ticketID, err)
	}
	return nil
}

// detectContentType parses the image's header. It leaves the pixels alone, because a small file can
// decode to gigabytes.
func detectContentType(content []byte) (string, error) {
	_, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "jpeg" && format != "png") {
		return "", apperror.New(apperror.UnsupportedMediaType, "The photo must be a JPEG or PNG image.")
	}
	return "image/" + format, nil
}
