package httpapi_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
	"amberline/server/internal/mailer"
)

func withoutReminderDelay(cfg *config.Config, _ *app.Dependencies) {
	cfg.TripReminderDelay = 0
}

// runJobConcurrently runs a job as several instances would.
func (f fleet) runJobConcurrently(t *testing.T, name string) {
	t.Helper()
	var workers errgroup.Group
	for range 4 {
		workers.Go(func() error { return f.server.RunJob(name) })
	}
	require.NoError(t, workers.Wait())
}

func runJobsUntilTestEnds(t *testing.T, server *apptest.Server) {
	ctx, cancel := context.WithCancel(t.Context())
	var runner errgroup.Group
	runner.Go(func() error { return server.App.RunJobs(ctx) })
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, runner.Wait())
	})
}

func TestWorkFromRedisOutageIsDoneWhenEmptyRedisReturns(t *testing.T) {
	t.Parallel()
	redis, mailbox := miniredis.RunT(t), &apptest.Outbox[mailer.Message]{}
	f := startFleet(t, withMailbox(mailbox), withoutReminderDelay, func(cfg *config.Config, _ *app.Dependencies) {
		cfg.RedisURL = "redis://" + redis.Addr()
	})
	redis.SetError("ERR unavailable")
	runJobsUntilTestEnds(t, f.server)
	createTicket(f.driver, newTicketRequest())
	f.dispatch.AssignNewTrip(f.driver)

	redis.FlushAll()
	redis.SetError("")

	assert.Eventually(t, func() bool {
		return len(mailbox.Messages()) == 1 && len(f.listReminders()) == 1
	}, apptest.Timeout, 50*time.Millisecond)
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.server.RequestCode(f.server.NewPhone())
	f.server.Exec(`UPDATE sign_in_codes SET expires_at = now()`)
	f.server.Exec(`UPDATE rate_limits SET expires_at = now()`)

	require.NoError(t, f.server.RunJob("delete_expired_rows"))

	assert.Zero(t, f.server.CountRows("sign_in_codes"))
	assert.Zero(t, f.server.CountRows("rate_limits"))
	f.driver.Get("/drivers/me").Expect(http.StatusOK)
	f.dispatch.Get("/dispatch/me").Expect(http.StatusOK)
}

func TestCleanupErasesAnUnregisteredNumberOnceItsSessionHasEnded(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	abandoned, registering, registered := server.NewUnregistered(), server.NewUnregistered(), server.NewActiveDriver()
	abandoned.Post("/auth/logout", nil).Expect(http.StatusNoContent)
	registered.Post("/auth/logout", nil).Expect(http.StatusNoContent)

	require.NoError(t, server.RunJob("delete_expired_rows"))

	var phones []string
	require.NoError(t, server.DB.Table("identities").Pluck("phone", &phones).Error)
	assert.ElementsMatch(t, []string{registering.Phone, registered.Phone}, phones)
}
