package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

func getPath(client *apptest.Client, path string) api.TripPath {
	return apptest.Decode[api.TripPath](client.Get(path).Expect(http.StatusOK))
}

func listLatestLocations(dispatch *apptest.Client) []api.LatestLocation {
	return apptest.Decode[api.LatestLocationList](dispatch.Get("/dispatch/locations/latest").Expect(http.StatusOK)).Locations
}

func TestRepeatedPointsAreStoredOnce(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.StartNewTrip(f.driver).ID
	points := newRecentPoints(5)

	first := uploadPoints(f.driver, id, points[:3])
	second := uploadPoints(f.driver, id, append(points, points[4]))

	assert.Equal(t, api.LocationBatchResult{StoredCount: 3, IsTripInProgress: true}, first)
	assert.Equal(t, api.LocationBatchResult{StoredCount: 2, IsTripInProgress: true}, second)
	assert.Equal(t, 5, f.server.CountRows("location_points"))
}

func TestInvalidPointsDoNotFailTheirBatch(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.StartNewTrip(f.driver).ID
	points := newRecentPoints(9)
	points[0].Lat = 90.1
	points[1].Lng = -180.1
	points[2].AccuracyM = 50.1
	points[3].AccuracyM = -1
	points[4].RecordedAt = time.Now().Add(25 * time.Hour)
	points[5].RecordedAt = time.Now().Add(-25 * time.Hour)
	points[6].RecordedAt = time.Time{}
	points[7].AccuracyM = 50

	assert.Equal(t, api.LocationBatchResult{RejectedCount: 4, IsTripInProgress: true}, uploadPoints(f.driver, id, points[:4]))
	assert.Equal(t, api.LocationBatchResult{StoredCount: 2, RejectedCount: 7, IsTripInProgress: true}, uploadPoints(f.driver, id, points))
}

func TestUnknownSpeedAndHeadingKeepTheirPoint(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	points := newRecentPoints(1)
	points[0].SpeedMps, points[0].Heading = new(-1.0), new(-1.0)

	uploadPoints(f.driver, f.dispatch.StartNewTrip(f.driver).ID, points)

	latest := listLatestLocations(f.dispatch)[0]
	assert.Nil(t, latest.SpeedMps)
	assert.Nil(t, latest.Heading)
}

func TestPointsOfAWrongPhoneClockAreCorrectedAndStillDeduplicated(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	phoneNow := time.Now().AddDate(-2, 0, 0)
	batch := api.LocationBatch{
		TripID: f.dispatch.StartNewTrip(f.driver).ID, SentAt: &phoneNow, Points: newPoints(phoneNow.Add(-10*time.Minute), 1),
	}

	f.driver.Post("/locations", batch).Expect(http.StatusOK)
	batch.SentAt = new(phoneNow.Add(time.Hour))
	f.driver.Post("/locations", batch).Expect(http.StatusOK)

	assert.Equal(t, 1, f.server.CountRows("location_points"))
	assert.InDelta(t, 630, listLatestLocations(f.dispatch)[0].AgeS, 30)
}

func TestPointsDuringATripLeaveItUnchanged(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	started := f.dispatch.StartNewTrip(f.driver)

	uploadPoints(f.driver, started.ID, newRecentPoints(100))

	assert.Equal(t, started, f.dispatch.GetDispatchTrip(started.ID))
}

func TestPointsThatArriveBeforeStartAreKept(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	result := uploadPoints(f.driver, f.dispatch.AcceptNewTrip(f.driver).ID, newRecentPoints(3))

	assert.Equal(t, api.LocationBatchResult{StoredCount: 3}, result)
}

func TestLatePointsUpdateTheDistance(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	completed := createTripInStatus(f, api.TripStatusCompleted)

	result := uploadPoints(f.driver, completed.ID, newPoints(time.Now(), 21))

	updated := f.dispatch.GetDispatchTrip(completed.ID)
	assert.Equal(t, api.LocationBatchResult{StoredCount: 21}, result)
	assert.InDelta(t, 20*stepM, updated.DistanceM, 0.5)
	assert.Equal(t, completed.Version+1, updated.Version)
}

func TestPointsOverAMinuteAfterDispatchEndedATripAreNotMeasured(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	for _, action := range []string{"/complete", "/cancel"} {
		id := f.dispatch.StartNewTrip(f.driver).ID
		ended := expectTrip(f.dispatch.Post(dispatchTripURL(id, action), nil))

		uploadPoints(f.driver, id, newPoints(ended.UpdatedAt.Add(-5*time.Second), 21))

		assert.InDelta(t, 6*stepM, f.dispatch.GetDispatchTrip(id).DistanceM, 0.5, action)
		assert.Equal(t, 21, getPath(f.dispatch, dispatchTripURL(id, "/path")).PointCount, action)
	}
}

func TestDrivingOnAfterACancellationFlagsTheTripOnce(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.StartNewTrip(f.driver).ID
	points := newPoints(*expectTrip(f.cancel(id)).CancelledAt, 10)

	uploadPoints(f.driver, id, points[:6])
	require.Zero(t, f.countAuditEntries(id, api.AuditEntryActionDrivenAfterRemoval))
	uploadPoints(f.driver, id, points[6:8])
	uploadPoints(f.driver, id, points[8:])

	assert.Equal(t, 1, f.countAuditEntries(id, api.AuditEntryActionDrivenAfterRemoval))
}

func TestFormerDriversPointsAreKeptApart(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	otherDriver := f.server.NewActiveDriver()
	id := f.dispatch.AcceptNewTrip(f.driver).ID
	f.reassign(id, otherDriver).Expect(http.StatusOK)
	otherDriver.Post(driverTripURL(id, "/accept"), nil).Expect(http.StatusOK)
	otherDriver.Post(driverTripURL(id, "/start"), nil).Expect(http.StatusOK)

	result := uploadPoints(f.driver, id, newRecentPoints(4))

	assert.Equal(t, api.LocationBatchResult{StoredCount: 4}, result)
	assert.Equal(t, 1, f.countAuditEntries(id, api.AuditEntryActionDrivenAfterRemoval))
	assert.Empty(t, listLatestLocations(f.dispatch))
	assert.Zero(t, getPath(otherDriver, driverTripURL(id, "/path")).PointCount)
	assert.Equal(t, 4, getPath(f.dispatch, dispatchTripURL(id, "/path?driverId="+f.driver.DriverID.String())).PointCount)
	assert.Zero(t, expectTrip(otherDriver.Post(driverTripURL(id, "/complete"), nil)).DistanceM)
}

func TestPathIsInTimeOrderWithoutJumps(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.StartNewTrip(f.driver).ID
	points := newRecentPoints(5)
	points[3].Lng = -120
	uploadPoints(f.driver, id, points[2:])
	uploadPoints(f.driver, id, points[:2])

	path := getPath(f.driver, driverTripURL(id, "/path"))

	expected := polyline.EncodeCoords([][]float64{{37.78, -122.41}, {37.781, -122.41}, {37.782, -122.41}, {37.784, -122.41}})
	assert.Equal(t, api.TripPath{Polyline: string(expected), PointCount: 5}, path)
}

func TestLatestLocationIsTheNewestPointThatIsNotInTheFuture(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	uploadPoints(f.driver, createTripInStatus(f, api.TripStatusCompleted).ID, newRecentPoints(1))
	started := f.dispatch.StartNewTrip(f.driver)
	points := newRecentPoints(3)
	points[1].SpeedMps, points[1].Heading = new(12.3), new(90.0)
	points[2].RecordedAt = time.Now().Add(time.Hour)
	uploadPoints(f.driver, started.ID, points)

	locations := listLatestLocations(f.dispatch)

	require.Len(t, locations, 1)
	assert.Equal(t, api.LatestLocation{
		TripID: started.ID, DriverID: f.driver.DriverID, DriverName: started.Driver.Name, Plate: started.Driver.Plate,
		Lat: points[1].Lat, Lng: points[1].Lng, SpeedMps: new(12.3), Heading: new(90.0), AgeS: locations[0].AgeS,
	}, locations[0])
}
