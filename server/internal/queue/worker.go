package queue

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"windrow/server/internal/domain"
)

const (
	// WorkerCount is how many jobs an instance runs at once. It does not follow the CPU
	// count, because a job mostly waits for the model.
	WorkerCount = 16
	// taskCheckInterval is asynq's polling period. Its default of 1 s would be added to every draft.
	taskCheckInterval = 20 * time.Millisecond
)

// RunWorker calls runJob for each task until ctx ends, which also interrupts the running jobs.
func (q *Queue) RunWorker(ctx context.Context, runJob func(context.Context, domain.DraftRequestKey) error) {
	server := asynq.NewServerFromRedisClient(q.redisClient, asynq.Config{
		Concurrency:       WorkerCount,
		Queues:            map[string]int{q.name: 1},
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{q.logger},
		LogLevel:          asynq.WarnLevel,
	})
	// The task's own context is unused: asynq cancels it when Redis is down, which a running job survives.
	handleTask := func(_ context.Context, task *asynq.Task) error {
		var key domain.DraftRequestKey
		if err := json.Unmarshal(task.Payload(), &key); err != nil {
			return err
		}
		// The error is not returned, because asynq would keep its text in Redis.
		if err := runJob(ctx, key); err != nil {
			q.logger.Warn("draft job interrupted", "userId", key.UserID, "draftRequestId", key.RequestID, "error", err)
		}
		return nil
	}
	if err := server.Start(asynq.HandlerFunc(handleTask)); err != nil {
		q.logger.Error("draft worker did not start", "error", err)
		return
	}
	<-ctx.Done()
	server.Shutdown()
}

// asynqLogger writes asynq's messages to the structured log.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l asynqLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
