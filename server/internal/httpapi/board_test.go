package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"amberline/server/api"
	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
)

// withLocalHour selects a time zone in which the current hour is the given one.
func withLocalHour(hour int) apptest.Option {
	return func(cfg *config.Config, _ *app.Dependencies) {
		cfg.TimeZone = time.FixedZone("Test", (hour-time.Now().UTC().Hour())*3600)
	}
}

// createTripIn creates a trip whose pickup is offset from now, for driver if that is not nil.
func (f fleet) createTripIn(offset time.Duration, driver *apptest.Client) api.ID {
	return f.dispatch.CreateTrip(func(request *api.TripCreateRequest) {
		request.ScheduledAt = time.Now().Add(offset)
		if driver != nil {
			request.DriverID = &driver.DriverID
		}
	}).ID
}

func (f fleet) applyTransitions(id api.ID, transitions ...string) {
	for _, transition := range transitions {
		f.driver.Post(driverTripURL(id, "/"+transition), nil).Expect(http.StatusOK)
	}
}

func (f fleet) getBoard() (board api.Board, tripIDs []api.ID) {
	board = apptest.Decode[api.Board](f.dispatch.Get("/dispatch/board").Expect(http.StatusOK))
	for _, listed := range board.Trips {
		tripIDs = append(tripIDs, listed.ID)
	}
	return board, tripIDs
}

func TestBoardOrdersAndCountsTripsByStatus(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withLocalHour(12))
	completed := f.createTripIn(-3*time.Hour, f.driver)
	f.applyTransitions(completed, "accept", "start", "complete")
	cancelled := f.createTripIn(-2*time.Hour, nil)
	f.cancel(cancelled).Expect(http.StatusOK)
	later, sooner := f.createTripIn(2*time.Hour, nil), f.createTripIn(time.Hour, f.driver)
	inProgress := f.createTripIn(3*time.Hour, f.driver)
	f.applyTransitions(inProgress, "accept", "start")

	board, tripIDs := f.getBoard()

	assert.Equal(t, []api.ID{inProgress, sooner, later, completed, cancelled}, tripIDs)
	board.Trips = nil
	assert.Equal(t, api.Board{InProgressCount: 1, UpcomingCount: 2, CompletedCount: 1, TripCount: 5}, board)
}

func TestBoardCoversLocalDayInMorning(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withLocalHour(4))
	f.createTripIn(-7*time.Hour, nil)
	earlyToday, lateToday := f.createTripIn(-3*time.Hour, nil), f.createTripIn(17*time.Hour, nil)
	f.createTripIn(21*time.Hour, nil)

	_, tripIDs := f.getBoard()

	assert.Equal(t, []api.ID{earlyToday, lateToday}, tripIDs)
}

func TestBoardCoversNextTwelveHoursInEvening(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withLocalHour(21))
	tomorrowMorning := f.createTripIn(11*time.Hour, nil)
	f.createTripIn(13*time.Hour, nil)

	_, tripIDs := f.getBoard()

	assert.Equal(t, []api.ID{tomorrowMorning}, tripIDs)
}

func TestBoardShowsTripInProgressFromAnotherDay(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.createTripIn(-48*time.Hour, f.driver)
	f.applyTransitions(id, "accept", "start")

	_, tripIDs := f.getBoard()

	assert.Equal(t, []api.ID{id}, tripIDs)
}

func TestBoardListsHundredTripsAndCountsAll(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.insertUnassignedTrips(101)

	board, tripIDs := f.getBoard()

	assert.Len(t, tripIDs, 100)
	assert.Equal(t, 101, board.TripCount)
}

// insertUnassignedTrips stores trips that leave in 30 minutes.
func (f fleet) insertUnassignedTrips(tripCount int) {
	f.server.Exec(`
		INSERT INTO trips (id, status, scheduled_at, passenger_count,
			pickup_lat, pickup_lng, pickup_address, dropoff_lat, dropoff_lng, dropoff_address)
		SELECT gen_random_uuid(), 'unassigned', now() + interval '30 minutes', 1, 0, 0, 'A', 1, 1, 'B'
		FROM generate_series(1, ?::int)`, tripCount)
}
