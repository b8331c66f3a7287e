package queue

import (
	"context"

	"windrow/server/internal/domain"
)

// PublishJobEnd wakes the requests that wait for key, on every instance.
func (q *Queue) PublishJobEnd(ctx context.Context, key domain.DraftRequestKey) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	if err := q.redisClient.Publish(ctx, q.getChannelName(key), "").Err(); err != nil {
		q.logger.WarnContext(ctx, "publish of job end failed", "error", err)
	}
}

// SubscribeToJobEnd returns a channel that receives once, at the next PublishJobEnd
// of key. It receives nothing if Redis is down. The subscription ends with ctx.
func (q *Queue) SubscribeToJobEnd(ctx context.Context, key domain.DraftRequestKey) <-chan struct{} {
	subscribeCtx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	subscription := q.redisClient.Subscribe(subscribeCtx, q.getChannelName(key))
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	jobEnded := make(chan struct{}, 1)
	// The first reply confirms the subscription.
	if _, err := subscription.Receive(subscribeCtx); err != nil {
		return jobEnded
	}
	go func() {
		if _, err := subscription.ReceiveMessage(ctx); err == nil {
			jobEnded <- struct{}{}
		}
	}()
	return jobEnded
}

func (q *Queue) getChannelName(key domain.DraftRequestKey) string {
	return q.name + ":" + key.UserID + ":" + key.RequestID
}
