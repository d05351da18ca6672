package instant_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"holdfast/server/internal/instant"
)

func TestFormatWritesFixedWidthUTC(t *testing.T) {
	localTime := time.Date(2027, time.March, 1, 0, 30, 0, 0, time.FixedZone("CET", 3600))

	assert.Equal(t, "2027-02-28T23:30:00.000Z", instant.Format(localTime))
}
