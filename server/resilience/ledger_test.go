package resilience

import (
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/api"
)

// completionName counts the trades that a permanent actor completed.
const completionName = "complete trade"

// holding names the copies of one catalog card that one user owns, in any rows.
type holding struct {
	UserID        uuid.UUID
	CatalogCardID string
}

// record is something that a user's write stores. storedRecordsQuery defines each Kind.
type record struct {
	UserID    uuid.UUID
	Kind      string
	SubjectID uuid.UUID
}

// ledger is what the database must hold, derived only from the responses that the actors received.
type ledger struct {
	mutex             sync.Mutex
	quantities        map[holding]int
	isStoredByRecord  map[record]bool
	completedTradeIDs map[uuid.UUID]bool
	deletedUserIDs    map[uuid.UUID]bool
	successCounts     map[string]int
}

func newLedger() *ledger {
	return &ledger{
		quantities: map[holding]int{}, isStoredByRecord: map[record]bool{},
		completedTradeIDs: map[uuid.UUID]bool{}, deletedUserIDs: map[uuid.UUID]bool{}, successCounts: map[string]int{},
	}
}

func (l *ledger) addCopies(key holding, quantityDelta int) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.quantities[key] += quantityDelta
}

// recordCompletion moves the trade's items once, although both parties can learn of the completion.
func (l *ledger) recordCompletion(trade api.Trade) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.completedTradeIDs[trade.ID] {
		return
	}
	l.completedTradeIDs[trade.ID] = true
	for _, item := range trade.Items {
		receiverID := lo.Ternary(item.FromUserID == trade.OwnerID, trade.ProposerID, trade.OwnerID)
		l.quantities[holding{item.FromUserID, item.Card.ID}] -= item.Quantity
		l.quantities[holding{receiverID, item.Card.ID}] += item.Quantity
	}
}

func (l *ledger) expectRecord(key record, isStored bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.isStoredByRecord[key] = isStored
}

// forgetRecord allows key to be either stored or absent.
func (l *ledger) forgetRecord(key record) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	delete(l.isStoredByRecord, key)
}

func (l *ledger) recordDeletion(userID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.deletedUserIDs[userID] = true
}

func (l *ledger) recordSuccess(name string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.successCounts[name]++
}

func (l *ledger) countSuccesses() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return lo.Sum(lo.Values(l.successCounts))
}

// hasEnoughSuccesses requires minSuccessCount in total, and one of each action and of completionName.
func (l *ledger) hasEnoughSuccesses() bool {
	successCount := l.countSuccesses()
	l.mutex.Lock()
	defer l.mutex.Unlock()
	hasSucceeded := func(item action) bool { return l.successCounts[item.name] > 0 }
	return successCount >= minSuccessCount && l.successCounts[completionName] > 0 && lo.EveryBy(actions, hasSucceeded)
}
