package jobs

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"amberline/server/internal/auth"
)

// expiringTables have an expires_at column, after which a row has no effect.
var expiringTables = []string{
	"attention_dismissals", "dispatcher_sessions", "driver_sessions", "rate_limits", "reminder_leases", "sign_in_codes",
}

// DeleteExpiredRows removes the rows that have expired, and the phone numbers that only they referred to.
func DeleteExpiredRows(ctx context.Context, db *gorm.DB) error {
	for _, table := range expiringTables {
		if err := db.WithContext(ctx).Table(table).Where("expires_at < now()").Delete(nil).Error; err != nil {
			return fmt.Errorf("delete expired rows of %s: %w", table, err)
		}
	}
	return auth.EraseAbandonedIdentities(db.WithContext(ctx))
}
