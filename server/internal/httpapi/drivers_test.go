package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

func newRegistration(name string) api.RegistrationRequest {
	return api.RegistrationRequest{Name: name, Plate: "8KXT214", Seats: 14, TermsAccepted: true}
}

func listDrivers(dispatch *apptest.Client, query string) api.DriverList {
	return apptest.Decode[api.DriverList](dispatch.Get("/dispatch/drivers?" + query).Expect(http.StatusOK))
}

// insertTwoPagesOfDrivers adds the active drivers "Driver 100" to "Driver 349".
func insertTwoPagesOfDrivers(server *apptest.Server) {
	server.Exec(`INSERT INTO identities (id, phone) SELECT gen_random_uuid(), number FROM generate_series(100, 349) AS number`)
	server.Exec(`INSERT INTO drivers (id, auth_uid, phone, name, plate, seats, status, created_at)
		SELECT id, id, phone, 'Driver ' || phone, 'VAN', 8, 'active', now() FROM identities`)
}

func TestRegistrationCreatesAPendingDriver(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewUnregistered()

	registered := apptest.Decode[api.Driver](client.Post("/drivers", newRegistration(" Ana  Ruiz\n")).Expect(http.StatusCreated))

	assert.Equal(t, api.DriverStatusPending, registered.Status)
	assert.Equal(t, "Ana Ruiz", registered.Name)
	assert.Equal(t, client.Phone, registered.Phone)
	assert.Equal(t, registered, apptest.Decode[api.Driver](client.Get("/drivers/me")))
}

func TestRepeatedRegistrationReturnsTheExistingDriver(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewUnregistered()

	first := client.Post("/drivers", newRegistration("Ana Ruiz")).Expect(http.StatusCreated)
	second := client.Post("/drivers", newRegistration("Another Name")).Expect(http.StatusCreated)

	assert.JSONEq(t, string(first.Body), string(second.Body))
}

func TestRegistrationNeedsTheTerms(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	client := server.NewUnregistered()
	withoutTerms := newRegistration("Ana Ruiz")
	withoutTerms.TermsAccepted = false

	client.Post("/drivers", withoutTerms).ExpectFieldError("termsAccepted")
	assert.Zero(t, server.CountRows("drivers"))
}

func TestRegistrationNeedsAVisibleName(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewUnregistered()

	for _, name := range []string{"   ", "\u200b\ufeff", "\a \u202e"} {
		client.Post("/drivers", newRegistration(name)).ExpectFieldError("name")
	}
}

func TestTextLengthCountsCharacters(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewUnregistered()

	client.Post("/drivers", newRegistration(strings.Repeat("🚐", 101))).ExpectFieldError("name")
	client.Post("/drivers", newRegistration(strings.Repeat("🚐", 100))).Expect(http.StatusCreated)
}

func TestDispatchEditsOnlyTheGivenDriverFields(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	expected := apptest.Decode[api.Driver](f.driver.Get("/drivers/me"))
	expected.Plate, expected.Seats = "NEW123", 20

	f.dispatch.Patch("/dispatch/drivers/"+expected.ID.String(), api.DriverPatch{Plate: new("NEW123"), Seats: new(20)}).Expect(http.StatusOK)

	assert.Equal(t, expected, apptest.Decode[api.Driver](f.driver.Get("/drivers/me")))
}

func TestDriverListPagesWithPendingDriversFirst(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	dispatch := server.NewDispatcher()
	insertTwoPagesOfDrivers(server)
	server.Exec(`UPDATE drivers SET status = 'pending' WHERE phone = '349'`)

	first := listDrivers(dispatch, "")
	second := listDrivers(dispatch, "cursor="+*first.NextCursor)

	require.Len(t, first.Drivers, 200)
	require.Len(t, second.Drivers, 50)
	assert.Equal(t, []string{"Driver 349", "Driver 100", "Driver 298", "Driver 299"},
		[]string{first.Drivers[0].Name, first.Drivers[1].Name, first.Drivers[199].Name, second.Drivers[0].Name})
	assert.Nil(t, second.NextCursor)
}

func TestDriverListPagesPastTheLongestName(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	dispatch := server.NewDispatcher()
	insertTwoPagesOfDrivers(server)

	// The cursor holds the name as JSON, where these characters take 4 and 6 bytes.
	for _, character := range []string{"🚐", "&"} {
		server.Exec(`UPDATE drivers SET name = ?`, strings.Repeat(character, 100))

		assert.Len(t, listDrivers(dispatch, "cursor="+*listDrivers(dispatch, "").NextCursor).Drivers, 50)
	}
}

func TestDriverSearchAppliesTheStatusFilter(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	assert.Empty(t, listDrivers(f.dispatch, "status=pending&q=van").Drivers)
}

func TestDriverSearchForPunctuationMatchesNoPhoneNumber(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	assert.Empty(t, listDrivers(f.dispatch, "q=-").Drivers)
}

func TestDriverListFilters(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.server.SignIn(testPhone).Post("/drivers", newRegistration("Ana Ruiz")).Expect(http.StatusCreated)

	for _, query := range []string{"status=pending", "q=ruiz", "q=kxt", "q=" + url.QueryEscape("(415) 555-0123")} {
		drivers := listDrivers(f.dispatch, query).Drivers
		require.Len(t, drivers, 1, query)
		assert.Equal(t, "Ana Ruiz", drivers[0].Name, query)
	}
}

func TestSuspensionReturnsOnlyUnstartedTripsToDispatch(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	assigned, accepted := f.dispatch.AssignNewTrip(f.driver), f.dispatch.AcceptNewTrip(f.driver)
	inProgress := f.dispatch.StartNewTrip(f.driver)

	f.setDriverStatus(f.driver, api.DriverPatchStatusSuspended).Expect(http.StatusOK)

	assert.Equal(t, api.TripStatusUnassigned, f.dispatch.GetDispatchTrip(assigned.ID).Status)
	assert.Equal(t, api.TripStatusUnassigned, f.dispatch.GetDispatchTrip(accepted.ID).Status)
	assert.Equal(t, api.TripStatusInProgress, f.dispatch.GetDispatchTrip(inProgress.ID).Status)
}

func TestReactivatedDriverHasAccessAgain(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.setDriverStatus(f.driver, api.DriverPatchStatusSuspended).Expect(http.StatusOK)

	f.setDriverStatus(f.driver, api.DriverPatchStatusActive).Expect(http.StatusOK)

	f.driver.Get("/trips").Expect(http.StatusOK)
}
