// Command holdfast runs the Holdfast server. docs/server.md describes its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"holdfast/server/internal/app"
	"holdfast/server/internal/config"
	"holdfast/server/internal/jobs"
)

const usage = `usage:
  holdfast serve
  holdfast backup <parent directory>
  holdfast restore <backup directory>
  holdfast check-rule-set <file>`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGTERM, os.Interrupt)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "holdfast:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string, output io.Writer) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return runServe(ctx, environment)
	case len(args) == 2 && args[0] == "backup":
		return runBackup(ctx, args[1], environment, output)
	case len(args) == 2 && args[0] == "restore":
		return runRestore(ctx, args[1], environment, output)
	case len(args) == 2 && args[0] == "check-rule-set":
		return runCheckRuleSet(args[1], output)
	default:
		return errors.New(usage)
	}
}

func runServe(ctx context.Context, environment map[string]string) (err error) {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	clock := clockwork.NewRealClock()
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	server, err := app.New(ctx, settings, clock, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.DB.Close()) }()

	listener, err := net.Listen("tcp", settings.Addr)
	if err != nil {
		return err
	}
	stopJobs, err := jobs.Start(clock, logger, server.Jobs)
	if err != nil {
		return errors.Join(err, listener.Close())
	}
	logger.Info("listening", "addr", listener.Addr().String())
	return errors.Join(server.Serve(ctx, listener), stopJobs())
}
