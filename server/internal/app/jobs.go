package app

import (
	"context"
	"time"

	"amberline/server/internal/jobs"
	"amberline/server/internal/reminder"
	"amberline/server/internal/ticket"
	"amberline/server/internal/trip"
)

// RunJobs runs the background jobs until ctx ends.
func (a *App) RunJobs(ctx context.Context) error {
	return jobs.Run(ctx, a.config.RedisURL, a.dependencies.Logger, a.ListJobs())
}

// ListJobs returns the jobs whose external service is configured.
func (a *App) ListJobs() []jobs.Job {
	reminders := &reminder.Service{
		DB: a.DB, SMS: a.dependencies.SMS, Delay: a.config.TripReminderDelay, TimeZone: a.config.TimeZone,
	}
	deleteExpiredRows := func(ctx context.Context) error { return jobs.DeleteExpiredRows(ctx, a.DB) }
	enabledJobs := []jobs.Job{
		{Name: "send_reminders", Interval: 2 * time.Second, Run: reminders.SendDue},
		{Name: "delete_expired_rows", Interval: time.Minute, Run: deleteExpiredRows},
	}

	if a.dependencies.Mailer != nil {
		emailer := &ticket.Emailer{
			DB: a.DB, Mailer: a.dependencies.Mailer, SupportEmail: a.config.SupportEmail, TimeZone: a.config.TimeZone,
		}
		enabledJobs = append(enabledJobs, jobs.Job{Name: "email_tickets", Interval: 2 * time.Second, Run: emailer.SendDue})
	}
	if a.dependencies.ObjectStore != nil {
		tickets := ticket.NewService(a.DB, a.dependencies.ObjectStore)
		enabledJobs = append(enabledJobs, jobs.Job{Name: "delete_photos", Interval: 5 * time.Second, Run: tickets.DeleteOrphanedPhotos})
	}
	if a.dependencies.Router != nil {
		trips := trip.NewService(a.DB, a.dependencies.Router, a.dependencies.Logger)
		enabledJobs = append(enabledJobs, jobs.Job{Name: "plan_routes", Interval: 2 * time.Second, Run: trips.PlanRequestedRoutes})
	}
	return enabledJobs
}
