package events

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const storedRevision = 7

type fakeSessionStore struct {
	revisions map[string]int64
	err       error
}

func (s fakeSessionStore) GetSessionRevisions(context.Context, []string, time.Time) (map[string]int64, error) {
	return s.revisions, s.err
}

// subscribeUser returns a subscription of user-1 whose first revision has been read.
func subscribeUser(t *testing.T) (*Hub, *Subscription) {
	t.Helper()
	hub := NewHub(fakeSessionStore{revisions: map[string]int64{"session-1": storedRevision}}, time.Now)
	subscription, err := hub.Subscribe(t.Context(), "user-1", "session-1")
	require.NoError(t, err)
	require.EqualValues(t, storedRevision, <-subscription.Revisions())
	return hub, subscription
}

func TestSlowSubscriberGetsOnlyTheLatestRevision(t *testing.T) {
	hub, subscription := subscribeUser(t)

	for _, revision := range []int64{8, 10, 9} {
		hub.deliverEvent(event{UserID: "user-1", Revision: revision})
	}

	assert.EqualValues(t, 10, <-subscription.Revisions())
	assert.Empty(t, subscription.Revisions())
}

func TestRevisionThatWasAlreadySentIsDropped(t *testing.T) {
	hub, subscription := subscribeUser(t)

	hub.deliverEvent(event{UserID: "user-1", Revision: storedRevision})

	assert.Empty(t, subscription.Revisions())
}

func TestAnotherUsersRevisionIsNotDelivered(t *testing.T) {
	hub, subscription := subscribeUser(t)

	hub.deliverEvent(event{UserID: "user-2", Revision: 8})

	assert.Empty(t, subscription.Revisions())
}

func TestSessionRevokedDuringTheHandshakeEndsItsSubscription(t *testing.T) {
	hub := NewHub(fakeSessionStore{}, time.Now)

	subscription, err := hub.Subscribe(t.Context(), "user-1", "session-1")

	require.NoError(t, err)
	assert.ErrorIs(t, subscription.Err(), ErrSessionEnded)
}

func TestStoreOutageEndsNoSubscription(t *testing.T) {
	hub, subscription := subscribeUser(t)
	hub.store = fakeSessionStore{err: errors.New("connection refused")}

	require.Error(t, hub.reconcile(t.Context(), hub.listSubscriptions(), (*Subscription).sendIfNewer))

	assert.NoError(t, subscription.Err())
}

func TestUnsubscribeLeavesNoEntry(t *testing.T) {
	hub, subscription := subscribeUser(t)

	hub.Unsubscribe(subscription)

	assert.Empty(t, hub.subscriptionsByUserID)
}

func TestFailedSubscribeLeavesNoEntry(t *testing.T) {
	hub := NewHub(fakeSessionStore{err: errors.New("connection refused")}, time.Now)

	_, err := hub.Subscribe(t.Context(), "user-1", "session-1")

	require.Error(t, err)
	assert.Empty(t, hub.subscriptionsByUserID)
}
