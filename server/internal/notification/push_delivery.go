package notification

import (
	"context"
	"errors"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"trocarta/server/internal/encryption"
)

const (
	// claimSize pushes are sent concurrently.
	claimSize       = 50
	maxAttemptCount = 3
	sendTimeout     = 10 * time.Second
	// retryDelay is also the lease of a claim, so it must exceed sendTimeout.
	retryDelay = time.Minute
)

// claimStatement counts the attempt before it starts, so that a crash cannot retry without bound.
const claimStatement = `
	WITH due AS (
		SELECT id FROM push_deliveries WHERE next_attempt_at <= @now
		ORDER BY next_attempt_at LIMIT @claimSize FOR UPDATE SKIP LOCKED
	), claimed AS (
		UPDATE push_deliveries SET attempt_count = attempt_count + 1, next_attempt_at = @retryAt
		FROM due WHERE push_deliveries.id = due.id
		RETURNING push_deliveries.*
	)
	SELECT claimed.id AS delivery_id, attempt_count, token_ciphertext, language,
		notifications.id, kind, trade_id, listing_id, is_read, coalesce(actor.display_name, '') AS actor_name,
		coalesce(CASE WHEN language = 'es' THEN card.name_es END, card.name, '') AS card_name,
		` + isHiddenSQL + ` AS is_hidden
	FROM claimed
	JOIN push_tokens USING (session_id)
	JOIN notifications ON notifications.id = claimed.notification_id
	LEFT JOIN users actor ON actor.id = notifications.actor_id
	LEFT JOIN catalog_cards card ON card.id = notifications.catalog_card_id`

type delivery struct {
	Target
	DeliveryID      int64
	AttemptCount    int
	TokenCiphertext encryption.Ciphertext
	Language        string
	IsRead          bool
	IsHidden        bool
	ActorName       string
	CardName        string
}

// SendDuePushes sends until none is due. Replicas can run it at the same time, and it holds no
// connection or lock while the sender works.
func (s *PushService) SendDuePushes(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	for {
		now := s.clock()
		var deliveries []delivery
		err := db.Raw(claimStatement, map[string]any{"now": now, "retryAt": now.Add(retryDelay), "claimSize": claimSize}).Scan(&deliveries).Error
		if err != nil || len(deliveries) == 0 {
			return err
		}
		isFinished := parallel.Map(deliveries, func(claimed delivery, _ int) bool { return s.attemptDelivery(ctx, claimed) })
		finishedIDs := lo.FilterMap(deliveries, func(claimed delivery, index int) (int64, bool) { return claimed.DeliveryID, isFinished[index] })
		if err := db.Exec("DELETE FROM push_deliveries WHERE id IN ?", finishedIDs).Error; err != nil {
			return err
		}
	}
}

// attemptDelivery reports whether the delivery can leave the queue.
func (s *PushService) attemptDelivery(ctx context.Context, claimed delivery) bool {
	if claimed.IsRead || claimed.IsHidden || claimed.AttemptCount > maxAttemptCount {
		return true
	}
	err := s.sendPush(ctx, claimed)
	if err == nil || errors.Is(err, ErrPushUnavailable) {
		return true
	}
	s.logger.WarnContext(ctx, "send push", "notificationID", claimed.ID, "attemptCount", claimed.AttemptCount, "error", err)
	return claimed.AttemptCount == maxAttemptCount
}

func (s *PushService) sendPush(ctx context.Context, claimed delivery) error {
	token, err := s.cipher.DecryptText(claimed.TokenCiphertext)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return s.sender.SendPush(ctx, token, buildPush(claimed.Target, claimed.Language, claimed.ActorName, claimed.CardName))
}
