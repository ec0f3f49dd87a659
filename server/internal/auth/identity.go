package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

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

// EraseIdentity deletes a phone number with its session and code. No driver may refer to it any more.
func EraseIdentity(tx *gorm.DB, authUID uuid.UUID) error {
	// The code comes first, because VerifyCode locks the two rows in that order.
	err := tx.Exec(`DELETE FROM sign_in_codes WHERE phone = (SELECT phone FROM identities WHERE id = ?)`, authUID).Error
	if err != nil {
		return fmt.Errorf("delete code of identity %s: %w", authUID, err)
	}
	if err := tx.Exec(`DELETE FROM identities WHERE id = ?`, authUID).Error; err != nil {
		return fmt.Errorf("delete identity %s: %w", authUID, err)
	}
	return nil
}

// EraseAbandonedIdentities deletes the phone numbers that have neither a driver nor a session. Their owners
// never registered, and so have no account to delete.
func EraseAbandonedIdentities(db *gorm.DB) error {
	// A locked identity is signing in or registering.
	err := db.Exec(`
		DELETE FROM identities WHERE id IN (
			SELECT id FROM identities
			WHERE NOT EXISTS (SELECT FROM drivers WHERE auth_uid = identities.id)
				AND NOT EXISTS (SELECT FROM driver_sessions WHERE auth_uid = identities.id)
			FOR UPDATE SKIP LOCKED
		)`).Error
	if err != nil {
		return fmt.Errorf("delete abandoned identities: %w", err)
	}
	return nil
}
