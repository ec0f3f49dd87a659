package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

func newStopRequest(label string) api.SavedStopRequest {
	return api.SavedStopRequest{Label: label, Address: "1 Oak Street", Lat: 37.78, Lng: -122.41}
}

func (f fleet) saveStop(request api.SavedStopRequest) api.SavedStop {
	return apptest.Decode[api.SavedStop](f.dispatch.Post("/dispatch/stops", request).Expect(http.StatusCreated))
}

func (f fleet) listStops() []api.SavedStop {
	return apptest.Decode[api.SavedStopList](f.dispatch.Get("/dispatch/stops").Expect(http.StatusOK)).Stops
}

func TestSavedStopsAreOrderedByLabelIgnoringCase(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	station, airport := f.saveStop(newStopRequest("Station")), f.saveStop(newStopRequest("airport"))

	assert.Equal(t, []api.SavedStop{airport, station}, f.listStops())
}

func TestStopLabelIsUniqueIgnoringCaseAndSpaces(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.saveStop(newStopRequest("École Centrale"))

	f.dispatch.Post("/dispatch/stops", newStopRequest(" école  centrale")).ExpectError(http.StatusConflict, api.ErrorCodeDuplicate)
}

func TestStopCannotTakeLabelOfAnother(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.saveStop(newStopRequest("Airport"))
	id := f.saveStop(newStopRequest("Station")).ID

	f.dispatch.Put("/dispatch/stops/"+id.String(), newStopRequest("Airport")).ExpectError(http.StatusConflict, api.ErrorCodeDuplicate)
}

func TestBlankStopFieldIsRefused(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	f.dispatch.Post("/dispatch/stops", api.SavedStopRequest{Label: " ", Address: "1 Oak Street"}).ExpectFieldError("label")
	f.dispatch.Post("/dispatch/stops", api.SavedStopRequest{Label: "Station", Address: " "}).ExpectFieldError("address")
}

func TestReplacingStopOverwritesEveryField(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.saveStop(newStopRequest("Station")).ID

	f.dispatch.Put("/dispatch/stops/"+id.String(), api.SavedStopRequest{Label: "Observatory", Address: "Greenwich", Lat: 51.48, Lng: 0}).
		Expect(http.StatusOK)

	assert.Equal(t, []api.SavedStop{{ID: id, Label: "Observatory", Address: "Greenwich", Lat: 51.48, Lng: 0}}, f.listStops())
}

func TestDeletingStopLeavesOthers(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	station, airport := f.saveStop(newStopRequest("Station")), f.saveStop(newStopRequest("Airport"))

	f.dispatch.Delete("/dispatch/stops/" + station.ID.String()).Expect(http.StatusNoContent)

	assert.Equal(t, []api.SavedStop{airport}, f.listStops())
}

func TestUnknownStopIsNotFound(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.saveStop(newStopRequest("Station"))

	for _, id := range []uuid.UUID{uuid.New(), uuid.Nil} {
		f.dispatch.Put("/dispatch/stops/"+id.String(), newStopRequest("Airport")).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
		f.dispatch.Delete("/dispatch/stops/"+id.String()).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
