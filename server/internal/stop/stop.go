// Package stop keeps the saved stops from which dispatchers build trips.
package stop

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/database"
	"amberline/server/internal/plaintext"
)

var errNotFound = apperror.New(apperror.NotFound, "This stop does not exist.")

// A spreadsheet's autocorrection replaces these characters as they are typed.
var punctuationNormalizer = strings.NewReplacer("’", "'", "‘", "'", "“", `"`, "”", `"`, "–", "-", "—", "-")

// SavedStop is a named position. A trip holds a copy of it, so a later edit changes no trip.
type SavedStop struct {
	ID       uuid.UUID
	Label    string
	LabelKey string
	Address  string
	Lat      float64
	Lng      float64
}

// ToLabelKey returns the form in which labels are compared: it ignores case, repeated spaces, typographic
// punctuation and Unicode composition.
func ToLabelKey(label string) string {
	folded := cases.Fold().String(norm.NFKC.String(punctuationNormalizer.Replace(label)))
	return plaintext.CollapseSpaces(folded)
}

// Service manages saved stops.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// List returns every saved stop, ordered by label.
func (s *Service) List(ctx context.Context) ([]SavedStop, error) {
	var stops []SavedStop
	if err := s.db.WithContext(ctx).Order("label_key").Find(&stops).Error; err != nil {
		return nil, fmt.Errorf("list saved stops: %w", err)
	}
	return stops, nil
}

// Create stores a stop under a new id.
func (s *Service) Create(ctx context.Context, stop SavedStop) (SavedStop, error) {
	stop.ID = uuid.New()
	if err := stop.normalize(); err != nil {
		return SavedStop{}, err
	}
	if err := s.db.WithContext(ctx).Create(&stop).Error; err != nil {
		return SavedStop{}, convertWriteError(err)
	}
	return stop, nil
}

// Replace overwrites the stop that has stop.ID.
func (s *Service) Replace(ctx context.Context, stop SavedStop) (SavedStop, error) {
	if err := stop.normalize(); err != nil {
		return SavedStop{}, err
	}
	result := s.db.WithContext(ctx).Where("id = ?", stop.ID).Select("*").Updates(&stop)
	if result.Error != nil {
		return SavedStop{}, convertWriteError(result.Error)
	}
	if result.RowsAffected == 0 {
		return SavedStop{}, errNotFound
	}
	return stop, nil
}

// Delete removes a stop.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	result := s.db.WithContext(ctx).Delete(&SavedStop{}, "id = ?", id)
	if result.Error != nil {
		return fmt.Errorf("delete saved stop %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return errNotFound
	}
	return nil
}

func (s *SavedStop) normalize() error {
	s.Label = strings.TrimSpace(s.Label)
	s.LabelKey = ToLabelKey(s.Label)
	s.Address = strings.TrimSpace(s.Address)
	if plaintext.IsBlank(s.Label) {
		return apperror.NewFieldError("label", "must not be blank")
	}
	if plaintext.IsBlank(s.Address) {
		return apperror.NewFieldError("address", "must not be blank")
	}
	return nil
}

func convertWriteError(err error) error {
	if database.IsUniqueViolation(err) {
		const message = "Another stop already has this name."
		return &apperror.Error{Code: apperror.Duplicate, Message: message, Fields: map[string]string{"label": message}}
	}
	return fmt.Errorf("write saved stop: %w", err)
}
