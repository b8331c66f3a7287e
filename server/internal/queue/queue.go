// Package queue carries draft jobs between instances through Redis. It stores ids only.
package queue

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"windrow/server/internal/domain"
)

const (
	draftTaskType = "draft"
	redisTimeout  = 2 * time.Second
	// uniquenessPeriod limits how often a waiting request adds a task for the same job. A TaskID
	// cannot do this, because it stays taken after a crashed worker's task is archived.
	uniquenessPeriod = 5 * time.Second
)

// Queue is the asynq queue of one deployment.
type Queue struct {
	redisClient *redis.Client
	taskClient  *asynq.Client
	name        string
	logger      *slog.Logger
}

// New returns the queue of deploymentID. It does not connect to Redis.
func New(redisClient *redis.Client, deploymentID string, logger *slog.Logger) *Queue {
	return &Queue{
		redisClient: redisClient,
		taskClient:  asynq.NewClientFromRedisClient(redisClient),
		name:        BuildName(deploymentID),
		logger:      logger,
	}
}

// BuildName returns the text that is in every Redis key and channel of the deployment's queue.
func BuildName(deploymentID string) string {
	return "windrow:" + deploymentID + ":drafts"
}

// EnqueueJob adds a task for key, unless one was added within uniquenessPeriod and has not ended.
func (q *Queue) EnqueueJob(ctx context.Context, key domain.DraftRequestKey) error {
	payload, err := json.Marshal(key)
	if err != nil {
		return err
	}
	// The job is already stored, so it must run even if the phone disconnects now.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	_, err = q.taskClient.EnqueueContext(ctx, asynq.NewTask(draftTaskType, payload),
		asynq.Queue(q.name), asynq.MaxRetry(0), asynq.Unique(uniquenessPeriod))
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		return fmt.Errorf("%w: %w", domain.Errorf(domain.CodeQueueUnavailable, "the job queue cannot reach Redis"), err)
	}
	return nil
}
