// Package events tells a user's sockets, on every instance, that the user's revision
// rose or that a session ended. Redis carries the events between instances, and a poll
// of PostgreSQL recovers any that it loses.
package events

import (
	"context"
	"slices"
	"sync"
	"time"
)

// SessionStore is the source of truth against which subscriptions are reconciled.
type SessionStore interface {
	// GetSessionRevisions maps each of sessionIDs that is still valid to its user's revision.
	GetSessionRevisions(ctx context.Context, sessionIDs []string, now time.Time) (map[string]int64, error)
}

// Hub holds this instance's subscriptions.
type Hub struct {
	store  SessionStore
	getNow func() time.Time
	// ctx is the parent of every subscription's context.
	ctx    context.Context
	cancel context.CancelCauseFunc
	open   sync.WaitGroup

	mutex                 sync.Mutex
	subscriptionsByUserID map[string][]*Subscription
}

// NewHub returns a Hub with no subscriptions.
func NewHub(store SessionStore, getNow func() time.Time) *Hub {
	ctx, cancel := context.WithCancelCause(context.Background())
	return &Hub{
		store:                 store,
		getNow:                getNow,
		ctx:                   ctx,
		cancel:                cancel,
		subscriptionsByUserID: map[string][]*Subscription{},
	}
}

// Subscribe returns a subscription whose first revision is the user's current one.
// The caller passes it to Unsubscribe.
func (h *Hub) Subscribe(ctx context.Context, userID, sessionID string) (*Subscription, error) {
	subscription := &Subscription{userID: userID, sessionID: sessionID, revisions: make(chan int64, 1)}
	subscription.ctx, subscription.cancel = context.WithCancelCause(h.ctx)

	h.open.Add(1)
	h.mutex.Lock()
	h.subscriptionsByUserID[userID] = append(h.subscriptionsByUserID[userID], subscription)
	h.mutex.Unlock()

	// The store is read after the registration, so no write or revocation falls between the two.
	if err := h.reconcile(ctx, []*Subscription{subscription}, (*Subscription).sendAlways); err != nil {
		h.Unsubscribe(subscription)
		return nil, err
	}
	return subscription, nil
}

// Unsubscribe releases subscription.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	defer h.open.Done()
	subscription.cancel(nil)

	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := subscription.userID
	h.subscriptionsByUserID[userID] = slices.DeleteFunc(h.subscriptionsByUserID[userID],
		func(other *Subscription) bool { return other == subscription })
	if len(h.subscriptionsByUserID[userID]) == 0 {
		delete(h.subscriptionsByUserID, userID)
	}
}

// Close ends every subscription with ErrShuttingDown, and waits until each is released.
func (h *Hub) Close() {
	h.cancel(ErrShuttingDown)
	h.open.Wait()
}

func (h *Hub) deliverEvent(e event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range h.subscriptionsByUserID[e.UserID] {
		if e.IsAccountDeleted || e.RevokedSessionID == subscription.sessionID {
			subscription.cancel(ErrSessionEnded)
		} else {
			subscription.sendIfNewer(e.Revision)
		}
	}
}

func (h *Hub) listSubscriptions() []*Subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var subscriptions []*Subscription
	for _, userSubscriptions := range h.subscriptionsByUserID {
		subscriptions = append(subscriptions, userSubscriptions...)
	}
	return subscriptions
}

// reconcile ends those of subscriptions whose session is no longer valid, and calls send
// for the others with their stored revision. It makes one query for all of them.
func (h *Hub) reconcile(ctx context.Context, subscriptions []*Subscription, send func(*Subscription, int64)) error {
	if len(subscriptions) == 0 {
		return nil
	}
	sessionIDs := make([]string, len(subscriptions))
	for i, subscription := range subscriptions {
		sessionIDs[i] = subscription.sessionID
	}
	revisions, err := h.store.GetSessionRevisions(ctx, sessionIDs, h.getNow())
	if err != nil {
		return err
	}
	for _, subscription := range subscriptions {
		if revision, isValid := revisions[subscription.sessionID]; isValid {
			send(subscription, revision)
		} else {
			subscription.cancel(ErrSessionEnded)
		}
	}
	return nil
}
