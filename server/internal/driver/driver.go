// Package driver stores drivers. Changes that also affect their trips are in package account.
package driver

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"amberline/server/internal/apperror"
	"amberline/server/internal/plaintext"
)

// Status is the state of a driver's account.
type Status string

// The API never shows StatusDeleted.
const (
	StatusPending   Status = "pending"
	StatusActive    Status = "active"
	StatusSuspended Status = "suspended"
	StatusDeleted   Status = "deleted"
)

// Errors that several packages return about a driver.
var (
	ErrNotFound  = apperror.New(apperror.NotFound, "This driver does not exist.")
	ErrSuspended = apperror.New(apperror.DriverSuspended, "This account is suspended. Contact dispatch.")
)

// Driver is a row of the drivers table. A deleted driver has no AuthUID, phone, name or plate.
type Driver struct {
	ID        uuid.UUID
	AuthUID   *uuid.UUID
	Phone     string
	Name      string
	Plate     string
	Seats     int
	Status    Status
	CreatedAt time.Time
}

// Summary is what dispatch sees of a driver beside a trip, ticket or attention item.
type Summary struct {
	Name  string
	Plate string
	Phone string
	Seats int
}

// SummaryColumns selects a Summary that is embedded with the prefix driver_.
const SummaryColumns = `drivers.name AS driver_name, drivers.plate AS driver_plate,
	drivers.phone AS driver_phone, drivers.seats AS driver_seats`

// Profile is what a driver enters at registration.
type Profile struct {
	Name  string
	Plate string
	Seats int
}

// SetProfile stores the profile in d, with the white space of its texts collapsed.
func (d *Driver) SetProfile(profile Profile) error {
	name := plaintext.CollapseSpaces(profile.Name)
	if plaintext.IsBlank(name) {
		return apperror.NewFieldError("name", "must not be blank")
	}
	plate := plaintext.CollapseSpaces(profile.Plate)
	if plaintext.IsBlank(plate) {
		return apperror.NewFieldError("plate", "must not be blank")
	}
	d.Name, d.Plate, d.Seats = name, plate, profile.Seats
	return nil
}

// LockForShare returns a driver whose status cannot change until tx ends. Lock a driver before its trips.
func LockForShare(tx *gorm.DB, id uuid.UUID) (Driver, error) {
	return lockDriver(tx, id, clause.LockingStrengthShare)
}

// LockForUpdate is LockForShare for a transaction that changes the driver.
func LockForUpdate(tx *gorm.DB, id uuid.UUID) (Driver, error) {
	return lockDriver(tx, id, clause.LockingStrengthUpdate)
}

// LockStatusesForShare is LockForShare for many drivers. It omits those that do not exist.
func LockStatusesForShare(tx *gorm.DB, ids []uuid.UUID) ([]Status, error) {
	var statuses []Status
	err := tx.Model(&Driver{}).Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Where("id IN ? AND status <> ?", ids, StatusDeleted).Order("id").Pluck("status", &statuses).Error
	if err != nil {
		return nil, fmt.Errorf("lock %d drivers: %w", len(ids), err)
	}
	return statuses, nil
}

func lockDriver(tx *gorm.DB, id uuid.UUID, strength string) (Driver, error) {
	var locked Driver
	err := tx.Clauses(clause.Locking{Strength: strength}).
		Take(&locked, "id = ? AND status <> ?", id, StatusDeleted).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Driver{}, ErrNotFound
	}
	if err != nil {
		return Driver{}, fmt.Errorf("lock driver %s: %w", id, err)
	}
	return locked, nil
}
