package test

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
)

// FakeStatementText is in every section that a FakeNoteDrafter drafts.
const FakeStatementText = "The patient was seen."

// FakeNoteDrafter returns fixed sections, and can be set to fail, delay or block.
// The zero value is ready to use.
type FakeNoteDrafter struct {
	mutex      sync.Mutex
	isFailing  bool
	delay      time.Duration
	unblocked  chan struct{}
	draftCount int
}

// SetFailing makes later drafts fail or succeed.
func (d *FakeNoteDrafter) SetFailing(isFailing bool) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.isFailing = isFailing
}

// SetDelay makes each later draft take delay.
func (d *FakeNoteDrafter) SetDelay(delay time.Duration) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.delay = delay
}

// Block makes drafts wait until unblock is called.
func (d *FakeNoteDrafter) Block() (unblock func()) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	unblocked := make(chan struct{})
	d.unblocked = unblocked
	return sync.OnceFunc(func() { close(unblocked) })
}

// CountDrafts returns how many drafts have started.
func (d *FakeNoteDrafter) CountDrafts() int {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return d.draftCount
}

// Draft gives each section FakeStatementText, citing the first segment.
func (d *FakeNoteDrafter) Draft(
	ctx context.Context, transcript drafting.Transcript, noteType drafting.NoteType, _ drafting.Languages,
) ([]drafting.SectionStatement, error) {
	d.mutex.Lock()
	d.draftCount++
	isFailing, delay, unblocked := d.isFailing, d.delay, d.unblocked
	d.mutex.Unlock()

	if unblocked != nil {
		if err := receiveUnlessCancelled(ctx, unblocked); err != nil {
			return nil, err
		}
	}
	if err := receiveUnlessCancelled(ctx, time.After(delay)); err != nil {
		return nil, err
	}
	if isFailing {
		return nil, errors.New("FakeNoteDrafter is set to fail")
	}
	statement := domain.Statement{
		Text:       FakeStatementText,
		ReviewText: FakeStatementText,
		SegmentIDs: []string{transcript.ListSegments()[0].ID},
	}
	var statements []drafting.SectionStatement
	for _, section := range noteType.Sections {
		statements = append(statements, drafting.SectionStatement{SectionKey: section.Key, Statement: statement})
	}
	return statements, nil
}

// CheckEntailment accepts every statement.
func (d *FakeNoteDrafter) CheckEntailment(
	_ context.Context, _ drafting.Transcript, statements []drafting.SectionStatement,
) ([]bool, error) {
	return slices.Repeat([]bool{true}, len(statements)), nil
}

func receiveUnlessCancelled[T any](ctx context.Context, channel <-chan T) error {
	select {
	case <-channel:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
