package httpapi_test

import (
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestDeltasDuringConcurrentEditsMissNoCard(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	const deviceCount, editCount = 3, 15
	var group sync.WaitGroup
	for range deviceCount {
		group.Go(func() {
			for range editCount {
				user.AddCard(apitest.PikachuID, 1)
			}
		})
	}
	var hasFinished atomic.Bool
	go func() {
		group.Wait()
		hasFinished.Store(true)
	}()

	var actual []api.OwnedCard
	version := "0"
	for isLastDelta := false; !isLastDelta; {
		isLastDelta = hasFinished.Load()
		delta := getCollectionDelta(user, version)
		actual, version = append(actual, delta.Cards...), delta.Version
	}

	assert.Equal(t, user.GetCollection().Cards, actual)
}

func TestConcurrentReplaysApplyEditOnce(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	edit := user.NewSaveCardEdit(apitest.NewCard(apitest.PikachuID, 1))

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { user.ApplyEdits(edit) })
	}
	group.Wait()

	assert.Equal(t, "1", user.GetCollection().Version)
}
