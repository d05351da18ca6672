// Package jobs runs periodic work on gocron.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-co-op/gocron/v2"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
)

// stopTimeout lets a job finish the SMTP exchange that it has begun.
const stopTimeout = 30 * time.Second

// Job is work that runs at start and then at every Interval. It decides from stored state whether anything is due,
// so a restart neither skips nor repeats work.
type Job struct {
	Name     string
	Interval time.Duration
	// Run gets a context that is cancelled at shutdown.
	Run func(ctx context.Context) error
}

// Start schedules jobs and returns the function that stops them. Runs of one job never overlap, and a failure or
// panic is logged.
func Start(clock clockwork.Clock, logger *slog.Logger, jobs []Job) (stop func() error, err error) {
	scheduler, err := gocron.NewScheduler(
		gocron.WithClock(clock), gocron.WithLocation(time.UTC), gocron.WithStopTimeout(stopTimeout))
	if err != nil {
		return nil, err
	}
	listeners := gocron.WithEventListeners(
		gocron.AfterJobRunsWithError(func(_ uuid.UUID, name string, err error) {
			logger.Error("job failed", "job", name, "error", err)
		}),
		gocron.AfterJobRunsWithPanic(func(_ uuid.UUID, name string, recovered any) {
			logger.Error("job panicked", "job", name, "panic", recovered)
		}),
	)
	for _, job := range jobs {
		_, err := scheduler.NewJob(gocron.DurationJob(job.Interval), gocron.NewTask(job.Run), gocron.WithName(job.Name),
			gocron.WithSingletonMode(gocron.LimitModeReschedule), gocron.WithStartAt(gocron.WithStartImmediately()), listeners)
		if err != nil {
			return nil, errors.Join(fmt.Errorf("schedule job %s: %w", job.Name, err), scheduler.Shutdown())
		}
	}
	scheduler.Start()
	return scheduler.Shutdown, nil
}
