// Each test here holds a row lock, to force an order of events that races_test.go only makes likely.

package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"amberline/server/api"
	"amberline/server/internal/apptest"
)

func beginTransaction(t *testing.T, server *apptest.Server) *gorm.DB {
	t.Helper()
	tx := server.DB.Begin()
	require.NoError(t, tx.Error)
	t.Cleanup(func() { tx.Rollback() })
	return tx
}

// sendUntilBlocked returns once the request is waiting for a lock. Its response arrives on the channel.
func sendUntilBlocked(t *testing.T, server *apptest.Server, send func() *apptest.Response) <-chan *apptest.Response {
	t.Helper()
	responses := make(chan *apptest.Response, 1)
	go func() { responses <- send() }()
	require.Eventually(t, func() bool {
		var blockedCount int64
		err := server.DB.Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		return len(responses) > 0 || (err == nil && blockedCount > 0)
	}, apptest.Timeout, 10*time.Millisecond)
	require.Empty(t, responses, "the request did not wait for the lock")
	return responses
}

func TestBatchThatWaitsForACompletionIsMeasured(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.StartNewTrip(f.driver).ID
	completion := beginTransaction(t, f.server)
	require.NoError(t, completion.Exec(`UPDATE trips SET status = 'completed', completed_at = started_at`).Error)

	responses := sendUntilBlocked(t, f.server,
		preparePost(f.driver, "/locations", api.LocationBatch{TripID: id, Points: newRecentPoints(3)}))
	require.NoError(t, completion.Commit().Error)

	(<-responses).Expect(http.StatusOK)
	assert.InDelta(t, 2*stepM, f.dispatch.GetDispatchTrip(id).DistanceM, 0.5)
}

func TestEditThatWaitsForAnotherChangeIsRefused(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	created := f.dispatch.CreateTrip()
	otherChange := beginTransaction(t, f.server)
	require.NoError(t, otherChange.Exec(`UPDATE trips SET version = version + 1`).Error)

	responses := sendUntilBlocked(t, f.server, func() *apptest.Response {
		return f.dispatch.Patch(dispatchTripURL(created.ID, ""), api.TripPatch{Version: created.Version, Notes: new("Gate 4")})
	})
	require.NoError(t, otherChange.Commit().Error)

	(<-responses).ExpectError(http.StatusConflict, api.ErrorCodeVersionConflict)
}

// A sync locks a driver's undelivered changes in the order of their trips.
func TestSuspensionDoesNotDeadlockWithASync(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	ids := []api.ID{f.dispatch.AssignNewTrip(f.driver).ID, f.dispatch.AssignNewTrip(f.driver).ID}
	slices.SortFunc(ids, func(a, b api.ID) int { return slices.Compare(a[:], b[:]) })
	f.cancel(ids[0]).Expect(http.StatusOK)
	const lockChangeSQL = `SELECT FROM trip_assignments WHERE trip_id = ? FOR UPDATE NOWAIT`
	tripSync := beginTransaction(t, f.server)
	require.NoError(t, tripSync.Exec(lockChangeSQL, ids[0]).Error)

	responses := sendUntilBlocked(t, f.server, func() *apptest.Response {
		return f.setDriverStatus(f.driver, api.DriverPatchStatusSuspended)
	})

	assert.NoError(t, tripSync.Exec(lockChangeSQL, ids[1]).Error)
	require.NoError(t, tripSync.Rollback().Error)
	(<-responses).Expect(http.StatusOK)
}
