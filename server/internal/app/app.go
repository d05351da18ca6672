// Package app wires the services together and runs them.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"

	"holdfast/server/api"
	"holdfast/server/internal/account"
	"holdfast/server/internal/auth"
	"holdfast/server/internal/backup"
	"holdfast/server/internal/companies"
	"holdfast/server/internal/config"
	"holdfast/server/internal/database"
	"holdfast/server/internal/digest"
	"holdfast/server/internal/export"
	"holdfast/server/internal/files"
	"holdfast/server/internal/history"
	"holdfast/server/internal/httpserver"
	"holdfast/server/internal/imports"
	"holdfast/server/internal/jobs"
	"holdfast/server/internal/mail"
	"holdfast/server/internal/rulesets"
	"holdfast/server/internal/syncapi"
)

const (
	jobInterval     = 10 * time.Minute
	smtpTimeout     = 10 * time.Second
	shutdownTimeout = 25 * time.Second
)

// App is the whole server.
type App struct {
	DB   *database.DB
	HTTP *fiber.App
	Jobs []jobs.Job
}

// New opens the data directory and registers the routes. The caller closes DB.
func New(ctx context.Context, settings config.Config, clock clockwork.Clock, logger *slog.Logger) (*App, error) {
	sender, err := mail.NewSender(settings.SMTP, smtpTimeout)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, settings.DataDir)
	if err != nil {
		return nil, err
	}
	fileService, err := files.NewService(db, clock, settings.DataDir, settings.CompanyFileQuotaMB)
	if err != nil {
		return nil, errors.Join(err, db.Close())
	}
	importService, err := imports.NewService(db, clock, settings.DataDir)
	if err != nil {
		return nil, errors.Join(err, db.Close())
	}
	if err := rulesets.PublishAtStart(ctx, db, settings.RuleSets.Dir, logger); err != nil {
		return nil, errors.Join(err, db.Close())
	}
	authService := auth.NewService(db, clock, sender, logger, settings.JWTSecret)

	router := httpserver.New(settings, logger)
	router.Get("/health", func(c *fiber.Ctx) error { return c.JSON(api.Health{Status: "ok"}) })
	authService.RegisterPublicRoutes(router, settings.AuthRequestsPerMinute)

	// Every route below requires a session.
	router.Use(authService.NewMiddleware())
	authService.RegisterRoutes(router)
	account.NewService(db, clock).RegisterRoutes(router)
	companies.NewService(db, clock, sender, logger).RegisterRoutes(router)
	fileService.RegisterRoutes(router)
	importService.RegisterRoutes(router)
	export.RegisterRoutes(router, db, clock, logger, settings.DataDir)
	syncapi.RegisterRoutes(router, db, clock, logger)
	history.RegisterRoutes(router, db)

	scheduledJobs := []jobs.Job{
		{Name: "cleanup", Interval: jobInterval, Run: authService.DeleteExpired},
		{Name: "import-cleanup", Interval: jobInterval, Run: importService.DeleteExpired},
		{Name: "digest", Interval: jobInterval, Run: digest.NewService(db, clock, sender).SendDue},
	}
	if settings.Backup.Dir != "" {
		scheduledJobs = append(scheduledJobs, jobs.Job{Name: "backup", Interval: jobInterval, Run: func(ctx context.Context) error {
			return backup.CreateIfDue(ctx, settings.DataDir, settings.Backup, clock.Now())
		}})
	}
	if settings.RuleSets.Dir != "" {
		scheduledJobs = append(scheduledJobs, jobs.Job{Name: "ruleSets", Interval: settings.RuleSets.PollInterval, Run: func(ctx context.Context) error {
			return rulesets.PublishDirectory(ctx, db, settings.RuleSets.Dir, logger)
		}})
	}
	return &App{DB: db, HTTP: router, Jobs: scheduledJobs}, nil
}

// Serve answers requests on listener until ctx is cancelled, then waits for those in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- a.HTTP.Listener(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		return a.HTTP.ShutdownWithTimeout(shutdownTimeout)
	}
}
