package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/samber/lo/parallel"
)

const (
	// claimSize purchases are rechecked concurrently.
	claimSize       = 5
	recheckInterval = 24 * time.Hour
	// renewalLeadTime adds a recheck before expiry, so that an early renewal leaves no gap in Pro.
	renewalLeadTime = 10 * time.Minute
	// retryDelay is also the lease of a claim, so it must exceed twice storeTimeout.
	retryDelay = 5 * time.Minute
	// recoveryPeriod is how long after expiry a store can still recover a failed payment.
	recoveryPeriod = 60 * 24 * time.Hour
)

const claimStatement = `
	UPDATE purchases SET next_check_at = CASE WHEN expires_at > @abandonBefore THEN CAST(@retryAt AS timestamptz) END
	WHERE (store, purchase_hash) IN (
		SELECT store, purchase_hash FROM purchases WHERE next_check_at <= @now
		ORDER BY next_check_at LIMIT @claimSize FOR NO KEY UPDATE SKIP LOCKED)
	RETURNING *`

// RecheckDuePurchases applies renewals, lapses and refunds. Replicas can run it at the same time. A failed
// recheck changes neither the purchase nor Pro, and is repeated after retryDelay unless the store refused the token.
func (s *Service) RecheckDuePurchases(ctx context.Context) error {
	for {
		now := s.clock()
		arguments := map[string]any{"now": now, "retryAt": now.Add(retryDelay), "abandonBefore": now.Add(-recoveryPeriod), "claimSize": claimSize}
		var purchases []Purchase
		if err := s.db.WithContext(ctx).Raw(claimStatement, arguments).Scan(&purchases).Error; err != nil || len(purchases) == 0 {
			return err
		}
		parallel.ForEach(purchases, func(purchase Purchase, _ int) {
			if err := s.recheckPurchase(ctx, purchase); err != nil {
				s.logger.WarnContext(ctx, "recheck purchase", "store", purchase.Store, "userID", purchase.UserID, "error", err)
			}
		})
	}
}

func (s *Service) recheckPurchase(ctx context.Context, purchase Purchase) error {
	verifier, isConfigured := s.verifiers[purchase.Store]
	if !isConfigured {
		return fmt.Errorf("store %s is not configured", purchase.Store)
	}
	token, err := s.cipher.DecryptText(purchase.TokenCiphertext)
	if err != nil {
		return err
	}
	checkedAt := s.clock()
	storeCtx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	subscription, err := verifier.GetSubscription(storeCtx, token)
	if errors.Is(err, ErrInvalidReceipt) {
		return errors.Join(err, s.scheduleRegularCheck(ctx, purchase))
	}
	if err != nil {
		return err
	}
	_, err = s.applyReport(ctx, storeReport{Subscription: subscription, store: purchase.Store, checkedAt: checkedAt})
	return err
}

// scheduleRegularCheck replaces the claim's retry, which would repeat a refused request for all of recoveryPeriod.
func (s *Service) scheduleRegularCheck(ctx context.Context, purchase Purchase) error {
	return s.db.WithContext(ctx).Exec("UPDATE purchases SET next_check_at = ? WHERE store = ? AND purchase_hash = ? AND checked_at = ?",
		getNextCheckTime(purchase.ExpiresAt, s.clock()), purchase.Store, purchase.PurchaseHash, purchase.CheckedAt).Error
}

// getNextCheckTime returns nil after recoveryPeriod. After expiry the interval doubles from one minute,
// since a late renewal most often arrives soon.
func getNextCheckTime(expiresAt, now time.Time) *time.Time {
	remaining := expiresAt.Sub(now)
	var delay time.Duration
	switch {
	case remaining > renewalLeadTime:
		delay = remaining - renewalLeadTime
	case remaining > 0:
		delay = remaining
	case -remaining < recoveryPeriod:
		delay = max(-remaining, time.Minute)
	default:
		return nil
	}
	return new(now.Add(min(delay, recheckInterval)))
}
