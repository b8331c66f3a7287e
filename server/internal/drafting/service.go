package drafting

import (
	"context"
	"log/slog"
	"time"

	"windrow/server/internal/domain"
)

// Store holds the state of every job. Redis only wakes workers and waiting
// requests, so losing its contents loses no job.
type Store interface {
	ReadDraftSources(ctx context.Context, request domain.DraftRequest, spansAdmission bool) (domain.DraftSources, error)
	// GetRequestedNote fails with CodeDeleted when the note does not exist.
	GetRequestedNote(ctx context.Context, request domain.DraftRequest) (domain.Note, error)
	// CreateDraftJob does nothing when the request's key exists.
	CreateDraftJob(ctx context.Context, request domain.DraftRequest) error
	// FindDraftJob returns nil when key does not exist.
	FindDraftJob(ctx context.Context, key domain.DraftRequestKey) (*domain.DraftJob, error)
	// ListUnleasedDraftJobs returns up to maxCount unfinished jobs that no worker holds.
	ListUnleasedDraftJobs(ctx context.Context, maxCount int) ([]domain.DraftRequestKey, error)
	// ClaimDraftJob returns nil when the job is absent, finished or leased.
	ClaimDraftJob(ctx context.Context, key domain.DraftRequestKey, lease time.Duration) (*domain.DraftJob, error)
	RenewDraftLease(ctx context.Context, job domain.DraftJob, lease time.Duration) (isHeld bool, err error)
	// CommitDraft finishes job, and saves note unless that would undo an edit or a deletion.
	CommitDraft(ctx context.Context, job domain.DraftJob, note domain.Note) error
	// FinishDraftJob finishes job without a new note. failure may be nil.
	FinishDraftJob(ctx context.Context, job domain.DraftJob, failure *domain.Error) error
	DeleteDraftJob(ctx context.Context, job domain.DraftJob) error
}

// Queue carries jobs, and the notification that one has ended, between instances.
type Queue interface {
	// EnqueueJob is repeatable. It fails with CodeQueueUnavailable.
	EnqueueJob(ctx context.Context, key domain.DraftRequestKey) error
	// PublishJobEnd and SubscribeToJobEnd are best effort: a waiting request also polls the Store.
	PublishJobEnd(ctx context.Context, key domain.DraftRequestKey)
	SubscribeToJobEnd(ctx context.Context, key domain.DraftRequestKey) <-chan struct{}
}

// Timeouts bounds each wait of a Service.
type Timeouts struct {
	// Reply is how long a request waits before it gets CodeDraftPending.
	Reply time.Duration
	// Job is the limit on all model calls of one job together.
	Job time.Duration
	// Lease is how long after its worker dies a job can be claimed again.
	Lease time.Duration
	// PollInterval is how often a waiting request checks that its job is still queued or leased.
	PollInterval time.Duration
	// RecoveryInterval is how often an instance makes the same check for all jobs.
	RecoveryInterval time.Duration
}

// DefaultTimeouts replies shortly before the app's own timeout of 60 s.
var DefaultTimeouts = Timeouts{
	Reply:            57 * time.Second,
	Job:              30 * time.Minute,
	Lease:            6 * time.Second,
	PollInterval:     time.Second,
	RecoveryInterval: 2 * time.Second,
}

// Service accepts draft requests and runs their jobs. It holds no state, so a
// request and its job may be on different instances.
type Service struct {
	store    Store
	queue    Queue
	drafter  NoteDrafter
	timeouts Timeouts
	getNow   func() time.Time
	logger   *slog.Logger
}

// ServiceOptions holds the dependencies of a Service. All are required.
type ServiceOptions struct {
	Store    Store
	Queue    Queue
	Drafter  NoteDrafter
	Timeouts Timeouts
	GetNow   func() time.Time
	Logger   *slog.Logger
}

// NewService returns a Service.
func NewService(options ServiceOptions) *Service {
	return &Service{
		store:    options.Store,
		queue:    options.Queue,
		drafter:  options.Drafter,
		timeouts: options.Timeouts,
		getNow:   options.GetNow,
		logger:   options.Logger,
	}
}

func (s *Service) readSources(ctx context.Context, request domain.DraftRequest) (NoteType, domain.DraftSources, error) {
	noteType, isDefined := FindNoteType(request.NoteType)
	if !isDefined {
		return NoteType{}, domain.DraftSources{}, domain.Errorf(domain.CodeInvalidRequest, "type has no definition")
	}
	sources, err := s.store.ReadDraftSources(ctx, request, noteType.SpansAdmission)
	return noteType, sources, err
}
