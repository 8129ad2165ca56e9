package moderation

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

const (
	// maxReportCount is how many reports a user can file within reportLimitWindow.
	maxReportCount    = 10
	reportLimitWindow = 24 * time.Hour
	// stateOpen is the only state that the server writes. The moderator sets the others.
	stateOpen = "open"
)

// NewReport is what the reporter states. Each optional id names content of the target user.
type NewReport struct {
	// ID comes from the client. Repeating it returns the first report.
	ID           uuid.UUID
	TargetUserID uuid.UUID
	Reason       string
	Details      string
	ListingID    *uuid.UUID
	TradeID      *uuid.UUID
	MessageID    *uuid.UUID
	RatingID     *uuid.UUID
}

type Report struct {
	NewReport
	Evidence
	ReporterID uuid.UUID
	TargetUser *account.User
	State      string
	CreatedAt  time.Time
}

func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, input NewReport) (*Report, error) {
	if input.TargetUserID == reporterID {
		return nil, apperror.Invalid("targetUserId", "targetUserId is the reporter's own user id")
	}
	input.Details = strings.TrimSpace(input.Details)
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		reporter, err := account.LockUser(tx, reporterID)
		if err != nil {
			return err
		}
		duplicateCount, err := database.CountRows(tx.Model(&Report{}).Where("id = ?", input.ID))
		if err != nil || duplicateCount > 0 {
			return err
		}
		if err := reporter.RequireOnboarded(); err != nil {
			return err
		}
		if err := requireBelowReportLimit(tx.DB, reporterID, s.clock()); err != nil {
			return err
		}
		evidence, err := collectEvidence(tx.DB, reporterID, input)
		if err != nil {
			return err
		}
		return tx.Create(&Report{NewReport: input, Evidence: evidence, ReporterID: reporterID, State: stateOpen}).Error
	})
	if err != nil {
		return nil, err
	}
	return database.TakeRow[Report](s.selectOwnReports(ctx, reporterID).Where("id = ?", input.ID), "report")
}

// ListReports returns the reports that reporterID filed, newest first.
func (s *Service) ListReports(ctx context.Context, reporterID uuid.UUID, cursor *string) (database.Page[*Report], error) {
	return findNewestRows(s.selectOwnReports(ctx, reporterID), "id", cursor, func(report *Report) sortKey {
		return sortKey{report.CreatedAt, report.ID}
	})
}

// GetReport returns any user's report without its TargetUser. It serves the moderator, not the API.
func GetReport(db *gorm.DB, reportID uuid.UUID) (*Report, error) {
	return database.TakeRow[Report](db.Where("id = ?", reportID), "report")
}

func (s *Service) selectOwnReports(ctx context.Context, reporterID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Preload("TargetUser").Where("reporter_id = ?", reporterID)
}

func requireBelowReportLimit(db *gorm.DB, reporterID uuid.UUID, now time.Time) error {
	var oldestCounted Report
	err := db.Where("reporter_id = ? AND created_at > ?", reporterID, now.Add(-reportLimitWindow)).
		Order("created_at DESC").Offset(maxReportCount - 1).Take(&oldestCounted).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	retryAfter := oldestCounted.CreatedAt.Add(reportLimitWindow).Sub(now)
	return apperror.RateLimited(retryAfter, "a user can file %d reports in %.0f hours", maxReportCount, reportLimitWindow.Hours())
}
