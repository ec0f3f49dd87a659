// Package ratelimit counts hits in PostgreSQL, so that a limit holds across instances and restarts.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"amberline/server/internal/apperror"
)

// Limit allows one subject MaxHits hits in a window that begins with its first hit.
type Limit struct {
	Name string
	// Subject is what the limit applies to, such as a phone number. Only its hash is stored.
	Subject string
	MaxHits int
	Window  time.Duration
}

const countHitSQL = `
	INSERT INTO rate_limits AS stored (name, subject_hash, hit_count, expires_at)
	VALUES (?, ?, 1, now() + make_interval(secs => ?))
	ON CONFLICT (name, subject_hash) DO UPDATE SET
		hit_count = CASE WHEN stored.expires_at <= now() OR stored.hit_count = 0
			THEN 1 ELSE stored.hit_count + 1 END,
		expires_at = CASE WHEN stored.expires_at <= now() OR stored.hit_count = 0
			THEN excluded.expires_at ELSE stored.expires_at END
	RETURNING hit_count, extract(epoch FROM expires_at - clock_timestamp())::float8`

// Consume counts one hit against every limit. If any is exceeded, it counts none and returns an
// apperror.RateLimited error. Callers that share limits must pass them in the same order.
func Consume(ctx context.Context, db *gorm.DB, limits ...Limit) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var retryAfter time.Duration
		for _, limit := range limits {
			var hitCount int
			var remainingS float64
			err := tx.Raw(countHitSQL, limit.Name, limit.hashSubject(), limit.Window.Seconds()).
				Row().Scan(&hitCount, &remainingS)
			if err != nil {
				return fmt.Errorf("count hit of limit %s: %w", limit.Name, err)
			}
			if hitCount > limit.MaxHits {
				retryAfter = max(retryAfter, time.Second, time.Duration(remainingS*float64(time.Second)))
			}
		}
		if retryAfter > 0 {
			return &apperror.Error{
				Code:       apperror.RateLimited,
				Message:    "Too many requests. Try again later.",
				RetryAfter: retryAfter,
			}
		}
		return nil
	})
}

// Refund takes back the hits that Consume counted.
func Refund(ctx context.Context, db *gorm.DB, limits ...Limit) error {
	for _, limit := range limits {
		err := db.WithContext(ctx).Exec(
			`UPDATE rate_limits SET hit_count = hit_count - 1 WHERE name = ? AND subject_hash = ? AND hit_count > 0`,
			limit.Name, limit.hashSubject()).Error
		if err != nil {
			return fmt.Errorf("refund hit of limit %s: %w", limit.Name, err)
		}
	}
	return nil
}

// Reset forgets every hit of every limit.
func Reset(ctx context.Context, db *gorm.DB) error {
	if err := db.WithContext(ctx).Exec(`DELETE FROM rate_limits`).Error; err != nil {
		return fmt.Errorf("reset rate limits: %w", err)
	}
	return nil
}

func (l Limit) hashSubject() string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(l.Subject)))
}
