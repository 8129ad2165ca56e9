package billing

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
)

// storeTimeout lets a verification and an acknowledgement end within the app's 15 s request timeout.
const storeTimeout = 7 * time.Second

// ProChangeHook updates what depends on a locked user's Pro status, in the same transaction.
type ProChangeHook func(tx *database.Tx, userID uuid.UUID, isPro bool) error

type Service struct {
	db          *gorm.DB
	cipher      *encryption.Cipher
	verifiers   Verifiers
	onProChange ProChangeHook
	clock       database.Clock
	logger      *slog.Logger
}

func NewService(db *gorm.DB, cipher *encryption.Cipher, verifiers Verifiers, onProChange ProChangeHook, clock database.Clock, logger *slog.Logger) *Service {
	return &Service{db: db, cipher: cipher, verifiers: verifiers, onProChange: onProChange, clock: clock, logger: logger}
}

// SubmitPurchase validates a new or restored purchase and grants Pro. It is idempotent.
func (s *Service) SubmitPurchase(ctx context.Context, userID uuid.UUID, store Store, receipt string) error {
	verifier, isConfigured := s.verifiers[store]
	if !isConfigured {
		return apperror.Unavailable("store %s is not configured", store)
	}
	checkedAt := s.clock()
	storeCtx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	subscription, err := verifier.VerifyReceipt(storeCtx, receipt)
	if errors.Is(err, ErrInvalidReceipt) {
		s.logger.InfoContext(ctx, "refuse receipt", "store", store, "error", err)
		return apperror.New(apperror.KindInvalid, "invalid_receipt", "the receipt is not a Pro subscription of store %s", store)
	}
	if err != nil {
		s.logger.WarnContext(ctx, "verify receipt", "store", store, "error", err)
		return apperror.Unavailable("store %s did not confirm the receipt", store)
	}
	status, err := s.applyReport(ctx, storeReport{Subscription: subscription, store: store, checkedAt: checkedAt, submitterID: userID})
	switch {
	case err != nil || status == StatusActive:
		return err
	case status == StatusPending:
		return apperror.Conflict("purchase_pending", "the purchase awaits payment")
	default:
		return apperror.Conflict("purchase_expired", "the purchase has expired, or was refunded or replaced")
	}
}

// SetProExpiry is the only writer of a locked user's ProExpiresAt.
func (s *Service) SetProExpiry(tx *database.Tx, userID uuid.UUID, expiresAt *time.Time) error {
	if err := tx.Exec("UPDATE users SET pro_expires_at = ? WHERE id = ?", expiresAt, userID).Error; err != nil {
		return err
	}
	return s.onProChange(tx, userID, expiresAt != nil && expiresAt.After(s.clock()))
}

// applyReport saves the report, then acknowledges what it granted, and returns the purchase's status.
func (s *Service) applyReport(ctx context.Context, report storeReport) (status Status, err error) {
	err = database.Transact(ctx, s.db, func(tx *database.Tx) error {
		status, err = s.saveReport(tx, report)
		return err
	})
	if err != nil || status != StatusActive || !report.NeedsAcknowledgement {
		return status, err
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	if err := s.verifiers[report.store].AcknowledgeSubscription(ctx, report.Subscription); err != nil {
		// The next recheck repeats the acknowledgement.
		s.logger.WarnContext(ctx, "acknowledge purchase", "store", report.store, "error", err)
	}
	return status, nil
}
