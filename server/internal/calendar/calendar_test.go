package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/internal/calendar"
)

func TestGetStartOfDayIsTransitionWhenMidnightIsSkipped(t *testing.T) {
	location, err := time.LoadLocation("America/Santiago")
	require.NoError(t, err)

	assert.Equal(t, "2024-09-08T01:00:00-03:00", calendar.GetStartOfDay("2024-09-08", location).Format(time.RFC3339))
}
