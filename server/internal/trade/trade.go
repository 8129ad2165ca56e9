// Package trade holds the negotiation, the reservation and the handover of cards between two users.
package trade

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

type State string

const (
	StateProposed   State = "proposed"
	StateCountered  State = "countered"
	StateAccepted   State = "accepted"
	StateCheckingIn State = "checking_in"
	StateCompleted  State = "completed"
	StateCancelled  State = "cancelled"
	StateExpired    State = "expired"
	StateDeclined   State = "declined"
)

var (
	negotiatingStates = []State{StateProposed, StateCountered}
	// In reservingStates, the cards of the current offer are reserved.
	reservingStates = []State{StateAccepted, StateCheckingIn}
	openStates      = slices.Concat(negotiatingStates, reservingStates)
)

// Trade is changed only while both of its parties' user rows are locked.
type Trade struct {
	ID uuid.UUID
	// ListingID is the listing that the proposal started from. It is nil once its owner is deleted.
	ListingID  *uuid.UUID
	ProposerID uuid.UUID
	// OwnerID received the proposal. When a listing's owner proposes again, the parties swap roles.
	OwnerID       uuid.UUID
	ChatChannelID uuid.UUID
	State         State
	// Revision names the current offer, and MeetAt is a copy of that offer's.
	Revision          int
	MeetAt            time.Time
	HasOwnerCountered bool
	ProposerCheckInAt *time.Time
	OwnerCheckInAt    *time.Time
	CompletedAt       *time.Time
	// RemindAt is nil before acceptance and once the reminder is sent.
	RemindAt  *time.Time
	CreatedAt time.Time
	UpdatedAt time.Time
}

func (t *Trade) GetCounterpartyID(userID uuid.UUID) uuid.UUID {
	if userID == t.ProposerID {
		return t.OwnerID
	}
	return t.ProposerID
}

func (t *Trade) hasParty(userID uuid.UUID) bool { return userID == t.ProposerID || userID == t.OwnerID }

// RequireState fails unless the trade is in one of expectedStates.
func (t *Trade) RequireState(expectedStates ...State) error {
	if !slices.Contains(expectedStates, t.State) {
		return apperror.Conflict("invalid_trade_state", "state is %s, expected one of %v", t.State, expectedStates)
	}
	return nil
}

// requireAnswerable fails unless revision is the current offer of a trade under negotiation.
func (t *Trade) requireAnswerable(revision int) error {
	if err := t.RequireState(negotiatingStates...); err != nil {
		return err
	}
	if revision != t.Revision {
		return apperror.Conflict("stale_revision", "revision is %d, expected %d", revision, t.Revision)
	}
	return nil
}

func queryUserTrades(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Trade{}).Where("proposer_id = ? OR owner_id = ?", userID, userID)
}

// getUserTrade answers not found unless userID is a party.
func getUserTrade(db *gorm.DB, userID, tradeID uuid.UUID) (*Trade, error) {
	return database.TakeRow[Trade](queryUserTrades(db, userID).Where("id = ?", tradeID), "trade")
}
