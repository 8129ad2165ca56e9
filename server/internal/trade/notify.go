package trade

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/account"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/database"
	"trocarta/server/internal/notification"
)

// notificationKinds omits the check-in events, which CheckIn announces once it knows the outcome.
var notificationKinds = map[chat.Kind]notification.Kind{
	chat.KindProposed:      notification.KindTradeProposed,
	chat.KindCountered:     notification.KindTradeCountered,
	chat.KindAccepted:      notification.KindTradeAccepted,
	chat.KindDeclined:      notification.KindTradeDeclined,
	chat.KindCancelled:     notification.KindTradeCancelled,
	chat.KindUnfulfillable: notification.KindTradeCancelled,
	chat.KindExpired:       notification.KindTradeExpired,
}

// notifyOfEvent notifies the parties that did not cause eventKind. actorID is nil when the server acted.
func (s *Service) notifyOfEvent(tx *database.Tx, trade *Trade, eventKind chat.Kind, actorID *uuid.UUID) error {
	kind, hasNotification := notificationKinds[eventKind]
	switch {
	case !hasNotification:
		return nil
	case actorID != nil:
		return s.notifyCounterparty(tx, trade, kind, *actorID)
	case kind == notification.KindTradeCancelled:
		return s.notifyOfAutomaticCancellation(tx, trade, eventKind)
	default:
		return s.notifyBothParties(tx, trade, kind)
	}
}

func (s *Service) notifyCounterparty(tx *database.Tx, trade *Trade, kind notification.Kind, actorID uuid.UUID) error {
	content := notification.Content{Kind: kind, ActorID: &actorID, TradeID: &trade.ID}
	return s.notifications.NotifyUsers(tx, content, trade.GetCounterpartyID(actorID))
}

// notifyBothParties names the other party in each notification.
func (s *Service) notifyBothParties(tx *database.Tx, trade *Trade, kind notification.Kind) error {
	if err := s.notifyCounterparty(tx, trade, kind, trade.ProposerID); err != nil {
		return err
	}
	return s.notifyCounterparty(tx, trade, kind, trade.OwnerID)
}

// notifyOfAutomaticCancellation names the other party when a card became unavailable. After a block, a
// suspension or a deletion it names no actor, so that it is still delivered. A blocker is not notified.
func (s *Service) notifyOfAutomaticCancellation(tx *database.Tx, trade *Trade, eventKind chat.Kind) error {
	partyIDs := []uuid.UUID{trade.ProposerID, trade.OwnerID}
	var blockerIDs []uuid.UUID
	if err := tx.Model(&account.Block{}).Where("blocker_id IN ? AND blocked_id IN ?", partyIDs, partyIDs).Pluck("blocker_id", &blockerIDs).Error; err != nil {
		return err
	}
	if eventKind == chat.KindUnfulfillable && len(blockerIDs) == 0 {
		return s.notifyBothParties(tx, trade, notification.KindTradeCancelled)
	}
	content := notification.Content{Kind: notification.KindTradeCancelled, TradeID: &trade.ID}
	return s.notifications.NotifyUsers(tx, content, lo.Without(partyIDs, blockerIDs...)...)
}
