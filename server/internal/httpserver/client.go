package httpserver

import (
	"net/netip"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
)

// One subscriber usually holds a whole IPv6 /64.
const ipv6ClientPrefixLength = 64

// NewClientRateLimiter allows each client address requestsPerMinute requests, successful or not.
func NewClientRateLimiter(requestsPerMinute int) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: getClientKey,
		LimitReached: func(*fiber.Ctx) error {
			return apperror.New(apperror.RateLimited, api.ErrorCodeRateLimited,
				"this client exceeded %d requests per minute", requestsPerMinute)
		},
	})
}

func getClientKey(c *fiber.Ctx) string {
	address, err := netip.ParseAddr(getClientAddress(c))
	if err != nil {
		return c.IP()
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixLength).Masked().String()
}

// getClientAddress trusts only the X-Forwarded-For entry that the trusted proxy appended: the last one of the last
// header line. The client chooses the others.
func getClientAddress(c *fiber.Ctx) string {
	headerLines := c.Request().Header.PeekAll(fiber.HeaderXForwardedFor)
	if !c.IsProxyTrusted() || len(headerLines) == 0 {
		return c.IP()
	}
	addresses := strings.Split(string(headerLines[len(headerLines)-1]), ",")
	return strings.TrimSpace(addresses[len(addresses)-1])
}
