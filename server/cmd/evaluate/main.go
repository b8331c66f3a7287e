// Command evaluate measures the verifier and the configured language model on a
// dataset directory, and prints one JSON report.
package main

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"os"
	"os/signal"
	"slices"
	"strings"
)

// A subcommand parses its own flags from arguments and returns the report to print.
type subcommand func(ctx context.Context, arguments []string) (report any, err error)

var subcommands = map[string]subcommand{
	"drafts":     evaluateDrafts,
	"reviews":    evaluateReviews,
	"statements": evaluateStatements,
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	err := runSubcommand(ctx, os.Args[1:], os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "evaluate:", err)
		os.Exit(1)
	}
}

func runSubcommand(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) == 0 || subcommands[arguments[0]] == nil {
		return fmt.Errorf("usage: evaluate %s -data DIR", strings.Join(slices.Sorted(maps.Keys(subcommands)), "|"))
	}
	report, err := subcommands[arguments[0]](ctx, arguments[1:])
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(output)
	encoder.SetIndent("", "  ")
	return encoder.Encode(report)
}
