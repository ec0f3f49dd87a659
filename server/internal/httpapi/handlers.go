// Package httpapi serves the contract in openapi.yaml. Middleware authenticates and validates each request;
// a handler then calls a domain package and converts its result.
package httpapi

import (
	"gorm.io/gorm"

	"amberline/server/internal/account"
	"amberline/server/internal/address"
	"amberline/server/internal/auth"
	"amberline/server/internal/board"
	"amberline/server/internal/config"
	"amberline/server/internal/dispatcher"
	"amberline/server/internal/driver"
	"amberline/server/internal/realtime"
	"amberline/server/internal/stop"
	"amberline/server/internal/ticket"
	"amberline/server/internal/trip"
	"amberline/server/internal/tripcsv"
)

// Handlers implements api.ServerInterface.
type Handlers struct {
	Config               config.Config
	AttachmentsEnabled   bool
	AddressSearchEnabled bool

	DB          *gorm.DB
	Hub         *realtime.Hub
	Auth        *auth.Service
	Dispatchers *dispatcher.Service
	Drivers     *driver.Service
	Accounts    *account.Service
	Trips       *trip.Service
	TripCSV     *tripcsv.Service
	Board       *board.Service
	Stops       *stop.Service
	Tickets     *ticket.Service
	Addresses   *address.Service
}
