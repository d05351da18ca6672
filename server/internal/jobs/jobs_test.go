package jobs_test

import (
	"context"
	"log/slog"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/internal/apitest"
	"holdfast/server/internal/jobs"
)

func startJob(t *testing.T, clock clockwork.Clock, run func(context.Context) error) (log *apitest.LogBuffer, stop func() error) {
	log = &apitest.LogBuffer{}
	stop, err := jobs.Start(clock, slog.New(slog.NewTextHandler(log, nil)), []jobs.Job{{Name: "test", Interval: time.Hour, Run: run}})
	require.NoError(t, err)
	return log, stop
}

func TestJobRunsAtStartAndAgainAfterItsInterval(t *testing.T) {
	clock := clockwork.NewFakeClock()
	var runCount atomic.Int32
	_, stop := startJob(t, clock, func(context.Context) error {
		runCount.Add(1)
		return nil
	})

	require.Eventually(t, func() bool { return runCount.Load() == 1 }, time.Minute, time.Millisecond)
	require.Eventually(t, func() bool {
		clock.Advance(time.Hour)
		return runCount.Load() > 1
	}, time.Minute, time.Millisecond)
	require.NoError(t, stop())
}

func TestJobErrorOrPanicIsLogged(t *testing.T) {
	for expectedLog, run := range map[string]func(context.Context) error{
		"job failed":   func(context.Context) error { return assert.AnError },
		"job panicked": func(context.Context) error { panic("test") },
	} {
		log, stop := startJob(t, clockwork.NewFakeClock(), run)

		assert.Eventually(t, func() bool { return strings.Contains(log.String(), expectedLog) }, time.Minute, time.Millisecond)
		require.NoError(t, stop())
	}
}

func TestStopCancelsARunningJobAndWaitsForIt(t *testing.T) {
	started := make(chan struct{})
	var isFinished atomic.Bool
	_, stop := startJob(t, clockwork.NewFakeClock(), func(ctx context.Context) error {
		close(started)
		<-ctx.Done()
		isFinished.Store(true)
		return nil
	})
	<-started

	require.NoError(t, stop())

	assert.True(t, isFinished.Load())
}
