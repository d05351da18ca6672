package imports

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseDateReadsUnambiguousSpellings(t *testing.T) {
	for expectedDate, texts := range map[string][]string{
		"2021-04-15": {
			"2021-04-15", "2021/4/15", "20210415", "15/04/2021", "15.04.2021", "15. 04. 2021", "15-04-21", "4/15/21", "15-Apr-21",
			"15 aprile 2021", "April 15th, 2021", "2021-04-15T23:30:00+02:00", "4/15/2021 12:00:00 AM", "44301", "44301.75",
		},
		"2021-04-01": {"04/2021", "04/21", "4.2021", "2021-04", "Apr-21", "avril 2021"},
		"2013-01-01": {"2013"},
		"1998-05-05": {"05/05/98"},
		"":           {"31/02/2023", "13/13/2021", "13/2021", "Pass", "21", "123456", "15/04/202", "0000", "10.202", "1/2/3/4"},
	} {
		for _, text := range texts {
			readings := parseDate(text, false)
			assert.False(t, readings.isAmbiguous(), text)
			assert.Equal(t, expectedDate, readings.selectDate(""), text)
		}
	}
}

func TestParseDateReturnsBothReadingsOfAnAmbiguousDate(t *testing.T) {
	assert.Equal(t, dateReadings{"2026-07-10", "2026-10-07"}, parseDate("10/07/26", false))
}

func FuzzParseDateReturnsOnlyExistingDatesThatItReadsBack(f *testing.F) {
	for _, text := range []string{
		"", "2021-04-15", "20210415", "10/07/26", "April 15th, 2021", "44301.75", "4/15/2021 12:00:00 AM", "31/02/2023",
		"1/1/99999999999999999999", "9223372036854775807/1/2021", "２０２１", "–1–2–", "\xff\xfe20", ":",
	} {
		f.Add(text, false)
	}
	f.Add("80000", true)

	f.Fuzz(func(t *testing.T, text string, uses1904Dates bool) {
		readings := parseDate(text, uses1904Dates)

		for _, reading := range []string{readings.dayFirstOn, readings.monthFirstOn} {
			if reading == "" {
				continue
			}
			_, err := time.Parse(time.DateOnly, reading)
			require.NoError(t, err)
			assert.Equal(t, dateReadings{reading, reading}, parseDate(reading, uses1904Dates))
		}
	})
}
