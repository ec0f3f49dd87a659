package httpapi_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

func syncTrips(driver *apptest.Client, query string) api.TripSync {
	return apptest.Decode[api.TripSync](driver.Get("/trips?" + query).Expect(http.StatusOK))
}

func getHistory(driver *apptest.Client, query string) api.HistoryPage {
	return apptest.Decode[api.HistoryPage](driver.Get("/history?" + query).Expect(http.StatusOK))
}

func listTripPage(dispatch *apptest.Client, query string) ([]api.ID, *string) {
	page := apptest.Decode[api.DispatchTripPage](dispatch.Get("/dispatch/trips?" + query).Expect(http.StatusOK))
	var ids []api.ID
	for _, listed := range page.Trips {
		ids = append(ids, listed.ID)
	}
	return ids, page.NextCursor
}

func getTripIDs(trips []api.Trip) []api.ID {
	var ids []api.ID
	for _, listed := range trips {
		ids = append(ids, listed.ID)
	}
	return ids
}

// insertCompletedTrips stores trips of 1,000 m and 600 s that were scheduled for and ended at one time.
func insertCompletedTrips(f fleet, endedAt string, tripCount int) {
	f.server.Exec(`
		INSERT INTO trips (id, driver_id, status, scheduled_at, completed_at, distance_m, duration_s, passenger_count,
			pickup_lat, pickup_lng, pickup_address, dropoff_lat, dropoff_lng, dropoff_address)
		SELECT gen_random_uuid(), ?, 'completed', ?, ?, 1000, 600, 1, 0, 0, 'A', 0, 0, 'B' FROM generate_series(1, ?)`,
		f.driver.DriverID, endedAt, endedAt, tripCount)
}

func TestFullSyncReturnsOpenAndRecentlyEndedTrips(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	open := f.dispatch.AssignNewTrip(f.driver)
	recent, old := createTripInStatus(f, api.TripStatusCancelled), createTripInStatus(f, api.TripStatusCancelled)
	f.server.Exec(`UPDATE trips SET cancelled_at = now() - interval '47 hours' WHERE id = ?`, recent.ID)
	f.server.Exec(`UPDATE trips SET cancelled_at = now() - interval '49 hours' WHERE id = ?`, old.ID)
	f.dispatch.AssignNewTrip(f.server.NewActiveDriver())

	changes := syncTrips(f.driver, "")

	assert.ElementsMatch(t, []api.ID{open.ID, recent.ID}, getTripIDs(changes.Trips))
	assert.Equal(t, []api.ID{open.ID}, changes.NonTerminalTripIds)
}

func TestDeltaSyncReturnsChangedTripsAndAllOpenIDs(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	unchanged, cancelled, reassigned := f.dispatch.AssignNewTrip(f.driver), f.dispatch.AssignNewTrip(f.driver), f.dispatch.AssignNewTrip(f.driver)
	createTripInStatus(f, api.TripStatusCompleted)
	f.server.Exec(`UPDATE trips SET updated_at = updated_at - interval '10 minutes'`)
	updatedSince := syncTrips(f.driver, "").NextUpdatedSince
	f.cancel(cancelled.ID).Expect(http.StatusOK)
	f.reassign(reassigned.ID, f.server.NewActiveDriver()).Expect(http.StatusOK)

	changes := syncTrips(f.driver, "updatedSince="+formatQueryTime(updatedSince))

	assert.Equal(t, []api.ID{cancelled.ID}, getTripIDs(changes.Trips))
	assert.Equal(t, []api.ID{unchanged.ID}, changes.NonTerminalTripIds)
}

func TestNextUpdatedSinceIsAMinuteEarly(t *testing.T) {
	t.Parallel()
	driver := apptest.Start(t).NewActiveDriver()

	before := time.Now().Truncate(time.Microsecond)
	changes := syncTrips(driver, "")

	assert.WithinRange(t, changes.NextUpdatedSince.Add(time.Minute), before, time.Now())
}

func TestSyncDeliversAnAssignment(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	assigned := f.dispatch.AssignNewTrip(f.driver)
	require.False(t, assigned.IsDelivered)

	syncTrips(f.driver, "")

	assert.True(t, f.dispatch.GetDispatchTrip(assigned.ID).IsDelivered)
}

func TestNewTimeNeedsDeliveryAndANoteDoesNot(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AssignNewTrip(f.driver).ID
	syncTrips(f.driver, "")
	f.server.Exec(`UPDATE trip_assignments SET reminder_sent_at = now()`)

	withNote := expectTrip(f.dispatch.Patch(dispatchTripURL(id, ""), api.TripPatch{Version: 1, Notes: new("Gate 4")}))
	withTime := expectTrip(f.dispatch.Patch(dispatchTripURL(id, ""), api.TripPatch{Version: 2, ScheduledAt: new(time.Now())}))

	assert.True(t, withNote.IsDelivered)
	assert.False(t, withTime.IsDelivered)
	assert.Nil(t, withTime.ReminderSentAt)
}

func TestReassignmentIsUndeliveredForBothDrivers(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AssignNewTrip(f.driver).ID
	syncTrips(f.driver, "")
	otherDriver := f.server.NewActiveDriver()

	f.reassign(id, otherDriver).Expect(http.StatusOK)

	var driverIDs []api.ID
	require.NoError(t, f.server.DB.Table("trip_assignments").Where("delivered_at IS NULL").Pluck("driver_id", &driverIDs).Error)
	assert.ElementsMatch(t, []api.ID{f.driver.DriverID, otherDriver.DriverID}, driverIDs)
}

func TestHistoryPagesAndTotalsTheWholeRange(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	insertCompletedTrips(f, "2026-03-01T00:00:00Z", 60)
	insertCompletedTrips(f, "2026-03-02T12:00:00Z", 1)
	insertCompletedTrips(f, "2026-03-03T00:00:00Z", 1)
	const dateRange = "from=2026-03-01T00:00:00Z&to=2026-03-03T00:00:00Z"

	first := getHistory(f.driver, dateRange)
	second := getHistory(f.driver, dateRange+"&cursor="+*first.NextCursor)

	assert.Equal(t, 2, first.Trips[0].CompletedAt.Day())
	assert.Len(t, second.Trips, 11)
	assert.NotContains(t, getTripIDs(first.Trips), second.Trips[0].ID)
	assert.Nil(t, second.NextCursor)
	assert.Equal(t, api.HistoryTotals{TripCount: 61, DistanceM: 61_000, DurationS: 36_600}, second.Totals)
}

func TestHistoryGroupsDaysInTheGivenTimeZone(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	insertCompletedTrips(f, "2026-03-02T07:59:00Z", 2)
	insertCompletedTrips(f, "2026-03-02T08:00:00Z", 1)

	history := getHistory(f.driver, "from=2026-03-01T00:00:00Z&to=2026-03-09T00:00:00Z&timeZone=America/Los_Angeles")

	require.Len(t, history.DailyTotals, 2)
	assert.Equal(t, "2026-03-01", history.DailyTotals[0].Date.String())
	assert.Equal(t, 2000, history.DailyTotals[0].DistanceM)
	assert.Equal(t, "2026-03-02", history.DailyTotals[1].Date.String())
}

func TestHistoryGroupsDaysAtAFixedOffset(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	insertCompletedTrips(f, "2026-03-02T18:29:00Z", 1)
	insertCompletedTrips(f, "2026-03-02T18:30:00Z", 1)

	history := getHistory(f.driver, "from=2026-03-01T00:00:00Z&to=2026-03-09T00:00:00Z&timeZone=GMT%2B05:30")

	require.Len(t, history.DailyTotals, 2)
	assert.Equal(t, "2026-03-03", history.DailyTotals[1].Date.String())
}

func TestHistoryHoldsOnlyTheDriversEndedTrips(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	cancelled := createTripInStatus(f, api.TripStatusCancelled)
	f.dispatch.StartNewTrip(f.driver)
	f.cancel(f.dispatch.AssignNewTrip(f.server.NewActiveDriver()).ID).Expect(http.StatusOK)

	history := getHistory(f.driver, "from=2000-01-01T00:00:00Z&to=2200-01-01T00:00:00Z")

	assert.Equal(t, []api.ID{cancelled.ID}, getTripIDs(history.Trips))
}

func TestTripListPagesInBothOrders(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	insertCompletedTrips(f, "2020-03-01T00:00:00Z", 60)
	newest := f.dispatch.CreateTrip()
	listAll := func(order string) []api.ID {
		first, nextCursor := listTripPage(f.dispatch, "order="+order)
		second, lastCursor := listTripPage(f.dispatch, "order="+order+"&cursor="+*nextCursor)
		require.Nil(t, lastCursor)
		return append(first, second...)
	}

	descending, ascending := listAll("desc"), listAll("asc")

	require.Len(t, descending, 61)
	assert.Equal(t, newest.ID, descending[0])
	slices.Reverse(ascending)
	assert.Equal(t, descending, ascending)
}

func TestTripListFilters(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.dispatch.CreateTrip()
	match := f.dispatch.CreateTrip(func(request *api.TripCreateRequest) {
		request.DriverID, request.Reference = &f.driver.DriverID, new("BK-50%")
		request.Dropoff.Label = new("Central Station")
		request.ScheduledAt = time.Date(2020, 3, 1, 12, 0, 0, 0, time.UTC)
	})

	for _, query := range []string{
		"status=assigned&status=accepted",
		"driverId=" + f.driver.DriverID.String(),
		"from=2020-03-01T12:00:00Z&to=2020-03-01T12:00:01Z",
		"q=bk-5",
		"q=" + url.QueryEscape("%"),
		"q=" + url.QueryEscape(" TRAL sta "),
	} {
		ids, _ := listTripPage(f.dispatch, query)
		assert.Equal(t, []api.ID{match.ID}, ids, query)
	}
}

func TestShortSearchMatchesOnlyTheStartOfAWord(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.dispatch.CreateTrip(func(request *api.TripCreateRequest) {
		request.Reference, request.Dropoff.Label = new("ZK-77"), new("Quay Yard")
	})

	for text, expectedCount := range map[string]int{"zk": 1, "77": 1, "Q": 1, "ya": 1, "ua": 0, "uay": 1} {
		ids, _ := listTripPage(f.dispatch, "q="+text)
		assert.Len(t, ids, expectedCount, text)
	}
}
