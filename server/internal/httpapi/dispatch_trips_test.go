package httpapi_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"amberline/server/api"
	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
	"amberline/server/internal/router"
)

// straightRouter finds a straight line, except from the equator, where it finds no route.
type straightRouter struct{}

func (straightRouter) FindRoute(_ context.Context, from, to router.Position) (string, error) {
	if from.Lat == 0 {
		return "", router.ErrNoRoute
	}
	return string(polyline.EncodeCoords([][]float64{{from.Lat, from.Lng}, {to.Lat, to.Lng}})), nil
}

func useStraightRouter(_ *config.Config, dependencies *app.Dependencies) {
	dependencies.Router = straightRouter{}
}

func encodeStraightRoute(from, to api.Stop) *string {
	return new(string(polyline.EncodeCoords([][]float64{{from.Lat, from.Lng}, {to.Lat, to.Lng}})))
}

func TestCreatedTripWithoutADriverIsUnassigned(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t).NewDispatcher()

	created := dispatch.CreateTrip(func(request *api.TripCreateRequest) {
		request.Reference, request.Notes = new(" BK-1 "), new(" ")
	})

	assert.Equal(t, api.TripStatusUnassigned, created.Status)
	assert.Nil(t, created.Driver)
	assert.Equal(t, new("BK-1"), created.Reference)
	assert.Nil(t, created.Notes)
	assert.Equal(t, apptest.NewTripRequest().Pickup, created.Pickup)
}

func TestRepeatedTripIDCreatesOneTrip(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	request := apptest.NewTripRequest()
	request.ID, request.DriverID = new(uuid.New()), &f.driver.DriverID
	create := func() *apptest.Response { return f.dispatch.Post("/dispatch/trips", request) }

	responses := append(sendConcurrently(create, create, create), create())

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, countStatuses(responses))
	assert.Equal(t, 1, f.server.CountRows("trips"))
	assert.Equal(t, 1, f.countAuditEntries(*request.ID, api.AuditEntryActionCreated))
}

func TestRouterPlansOnlyAMissingRoute(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t, useStraightRouter).NewDispatcher()
	givenRoute := encodeStraightRoute(api.Stop{Lat: 1}, api.Stop{Lat: 2})

	planned := dispatch.CreateTrip()
	given := dispatch.CreateTrip(func(request *api.TripCreateRequest) { request.PlannedPolyline = givenRoute })

	assert.Equal(t, encodeStraightRoute(planned.Pickup, planned.Dropoff), planned.PlannedPolyline)
	assert.Equal(t, givenRoute, given.PlannedPolyline)
}

func TestFailingRouterDoesNotFailATrip(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t, useStraightRouter).NewDispatcher()

	created := dispatch.CreateTrip(func(request *api.TripCreateRequest) { request.Pickup.Lat = 0 })

	assert.Nil(t, created.PlannedPolyline)
}

func TestMovingAStopReplacesThePlannedRoute(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t, useStraightRouter).NewDispatcher()
	created := dispatch.CreateTrip()
	reachable, unreachable := api.Stop{Lat: 37.5, Lng: -122, Address: "Depot"}, api.Stop{Address: "At sea"}

	moved := expectTrip(dispatch.Patch(dispatchTripURL(created.ID, ""), api.TripPatch{Version: 1, Pickup: &reachable}))
	movedAgain := expectTrip(dispatch.Patch(dispatchTripURL(created.ID, ""), api.TripPatch{Version: 2, Pickup: &unreachable}))

	assert.Equal(t, encodeStraightRoute(reachable, created.Dropoff), moved.PlannedPolyline)
	assert.Nil(t, movedAgain.PlannedPolyline)
}

func TestEditChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t).NewDispatcher()
	expected := dispatch.CreateTrip(func(request *api.TripCreateRequest) {
		request.Reference, request.Notes = new("BK-1"), new("Ring the bell")
	})

	edited := expectTrip(dispatch.Patch(dispatchTripURL(expected.ID, ""), api.TripPatch{Version: 1, PassengerCount: new(9), Notes: new("")}))

	expected.PassengerCount, expected.Notes, expected.Version, expected.UpdatedAt = 9, nil, 2, edited.UpdatedAt
	assert.Equal(t, expected, edited)
}

func TestEditWithoutAChangeKeepsTheVersion(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t).NewDispatcher()
	created := dispatch.CreateTrip()
	sameTime := created.ScheduledAt.In(time.FixedZone("", 3600))

	edited := expectTrip(dispatch.Patch(dispatchTripURL(created.ID, ""), api.TripPatch{Version: 1, ScheduledAt: &sameTime, Pickup: &created.Pickup}))

	assert.Equal(t, created, edited)
}

func TestStaleVersionIsRefusedWithTheCurrentTrip(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	accepted := f.dispatch.AcceptNewTrip(f.driver)

	for _, response := range []*apptest.Response{
		f.dispatch.Patch(dispatchTripURL(accepted.ID, ""), api.TripPatch{Version: 1, Notes: new("Stale")}),
		f.dispatch.Post(dispatchTripURL(accepted.ID, "/assign"), api.AssignRequest{Version: new(1)}),
	} {
		assert.Equal(t, accepted.Version, response.ExpectError(http.StatusConflict, api.ErrorCodeVersionConflict).Trip.Version)
	}
	assert.Equal(t, accepted, f.dispatch.GetDispatchTrip(accepted.ID))
}

func TestEndedTripCannotBeEdited(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	ended := createTripInStatus(f, api.TripStatusCompleted)

	f.dispatch.Patch(dispatchTripURL(ended.ID, ""), api.TripPatch{Version: ended.Version, Notes: new("Late")}).
		ExpectError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestOnlyAnActiveDriverCanBeAssigned(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.CreateTrip().ID
	f.setDriverStatus(f.driver, api.DriverPatchStatusSuspended).Expect(http.StatusOK)

	for _, inactive := range []*apptest.Client{f.driver, f.server.NewPendingDriver()} {
		assert.NotNil(t, f.reassign(id, inactive).ExpectError(http.StatusConflict, api.ErrorCodeDriverNotActive).Trip)
		request := apptest.NewTripRequest()
		request.DriverID = &inactive.DriverID
		f.dispatch.Post("/dispatch/trips", request).ExpectError(http.StatusConflict, api.ErrorCodeDriverNotActive)
	}
}

func TestAssigningAnUnknownDriverNamesTheField(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t).NewDispatcher()
	id := dispatch.CreateTrip().ID

	dispatch.Post(dispatchTripURL(id, "/assign"), api.AssignRequest{DriverID: new(uuid.New())}).ExpectFieldError("driverId")
}

func TestAssigningTheSameDriverKeepsTheAcceptance(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	accepted := f.dispatch.AcceptNewTrip(f.driver)

	assert.Equal(t, accepted, expectTrip(f.reassign(accepted.ID, f.driver)))
}

func TestNullDriverUnassigns(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AcceptNewTrip(f.driver).ID

	unassigned := expectTrip(f.dispatch.Post(dispatchTripURL(id, "/assign"), api.AssignRequest{}))

	assert.Equal(t, api.TripStatusUnassigned, unassigned.Status)
	assert.Nil(t, unassigned.DriverID)
}

func TestDispatchCompletesAtAStatedTimeWithinTheTrip(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AcceptNewTrip(f.driver).ID
	startedAt := time.Now().Add(-time.Hour)
	f.driver.Post(driverTripURL(id, "/start"), api.TransitionRequest{OccurredAt: &startedAt}).Expect(http.StatusOK)
	completeAfter := func(duration time.Duration) *apptest.Response {
		return f.dispatch.Post(dispatchTripURL(id, "/complete"), api.DispatchCompleteRequest{CompletedAt: new(startedAt.Add(duration))})
	}

	completeAfter(-time.Hour).ExpectFieldError("completedAt")
	completeAfter(2 * time.Hour).ExpectFieldError("completedAt")
	assert.Equal(t, 600, expectTrip(completeAfter(10*time.Minute)).DurationS)
}

func TestAuditLogSaysWhoDidWhat(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	started := f.dispatch.StartNewTrip(f.driver)
	f.dispatch.Patch(dispatchTripURL(started.ID, ""), api.TripPatch{Version: started.Version, Notes: new("Gate 4")}).Expect(http.StatusOK)
	f.dispatch.Post(dispatchTripURL(started.ID, "/cancel"), api.CancelRequest{Reason: new("No show")}).Expect(http.StatusOK)

	entries := f.getAuditLog(started.ID)

	var summaries []string
	for _, entry := range entries {
		summaries = append(summaries, entry.ActorName+" "+string(entry.Action))
		assert.WithinRange(t, entry.OccurredAt, started.CreatedAt, time.Now())
	}
	driverName := started.Driver.Name
	require.Equal(t, []string{
		"Dana Dispatcher created", "Dana Dispatcher assigned", driverName + " accepted", driverName + " started",
		"Dana Dispatcher edited", "Dana Dispatcher cancelled",
	}, summaries)
	assert.Equal(t, &driverName, entries[1].Details.DriverName)
	assert.Equal(t, &[]string{"notes"}, entries[4].Details.ChangedFields)
	assert.Equal(t, new("No show"), entries[5].Details.Reason)
}
