package httpapi_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/reminder"
	"amberline/server/internal/sms"
)

// sendOverdueReminders lets TRIP_REMINDER_DELAY pass, and runs the job.
func (f fleet) sendOverdueReminders() error {
	f.server.Exec(`UPDATE trip_assignments SET changed_at = changed_at - interval '60 seconds'`)
	return f.server.RunJob("send_reminders")
}

// listReminders returns the texts that the fleet's driver has received, without the sign-in codes.
func (f fleet) listReminders() []string {
	var texts []string
	for _, message := range f.server.SMS.Messages() {
		if message.To == f.driver.Phone && strings.HasPrefix(message.Text, "Amberline:") {
			texts = append(texts, message.Text)
		}
	}
	return texts
}

func (f fleet) postponeTrip(id api.ID) {
	current := f.dispatch.GetDispatchTrip(id)
	patch := api.TripPatch{Version: current.Version, ScheduledAt: new(current.ScheduledAt.Add(time.Hour))}
	f.dispatch.Patch(dispatchTripURL(id, ""), patch).Expect(http.StatusOK)
}

func TestReminderDescribesUndeliveredChange(t *testing.T) {
	t.Parallel()
	for expectedText, changeTrip := range map[string]func(f fleet, id api.ID){
		"new or changed trip":       fleet.postponeTrip,
		"is cancelled":              func(f fleet, id api.ID) { f.cancel(id) },
		"no longer assigned to you": func(f fleet, id api.ID) { f.reassign(id, f.server.NewActiveDriver()) },
	} {
		t.Run(expectedText, func(t *testing.T) {
			t.Parallel()
			f := startFleet(t)
			changeTrip(f, f.acceptTripIn(time.Hour))

			require.NoError(t, f.sendOverdueReminders())

			require.Len(t, f.listReminders(), 1)
			assert.Contains(t, f.listReminders()[0], expectedText)
		})
	}
}

func TestReminderStatesPickupInOperatorsTimeZone(t *testing.T) {
	t.Parallel()
	tokyo := time.FixedZone("JST", 9*3600)
	f := startFleet(t, withTimeZone(tokyo))
	assigned := f.dispatch.AssignNewTrip(f.driver)

	require.NoError(t, f.sendOverdueReminders())

	assert.Contains(t, f.listReminders()[0], assigned.ScheduledAt.In(tokyo).Format("15:04")+" JST")
}

func TestDispatchSeesThatReminderWasSent(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AssignNewTrip(f.driver).ID

	require.NoError(t, f.sendOverdueReminders())

	assert.NotNil(t, f.dispatch.GetDispatchTrip(id).ReminderSentAt)
	assert.Equal(t, 1, f.countAuditEntries(id, api.AuditEntryActionReminderSent))
}

func TestReminderWaitsForItsDelay(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.dispatch.AssignNewTrip(f.driver)

	require.NoError(t, f.server.RunJob("send_reminders"))

	assert.Empty(t, f.listReminders())
}

func TestDeliveredChangeGetsNoReminder(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.dispatch.AssignNewTrip(f.driver)
	f.deliverChanges()

	require.NoError(t, f.sendOverdueReminders())

	assert.Empty(t, f.listReminders())
}

func TestPickupOverTwelveHoursAwayGetsNoReminder(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.createTripIn(13*time.Hour, f.driver)
	f.createTripIn(-13*time.Hour, f.driver)

	require.NoError(t, f.sendOverdueReminders())

	assert.Empty(t, f.listReminders())
}

func TestPostponingANearPickupByDaysGetsAReminder(t *testing.T) {
	t.Parallel()
	for name, informDriver := range map[string]func(f fleet) error{
		"known from the app": func(f fleet) error { f.deliverChanges(); return nil },
		"known from an SMS":  fleet.sendOverdueReminders,
	} {
		t.Run(name, func(t *testing.T) {
			f := startFleet(t)
			assigned := f.dispatch.AssignNewTrip(f.driver)
			require.NoError(t, informDriver(f))
			reminderCount := len(f.listReminders())
			patch := api.TripPatch{Version: assigned.Version, ScheduledAt: new(assigned.ScheduledAt.AddDate(0, 0, 2))}
			f.dispatch.Patch(dispatchTripURL(assigned.ID, ""), patch).Expect(http.StatusOK)

			require.NoError(t, f.sendOverdueReminders())

			assert.Len(t, f.listReminders(), reminderCount+1)
		})
	}
}

func TestOneReminderCoversAllOfDriversChanges(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	for _, offset := range []time.Duration{time.Hour, 2 * time.Hour, 20 * time.Hour} {
		f.createTripIn(offset, f.driver)
	}

	require.NoError(t, f.sendOverdueReminders())
	require.NoError(t, f.sendOverdueReminders())

	require.Len(t, f.listReminders(), 1)
	assert.Contains(t, f.listReminders()[0], "3 of your trips")
}

func TestConcurrentWorkersSendOneReminder(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withoutReminderDelay)
	f.dispatch.AssignNewTrip(f.driver)

	f.runJobConcurrently(t, "send_reminders")

	assert.Len(t, f.listReminders(), 1)
}

func TestFailedReminderIsRetried(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.dispatch.AssignNewTrip(f.driver)
	f.server.SMS.SetError(errors.New("status 503"))
	require.Error(t, f.sendOverdueReminders())

	f.server.SMS.SetError(nil)
	f.server.Exec(`UPDATE reminder_leases SET expires_at = now()`)
	require.NoError(t, f.sendOverdueReminders())

	assert.Len(t, f.listReminders(), 1)
}

// callbackSender calls a function in place of sending.
type callbackSender func()

func (callback callbackSender) Send(context.Context, sms.Message) error {
	callback()
	return nil
}

func TestChangeDuringSendGetsItsOwnReminder(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AssignNewTrip(f.driver).ID
	reminders := reminder.Service{DB: f.server.DB, SMS: callbackSender(func() { f.cancel(id) }), TimeZone: time.UTC}
	require.NoError(t, reminders.SendDue(t.Context()))

	require.NoError(t, f.sendOverdueReminders())

	require.Len(t, f.listReminders(), 1)
	assert.Contains(t, f.listReminders()[0], "is cancelled")
}
