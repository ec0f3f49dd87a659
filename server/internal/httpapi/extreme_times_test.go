package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"amberline/server/api"
)

// The offsets move the first and last times outside the years that JSON can encode in UTC.
var extremeTimes = []string{
	"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999-23:59",
}

func TestExtremeTimeInAQueryIsServed(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	createTripInStatus(f, api.TripStatusCompleted)

	for _, extreme := range extremeTimes {
		from := url.QueryEscape(extreme)
		timeRange := "?from=" + from + "&to=9999-12-31T23:59:59.999999999-23:59"
		f.driver.Get("/trips?updatedSince=" + from).Expect(http.StatusOK)
		f.driver.Get("/history" + timeRange + "&timeZone=Pacific/Kiritimati").Expect(http.StatusOK)
		f.dispatch.Get("/dispatch/trips" + timeRange).Expect(http.StatusOK)
		f.dispatch.Get("/dispatch/trips/export" + timeRange).Expect(http.StatusOK)
	}
}

func TestTripOfAPhoneWithAnExtremeClockIsCompleted(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	for _, occurredAt := range extremeTimes {
		for _, sentAt := range extremeTimes {
			id := f.dispatch.AcceptNewTrip(f.driver).ID
			times := map[string]string{"occurredAt": occurredAt, "sentAt": sentAt}
			point := map[string]any{"lat": 1, "lng": 2, "accuracyM": 5, "recordedAt": occurredAt}

			f.driver.Post(driverTripURL(id, "/start"), times).Expect(http.StatusOK)
			f.driver.Post("/locations", map[string]any{"tripId": id, "sentAt": sentAt, "points": []any{point}}).Expect(http.StatusOK)
			completed := expectTrip(f.driver.Post(driverTripURL(id, "/complete"), times))

			assert.WithinRange(t, *completed.CompletedAt, *completed.StartedAt, time.Now())
		}
	}
}

func TestExtremeTimeFromDispatchNamesItsField(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	started := f.dispatch.StartNewTrip(f.driver)

	for _, extreme := range extremeTimes {
		f.dispatch.Patch(dispatchTripURL(started.ID, ""), map[string]any{"version": started.Version, "scheduledAt": extreme}).
			ExpectFieldError("scheduledAt")
		f.dispatch.Post(dispatchTripURL(started.ID, "/complete"), map[string]any{"completedAt": extreme}).
			ExpectFieldError("completedAt")
	}
}
