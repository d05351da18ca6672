package duedate_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/internal/calendar"
	"holdfast/server/internal/duedate"
	"holdfast/server/internal/serials"
)

// sharedCases is the file that the app's tests also read.
type sharedCases struct {
	NextDueOn []struct {
		duedate.Schedule
		Name, ExpectedNextDueOn string
	}
	Status []struct {
		duedate.Facts
		Name, Today    string
		ReminderDays   int
		ExpectedStatus duedate.Status
	}
	CalendarDate []struct {
		Name, TimeZone, ExpectedDate string
		Instant                      time.Time
	}
	SerialKey []struct {
		Name          string
		First, Second struct{ Manufacturer, Model, Serial string }
		ExpectedEqual bool
	}
}

func loadSharedCases(t *testing.T) sharedCases {
	t.Helper()
	content, err := os.ReadFile("../../../testdata/due-date-and-status.json")
	require.NoError(t, err)
	var cases sharedCases
	require.NoError(t, json.Unmarshal(content, &cases))
	return cases
}

func TestComputeNextDueOnMatchesSharedCases(t *testing.T) {
	cases := loadSharedCases(t).NextDueOn
	require.NotEmpty(t, cases)
	for _, test := range cases {
		assert.Equal(t, test.ExpectedNextDueOn, duedate.ComputeNextDueOn(test.Schedule), test.Name)
	}
}

func TestGetStatusMatchesSharedCases(t *testing.T) {
	cases := loadSharedCases(t).Status
	require.NotEmpty(t, cases)
	for _, test := range cases {
		assert.Equal(t, test.ExpectedStatus, duedate.GetStatus(test.Facts, test.Today, test.ReminderDays), test.Name)
	}
}

func TestGetDateInZoneMatchesSharedCases(t *testing.T) {
	cases := loadSharedCases(t).CalendarDate
	require.NotEmpty(t, cases)
	for _, test := range cases {
		location, err := time.LoadLocation(test.TimeZone)
		require.NoError(t, err)
		assert.Equal(t, test.ExpectedDate, calendar.GetDateInZone(test.Instant, location), test.Name)
	}
}

func TestBuildKeyMatchesSharedCases(t *testing.T) {
	cases := loadSharedCases(t).SerialKey
	require.NotEmpty(t, cases)
	for _, test := range cases {
		firstKey := serials.BuildKey(test.First.Manufacturer, test.First.Model, test.First.Serial)
		secondKey := serials.BuildKey(test.Second.Manufacturer, test.Second.Model, test.Second.Serial)
		assert.Equal(t, test.ExpectedEqual, firstKey == secondKey, test.Name)
	}
}
