package httpapi_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

func dumpTables(t *testing.T, server *apptest.Server) string {
	t.Helper()
	var dump string
	require.NoError(t, server.DB.Raw(`SELECT schema_to_xml('public', true, false, '')::text`).Scan(&dump).Error)
	return dump
}

func TestDeletionIsRefusedDuringATrip(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.dispatch.StartNewTrip(f.driver)

	f.driver.Delete("/drivers/me").ExpectError(http.StatusConflict, api.ErrorCodeTripInProgress)

	f.driver.Get("/drivers/me").Expect(http.StatusOK)
}

func TestDeletionLeavesNoPersonalDataInAnyTable(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	profile := apptest.Decode[api.Driver](f.driver.Get("/drivers/me"))
	id := f.dispatch.StartNewTrip(f.driver).ID
	uploadPoints(f.driver, id, newRecentPoints(3))
	f.driver.Post(driverTripURL(id, "/complete"), nil).Expect(http.StatusOK)

	f.driver.Delete("/drivers/me").Expect(http.StatusNoContent)

	assert.Zero(t, f.server.CountRows("location_points"))
	allData := dumpTables(t, f.server)
	require.Contains(t, allData, profile.ID.String())
	for _, personal := range []string{profile.Name, profile.Phone, profile.Plate, profile.AuthUID.String()} {
		assert.NotContains(t, allData, personal)
	}
}

func TestDeletionKeepsEndedTripsAndReleasesUnstartedOnes(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	endedID := createTripInStatus(f, api.TripStatusCompleted).ID
	uploadPoints(f.driver, endedID, newRecentPoints(3))
	unstarted := f.dispatch.AcceptNewTrip(f.driver)

	f.driver.Delete("/drivers/me").Expect(http.StatusNoContent)

	ended := f.dispatch.GetDispatchTrip(endedID)
	assert.Equal(t, &api.DriverSummary{ID: f.driver.DriverID, Seats: 14}, ended.Driver)
	assert.InDelta(t, 2*stepM, ended.DistanceM, 0.5)
	assert.Equal(t, api.TripStatusUnassigned, f.dispatch.GetDispatchTrip(unstarted.ID).Status)
}

func TestDeletedDriverIsGoneAndItsNumberStartsAfresh(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	f.driver.Delete("/drivers/me").Expect(http.StatusNoContent)

	f.driver.Get("/config").Expect(http.StatusUnauthorized)
	assert.Empty(t, listDrivers(f.dispatch, "").Drivers)
	f.setDriverStatus(f.driver, api.DriverPatchStatusActive).Expect(http.StatusNotFound)
	endCodeCooldown(f.server)
	assert.Zero(t, f.server.SignIn(f.driver.Phone).DriverID)
}

func TestDeletionErasesAnUnusedSignInCode(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	endCodeCooldown(f.server)
	f.server.RequestCode(f.driver.Phone)

	f.driver.Delete("/drivers/me").Expect(http.StatusNoContent)

	assert.Zero(t, f.server.CountRows("sign_in_codes"))
}

// There are few enough phone numbers to reverse an unkeyed hash by enumeration.
func TestDeletionLeavesNoUnkeyedHashOfThePhoneNumber(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	f.driver.Delete("/drivers/me").Expect(http.StatusNoContent)

	assert.NotContains(t, dumpTables(t, f.server), fmt.Sprintf("%x", sha256.Sum256([]byte(f.driver.Phone))))
}

func TestDeletionDoesNotResetTheCodeLimit(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	f.driver.Delete("/drivers/me").Expect(http.StatusNoContent)

	requestCode(f.server.NewAnonymous(), f.driver.Phone).Expect(http.StatusTooManyRequests)
}
