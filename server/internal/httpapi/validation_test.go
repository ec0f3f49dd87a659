package httpapi_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/apptest"
	"amberline/server/internal/cursor"
)

func TestInvalidTripNamesItsFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	dispatch := server.NewDispatcher()
	const valid = `{"scheduledAt":"2026-03-01T08:00:00Z","passengerCount":4,` +
		`"pickup":{"lat":1,"lng":2,"address":"A"},"dropoff":{"lat":3,"lng":4,"address":"B"}}`
	const count = `"passengerCount":4`

	for name, testCase := range map[string]struct{ original, replacement, field string }{
		"malformed JSON":        {`}}`, `}`, "body"},
		"trailing text":         {`}}`, `}} x`, "body"},
		"empty body":            {valid, ``, "body"},
		"array body":            {valid, `[]`, "body"},
		"null body":             {valid, `null`, "body"},
		"invalid UTF-8":         {`"A"`, "\"\xff\"", "body"},
		"missing field":         {`"lat":1,`, ``, "pickup.lat"},
		"null field":            {`"lat":1`, `"lat":null`, "pickup.lat"},
		"wrong type":            {count, `"passengerCount":"4"`, "passengerCount"},
		"fraction":              {count, `"passengerCount":4.5`, "passengerCount"},
		"integer as a decimal":  {count, `"passengerCount":4.0`, "passengerCount"},
		"out of range":          {`"lng":4`, `"lng":181`, "dropoff.lng"},
		"NUL":                   {`"A"`, `"A\u0000"`, "pickup.address"},
		"blank text":            {`"B"`, `" "`, "dropoff.address"},
		"long text":             {count, count + `,"notes":"` + strings.Repeat("x", 1001) + `"`, "notes"},
		"invalid UUID":          {count, count + `,"driverId":"42"`, "driverId"},
		"invalid polyline":      {count, count + `,"plannedPolyline":"not a polyline"`, "plannedPolyline"},
		"key in another case":   {count, count + `,"PASSENGERCOUNT":999`, "PASSENGERCOUNT"},
		"nonexistent date":      {`03-01`, `02-30`, "scheduledAt"},
		"time without its zone": {`00Z`, `00`, "scheduledAt"},
		"implausible year":      {`2026`, `0026`, "scheduledAt"},
	} {
		t.Run(name, func(t *testing.T) {
			body := strings.Replace(valid, testCase.original, testCase.replacement, 1)
			dispatch.WithTest(t).Send(http.MethodPost, "/dispatch/trips", "application/json", []byte(body)).ExpectFieldError(testCase.field)
		})
	}
	assert.Zero(t, server.CountRows("trips"))
	dispatch.Post("/dispatch/trips", json.RawMessage(valid)).Expect(http.StatusCreated)
}

func TestInvalidParameterNamesItself(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	const dateRange = "/history?from=2026-03-01T00:00:00Z&to=2026-03-02T00:00:00Z"

	for path, field := range map[string]string{
		"/trips/42":                        "id",
		"/trips/%00":                       "id",
		"/trips?updatedSince=yesterday":    "updatedSince",
		"/trips?updatedSince=":             "updatedSince",
		"/trips?updatedSince=%zz":          "query",
		"/history?to=2026-03-02T00:00:00Z": "from",
		"/history?from=2026-03-02T00:00:00Z&to=2026-03-01T00:00:00Z": "to",
		dateRange + "&timeZone=Mars/Olympus":                         "timeZone",
		dateRange + "&cursor=42":                                     "cursor",
		"/dispatch/trips?status=lost":                                "status",
		"/dispatch/trips?driverId=42":                                "driverId",
		"/dispatch/trips?order=asc&order=desc":                       "order",
		"/dispatch/trips?q=%00":                                      "q",
		"/dispatch/drivers?q=%ff":                                    "q",
	} {
		t.Run(path, func(t *testing.T) {
			client := f.driver
			if strings.HasPrefix(path, "/dispatch") {
				client = f.dispatch
			}
			client.WithTest(t).Get(path).ExpectFieldError(field)
		})
	}
}

func TestNULInsideACursorIsAClientError(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t).NewDispatcher()

	dispatch.Get("/dispatch/drivers?cursor=" + *cursor.Encode(map[string]string{"Name": "\x00"})).Expect(http.StatusBadRequest)
}

func TestCursorOfAnotherListIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	dispatch := server.NewDispatcher()
	insertTwoPagesOfDrivers(server)
	driversCursor := *listDrivers(dispatch, "").NextCursor

	dispatch.Get("/dispatch/trips?cursor=" + driversCursor).ExpectFieldError("cursor")
	dispatch.Get("/dispatch/tickets?cursor=" + driversCursor).ExpectFieldError("cursor")
}

func TestUnknownEnumValueNamesItsField(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	f.setDriverStatus(f.driver, "deleted").ExpectFieldError("status")
}

func TestBatchMustHaveOneToAHundredPoints(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.StartNewTrip(f.driver).ID

	f.driver.Post("/locations", api.LocationBatch{TripID: id, Points: newRecentPoints(0)}).ExpectFieldError("points")
	f.driver.Post("/locations", api.LocationBatch{TripID: id, Points: newRecentPoints(101)}).ExpectFieldError("points")
	assert.Zero(t, f.server.CountRows("location_points"))
}

func TestPointWithoutACoordinateNamesItsField(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.StartNewTrip(f.driver).ID
	withoutLat := map[string]any{"lng": 1, "accuracyM": 5, "recordedAt": "2026-03-01T08:00:00Z"}

	f.driver.Post("/locations", map[string]any{"tripId": id, "points": []any{withoutLat}}).ExpectFieldError("points.0.lat")
}

func TestWrongContentTypeIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewAnonymous()

	client.Send(http.MethodPost, "/auth/code", "text/plain", []byte(`{"phone":"+14155550123"}`)).
		ExpectError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
}

func TestJSONBodyIsLimitedTo256KB(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	const request = `{"phone":"+14155550123"}`
	atLimit := []byte(request + strings.Repeat(" ", 256<<10-len(request)))

	server.NewAnonymous().Send(http.MethodPost, "/auth/code", "application/json", append(atLimit, ' ')).
		ExpectError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	server.NewAnonymous().Send(http.MethodPost, "/auth/code", "application/json; charset=utf-8", atLimit).Expect(http.StatusNoContent)
}

func TestBodyOfUnstatedLengthIsLimitedToo(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	// MultiReader hides the length, so the request is chunked.
	body := io.MultiReader(bytes.NewReader(make([]byte, 256<<10+1)))

	response, err := http.Post(server.URL+"/auth/code", "application/json", body)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}
