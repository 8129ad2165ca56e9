package resilience

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestWorkloadKeepsInvariantsWithoutServerError(t *testing.T) {
	workload := newWorkload(t)

	workload.runActors(func(context.Context) {})

	assert.Zero(t, workload.retryCount.Load())
	workload.assertInvariants()
}

func TestWorkloadKeepsInvariantsWhileReplicasAreKilled(t *testing.T) {
	workload := newWorkload(t)
	killCount := 0

	workload.runActorsWithFault(func(ctx context.Context) {
		replica := workload.replicas[killCount%len(workload.replicas)]
		killCount++
		workload.repeatUntilRetry(ctx, replica.Kill)
		replica.Start()
	})

	workload.assertInvariants()
}

func TestWorkloadKeepsInvariantsWhileBackendsAreTerminated(t *testing.T) {
	workload := newWorkload(t)

	workload.runActorsWithFault(func(ctx context.Context) { workload.repeatUntilRetry(ctx, workload.terminateBackends) })

	workload.assertInvariants()
}

func TestWorkloadKeepsInvariantsWhileDatabaseIsUnreachable(t *testing.T) {
	workload := newWorkload(t)

	workload.runActorsWithFault(func(ctx context.Context) {
		workload.repeatUntilRetry(ctx, workload.proxy.startOutage)
		workload.proxy.endOutage()
	})

	workload.assertInvariants()
}

func TestWorkloadKeepsInvariantsWhileCommitRepliesAreLost(t *testing.T) {
	const lostReplyCount = 30
	workload := newWorkload(t)

	workload.runActors(func(ctx context.Context) {
		for range lostReplyCount {
			expectedCount := workload.ledger.countSuccesses() + minSuccessCount/lostReplyCount
			workload.proxy.dropsNextCommitReply.Store(true)
			pollUntil(ctx, func() bool {
				return !workload.proxy.dropsNextCommitReply.Load() && workload.ledger.countSuccesses() >= expectedCount
			})
		}
	})

	assert.Positive(t, workload.retryCount.Load())
	workload.assertInvariants()
}
