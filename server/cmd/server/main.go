// Command server is Windrow's production server. With no argument it migrates the
// database, then serves HTTP and drafting jobs until SIGINT or SIGTERM.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"windrow/server/internal/config"
	"windrow/server/internal/llm"
	"windrow/server/internal/mailer"
	"windrow/server/internal/speechmodel"
	"windrow/server/internal/wiring"
)

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(args []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	switch {
	case len(args) == 0:
		return runServer(ctx)
	case args[0] == "import-speech-model":
		return importSpeechModel(ctx, args[1:], os.Stdout)
	case args[0] == "finish-restore":
		return finishRestore(ctx, args[1:], os.Stdout)
	default:
		return fmt.Errorf("unknown command %q\nusage: server [import-speech-model | finish-restore]", args[0])
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return fmt.Errorf("invalid configuration:\n%w", err)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	wiring.SetProcessLogger(logger)

	options := wiring.NewOptions(logger)
	options.DatabaseURL = settings.DatabaseURL
	options.RedisURL = settings.RedisURL
	options.JWTSecret = settings.JWTSecret
	options.AllowedEmailDomains = settings.AllowedEmailDomains
	options.TrustedProxies = settings.TrustedProxies
	options.Mailer = mailer.NewSMTPMailer(settings.SMTP)
	options.Drafter = llm.NewDrafter(llm.Config(settings.LLM))
	if options.SpeechModels, err = speechmodel.OpenCatalog(ctx, settings.SpeechModelStore); err != nil {
		return fmt.Errorf("open SPEECH_MODEL_STORE: %w", err)
	}

	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.HTTPPort))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	defer listener.Close()
	server, err := wiring.NewServer(ctx, options)
	if err != nil {
		return err
	}
	return server.Serve(ctx, listener)
}
