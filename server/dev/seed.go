package main

import (
	"context"
	"encoding/json"
	"os"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"amberline/server/internal/account"
	"amberline/server/internal/apperror"
	"amberline/server/internal/auth"
	"amberline/server/internal/dispatcher"
	"amberline/server/internal/driver"
	"amberline/server/internal/trip"
)

type testLogins struct {
	Driver struct {
		Phone string `json:"phone"`
		Name  string `json:"name"`
		Plate string `json:"plate"`
		Seats int    `json:"seats"`
	} `json:"driver"`
	Dispatcher struct {
		Email    string `json:"email"`
		Name     string `json:"name"`
		Password string `json:"password"`
	} `json:"dispatcher"`
}

// seedTestLogins creates the dispatcher and the driver unless they exist, and makes the driver active.
func seedTestLogins(ctx context.Context, db *gorm.DB, path string) error {
	content, err := os.ReadFile(path) //nolint:gosec // The developer names this file.
	if err != nil {
		return err
	}
	var logins testLogins
	if err := json.Unmarshal(content, &logins); err != nil {
		return err
	}

	_, err = dispatcher.NewService(db, bcrypt.MinCost).
		Create(ctx, logins.Dispatcher.Email, logins.Dispatcher.Name, logins.Dispatcher.Password)
	if err != nil && !apperror.HasCode(err, apperror.Duplicate) {
		return err
	}

	authUID, err := auth.EnsureIdentity(db.WithContext(ctx), logins.Driver.Phone)
	if err != nil {
		return err
	}
	profile := driver.Profile{Name: logins.Driver.Name, Plate: logins.Driver.Plate, Seats: logins.Driver.Seats}
	registered, err := driver.NewService(db).Register(ctx, authUID, logins.Driver.Phone, profile)
	if err != nil {
		return err
	}
	approval := account.DriverChanges{Status: new(driver.StatusActive)}
	_, err = account.NewService(db).UpdateDriver(ctx, trip.SystemActor, registered.ID, approval)
	return err
}
