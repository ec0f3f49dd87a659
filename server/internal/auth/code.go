package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"database/sql"
	"errors"
	"fmt"
	"math/big"
	"slices"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/phone"
	"amberline/server/internal/ratelimit"
	"amberline/server/internal/sms"
)

const (
	codeLifetime      = 5 * time.Minute
	maxGuessesPerCode = 5
	deliveryTimeout   = 15 * time.Second
)

var errInvalidCode = &apperror.Error{
	Code:    apperror.InvalidCode,
	Message: "This code is wrong or has expired.",
	Fields:  map[string]string{"code": "is wrong or has expired"},
}

// RequestCode sends a new sign-in code by SMS. It behaves alike for known and unknown numbers.
func (s *Service) RequestCode(ctx context.Context, phoneText, clientAddress string) error {
	phoneNumber, err := normalizePhone(phoneText)
	if err != nil {
		return err
	}
	if !slices.Contains(s.options.AllowedRegions, phone.GetRegion(phoneNumber)) {
		return newPhoneError("Codes cannot be sent to numbers in this country.")
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	limits := []ratelimit.Limit{
		{Name: "code_cooldown", Subject: s.hashWithKey(phoneNumber), MaxHits: 1, Window: time.Minute},
		{Name: "codes_per_phone", Subject: s.hashWithKey(phoneNumber), MaxHits: 5, Window: time.Hour},
		{Name: "codes_per_address", Subject: s.hashWithKey(clientAddress), MaxHits: 100, Window: time.Hour},
	}
	if err := ratelimit.Consume(ctx, s.db, limits...); err != nil {
		return err
	}

	// A client that disconnects must not make a delivered SMS look failed and so regain its hits.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
	defer cancel()
	err = s.sms.Send(ctx, sms.Message{
		To:       phoneNumber,
		Text:     code + " is your Amberline sign-in code. It expires in 5 minutes. Do not share it.",
		Validity: codeLifetime,
	})
	if err != nil {
		cause := errors.Join(err, ratelimit.Refund(ctx, s.db, limits...))
		return apperror.Wrap(apperror.Unavailable, "The code could not be sent. Try again.", cause)
	}
	// Only a sent code is stored. Otherwise a failing gateway would allow unlimited codes to guess at.
	return s.storeCode(ctx, phoneNumber, code)
}

// VerifyCode consumes a code and starts a session, which replaces the number's previous one.
func (s *Service) VerifyCode(ctx context.Context, phoneText, code string) (Session, string, error) {
	phoneNumber, err := normalizePhone(phoneText)
	if err != nil {
		return Session{}, "", err
	}
	codeHash, err := s.countGuess(ctx, phoneNumber)
	if err != nil {
		return Session{}, "", err
	}
	if bcrypt.CompareHashAndPassword([]byte(codeHash), []byte(code)) != nil {
		return Session{}, "", errInvalidCode
	}

	var session Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		consumed := tx.Exec(`DELETE FROM sign_in_codes WHERE phone = ? AND code_hash = ?`, phoneNumber, codeHash)
		if consumed.Error != nil {
			return fmt.Errorf("consume code: %w", consumed.Error)
		}
		if consumed.RowsAffected == 0 {
			return errInvalidCode
		}
		session, err = replaceSession(tx, phoneNumber)
		return err
	})
	if err != nil {
		return Session{}, "", err
	}
	token, err := s.signToken(session)
	return session, token, err
}

func (s *Service) storeCode(ctx context.Context, phoneNumber, code string) error {
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.options.BcryptCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	err = s.db.WithContext(ctx).Exec(`
		INSERT INTO sign_in_codes (phone, code_hash, guess_count, expires_at)
		VALUES (?, ?, 0, now() + make_interval(secs => ?))
		ON CONFLICT (phone) DO UPDATE
		SET code_hash = excluded.code_hash, guess_count = 0, expires_at = excluded.expires_at`,
		phoneNumber, string(codeHash), codeLifetime.Seconds()).Error
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return nil
}

// countGuess returns the code's hash. One conditional UPDATE keeps concurrent guesses within the limit.
func (s *Service) countGuess(ctx context.Context, phoneNumber string) (string, error) {
	var codeHash string
	err := s.db.WithContext(ctx).Raw(`
		UPDATE sign_in_codes SET guess_count = guess_count + 1
		WHERE phone = ? AND guess_count < ? AND expires_at > now()
		RETURNING code_hash`, phoneNumber, maxGuessesPerCode).Row().Scan(&codeHash)
	if errors.Is(err, sql.ErrNoRows) {
		return "", errInvalidCode
	}
	if err != nil {
		return "", fmt.Errorf("count guess: %w", err)
	}
	return codeHash, nil
}

// hashWithKey returns the subject of a limit, which outlives a deleted account. An unkeyed hash of a phone
// number or address is reversible by enumeration.
func (s *Service) hashWithKey(identifier string) string {
	mac := hmac.New(sha256.New, s.options.JWTSecret)
	mac.Write([]byte(identifier))
	return string(mac.Sum(nil))
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func normalizePhone(text string) (string, error) {
	phoneNumber, err := phone.Normalize(text)
	if err != nil {
		return "", newPhoneError("Enter a valid phone number with its country code.")
	}
	return phoneNumber, nil
}

func newPhoneError(message string) error {
	return &apperror.Error{Code: apperror.InvalidPhone, Message: message, Fields: map[string]string{"phone": message}}
}
