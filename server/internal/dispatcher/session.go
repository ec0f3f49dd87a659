package dispatcher

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/ratelimit"
)

// SessionLifetime is how long a sign-in lasts.
const SessionLifetime = 7 * 24 * time.Hour

const loginFailureWindow = 15 * time.Minute

var errInvalidCredentials = apperror.New(apperror.InvalidCredentials, "The email address or password is wrong.")

// Login checks a password, and returns the dispatcher with the token of a new session.
func (s *Service) Login(ctx context.Context, email, password, clientAddress string) (Dispatcher, string, error) {
	email = normalizeEmail(email)
	// An attempt counts before bcrypt runs, so that concurrent attempts cannot exceed a limit. The strict
	// limit is per pair, so that one address cannot lock a dispatcher out.
	limits := []ratelimit.Limit{
		{Name: "logins_per_account_and_address", Subject: email + " " + clientAddress, MaxHits: 10, Window: loginFailureWindow},
		{Name: "logins_per_account", Subject: email, MaxHits: 100, Window: loginFailureWindow},
		{Name: "logins_per_address", Subject: clientAddress, MaxHits: 100, Window: loginFailureWindow},
	}
	if err := ratelimit.Consume(ctx, s.db, limits...); err != nil {
		return Dispatcher{}, "", err
	}
	account, err := s.checkPassword(ctx, email, password)
	if err != nil {
		return Dispatcher{}, "", err
	}
	if err := ratelimit.Refund(ctx, s.db, limits...); err != nil {
		return Dispatcher{}, "", err
	}

	// The condition and the lock refuse a sign-in that races with ResetPassword or Disable.
	token := rand.Text()
	inserted := s.db.WithContext(ctx).Exec(`
		INSERT INTO dispatcher_sessions (token_hash, dispatcher_id, expires_at)
		SELECT ?, id, ? FROM dispatchers WHERE id = ? AND password_hash = ? AND NOT is_disabled FOR SHARE`,
		hashToken(token), time.Now().Add(SessionLifetime), account.ID, account.PasswordHash)
	if inserted.Error != nil {
		return Dispatcher{}, "", fmt.Errorf("insert dispatcher session: %w", inserted.Error)
	}
	if inserted.RowsAffected == 0 {
		return Dispatcher{}, "", errInvalidCredentials
	}
	return account, token, nil
}

// Authenticate returns the dispatcher whose session has the token.
func (s *Service) Authenticate(ctx context.Context, token string) (Dispatcher, error) {
	var account Dispatcher
	err := s.db.WithContext(ctx).
		Joins("JOIN dispatcher_sessions AS sessions ON sessions.dispatcher_id = dispatchers.id").
		Take(&account, "sessions.token_hash = ? AND sessions.expires_at > now()", hashToken(token)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Dispatcher{}, apperror.New(apperror.Unauthorized, "Sign in to continue.")
	}
	if err != nil {
		return Dispatcher{}, fmt.Errorf("load dispatcher session: %w", err)
	}
	return account, nil
}

// Logout ends the session that has the token.
func (s *Service) Logout(ctx context.Context, token string) error {
	err := s.db.WithContext(ctx).Exec(`DELETE FROM dispatcher_sessions WHERE token_hash = ?`, hashToken(token)).Error
	if err != nil {
		return fmt.Errorf("delete dispatcher session: %w", err)
	}
	return nil
}

func (s *Service) checkPassword(ctx context.Context, email, password string) (Dispatcher, error) {
	if len(password) > maxPasswordBytes {
		return Dispatcher{}, errInvalidCredentials
	}
	var account Dispatcher
	err := s.db.WithContext(ctx).Take(&account, "email = ? AND NOT is_disabled", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// Hashing takes as long as comparing, so the response time does not reveal which accounts exist.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.bcryptCost)
		return Dispatcher{}, errInvalidCredentials
	}
	if err != nil {
		return Dispatcher{}, fmt.Errorf("load dispatcher: %w", err)
	}
	if bcrypt.CompareHashAndPassword([]byte(account.PasswordHash), []byte(password)) != nil {
		return Dispatcher{}, errInvalidCredentials
	}
	return account, nil
}

func hashToken(token string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(token)))
}
