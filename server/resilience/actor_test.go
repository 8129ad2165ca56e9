package resilience

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"trocarta/server/internal/apitest"
)

const (
	actorCount = 6
	// permanentActorCount actors are Pro and never delete their account, so their whole history is checked.
	permanentActorCount = 4
	minSuccessCount     = 300
	faultCount          = 4
	// successesBetweenFaults shows that the cluster recovered from one fault before the next.
	successesBetweenFaults = 50
)

var seed = flag.Uint64("seed", 1, "seed of the actors' choices; their interleaving is not reproducible")

// action is one user's step. run returns nil when the server acknowledged a write.
type action struct {
	name   string
	weight int
	run    func(*actor, context.Context) error
}

var actions = []action{
	{"add card", 4, (*actor).addCard},
	{"change quantity", 4, (*actor).changeQuantity},
	{"regrade card", 1, (*actor).regradeCard},
	{"delete card", 2, (*actor).deleteCard},
	{"file card", 2, (*actor).fileCard},
	{"delete folder", 2, (*actor).deleteFolder},
	{"publish listing", 8, (*actor).publishListing},
	{"update listing", 3, (*actor).updateListing},
	{"close listing", 2, (*actor).closeListing},
	{"propose trade", 16, (*actor).proposeTrade},
	{"counter trade", 5, (*actor).counterTrade},
	{"accept trade", 14, (*actor).acceptTrade},
	{"cancel trade", 3, (*actor).cancelTrade},
	{"check in", 16, (*actor).checkIn},
	{"block user", 1, (*actor).blockUser},
	{"unblock user", 6, (*actor).unblockUser},
	{"delete account", 3, (*actor).deleteAccount},
}

// workload is concurrent users who act at random on a few cards, through both replicas.
type workload struct {
	*cluster
	ledger     *ledger
	safeZoneID uuid.UUID
	httpClient *http.Client
	// userIDs holds each actor's current user.
	userIDs    [actorCount]atomic.Pointer[uuid.UUID]
	retryCount atomic.Int64
}

// actor sends one request at a time. After deleting its account, it continues as a new user.
type actor struct {
	workload  *workload
	index     int
	user      *apitest.User
	random    *rand.Rand
	stepCount int
}

func newWorkload(t *testing.T) *workload {
	cluster := startCluster(t, apitest.StartServer(t))
	httpClient := &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: actorCount}}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &workload{cluster: cluster, ledger: newLedger(), safeZoneID: cluster.SaveSafeZone("Tienda Sol", apitest.ZonePosition), httpClient: httpClient}
}

// runActors keeps the actors going until injectFaults has returned and the ledger has enough successes
// of every kind, so a passing run is never vacuous. The actors then finish their steps.
func (w *workload) runActors(injectFaults func(ctx context.Context)) {
	ctx, cancel := context.WithTimeout(w.t.Context(), waitTimeout)
	defer cancel()
	group, ctx := errgroup.WithContext(ctx)
	var areFaultsOver atomic.Bool
	isDone := func() bool { return areFaultsOver.Load() && w.ledger.hasEnoughSuccesses() }

	for _, actor := range lo.Times(actorCount, w.newActor) {
		group.Go(func() error {
			for !isDone() {
				if err := actor.runStep(ctx); err != nil {
					return err
				}
			}
			return nil
		})
	}
	injectFaults(ctx)
	areFaultsOver.Store(true)
	err := group.Wait()
	w.t.Logf("seed %d, %d retries, successes: %v", *seed, w.retryCount.Load(), w.ledger.successCounts)
	require.NoError(w.t, err)
}

// runActorsWithFault calls injectFault faultCount times, each after the actors have made progress.
func (w *workload) runActorsWithFault(injectFault func(ctx context.Context)) {
	w.runActors(func(ctx context.Context) {
		for range faultCount {
			expectedCount := w.ledger.countSuccesses() + successesBetweenFaults
			pollUntil(ctx, func() bool { return w.ledger.countSuccesses() >= expectedCount })
			injectFault(ctx)
		}
	})
}

// repeatUntilRetry repeats injectFault until it has made a request fail.
func (w *workload) repeatUntilRetry(ctx context.Context, injectFault func()) {
	initialCount := w.retryCount.Load()
	injectFault()
	pollUntil(ctx, func() bool {
		if w.retryCount.Load() > initialCount {
			return true
		}
		injectFault()
		return false
	})
}

func (w *workload) newActor(index int) *actor {
	actor := &actor{workload: w, index: index, random: rand.New(rand.NewPCG(*seed, uint64(index)))}
	actor.createUser()
	return actor
}

func (a *actor) isPermanent() bool { return a.index < permanentActorCount }

func (a *actor) createUser() {
	a.user = a.workload.CreateUser()
	a.user.SetPro(a.isPermanent())
	a.workload.userIDs[a.index].Store(&a.user.ID)
}

func (a *actor) runStep(ctx context.Context) error {
	a.stepCount++
	action := a.pickAction()
	switch err := action.run(a, ctx); {
	case err == nil:
		a.workload.ledger.recordSuccess(action.name)
	case !errors.Is(err, errRejected):
		return fmt.Errorf("%s: %w", action.name, err)
	}
	return ctx.Err()
}

func (a *actor) pickAction() action {
	weightedActions := lo.FlatMap(actions, func(item action, _ int) []action { return slices.Repeat([]action{item}, item.weight) })
	return lo.SampleBy(weightedActions, a.random.IntN)
}

// pickItem returns errRejected when no item is eligible.
func pickItem[Item any](a *actor, items []Item, isEligible func(Item) bool) (Item, error) {
	eligibleItems := lo.Filter(items, func(item Item, _ int) bool { return isEligible(item) })
	if len(eligibleItems) == 0 {
		return lo.Empty[Item](), errRejected
	}
	return lo.SampleBy(eligibleItems, a.random.IntN), nil
}

func isAny[Item any](Item) bool { return true }

func (a *actor) pickOtherUserID() uuid.UUID {
	otherIndex := (a.index + 1 + a.random.IntN(actorCount-1)) % actorCount
	return *a.workload.userIDs[otherIndex].Load()
}

// pollUntil also returns when ctx ends, which the actors report.
func pollUntil(ctx context.Context, isDone func() bool) {
	for ticks := time.Tick(pollInterval); ctx.Err() == nil && !isDone(); {
		<-ticks
	}
}
