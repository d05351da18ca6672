// Package httpserver configures Fiber, and holds what every handler shares: body reading and error mapping.
package httpserver

import (
	"bytes"
	"log/slog"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/valyala/fasthttp"

	"holdfast/server/internal/config"
)

const (
	readTimeout  = time.Minute
	writeTimeout = 5 * time.Minute
	idleTimeout  = 2 * time.Minute
	// 20 MB at about 100 kbit/s.
	fileTransferTimeout = 30 * time.Minute
)

// New returns a Fiber app with its middleware and no routes.
func New(settings config.Config, logger *slog.Logger) *fiber.App {
	app := fiber.New(fiber.Config{
		DisableStartupMessage: true,
		// Without it, strings taken from a request change after the handler returns.
		Immutable:     true,
		CaseSensitive: true,
		StrictRouting: true,
		// Streaming turns BodyLimit off. ReadBody and ReadMultipartForm enforce the limits instead.
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		EnableTrustedProxyCheck:      true,
		TrustedProxies:               settings.TrustedProxies,
		ErrorHandler:                 newErrorHandler(logger),
	})
	app.Server().HeaderReceived = selectTimeouts

	app.Use(drainRequestBody, setResponseHeaders, recover.New(recover.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(c *fiber.Ctx, _ any) {
			logger.Error("handler panicked", "route", c.Route().Path, "stack", string(debug.Stack()))
		},
	}))
	if len(settings.CORSOrigins) > 0 {
		app.Use(cors.New(cors.Config{
			AllowOrigins:  strings.Join(settings.CORSOrigins, ","),
			AllowHeaders:  "Authorization,Content-Type",
			ExposeHeaders: fiber.HeaderRetryAfter,
			MaxAge:        int(time.Hour.Seconds()),
		}))
	}
	app.Use(refuseEncodedBody)
	return app
}

func selectTimeouts(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	for _, prefix := range []string{"/files", "/imports", "/exports"} {
		if bytes.HasPrefix(header.RequestURI(), []byte(prefix)) {
			return fasthttp.RequestConfig{ReadTimeout: fileTransferTimeout, WriteTimeout: fileTransferTimeout}
		}
	}
	return fasthttp.RequestConfig{}
}

func setResponseHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}
