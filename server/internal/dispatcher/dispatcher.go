// Package dispatcher manages the accounts and sessions of the back office.
package dispatcher

import (
	"context"
	"fmt"
	"net/mail"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"amberline/server/internal/apperror"
	"amberline/server/internal/database"
)

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72 // bcrypt reads no more.
)

// Dispatcher is a row of the dispatchers table.
type Dispatcher struct {
	ID           uuid.UUID
	Email        string
	Name         string
	PasswordHash string
	IsDisabled   bool
	CreatedAt    time.Time
}

// Service manages dispatchers and their sessions.
type Service struct {
	db         *gorm.DB
	bcryptCost int
}

// NewService returns a Service. A bcryptCost of 0 selects bcrypt's default.
func NewService(db *gorm.DB, bcryptCost int) *Service {
	return &Service{db: db, bcryptCost: bcryptCost}
}

// Create adds a dispatcher. An email address in use gives an apperror.Duplicate error.
func (s *Service) Create(ctx context.Context, email, name, password string) (Dispatcher, error) {
	created := Dispatcher{ID: uuid.New(), Email: normalizeEmail(email), Name: strings.TrimSpace(name)}
	if address, err := mail.ParseAddress(created.Email); err != nil || address.Address != created.Email {
		return Dispatcher{}, apperror.NewFieldError("email", "must be an email address")
	}
	if created.Name == "" {
		return Dispatcher{}, apperror.NewFieldError("name", "must not be blank")
	}
	var err error
	if created.PasswordHash, err = s.hashPassword(password); err != nil {
		return Dispatcher{}, err
	}

	err = s.db.WithContext(ctx).Create(&created).Error
	if database.IsUniqueViolation(err) {
		return Dispatcher{}, apperror.New(apperror.Duplicate, "a dispatcher with the email "+created.Email+" already exists")
	}
	if err != nil {
		return Dispatcher{}, fmt.Errorf("insert dispatcher: %w", err)
	}
	return created, nil
}

// ResetPassword sets a new password, enables the dispatcher if it was disabled, and ends its sessions.
func (s *Service) ResetPassword(ctx context.Context, email, password string) error {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	return s.updateAndEndSessions(ctx, email, map[string]any{"password_hash": passwordHash, "is_disabled": false})
}

// Disable ends a dispatcher's sessions and refuses its sign-ins. Its name stays in the audit log.
func (s *Service) Disable(ctx context.Context, email string) error {
	return s.updateAndEndSessions(ctx, email, map[string]any{"is_disabled": true})
}

func (s *Service) updateAndEndSessions(ctx context.Context, email string, columns map[string]any) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var updated Dispatcher
		result := tx.Model(&updated).Clauses(clause.Returning{}).Where("email = ?", normalizeEmail(email)).Updates(columns)
		if result.Error != nil {
			return fmt.Errorf("update dispatcher: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.New(apperror.NotFound, "no dispatcher has the email "+email)
		}
		if err := tx.Exec(`DELETE FROM dispatcher_sessions WHERE dispatcher_id = ?`, updated.ID).Error; err != nil {
			return fmt.Errorf("delete sessions of dispatcher %s: %w", updated.ID, err)
		}
		return nil
	})
}

func (s *Service) hashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		return "", apperror.NewFieldError("password",
			fmt.Sprintf("must have at least %d characters and at most %d bytes", minPasswordLength, maxPasswordBytes))
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.bcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(passwordHash), nil
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
