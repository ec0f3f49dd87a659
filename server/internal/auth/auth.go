// Package auth signs drivers in with one-time codes, and issues tokens that name revocable sessions.
package auth

import (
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
