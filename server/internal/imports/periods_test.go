package imports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
)

func TestIntervalIsReadInTheUnitOfItsCellOrHeader(t *testing.T) {
	for _, testCase := range []struct {
		header, cell   string
		expectedMonths int
	}{
		{"Interval", "6", 6},
		{"Interval (months)", "6", 6},
		{"Interval (weeks)", "26", 6},
		{"Frequency [in days]", "30", 1},
		{"Periodicità (anni)", "1", 12},
		{"Interval", "1 year", 12},
		{"Interval", "10 weeks", 2},
		{"Interval (weeks)", "3 months", 3},
		{"Frequency (per year)", "6 months", 6},
	} {
		t.Run(testCase.header+" "+testCase.cell, func(t *testing.T) {
			f := startFixture(t)

			f.importItems(joinLines(requiredHeaders+","+testCase.header, "1,K,Oval,2020,"+testCase.cell), nil)

			assert.Equal(t, testCase.expectedMonths, f.findItem("1").IntervalMonths)
		})
	}
}

func TestIntervalWithoutAClearUnitIsARowError(t *testing.T) {
	f := startFixture(t)

	for _, header := range []string{"Frequency (per year)", "Interval (hours)", "Checks per year"} {
		preview := f.previewItems(joinLines(requiredHeaders+","+header, "1,K,Oval,2020,24"), object{"columnMapping": object{"intervalMonths": 4}})

		assert.Equal(t, map[int]api.ImportErrorCode{2: "invalidNumber"}, getErrorCodesByLine(preview), header)
	}
}

func TestServiceLifeInMonthsGivesTheExpiry(t *testing.T) {
	f := startFixture(t)

	f.importItems(joinLines(requiredHeaders+",Service life (months)", "1,K,Oval,03/2020,42"), nil)

	assert.Equal(t, new("2023-09-01"), f.findItem("1").ExpiresOn)
}
