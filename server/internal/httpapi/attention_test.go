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

func (f fleet) getAttention() api.AttentionList {
	return apptest.Decode[api.AttentionList](f.dispatch.Get("/dispatch/attention").Expect(http.StatusOK))
}

func (f fleet) listAttentionKinds() []api.AttentionKind {
	var kinds []api.AttentionKind
	for _, item := range f.getAttention().Items {
		kinds = append(kinds, item.Kind)
	}
	return kinds
}

func (f fleet) dismissItem(id string) *apptest.Response {
	return f.dispatch.Post("/dispatch/attention/dismissals", api.DismissalRequest{ID: id})
}

func (f fleet) deliverChanges() {
	f.driver.Get("/trips").Expect(http.StatusOK)
}

func (f fleet) acceptTripIn(offset time.Duration) api.ID {
	id := f.createTripIn(offset, f.driver)
	f.deliverChanges()
	f.applyTransitions(id, "accept")
	return id
}

func (f fleet) startTripAgo(age time.Duration) api.ID {
	id := f.acceptTripIn(-age)
	f.applyTransitions(id, "start")
	f.server.Exec(`UPDATE trips SET started_at = ? WHERE id = ?`, time.Now().Add(-age), id)
	return id
}

func TestAttentionConditions(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		arrange      func(f fleet)
		expectedKind api.AttentionKind
	}{
		"unassigned near pickup":  {func(f fleet) { f.createTripIn(50*time.Minute, nil) }, api.AttentionKindUnassigned},
		"undelivered near pickup": {func(f fleet) { f.createTripIn(50*time.Minute, f.driver) }, api.AttentionKindUndelivered},
		"delivered but not accepted": {func(f fleet) {
			f.createTripIn(50*time.Minute, f.driver)
			f.deliverChanges()
		}, api.AttentionKindNotAccepted},
		"undelivered cancellation": {func(f fleet) { f.cancel(f.acceptTripIn(50 * time.Minute)) }, api.AttentionKindUndelivered},
		"late start":               {func(f fleet) { f.acceptTripIn(-6 * time.Minute) }, api.AttentionKindLateStart},
		"no position since start":  {func(f fleet) { f.startTripAgo(3 * time.Minute) }, api.AttentionKindNoPosition},
		"old position": {func(f fleet) {
			uploadPoints(f.driver, f.startTripAgo(time.Hour), newPoints(time.Now().Add(-3*time.Minute), 1))
		}, api.AttentionKindNoPosition},
		"running over three hours": {func(f fleet) {
			uploadPoints(f.driver, f.startTripAgo(181*time.Minute), newRecentPoints(1))
		}, api.AttentionKindLongRunning},
		"driven after cancellation": {func(f fleet) {
			id := f.acceptTripIn(2 * time.Hour)
			f.cancel(id)
			uploadPoints(f.driver, id, newRecentPoints(2))
		}, api.AttentionKindDrivenAfterRemoval},
		"suspended during a trip": {func(f fleet) {
			f.startTripAgo(time.Hour)
			f.setDriverStatus(f.driver, api.DriverPatchStatusSuspended)
		}, api.AttentionKindDriverSuspended},
		"awaiting approval": {func(f fleet) { f.server.NewPendingDriver() }, api.AttentionKindDriverPending},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFleet(t)

			testCase.arrange(f)

			assert.Equal(t, []api.AttentionKind{testCase.expectedKind}, f.listAttentionKinds())
		})
	}
}

func TestTripsThatGoToPlanNeedNoAttention(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.applyTransitions(f.startTripAgo(5*time.Hour), "complete")
	uploadPoints(f.driver, f.startTripAgo(2*time.Hour), newRecentPoints(1))
	f.acceptTripIn(-2 * time.Minute)
	f.cancel(f.acceptTripIn(10 * time.Minute))
	f.deliverChanges()
	f.createTripIn(70*time.Minute, nil)
	f.createTripIn(70*time.Minute, f.driver)

	assert.Empty(t, f.listAttentionKinds())
}

func TestAttentionListsMostUrgentFirst(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.server.NewPendingDriver()
	f.createTripIn(30*time.Minute, nil)
	f.acceptTripIn(-10 * time.Minute)
	f.startTripAgo(5 * time.Minute)

	assert.Equal(t, []api.AttentionKind{
		api.AttentionKindNoPosition, api.AttentionKindLateStart, api.AttentionKindUnassigned, api.AttentionKindDriverPending,
	}, f.listAttentionKinds())
}

func TestAttentionItemNamesDriverWhoMissedReassignment(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.acceptTripIn(30 * time.Minute)
	successor := f.server.NewActiveDriver()
	f.reassign(id, successor).Expect(http.StatusOK)
	successor.Get("/trips").Expect(http.StatusOK)
	successor.Post(driverTripURL(id, "/accept"), nil).Expect(http.StatusOK)

	items := f.getAttention().Items

	require.Len(t, items, 1)
	assert.Equal(t, &id, items[0].TripID)
	assert.Equal(t, f.driver.Phone, items[0].Driver.Phone)
}

func TestAttentionListsHundredItemsAndCountsAll(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.insertUnassignedTrips(101)

	attention := f.getAttention()

	assert.Len(t, attention.Items, 100)
	assert.Equal(t, 101, attention.ItemCount)
}

func TestAttentionCountsPendingDriversAndOpenTickets(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.server.NewPendingDriver()
	createTicket(f.driver, newTicketRequest())
	createTicket(f.driver, newTicketRequest())
	f.closeTicket(createTicket(f.driver, newTicketRequest()).ID)

	attention := f.getAttention()

	assert.Equal(t, 1, attention.PendingDriverCount)
	assert.Equal(t, 2, attention.OpenTicketCount)
}

func TestDismissalHidesOnlyThatItemFromAllDispatchers(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.startTripAgo(4 * time.Hour)
	longRunningID := f.getAttention().Items[1].ID

	f.dismissItem(longRunningID).Expect(http.StatusNoContent)

	f.dispatch = f.server.NewDispatcher()
	assert.Equal(t, []api.AttentionKind{api.AttentionKindNoPosition}, f.listAttentionKinds())
}

func TestRepeatedDismissalSucceeds(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.cancel(f.acceptTripIn(30 * time.Minute))
	id := f.getAttention().Items[0].ID
	f.dismissItem(id).Expect(http.StatusNoContent)

	f.dismissItem(id).Expect(http.StatusNoContent)
}

func TestItemThatDispatchCanResolveCannotBeDismissed(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.createTripIn(30*time.Minute, nil)

	f.dismissItem(f.getAttention().Items[0].ID).ExpectFieldError("id")
}

func TestDismissingUnknownItemIsNotFound(t *testing.T) {
	t.Parallel()

	startFleet(t).dismissItem("unknown").ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
}
