package trade

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/database"
)

// expiryDelay is how long after the meeting time an accepted trade keeps its reservation.
const expiryDelay = 24 * time.Hour

// closingRule ends the trades that its filter selects. A filter reads only durable state, so whatever
// a crash leaves undone is found by the next sweep.
type closingRule struct {
	filter    func(trades *gorm.DB, now time.Time) *gorm.DB
	state     State
	eventKind chat.Kind
}

var (
	expiryRule   = closingRule{filter: filterOverdue, state: StateExpired, eventKind: chat.KindExpired}
	closingRules = []closingRule{
		expiryRule,
		{filter: filterUnfulfillable, state: StateCancelled, eventKind: chat.KindUnfulfillable},
		{filter: filterWithRemovedListing, state: StateCancelled, eventKind: chat.KindUnfulfillable},
		{filter: filterWithoutContact, state: StateCancelled, eventKind: chat.KindCancelled},
	}
)

func filterOverdue(trades *gorm.DB, now time.Time) *gorm.DB {
	return trades.Where("state IN ? AND meet_at <= ?", reservingStates, now.Add(-expiryDelay))
}

// filterUnfulfillable ignores reservations, because the trade that holds one can still be cancelled.
func filterUnfulfillable(trades *gorm.DB, _ time.Time) *gorm.DB {
	return trades.Where("state IN ?", negotiatingStates).Where(`EXISTS (
		SELECT FROM trade_items item
		JOIN owned_cards card ON card.id = item.owned_card_id
		LEFT JOIN listings listing ON listing.id = item.listing_id
		WHERE item.trade_id = trades.id AND item.revision = trades.revision AND (
			card.quantity < item.quantity OR listing.is_withdrawn OR listing.quantity < item.quantity
			OR (card.catalog_card_id, card.condition, card.finish, card.language)
				<> (item.catalog_card_id, item.condition, item.finish, item.language)))`)
}

// filterWithRemovedListing selects the open trades that include a listing which the moderator removed.
func filterWithRemovedListing(trades *gorm.DB, _ time.Time) *gorm.DB {
	return trades.Where("state IN ?", openStates).Where(`EXISTS (
		SELECT FROM trade_items item JOIN listings listing ON listing.id = item.listing_id
		WHERE item.trade_id = trades.id AND item.revision = trades.revision AND listing.removed_at IS NOT NULL)`)
}

// filterWithoutContact selects the open trades with a block between the parties or a disabled party.
func filterWithoutContact(trades *gorm.DB, _ time.Time) *gorm.DB {
	return trades.Where("state IN ?", openStates).Where(`(
		EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((proposer_id, owner_id), (owner_id, proposer_id)))
		OR EXISTS (SELECT FROM users WHERE users.id IN (proposer_id, owner_id)
			AND (suspended_at IS NOT NULL OR deleted_at IS NOT NULL)))`)
}

// Sweep expires overdue trades and cancels those that can no longer take place. Replicas can run it at
// the same time.
func (s *Service) Sweep(ctx context.Context) error {
	return s.applyRules(ctx, s.db.Model(&Trade{}), closingRules...)
}

// SweepUserTrades is Sweep for one user, run right after a change to their cards or listings has
// committed. It only logs a failure, since Sweep repeats the work.
func (s *Service) SweepUserTrades(ctx context.Context, userID uuid.UUID) {
	if err := s.applyRules(ctx, queryUserTrades(s.db, userID), closingRules...); err != nil {
		s.logger.ErrorContext(ctx, "sweep user trades", "userID", userID, "error", err)
	}
}

// expireUserTrades precedes each read and action, so that the deadline does not depend on Sweep's timing.
func (s *Service) expireUserTrades(ctx context.Context, userID uuid.UUID) error {
	return s.applyRules(ctx, queryUserTrades(s.db, userID), expiryRule)
}

// applyRules uses a transaction for each trade, and continues after one fails.
func (s *Service) applyRules(ctx context.Context, trades *gorm.DB, rules ...closingRule) error {
	var errs []error
	for _, rule := range rules {
		var candidates []Trade
		errs = append(errs, rule.filter(trades.WithContext(ctx), s.clock()).Find(&candidates).Error)
		for _, candidate := range candidates {
			if err := s.applyRule(ctx, rule, candidate); err != nil {
				errs = append(errs, fmt.Errorf("close trade %s as %s: %w", candidate.ID, rule.state, err))
			}
		}
	}
	return errors.Join(errs...)
}

// applyRule evaluates the filter again under the lock, since a party or a replica may have acted first.
func (s *Service) applyRule(ctx context.Context, rule closingRule, candidate Trade) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		if _, err := account.LockUsers(tx, candidate.ProposerID, candidate.OwnerID); err != nil {
			return err
		}
		var matches []*Trade
		if err := rule.filter(tx.Where("id = ?", candidate.ID), s.clock()).Find(&matches).Error; err != nil || len(matches) == 0 {
			return err
		}
		return s.closeTrade(tx, matches[0], rule.state, rule.eventKind, nil)
	})
}
