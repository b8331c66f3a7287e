package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"windrow/server/internal/postgres"
)

// finishRestore runs the finish-restore command, which reads only DATABASE_URL.
func finishRestore(ctx context.Context, arguments []string, output io.Writer) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if len(arguments) > 0 || databaseURL == "" {
		return errors.New("usage: DATABASE_URL=URL server finish-restore")
	}
	pool, err := postgres.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	defer pool.Close()
	if err := postgres.FinishRestore(ctx, pool); err != nil {
		return err
	}
	fmt.Fprintln(output, "ended every session and invalidated every cursor; start the server now")
	return nil
}
