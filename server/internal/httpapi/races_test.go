package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

// raceRoundCount repeats each race, so that both orders are likely to occur. Every order must pass.
const raceRoundCount = 10

func preparePost(client *apptest.Client, path string, body any) func() *apptest.Response {
	return func() *apptest.Response { return client.Post(path, body) }
}

func TestRaceOfTwoStartsStartsOneTrip(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	for range raceRoundCount {
		first, second := f.dispatch.AcceptNewTrip(f.driver).ID, f.dispatch.AcceptNewTrip(f.driver).ID

		responses := sendConcurrently(
			preparePost(f.driver, driverTripURL(first, "/start"), nil),
			preparePost(f.driver, driverTripURL(second, "/start"), nil))

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countStatuses(responses))
		inProgressIDs, _ := listTripPage(f.dispatch, "status=in_progress")
		require.Len(t, inProgressIDs, 1)
		f.cancel(inProgressIDs[0]).Expect(http.StatusOK)
	}
}

func TestRaceOfARepeatedStartStartsOnce(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AcceptNewTrip(f.driver).ID
	start := preparePost(f.driver, driverTripURL(id, "/start"), nil)

	responses := sendConcurrently(start, start, start, start)

	assert.Equal(t, map[int]int{http.StatusOK: 4}, countStatuses(responses))
	assert.Equal(t, 1, f.countAuditEntries(id, api.AuditEntryActionStarted))
}

func TestRaceOfCompleteAndCancelHasOneWinner(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	for range raceRoundCount {
		id := f.dispatch.StartNewTrip(f.driver).ID

		responses := sendConcurrently(
			preparePost(f.driver, driverTripURL(id, "/complete"), nil),
			preparePost(f.dispatch, dispatchTripURL(id, "/cancel"), nil))

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countStatuses(responses))
		isCompleted := f.dispatch.GetDispatchTrip(id).Status == api.TripStatusCompleted
		require.Equal(t, responses[0].Status == http.StatusOK, isCompleted)
	}
}

func TestRaceOfAcceptAndReassignLeavesTheTripAssignedToTheNewDriver(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	otherDriver := f.server.NewActiveDriver()
	for range raceRoundCount {
		id := f.dispatch.AssignNewTrip(f.driver).ID

		responses := sendConcurrently(
			preparePost(f.driver, driverTripURL(id, "/accept"), nil),
			func() *apptest.Response { return f.reassign(id, otherDriver) })

		require.Contains(t, []int{http.StatusOK, http.StatusNotFound}, responses[0].Status)
		result := f.dispatch.GetDispatchTrip(id)
		require.Equal(t, api.TripStatusAssigned, result.Status)
		require.Equal(t, &otherDriver.DriverID, result.DriverID)
	}
}

func TestRaceOfAssignAndSuspensionLeavesTheTripUnassigned(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.CreateTrip().ID
	for range raceRoundCount {
		f.setDriverStatus(f.driver, api.DriverPatchStatusActive).Expect(http.StatusOK)

		responses := sendConcurrently(
			func() *apptest.Response { return f.reassign(id, f.driver) },
			func() *apptest.Response { return f.setDriverStatus(f.driver, api.DriverPatchStatusSuspended) })

		require.Contains(t, []int{http.StatusOK, http.StatusConflict}, responses[0].Status)
		responses[1].Expect(http.StatusOK)
		require.Equal(t, api.TripStatusUnassigned, f.dispatch.GetDispatchTrip(id).Status)
	}
}

func TestRaceOfPointsAndCompleteMeasuresEveryPoint(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	for range raceRoundCount {
		id := f.dispatch.StartNewTrip(f.driver).ID
		points := newRecentPoints(9)

		responses := sendConcurrently(
			preparePost(f.driver, "/locations", api.LocationBatch{TripID: id, Points: points[:3]}),
			preparePost(f.driver, driverTripURL(id, "/complete"), nil),
			preparePost(f.driver, "/locations", api.LocationBatch{TripID: id, Points: points[3:6]}),
			preparePost(f.driver, "/locations", api.LocationBatch{TripID: id, Points: points[6:]}))

		require.Equal(t, map[int]int{http.StatusOK: 4}, countStatuses(responses))
		require.InDelta(t, 8*stepM, f.dispatch.GetDispatchTrip(id).DistanceM, 0.5)
	}
}

func TestRaceOfPointsAndDeletionLeavesNoPoint(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	for range raceRoundCount {
		f.driver = f.server.NewActiveDriver()
		id := createTripInStatus(f, api.TripStatusCompleted).ID

		responses := sendConcurrently(
			preparePost(f.driver, "/locations", api.LocationBatch{TripID: id, Points: newRecentPoints(3)}),
			func() *apptest.Response { return f.driver.Delete("/drivers/me") })

		require.Less(t, responses[0].Status, http.StatusInternalServerError)
		responses[1].Expect(http.StatusNoContent)
		require.Zero(t, f.server.CountRows("location_points"))
	}
}

func TestRaceOfTwoEditsKeepsOne(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	for range raceRoundCount {
		id := f.dispatch.CreateTrip().ID
		prepareEdit := func(notes string) func() *apptest.Response {
			return func() *apptest.Response {
				return f.dispatch.Patch(dispatchTripURL(id, ""), api.TripPatch{Version: 1, Notes: &notes})
			}
		}

		responses := sendConcurrently(prepareEdit("First"), prepareEdit("Second"))

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countStatuses(responses))
		require.Equal(t, responses[0].Status == http.StatusOK, *f.dispatch.GetDispatchTrip(id).Notes == "First")
	}
}
