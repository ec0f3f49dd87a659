package httpapi_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
	"amberline/server/internal/router"
)

const (
	importHeader   = "date,time,pickup,dropoff,passengers,reference,driver\n"
	morningRow     = "2040-04-23,08:05,Station,Airport,6,,\n"
	referencedRow  = "2040-04-23,09:05,Station,Airport,6,B-17,\n"
	importPolyline = "_p~iF~ps|U_ulLnnqC"
)

func withTimeZone(timeZone *time.Location) apptest.Option {
	return func(cfg *config.Config, _ *app.Dependencies) { cfg.TimeZone = timeZone }
}

func startFleetWithStops(t *testing.T, options ...apptest.Option) fleet {
	t.Helper()
	f := startFleet(t, options...)
	f.saveStop(api.SavedStopRequest{Label: "Station", Address: "1 Oak Street", Lat: 37.78, Lng: -122.41})
	f.saveStop(api.SavedStopRequest{Label: "Airport", Address: "2 Elm Street", Lat: 37.79, Lng: -122.4})
	return f
}

func (f fleet) sendImport(query, rows string) *apptest.Response {
	return f.dispatch.Send(http.MethodPost, "/dispatch/trips/import?"+query, "text/csv", []byte(importHeader+rows))
}

func (f fleet) importRows(rows string) api.ImportResult {
	return apptest.Decode[api.ImportResult](f.sendImport("", rows).Expect(http.StatusOK))
}

func TestImportStoresTripInOperatorsTimeZone(t *testing.T) {
	t.Parallel()
	f := startFleetWithStops(t, withTimeZone(time.FixedZone("JST", 9*3600)))

	imported := f.importRows(morningRow).Trips[0]

	stored := f.dispatch.GetDispatchTrip(imported.ID)
	assert.Equal(t, 2, imported.Row)
	assert.Equal(t, time.Date(2040, time.April, 22, 23, 5, 0, 0, time.UTC), stored.ScheduledAt)
	assert.Equal(t, api.Stop{Lat: 37.78, Lng: -122.41, Address: "1 Oak Street", Label: new("Station")}, stored.Pickup)
	assert.Equal(t, 1, f.countAuditEntries(imported.ID, api.AuditEntryActionImported))
}

func TestImportedTripReachesItsDriver(t *testing.T) {
	t.Parallel()
	f := startFleetWithStops(t)
	socket := f.driver.OpenSocket()

	imported := f.importRows("2040-04-23,08:05,Station,Airport,6,," + f.driver.Phone).Trips[0]

	assert.Equal(t, imported.ID, socket.ExpectEvent(api.DriverEventTypeTripAssigned).Trip.ID)
}

func TestDryRunPreviewsAndStoresNothing(t *testing.T) {
	t.Parallel()
	f := startFleetWithStops(t)

	response := f.sendImport("dryRun=true", "2040-04-23,08:05,Station,Airport,6,,"+f.driver.Phone)

	previewed := apptest.Decode[api.ImportResult](response.Expect(http.StatusOK)).Trips
	require.Len(t, previewed, 1)
	assert.Equal(t, f.driver.Phone, previewed[0].Driver.Phone)
	assert.Zero(t, f.server.CountRows("trips"))
}

func TestImportWithInvalidRowStoresNothing(t *testing.T) {
	t.Parallel()
	f := startFleetWithStops(t)

	response := f.sendImport("", morningRow+"2040-04-23,10:00,Harbour,Airport,6,,\n")

	rowErrors := *response.ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidImport).Error.Rows
	require.Len(t, rowErrors, 1)
	rowErrors[0].Message = ""
	assert.Equal(t, api.ImportRowError{Row: 3, Column: "pickup", Code: api.ImportRowErrorCodeUnknownStop, Value: "Harbour"}, rowErrors[0])
	assert.Zero(t, f.server.CountRows("trips"))
}

func TestImportOverRowLimitIsTooLarge(t *testing.T) {
	t.Parallel()

	startFleet(t).sendImport("", strings.Repeat(morningRow, 5001)).ExpectError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestImportRecognizesRowsThatExist(t *testing.T) {
	t.Parallel()
	f := startFleetWithStops(t)
	f.importRows(morningRow + referencedRow)

	for row, isDuplicate := range map[string]bool{
		"2040-04-23,08:05,Station,Airport,1,,":     true,
		"2040-05-01,12:00,Airport,Station,1,b-17,": true,
		"2040-04-23,09:05,Station,Airport,6,,":     true,
		"2040-04-23,08:05,Station,Airport,6,B-18,": false,
		"2040-04-23,08:05,Airport,Station,6,,":     false,
		"2040-04-23,08:06,Station,Airport,6,,":     false,
	} {
		result := apptest.Decode[api.ImportResult](f.sendImport("dryRun=true", row).Expect(http.StatusOK))

		assert.Equal(t, isDuplicate, len(result.Duplicates) == 1, row)
		assert.Equal(t, isDuplicate, len(result.Trips) == 0, row)
	}
}

func TestImportSkipsDuplicatesAndStoresOtherRows(t *testing.T) {
	t.Parallel()
	f := startFleetWithStops(t)
	f.importRows(morningRow)

	result := f.importRows(morningRow + referencedRow + referencedRow)

	require.Len(t, result.Duplicates, 2)
	assert.Equal(t, []int{2, 4}, []int{result.Duplicates[0].Row, result.Duplicates[1].Row})
	assert.Equal(t, 2, f.server.CountRows("trips"))
}

func TestImportDoesNotBringBackCancelledTrip(t *testing.T) {
	t.Parallel()
	f := startFleetWithStops(t)
	f.cancel(f.importRows(morningRow).Trips[0].ID).Expect(http.StatusOK)

	assert.Empty(t, f.importRows(morningRow).Trips)
}

func TestConcurrentImportsOfOneFileStoreEachTripOnce(t *testing.T) {
	t.Parallel()
	const rowCount = 100
	f := startFleetWithStops(t)
	var rows strings.Builder
	for index := range rowCount {
		fmt.Fprintf(&rows, "2040-04-23,08:05,Station,Airport,6,B-%d,\n", index)
	}
	send := func() *apptest.Response { return f.sendImport("", rows.String()) }

	responses := sendConcurrently(send, send, send)

	assert.Equal(t, map[int]int{http.StatusOK: 3}, countStatuses(responses))
	assert.Equal(t, rowCount, f.server.CountRows("trips"))
}

// scriptedRouter returns each of its errors once, and importPolyline after that.
type scriptedRouter struct {
	errs      []error
	callCount int
}

func (r *scriptedRouter) FindRoute(context.Context, router.Position, router.Position) (string, error) {
	r.callCount++
	if r.callCount <= len(r.errs) {
		return "", r.errs[r.callCount-1]
	}
	return importPolyline, nil
}

func (r *scriptedRouter) install(_ *config.Config, dependencies *app.Dependencies) {
	dependencies.Router = r
}

func TestImportedTripGetsItsRouteAfterImport(t *testing.T) {
	t.Parallel()
	routeFinder := &scriptedRouter{}
	f := startFleetWithStops(t, routeFinder.install)
	imported := f.importRows(morningRow).Trips[0]
	require.Zero(t, routeFinder.callCount)

	require.NoError(t, f.server.RunJob("plan_routes"))

	planned := f.dispatch.GetDispatchTrip(imported.ID)
	assert.Equal(t, new(importPolyline), planned.PlannedPolyline)
	assert.Greater(t, planned.Version, imported.Version)
}

func TestImportedTripsWithSameStopsShareOneRouterRequest(t *testing.T) {
	t.Parallel()
	routeFinder := &scriptedRouter{}
	f := startFleetWithStops(t, routeFinder.install)
	f.importRows(morningRow + referencedRow)

	require.NoError(t, f.server.RunJob("plan_routes"))

	assert.Equal(t, 1, routeFinder.callCount)
}

func TestRouteOfImportedTripIsRetriedAfterRouterFailure(t *testing.T) {
	t.Parallel()
	routeFinder := &scriptedRouter{errs: []error{errors.New("timeout")}}
	f := startFleetWithStops(t, routeFinder.install)
	id := f.importRows(morningRow).Trips[0].ID
	require.Error(t, f.server.RunJob("plan_routes"))

	f.server.Exec(`UPDATE route_requests SET due_at = now()`)
	require.NoError(t, f.server.RunJob("plan_routes"))

	assert.Equal(t, new(importPolyline), f.dispatch.GetDispatchTrip(id).PlannedPolyline)
}

func TestImportedTripWithoutRoadIsNotRetried(t *testing.T) {
	t.Parallel()
	routeFinder := &scriptedRouter{errs: []error{router.ErrNoRoute}}
	f := startFleetWithStops(t, routeFinder.install)
	f.importRows(morningRow)

	require.NoError(t, f.server.RunJob("plan_routes"))

	assert.Zero(t, f.server.CountRows("route_requests"))
}
