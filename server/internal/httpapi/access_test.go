package httpapi_test

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

// accessStatuses holds what each caller gets. otherDriver is active, and owns nothing that a request names.
type accessStatuses struct{ anonymous, unregistered, pending, suspended, otherDriver, dispatcher int }

func allowAnyone(status int) accessStatuses {
	return accessStatuses{status, status, status, status, status, status}
}

func allowAnyToken(status int) accessStatuses {
	return accessStatuses{401, status, status, 403, status, 401}
}

func allowDrivers(status int) accessStatuses {
	return accessStatuses{401, 403, status, 403, status, 401}
}

func allowDispatchers(status int) accessStatuses {
	return accessStatuses{401, 401, 401, 401, 401, status}
}

type accessCase struct {
	// route is a method and a path of openapi.yaml.
	route    string
	query    string
	body     any
	expected accessStatuses
	// changesCallers gives the cases that follow new callers.
	changesCallers bool
}

type rawBody struct {
	contentType string
	content     []byte
}

// listAccessCases orders the cases so that each finds the state that it needs. The test server has no
// geocoder or object store, so an admitted caller gets 503 from the routes that need one.
func listAccessCases(t *testing.T, tripID api.ID) []accessCase {
	var photo bytes.Buffer
	require.NoError(t, png.Encode(&photo, image.NewGray(image.Rect(0, 0, 1, 1))))
	stop := api.SavedStopRequest{Label: "Airport", Address: "20 Airport Way"}
	return []accessCase{
		{route: "GET /healthz", expected: allowAnyone(204)},
		{route: "HEAD /healthz", expected: allowAnyone(204)},
		{route: "GET /readyz", expected: allowAnyone(204)},
		{route: "POST /auth/code", body: api.CodeRequest{Phone: "+1"}, expected: allowAnyone(400)},
		{route: "POST /auth/verify", body: api.VerifyRequest{Phone: testPhone, Code: "000000"}, expected: allowAnyone(400)},
		{route: "POST /dispatch/login", body: api.LoginRequest{}, expected: allowAnyone(400)},

		{route: "POST /auth/refresh", expected: allowAnyToken(200)},
		{route: "GET /config", expected: allowAnyToken(200)},
		{route: "GET /drivers/me", expected: allowDrivers(200)},
		{route: "GET /trips", expected: allowDrivers(200)},
		{route: "GET /history", query: "from=2026-01-01T00:00:00Z&to=2026-01-02T00:00:00Z", expected: allowDrivers(200)},
		{route: "GET /trips/{id}", expected: allowDrivers(404)},
		{route: "GET /trips/{id}/path", expected: allowDrivers(404)},
		{route: "POST /trips/{id}/accept", expected: allowDrivers(404)},
		{route: "POST /trips/{id}/start", expected: allowDrivers(404)},
		{route: "POST /trips/{id}/complete", expected: allowDrivers(404)},
		{route: "POST /locations", body: api.LocationBatch{TripID: tripID, Points: newRecentPoints(1)}, expected: allowDrivers(404)},
		{route: "POST /tickets", body: api.TicketRequest{Subject: "Pay", Message: "A question about pay"}, expected: allowDrivers(201)},
		{route: "PUT /tickets/{id}/attachment", body: rawBody{"image/png", photo.Bytes()}, expected: allowDrivers(404)},
		{route: "GET /geocode/reverse", query: "lat=1&lng=2", expected: allowDrivers(503)},
		// These requests have no WebSocket handshake.
		{route: "GET /ws", expected: allowDrivers(400)},

		{route: "GET /dispatch/me", expected: allowDispatchers(200)},
		{route: "GET /dispatch/config", expected: allowDispatchers(200)},
		{route: "GET /dispatch/drivers", expected: allowDispatchers(200)},
		{route: "PATCH /dispatch/drivers/{id}", body: api.DriverPatch{Seats: new(8)}, expected: allowDispatchers(200)},
		{route: "GET /dispatch/trips", expected: allowDispatchers(200)},
		{route: "POST /dispatch/trips", body: apptest.NewTripRequest(), expected: allowDispatchers(201)},
		{route: "POST /dispatch/trips/import", body: rawBody{"text/csv", []byte("no header")}, expected: allowDispatchers(400)},
		{route: "GET /dispatch/trips/export", expected: allowDispatchers(200)},
		{route: "GET /dispatch/trips/{id}", expected: allowDispatchers(200)},
		{route: "PATCH /dispatch/trips/{id}", body: api.TripPatch{Version: 3}, expected: allowDispatchers(200)},
		{route: "POST /dispatch/trips/{id}/assign", body: api.AssignRequest{}, expected: allowDispatchers(409)},
		{route: "POST /dispatch/trips/{id}/complete", expected: allowDispatchers(200)},
		{route: "POST /dispatch/trips/{id}/cancel", expected: allowDispatchers(409)},
		{route: "GET /dispatch/trips/{id}/path", expected: allowDispatchers(200)},
		{route: "GET /dispatch/trips/{id}/audit-log", expected: allowDispatchers(200)},
		{route: "GET /dispatch/locations/latest", expected: allowDispatchers(200)},
		{route: "GET /dispatch/board", expected: allowDispatchers(200)},
		{route: "GET /dispatch/attention", expected: allowDispatchers(200)},
		{route: "POST /dispatch/attention/dismissals", body: api.DismissalRequest{}, expected: allowDispatchers(400)},
		{route: "GET /dispatch/tickets", expected: allowDispatchers(200)},
		{route: "PATCH /dispatch/tickets/{id}", body: api.TicketPatch{Status: api.TicketStatusClosed}, expected: allowDispatchers(200)},
		{route: "GET /dispatch/tickets/{id}/attachment", expected: allowDispatchers(404)},
		{route: "GET /dispatch/stops", expected: allowDispatchers(200)},
		{route: "PUT /dispatch/stops/{id}", body: stop, expected: allowDispatchers(200)},
		{route: "DELETE /dispatch/stops/{id}", expected: allowDispatchers(204)},
		{route: "POST /dispatch/stops", body: stop, expected: allowDispatchers(201)},
		{route: "GET /dispatch/geocode/search", query: "q=airport", expected: allowDispatchers(503)},

		{route: "POST /drivers", body: newRegistration("Ana Ruiz"), expected: allowAnyToken(201), changesCallers: true},
		{route: "DELETE /drivers/me", expected: allowDrivers(204), changesCallers: true},
		{route: "POST /auth/logout", expected: allowAnyToken(204), changesCallers: true},
		{route: "POST /dispatch/logout", expected: allowDispatchers(204), changesCallers: true},
	}
}

func TestAccessTableCoversEveryRoute(t *testing.T) {
	t.Parallel()
	contract, err := api.LoadContract()
	require.NoError(t, err)

	var contractRoutes, testedRoutes []string
	for path, pathItem := range contract.Paths.Map() {
		for method := range pathItem.Operations() {
			contractRoutes = append(contractRoutes, method+" "+path)
		}
	}
	for _, testCase := range listAccessCases(t, uuid.Nil) {
		testedRoutes = append(testedRoutes, testCase.route)
	}

	assert.ElementsMatch(t, contractRoutes, testedRoutes)
}

func TestAccessToEveryRoute(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	tripID := f.dispatch.StartNewTrip(f.driver).ID
	ticket := f.driver.Post("/tickets", api.TicketRequest{Subject: "Van", Message: "The door is stuck"}).Expect(http.StatusCreated)
	stop := f.dispatch.Post("/dispatch/stops", api.SavedStopRequest{Label: "Depot", Address: "1 Depot Road"}).Expect(http.StatusCreated)
	fillIDs := strings.NewReplacer(
		"trips/{id}", fmt.Sprint("trips/", tripID),
		"drivers/{id}", fmt.Sprint("drivers/", f.driver.DriverID),
		"tickets/{id}", fmt.Sprint("tickets/", apptest.Decode[api.SupportTicket](ticket).ID),
		"stops/{id}", fmt.Sprint("stops/", apptest.Decode[api.SavedStop](stop).ID),
	)

	callers := newCallers(f)
	for _, testCase := range listAccessCases(t, tripID) {
		method, path, _ := strings.Cut(fillIDs.Replace(testCase.route), " ")
		getStatus := func(caller *apptest.Client) int {
			if raw, ok := testCase.body.(rawBody); ok {
				return caller.Send(method, path, raw.contentType, raw.content).Status
			}
			return caller.SendJSON(method, path+"?"+testCase.query, testCase.body).Status
		}

		assert.Equal(t, testCase.expected, accessStatuses{
			anonymous:    getStatus(f.server.NewAnonymous()),
			unregistered: getStatus(callers.unregistered),
			pending:      getStatus(callers.pending),
			suspended:    getStatus(callers.suspended),
			otherDriver:  getStatus(callers.otherDriver),
			dispatcher:   getStatus(callers.dispatcher),
		}, testCase.route)
		if testCase.changesCallers {
			callers = newCallers(f)
		}
	}
}

type accessCallers struct{ unregistered, pending, suspended, otherDriver, dispatcher *apptest.Client }

func newCallers(f fleet) accessCallers {
	suspended := f.server.NewActiveDriver()
	f.setDriverStatus(suspended, api.DriverPatchStatusSuspended).Expect(http.StatusOK)
	return accessCallers{
		unregistered: f.server.NewUnregistered(),
		pending:      f.server.NewPendingDriver(),
		suspended:    suspended,
		otherDriver:  f.server.NewActiveDriver(),
		dispatcher:   f.server.NewDispatcher(),
	}
}

func TestForbiddenResponsesSayWhy(t *testing.T) {
	t.Parallel()
	callers := newCallers(startFleet(t))

	callers.unregistered.Get("/trips").ExpectError(http.StatusForbidden, api.ErrorCodeRegistrationRequired)
	callers.suspended.Get("/trips").ExpectError(http.StatusForbidden, api.ErrorCodeDriverSuspended)
}
