package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
)

// DefaultPollInterval bounds the delay of an event between instances while Redis is down.
const DefaultPollInterval = 10 * time.Second

const (
	outboxCapacity   = 4096
	publishTimeout   = 2 * time.Second
	reconcileTimeout = 10 * time.Second
)

// event is a Redis message. It holds ids and numbers only.
type event struct {
	UserID           string `json:"userId"`
	Revision         int64  `json:"revision,omitempty"`
	RevokedSessionID string `json:"revokedSessionId,omitempty"`
	IsAccountDeleted bool   `json:"isAccountDeleted,omitempty"`
}

// MarshalBinary is how go-redis encodes a message.
func (e event) MarshalBinary() ([]byte, error) {
	return json.Marshal(e)
}

// Bus publishes events to the local Hub directly, and to other instances through Redis.
// Publishing never waits for Redis.
type Bus struct {
	hub         *Hub
	redisClient *redis.Client
	channelName string
	outbox      chan event
	logger      *slog.Logger
}

// NewBus returns a Bus on the Redis channel of deploymentID.
func NewBus(hub *Hub, redisClient *redis.Client, deploymentID string, logger *slog.Logger) *Bus {
	return &Bus{
		hub:         hub,
		redisClient: redisClient,
		channelName: "windrow:" + deploymentID + ":events",
		outbox:      make(chan event, outboxCapacity),
		logger:      logger,
	}
}

// PublishRevision notifies the user's sockets.
func (b *Bus) PublishRevision(userID string, revision int64) {
	b.publishEvent(event{UserID: userID, Revision: revision})
}

// PublishRevocation closes the sockets of one of the user's sessions.
func (b *Bus) PublishRevocation(userID, sessionID string) {
	b.publishEvent(event{UserID: userID, RevokedSessionID: sessionID})
}

// PublishAccountDeletion closes all of the user's sockets.
func (b *Bus) PublishAccountDeletion(userID string) {
	b.publishEvent(event{UserID: userID, IsAccountDeleted: true})
}

func (b *Bus) publishEvent(e event) {
	b.hub.deliverEvent(e)
	select {
	case b.outbox <- e:
	default: // The other instances' polls recover a dropped event.
	}
}

// Run exchanges events with the other instances until ctx is cancelled.
func (b *Bus) Run(ctx context.Context, pollInterval time.Duration) {
	var loops sync.WaitGroup
	loops.Go(func() { b.sendEvents(ctx) })
	loops.Go(func() { b.receiveEvents(ctx) })
	loops.Go(func() { b.pollStore(ctx, pollInterval) })
	loops.Wait()
}

func (b *Bus) sendEvents(ctx context.Context) {
	wasFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case e := <-b.outbox:
			publishCtx, cancel := context.WithTimeout(ctx, publishTimeout)
			err := b.redisClient.Publish(publishCtx, b.channelName, e).Err()
			cancel()
			if err != nil && !wasFailing && ctx.Err() == nil {
				b.logger.Warn("publishing to Redis failed; other instances fall back to polling", "error", err)
			}
			wasFailing = err != nil
		}
	}
}

func (b *Bus) receiveEvents(ctx context.Context) {
	// go-redis reconnects and subscribes again by itself.
	pubSub := b.redisClient.Subscribe(ctx, b.channelName)
	context.AfterFunc(ctx, func() { _ = pubSub.Close() })

	for received := range pubSub.ChannelWithSubscriptions() {
		switch message := received.(type) {
		case *redis.Subscription:
			// Redis does not keep the messages published while this instance was disconnected.
			b.reconcileHub(ctx, (*Subscription).sendAlways)
		case *redis.Message:
			var e event
			if err := json.Unmarshal([]byte(message.Payload), &e); err != nil {
				b.logger.Warn("decoding a Redis message failed", "error", err)
				continue
			}
			b.hub.deliverEvent(e)
		}
	}
}

// pollStore also closes the sockets of sessions that expire, for which no event is published.
func (b *Bus) pollStore(ctx context.Context, interval time.Duration) {
	ticks := time.Tick(interval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			b.reconcileHub(ctx, (*Subscription).sendIfNewer)
		}
	}
}

func (b *Bus) reconcileHub(ctx context.Context, send func(*Subscription, int64)) {
	reconcileCtx, cancel := context.WithTimeout(ctx, reconcileTimeout)
	defer cancel()
	if err := b.hub.reconcile(reconcileCtx, b.hub.listSubscriptions(), send); err != nil && ctx.Err() == nil {
		b.logger.Warn("reconciling sockets with PostgreSQL failed", "error", err)
	}
}
