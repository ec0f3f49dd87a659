package httpapi_test

import (
	"net/http"
	"net/url"
	"sync"
	"testing"
	"time"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

// stepM is the distance between two neighboring points from newPoints.
const stepM = 111.195

// fleet is a server with a dispatcher and an active driver.
type fleet struct {
	server   *apptest.Server
	dispatch *apptest.Client
	driver   *apptest.Client
}

func startFleet(t *testing.T, options ...apptest.Option) fleet {
	t.Helper()
	server := apptest.Start(t, options...)
	return fleet{server: server, dispatch: server.NewDispatcher(), driver: server.NewActiveDriver()}
}

func (f fleet) reassign(id api.ID, driver *apptest.Client) *apptest.Response {
	return f.dispatch.Post(dispatchTripURL(id, "/assign"), api.AssignRequest{DriverID: &driver.DriverID})
}

func (f fleet) cancel(id api.ID) *apptest.Response {
	return f.dispatch.Post(dispatchTripURL(id, "/cancel"), nil)
}

func (f fleet) setDriverStatus(driver *apptest.Client, status api.DriverPatchStatus) *apptest.Response {
	return f.dispatch.Patch("/dispatch/drivers/"+driver.DriverID.String(), api.DriverPatch{Status: &status})
}

func (f fleet) getAuditLog(id api.ID) []api.AuditEntry {
	return apptest.Decode[api.AuditLog](f.dispatch.Get(dispatchTripURL(id, "/audit-log")).Expect(http.StatusOK)).Entries
}

func (f fleet) countAuditEntries(id api.ID, action api.AuditEntryAction) int {
	entryCount := 0
	for _, entry := range f.getAuditLog(id) {
		if entry.Action == action {
			entryCount++
		}
	}
	return entryCount
}

func driverTripURL(id api.ID, suffix string) string {
	return "/trips/" + id.String() + suffix
}

func dispatchTripURL(id api.ID, suffix string) string {
	return "/dispatch/trips/" + id.String() + suffix
}

func formatQueryTime(value time.Time) string {
	return url.QueryEscape(value.Format(time.RFC3339Nano))
}

func expectTrip(response *apptest.Response) api.DispatchTrip {
	return apptest.Decode[api.DispatchTrip](response.Expect(http.StatusOK))
}

// newPoints returns points that head north, stepM and 10 s apart.
func newPoints(firstTime time.Time, pointCount int) []api.LocationPoint {
	points := make([]api.LocationPoint, pointCount)
	for index := range points {
		points[index] = api.LocationPoint{
			Lat:        37.78 + 0.001*float64(index),
			Lng:        -122.41,
			AccuracyM:  8,
			RecordedAt: firstTime.Add(time.Duration(index) * 10 * time.Second),
		}
	}
	return points
}

func newRecentPoints(pointCount int) []api.LocationPoint {
	return newPoints(time.Now().Add(-time.Duration(pointCount)*10*time.Second), pointCount)
}

func uploadPoints(driver *apptest.Client, tripID api.ID, points []api.LocationPoint) api.LocationBatchResult {
	response := driver.Post("/locations", api.LocationBatch{TripID: tripID, Points: points})
	return apptest.Decode[api.LocationBatchResult](response.Expect(http.StatusOK))
}

// sendConcurrently returns the responses in the order of the requests.
func sendConcurrently(requests ...func() *apptest.Response) []*apptest.Response {
	responses := make([]*apptest.Response, len(requests))
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() { responses[index] = send() })
	}
	group.Wait()
	return responses
}

func countStatuses(responses []*apptest.Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
