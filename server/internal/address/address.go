// Package address offers the geocoder to drivers and dispatchers, within the drivers' rate limit.
package address

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/geocoder"
	"amberline/server/internal/ratelimit"
)

// lookupInterval is the app's 30 s, less a tolerance for network jitter.
const lookupInterval = 27 * time.Second

var errNotConfigured = apperror.New(apperror.Unavailable, "Address lookup is not set up on this server.")

// Service looks up addresses.
type Service struct {
	db       *gorm.DB
	geocoder geocoder.Geocoder
}

// NewService returns a Service. With a nil addressGeocoder, every lookup is unavailable.
func NewService(db *gorm.DB, addressGeocoder geocoder.Geocoder) *Service {
	return &Service{db: db, geocoder: addressGeocoder}
}

// FindAtPosition returns the address at a driver's position.
func (s *Service) FindAtPosition(ctx context.Context, driverID uuid.UUID, lat, lng float64) (string, error) {
	if s.geocoder == nil {
		return "", errNotConfigured
	}
	limit := ratelimit.Limit{Name: "reverse_geocode", Subject: driverID.String(), MaxHits: 1, Window: lookupInterval}
	if err := ratelimit.Consume(ctx, s.db, limit); err != nil {
		return "", err
	}
	address, err := s.geocoder.Reverse(ctx, lat, lng)
	if errors.Is(err, geocoder.ErrNoAddress) {
		return "", apperror.New(apperror.NotFound, "There is no address at this position.")
	}
	return address, wrapGeocoderError(err)
}

// Search returns the addresses that match query.
func (s *Service) Search(ctx context.Context, query string) ([]geocoder.Match, error) {
	if s.geocoder == nil {
		return nil, errNotConfigured
	}
	query = strings.TrimSpace(query)
	if query == "" {
		return nil, apperror.NewFieldError("q", "must not be blank")
	}
	matches, err := s.geocoder.Search(ctx, query)
	return matches, wrapGeocoderError(err)
}

func wrapGeocoderError(err error) error {
	if err == nil {
		return nil
	}
	return apperror.Wrap(apperror.Unavailable, "Address lookup is not answering. Try again later.", err)
}
