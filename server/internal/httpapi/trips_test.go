package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

func TestDrivenTripStoresItsDistanceAndDuration(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AcceptNewTrip(f.driver).ID
	startedAt := time.Now().Add(-5 * time.Minute)

	f.driver.Post(driverTripURL(id, "/start"), api.TransitionRequest{OccurredAt: &startedAt}).Expect(http.StatusOK)
	uploadPoints(f.driver, id, newPoints(startedAt, 11))
	completed := expectTrip(f.driver.Post(driverTripURL(id, "/complete"),
		api.TransitionRequest{OccurredAt: new(startedAt.Add(100 * time.Second))}))

	assert.Equal(t, api.TripStatusCompleted, completed.Status)
	assert.InDelta(t, 10*stepM, completed.DistanceM, 0.5)
	assert.Equal(t, 100, completed.DurationS)
	assert.Equal(t, completed, expectTrip(f.driver.Get(driverTripURL(id, ""))))
}

func TestStateMachine(t *testing.T) {
	t.Parallel()
	const (
		assigned, accepted, inProgress = api.TripStatusAssigned, api.TripStatusAccepted, api.TripStatusInProgress
		completed, cancelled           = api.TripStatusCompleted, api.TripStatusCancelled
		refused                        = api.TripStatus("409")
	)
	actions := []string{"accept", "start", "complete", "dispatch completes", "cancel", "reassign"}
	expectedResults := map[api.TripStatus][]api.TripStatus{
		assigned:   {accepted, refused, refused, refused, cancelled, assigned},
		accepted:   {accepted, inProgress, refused, refused, cancelled, assigned},
		inProgress: {inProgress, inProgress, completed, completed, cancelled, refused},
		completed:  {completed, completed, completed, completed, refused, refused},
		cancelled:  {refused, refused, refused, refused, cancelled, refused},
	}
	f := startFleet(t)
	otherDriver := f.server.NewActiveDriver()

	for status, results := range expectedResults {
		for index, action := range actions {
			t.Run(action+" when "+string(status), func(t *testing.T) {
				f := fleet{server: f.server, dispatch: f.dispatch.WithTest(t), driver: f.driver.WithTest(t)}
				before := createTripInStatus(f, status)
				defer f.cancel(before.ID)

				var response *apptest.Response
				switch action {
				case "dispatch completes":
					response = f.dispatch.Post(dispatchTripURL(before.ID, "/complete"), nil)
				case "cancel":
					response = f.cancel(before.ID)
				case "reassign":
					response = f.reassign(before.ID, otherDriver)
				default:
					response = f.driver.Post(driverTripURL(before.ID, "/"+action), nil)
				}

				after := f.dispatch.GetDispatchTrip(before.ID)
				if results[index] == refused {
					refusal := response.ExpectError(http.StatusConflict, api.ErrorCodeInvalidTransition)
					assert.Equal(t, status, refusal.Trip.Status)
					assert.Equal(t, before, after)
					return
				}
				assert.Equal(t, results[index], expectTrip(response).Status)
				isNoOp := results[index] == status && action != "reassign"
				assert.Equal(t, isNoOp, after.Version == before.Version)
			})
		}
	}
}

func createTripInStatus(f fleet, status api.TripStatus) api.DispatchTrip {
	switch status {
	case api.TripStatusAccepted:
		return f.dispatch.AcceptNewTrip(f.driver)
	case api.TripStatusInProgress:
		return f.dispatch.StartNewTrip(f.driver)
	case api.TripStatusCompleted:
		id := f.dispatch.StartNewTrip(f.driver).ID
		f.driver.Post(driverTripURL(id, "/complete"), nil).Expect(http.StatusOK)
		return f.dispatch.GetDispatchTrip(id)
	case api.TripStatusCancelled:
		return expectTrip(f.cancel(f.dispatch.AssignNewTrip(f.driver).ID))
	default:
		return f.dispatch.AssignNewTrip(f.driver)
	}
}

func TestStartIsRefusedDuringAnotherTrip(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.dispatch.StartNewTrip(f.driver)
	second := f.dispatch.AcceptNewTrip(f.driver)

	refusal := f.driver.Post(driverTripURL(second.ID, "/start"), nil).ExpectError(http.StatusConflict, api.ErrorCodeTripInProgress)

	assert.Equal(t, api.TripStatusAccepted, refusal.Trip.Status)
	assert.Equal(t, second.Version, refusal.Trip.Version)
}

func TestTransitionCorrectsAWrongPhoneClock(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AcceptNewTrip(f.driver).ID
	phoneNow := time.Now().AddDate(3, 0, 0)

	before := time.Now()
	started := expectTrip(f.driver.Post(driverTripURL(id, "/start"),
		api.TransitionRequest{OccurredAt: new(phoneNow.Add(-time.Hour)), SentAt: &phoneNow}))

	assert.WithinRange(t, started.StartedAt.Add(time.Hour), before.Truncate(time.Microsecond), time.Now())
}

func TestTransitionTimeIsNeverInTheFuture(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AcceptNewTrip(f.driver).ID

	started := expectTrip(f.driver.Post(driverTripURL(id, "/start"),
		api.TransitionRequest{OccurredAt: new(time.Now().Add(time.Hour))}))

	assert.False(t, started.StartedAt.After(time.Now()))
}

func TestCompletionIsNeverBeforeTheStart(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	started := f.dispatch.StartNewTrip(f.driver)

	completed := expectTrip(f.driver.Post(driverTripURL(started.ID, "/complete"), api.TransitionRequest{OccurredAt: &time.Time{}}))

	assert.Equal(t, started.StartedAt, completed.CompletedAt)
	assert.Zero(t, completed.DurationS)
}

func TestCompleteAfterDispatchCompletedOnlyRecordsTheReportedTime(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.StartNewTrip(f.driver).ID
	byDispatch := expectTrip(f.dispatch.Post(dispatchTripURL(id, "/complete"), nil))
	request := api.TransitionRequest{OccurredAt: new(time.Now().Add(-time.Minute).UTC().Truncate(time.Second))}

	for range 2 {
		assert.Equal(t, byDispatch.CompletedAt, expectTrip(f.driver.Post(driverTripURL(id, "/complete"), request)).CompletedAt)
	}

	entries := f.getAuditLog(id)
	assert.Equal(t, request.OccurredAt, entries[len(entries)-1].Details.ReportedAt)
	assert.Equal(t, 1, f.countAuditEntries(id, api.AuditEntryActionCompletionReported))
}

func TestFormerDriverCannotSeeOrChangeATrip(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AcceptNewTrip(f.driver).ID
	reassigned := expectTrip(f.reassign(id, f.server.NewActiveDriver()))

	f.driver.Get(driverTripURL(id, "")).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
	for _, action := range []string{"/accept", "/start", "/complete"} {
		refusal := f.driver.Post(driverTripURL(id, action), nil).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
		require.Nil(t, refusal.Trip)
	}
	assert.Equal(t, reassigned, f.dispatch.GetDispatchTrip(id))
}

func TestCompletingACancelledTripFlagsIt(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AcceptNewTrip(f.driver).ID
	f.cancel(id).Expect(http.StatusOK)

	f.driver.Post(driverTripURL(id, "/complete"), nil).Expect(http.StatusConflict)

	assert.Equal(t, 1, f.countAuditEntries(id, api.AuditEntryActionDrivenAfterRemoval))
}
