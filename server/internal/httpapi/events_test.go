package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

const closeCodeRevoked = 4401

func waitUntilReady(t *testing.T, server *apptest.Server) {
	t.Helper()
	require.Eventually(t, func() bool {
		return server.NewAnonymous().Get("/readyz").Status == http.StatusNoContent
	}, apptest.Timeout, 20*time.Millisecond)
}

func TestSocketReceivesEachChangeOfATrip(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	socket := f.driver.OpenSocket()

	id := f.dispatch.AssignNewTrip(f.driver).ID
	assert.Equal(t, id, socket.ExpectEvent(api.DriverEventTypeTripAssigned).Trip.ID)

	f.dispatch.Patch(dispatchTripURL(id, ""), api.TripPatch{Version: 1, Notes: new("Gate 4")}).Expect(http.StatusOK)
	assert.Equal(t, new("Gate 4"), socket.ExpectEvent(api.DriverEventTypeTripUpdated).Trip.Notes)

	f.cancel(id).Expect(http.StatusOK)
	assert.Equal(t, api.TripStatusCancelled, socket.ExpectEvent(api.DriverEventTypeTripCancelled).Trip.Status)
}

func TestReassignmentTellsBothDrivers(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	otherDriver := f.server.NewActiveDriver()
	formerSocket, otherSocket := f.driver.OpenSocket(), otherDriver.OpenSocket()
	id := f.dispatch.AssignNewTrip(f.driver).ID
	formerSocket.ExpectEvent(api.DriverEventTypeTripAssigned)

	f.reassign(id, otherDriver).Expect(http.StatusOK)

	assert.Equal(t, api.DriverEvent{Type: api.DriverEventTypeTripRemoved, TripID: &id}, formerSocket.ExpectEvent(api.DriverEventTypeTripRemoved))
	assert.Equal(t, &otherDriver.DriverID, otherSocket.ExpectEvent(api.DriverEventTypeTripAssigned).Trip.DriverID)
}

func TestPendingDriverReceivesOnlyItsOwnApproval(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	pending := f.server.NewPendingDriver()
	socket := pending.OpenSocket()

	f.dispatch.AssignNewTrip(f.driver)
	f.setDriverStatus(pending, api.DriverPatchStatusActive).Expect(http.StatusOK)

	assert.Equal(t, api.DriverStatusActive, socket.ExpectEvent(api.DriverEventTypeDriverUpdated).Driver.Status)
}

func TestTripAssignedOnOneInstanceReachesASocketOnAnother(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	socket := f.driver.WithServer(f.server.StartSecondInstance()).OpenSocket()

	id := f.dispatch.AssignNewTrip(f.driver).ID

	assert.Equal(t, id, socket.ExpectEvent(api.DriverEventTypeTripAssigned).Trip.ID)
}

func TestEndOfAccessClosesTheSocket(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	for name, endAccess := range map[string]func(driver *apptest.Client){
		"logout":     func(driver *apptest.Client) { driver.Post("/auth/logout", nil) },
		"deletion":   func(driver *apptest.Client) { driver.Delete("/drivers/me") },
		"suspension": func(driver *apptest.Client) { f.setDriverStatus(driver, api.DriverPatchStatusSuspended) },
		"sign-in on another phone": func(driver *apptest.Client) {
			endCodeCooldown(f.server)
			f.server.SignIn(driver.Phone)
		},
	} {
		t.Run(name, func(t *testing.T) {
			driver := f.server.NewActiveDriver().WithTest(t)
			socket := driver.OpenSocket()

			endAccess(driver)

			socket.ExpectClose(closeCodeRevoked)
		})
	}
}

func TestLostListenerClosesSocketsAndThenRecovers(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	socket := f.driver.OpenSocket()

	// The listener's last statement is its LISTEN or its ping.
	f.server.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND (query LIKE 'LISTEN %' OR query = '-- ping')`)

	socket.ExpectClose(websocket.CloseServiceRestart)
	waitUntilReady(t, f.server)
	socket = f.driver.OpenSocket()
	f.dispatch.AssignNewTrip(f.driver)
	socket.ExpectEvent(api.DriverEventTypeTripAssigned)
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	socket := server.NewActiveDriver().OpenSocket()

	server.Stop()

	socket.ExpectClose(websocket.CloseServiceRestart)
}
