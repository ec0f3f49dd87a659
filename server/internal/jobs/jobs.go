// Package jobs runs background work on asynq.
//
// A task has no payload: it only tells a worker to look for its job's work in PostgreSQL. So no request
// touches Redis, and a Redis that was stopped or emptied delays work but loses none.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	// runTimeout also bounds how long a worker that crashed keeps its job from running again.
	runTimeout        = 30 * time.Second
	shutdownTimeout   = 15 * time.Second
	taskCheckInterval = 250 * time.Millisecond
)

// Job is periodic work.
type Job struct {
	Name     string
	Interval time.Duration
	// Run does the work that is due, until its context is done. It must be safe to call concurrently from
	// several instances. After an error, the next run is the retry.
	Run func(ctx context.Context) error
}

// Run schedules and runs jobs until ctx is done, and then waits for those in progress. Every instance of the
// server calls it. An unreachable Redis is logged and retried, and is not an error.
func Run(ctx context.Context, redisURL string, logger *slog.Logger, jobs []Job) error {
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's message quotes the URL, which may hold a password.
		return errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database]")
	}

	scheduler := asynq.NewScheduler(redisOptions, &asynq.SchedulerOpts{Logger: asynqLogger{logger}, LogLevel: asynq.WarnLevel})
	handlers := asynq.NewServeMux()
	for _, job := range jobs {
		// Unique keeps tasks from piling up behind a slow run.
		_, err := scheduler.Register("@every "+job.Interval.String(), asynq.NewTask(job.Name, nil),
			asynq.Unique(runTimeout), asynq.MaxRetry(0))
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
		// The job gets ctx and not the task's context, which asynq does not cancel when shutdown begins.
		handlers.HandleFunc(job.Name, func(context.Context, *asynq.Task) error {
			runJob(ctx, logger, job)
			return nil
		})
	}

	worker := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency:       len(jobs),
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := worker.Start(handlers); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer worker.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

func runJob(ctx context.Context, logger *slog.Logger, job Job) {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	if err := job.Run(ctx); err != nil && !errors.Is(err, context.Canceled) {
		logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
	}
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug("asynq: " + fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info("asynq: " + fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn("asynq: " + fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error("asynq: " + fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.Error(args...) }
