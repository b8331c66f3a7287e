package events

import (
	"context"
	"errors"
	"sync"
)

// The reasons for which a Subscription ends.
var (
	ErrSessionEnded = errors.New("session ended")
	ErrShuttingDown = errors.New("server is shutting down")
)

// Subscription follows one user's revision for one socket.
type Subscription struct {
	userID    string
	sessionID string
	ctx       context.Context
	cancel    context.CancelCauseFunc

	mutex           sync.Mutex
	highestRevision int64
	revisions       chan int64
}

// Revisions buffers only the latest revision, so a slow socket neither blocks a
// publisher nor builds a backlog.
func (s *Subscription) Revisions() <-chan int64 {
	return s.revisions
}

// Done is closed when the socket should close, for the reason that Err gives.
func (s *Subscription) Done() <-chan struct{} {
	return s.ctx.Done()
}

// Err returns ErrSessionEnded or ErrShuttingDown after Done is closed.
func (s *Subscription) Err() error {
	return context.Cause(s.ctx)
}

// sendIfNewer drops a revision that was already sent or that arrives out of order.
func (s *Subscription) sendIfNewer(revision int64) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if revision > s.highestRevision {
		s.replaceBufferedRevision(revision)
	}
}

func (s *Subscription) sendAlways(revision int64) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.replaceBufferedRevision(max(revision, s.highestRevision))
}

// replaceBufferedRevision requires s.mutex, under which the send cannot block.
func (s *Subscription) replaceBufferedRevision(revision int64) {
	s.highestRevision = revision
	select {
	case <-s.revisions:
	default:
	}
	s.revisions <- revision
}
