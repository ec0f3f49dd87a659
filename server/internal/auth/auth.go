// Package auth signs drivers in with one-time codes, and issues tokens that name revocable sessions.
package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/sms"
)

// Options configures a Service.
type Options struct {
	JWTSecret []byte
	// AllowedRegions lists the ISO 3166 regions whose numbers receive codes.
	AllowedRegions []string
	// BcryptCost is the cost of a code's hash; 0 selects bcrypt's default.
	BcryptCost int
}

// Service signs drivers in and authenticates their requests.
type Service struct {
	db      *gorm.DB
	sms     sms.Sender
	options Options
}

// NewService returns a Service.
func NewService(db *gorm.DB, sender sms.Sender, options Options) *Service {
	return &Service{db: db, sms: sender, options: options}
}

// EnsureIdentity returns the authUid of a verified E.164 number, and creates it on first use.
func EnsureIdentity(db *gorm.DB, phoneNumber string) (uuid.UUID, error) {
	var authUID uuid.UUID
	// DO NOTHING would return no row for a known number.
	err := db.Raw(`
		INSERT INTO identities (id, phone) VALUES (?, ?)
		ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
		RETURNING id`, uuid.New(), phoneNumber).Row().Scan(&authUID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("upsert identity: %w", err)
	}
	return authUID, nil
}

// GetPhone returns the verified number of a session.
func (s *Service) GetPhone(ctx context.Context, session Session) (string, error) {
	var phoneNumber string
	err := s.db.WithContext(ctx).Raw(`SELECT phone FROM identities WHERE id = ?`, session.AuthUID).Row().Scan(&phoneNumber)
	if errors.Is(err, sql.ErrNoRows) {
		return "", errUnauthorized
	}
	if err != nil {
		return "", fmt.Errorf("load identity %s: %w", session.AuthUID, err)
	}
	return phoneNumber, nil
}

// EraseIdentity deletes a phone number with its session. No driver may refer to it any more.
func EraseIdentity(tx *gorm.DB, authUID uuid.UUID) error {
	if err := tx.Exec(`DELETE FROM identities WHERE id = ?`, authUID).Error; err != nil {
		return fmt.Errorf("delete identity %s: %w", authUID, err)
	}
	return nil
}
