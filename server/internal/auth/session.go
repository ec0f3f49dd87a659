package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/database"
	"amberline/server/internal/driver"
	"amberline/server/internal/event"
)

const tokenLifetime = 30 * 24 * time.Hour

var errUnauthorized = apperror.New(apperror.Unauthorized, "Sign in to continue.")

var tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())

// Session is the sign-in of a verified phone number.
type Session struct {
	ID      uuid.UUID
	AuthUID uuid.UUID
	// Driver is nil before registration.
	Driver *driver.Driver
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// Authenticate returns the session that a token names.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims tokenClaims
	_, err := tokenParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) {
		return s.options.JWTSecret, nil
	})
	if err != nil {
		return Session{}, errUnauthorized
	}
	return s.GetSession(ctx, claims.SessionID)
}

// GetSession returns a session, unless it has ended or its driver is suspended.
func (s *Service) GetSession(ctx context.Context, id uuid.UUID) (Session, error) {
	return loadSession(s.db.WithContext(ctx), id)
}

// Refresh extends a session and returns a new token for it. Its earlier tokens stay valid.
func (s *Service) Refresh(ctx context.Context, session Session) (string, error) {
	extended := s.db.WithContext(ctx).Exec(`UPDATE driver_sessions SET expires_at = ? WHERE id = ?`,
		time.Now().Add(tokenLifetime), session.ID)
	if extended.Error != nil {
		return "", fmt.Errorf("extend session: %w", extended.Error)
	}
	if extended.RowsAffected == 0 {
		return "", errUnauthorized
	}
	return s.signToken(session)
}

// Logout revokes a session, with all of its tokens and sockets.
func (s *Service) Logout(ctx context.Context, session Session) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec(`DELETE FROM driver_sessions WHERE id = ?`, session.ID).Error; err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return publishSessionChange(tx, session)
	})
}

func (s *Service) signToken(session Session) (string, error) {
	now := time.Now()
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		SessionID: session.ID,
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        uuid.NewString(),
			Subject:   session.AuthUID.String(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
		},
	}).SignedString(s.options.JWTSecret)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

func replaceSession(tx *gorm.DB, phoneNumber string) (Session, error) {
	authUID, err := EnsureIdentity(tx, phoneNumber)
	if err != nil {
		return Session{}, err
	}
	id := uuid.New()
	err = tx.Exec(`
		INSERT INTO driver_sessions (id, auth_uid, expires_at) VALUES (?, ?, ?)
		ON CONFLICT (auth_uid) DO UPDATE SET id = excluded.id, expires_at = excluded.expires_at`,
		id, authUID, time.Now().Add(tokenLifetime)).Error
	if err != nil {
		return Session{}, fmt.Errorf("replace session: %w", err)
	}
	session, err := loadSession(tx, id)
	if err != nil {
		return Session{}, err
	}
	return session, publishSessionChange(tx, session)
}

const loadSessionSQL = `
	SELECT driver_sessions.auth_uid, drivers.id, drivers.phone, drivers.name, drivers.plate, drivers.seats,
		drivers.status, drivers.created_at
	FROM driver_sessions
	LEFT JOIN drivers ON drivers.auth_uid = driver_sessions.auth_uid
	WHERE driver_sessions.id = $1 AND driver_sessions.expires_at > now()`

// loadSession runs for every request of the app, so it skips GORM's statement builder and reflection.
func loadSession(db *gorm.DB, id uuid.UUID) (Session, error) {
	session := Session{ID: id}
	var (
		driverID                         uuid.NullUUID
		phoneNumber, name, plate, status sql.NullString
		seats                            sql.Null[int]
		createdAt                        sql.NullTime
	)
	err := db.Statement.ConnPool.QueryRowContext(db.Statement.Context, loadSessionSQL, database.EncodeUUID(id)).
		Scan(&session.AuthUID, &driverID, &phoneNumber, &name, &plate, &seats, &status, &createdAt)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return Session{}, errUnauthorized
	case err != nil:
		return Session{}, fmt.Errorf("load session: %w", err)
	case !driverID.Valid:
		return session, nil
	case driver.Status(status.String) == driver.StatusSuspended:
		return Session{}, driver.ErrSuspended
	}
	session.Driver = &driver.Driver{
		ID:        driverID.UUID,
		AuthUID:   &session.AuthUID,
		Phone:     phoneNumber.String,
		Name:      name.String,
		Plate:     plate.String,
		Seats:     seats.V,
		Status:    driver.Status(status.String),
		CreatedAt: createdAt.Time,
	}
	return session, nil
}

func publishSessionChange(tx *gorm.DB, session Session) error {
	// Only a registered driver can have a socket.
	if session.Driver == nil {
		return nil
	}
	return event.Publish(tx, event.Event{Type: event.SessionChanged, DriverID: session.Driver.ID})
}
