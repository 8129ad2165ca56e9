package trade

import (
	"context"
	"time"

	"github.com/google/uuid"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
	"trocarta/server/internal/notification"
)

const (
	checkInRadiusMeters = 200
	maxAccuracyMeters   = 200
	// checkInWindow extends before and after the meeting time.
	checkInWindow = 2 * time.Hour
	// checkInValidity is how long a check-in waits for the other party's.
	checkInValidity = 30 * time.Minute
)

// LocationFix is an exact position. It is verified, and never stored, logged or put in an error.
type LocationFix struct {
	Position       geo.Point
	AccuracyMeters float64
}

// CheckIn records that userID is at the safe zone, and completes the trade when the other party's
// check-in is still valid. Repeating it refreshes its time; after completion it changes nothing.
func (s *Service) CheckIn(ctx context.Context, userID, tradeID uuid.UUID, fix LocationFix) (*View, error) {
	return s.changeTrade(ctx, userID, tradeID, func(tx *database.Tx, trade *Trade, parties Parties) error {
		if trade.State == StateCompleted {
			return nil
		}
		if err := trade.RequireState(reservingStates...); err != nil {
			return err
		}
		if err := parties.requireContactAllowed(tx.DB); err != nil {
			return err
		}
		offer, err := getCurrentOffer(tx.DB, trade)
		if err != nil {
			return err
		}
		now := s.clock()
		if err := validateCheckIn(offer, fix, now); err != nil {
			return err
		}
		isArrival, err := s.recordCheckIn(tx, trade, userID, now)
		if err != nil {
			return err
		}
		if isCheckInValid(trade.ProposerCheckInAt, now) && isCheckInValid(trade.OwnerCheckInAt, now) {
			if err := s.completeTrade(tx, trade, offer, now); err != nil {
				return err
			}
			return s.notifyCounterparty(tx, trade, notification.KindTradeCompleted, userID)
		}
		if isArrival {
			return s.notifyCounterparty(tx, trade, notification.KindTradeCheckedIn, userID)
		}
		return nil
	})
}

func validateCheckIn(offer *Offer, fix LocationFix, now time.Time) error {
	if now.Sub(offer.MeetAt).Abs() > checkInWindow {
		return apperror.Conflict("outside_check_in_window", "the time is more than %s from meetAt", checkInWindow)
	}
	if fix.AccuracyMeters > maxAccuracyMeters {
		return apperror.Conflict("inaccurate_location", "accuracyMeters exceeds %d", maxAccuracyMeters)
	}
	if geo.GetDistanceMeters(fix.Position, offer.SafeZone.Position) > checkInRadiusMeters {
		return apperror.Conflict("outside_check_in_radius", "the position is more than %d m from the safe zone", checkInRadiusMeters)
	}
	return nil
}

func isCheckInValid(checkInAt *time.Time, now time.Time) bool {
	return checkInAt != nil && now.Sub(*checkInAt) <= checkInValidity
}

// recordCheckIn returns false, and adds no chat event, when it only refreshes a valid check-in.
func (s *Service) recordCheckIn(tx *database.Tx, trade *Trade, userID uuid.UUID, now time.Time) (isArrival bool, err error) {
	var previousCheckInAt *time.Time
	if userID == trade.ProposerID {
		previousCheckInAt, trade.ProposerCheckInAt = trade.ProposerCheckInAt, &now
	} else {
		previousCheckInAt, trade.OwnerCheckInAt = trade.OwnerCheckInAt, &now
	}
	if isCheckInValid(previousCheckInAt, now) {
		return false, s.saveTrade(tx, trade)
	}
	return true, s.setState(tx, trade, StateCheckingIn, chat.KindCheckedIn, &userID)
}

func (s *Service) completeTrade(tx *database.Tx, trade *Trade, offer *Offer, now time.Time) error {
	if err := s.inventory.TransferCards(tx, offer.getInventoryLines(), trade.ProposerID, trade.OwnerID); err != nil {
		return err
	}
	if err := requireRowLimit(tx, trade.ProposerID, trade.OwnerID); err != nil {
		return err
	}
	if err := account.AddCompletedTrade(tx, trade.ProposerID, trade.OwnerID); err != nil {
		return err
	}
	trade.CompletedAt = &now
	if err := s.setState(tx, trade, StateCompleted, chat.KindCompleted, nil); err != nil {
		return err
	}
	// Other proposals for these cards involve third parties, whom this transaction must not lock.
	tx.AfterCommit(func(ctx context.Context) {
		s.SweepUserTrades(ctx, trade.ProposerID)
		s.SweepUserTrades(ctx, trade.OwnerID)
	})
	return nil
}

// requireRowLimit follows the transfer, since merged and emptied rows decide whether the cards fit.
func requireRowLimit(tx *database.Tx, userIDs ...uuid.UUID) error {
	for _, userID := range userIDs {
		rowCount, err := collection.CountCards(tx.DB, userID)
		if err != nil {
			return err
		}
		if rowCount > collection.MaxRowCount {
			return apperror.Conflict("trade_collection_full", "the trade would take a party's collection over %d rows", collection.MaxRowCount)
		}
	}
	return nil
}
