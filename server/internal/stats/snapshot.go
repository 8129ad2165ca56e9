package stats

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
	"trocarta/server/internal/jobrun"
)

const (
	historyDayCount   = 730
	snapshotBatchSize = 100
	snapshotTimeout   = time.Hour
)

// ValueSnapshot is the value of a collection at the end of a UTC day.
type ValueSnapshot struct {
	UserID   uuid.UUID
	Date     time.Time
	ValueUSD decimal.Decimal
}

// DailyValue is a point of the history, in the currency of the total.
type DailyValue struct {
	Date   time.Time
	Amount decimal.Decimal
}

// BuildQueue returns the job that runs SaveSnapshots on one replica after each UTC midnight.
func (s *Service) BuildQueue() jobrun.Queue {
	return jobrun.Queue{Name: "stats", Jobs: []jobrun.Job{
		{Name: "value snapshots", Period: jobrun.Daily, Timeout: snapshotTimeout, Run: s.SaveSnapshots},
	}}
}

// SaveSnapshots stores each collection's present value as yesterday's. It includes free users, so that
// a new subscriber has a history. A repeated run continues with the users that have no snapshot yet.
func (s *Service) SaveSnapshots(ctx context.Context) error {
	rates, err := s.catalog.ListExchangeRates(ctx)
	if err != nil {
		return err
	}
	date := s.getToday().AddDate(0, 0, -1)
	for lastUserID := uuid.Nil; ; {
		users, err := s.listUsersWithoutSnapshot(ctx, date, lastUserID)
		if err != nil || len(users) == 0 {
			return err
		}
		if err := s.saveSnapshotBatch(ctx, users, date, rates); err != nil {
			return err
		}
		lastUserID = users[len(users)-1].ID
	}
}

// listUsersWithoutSnapshot omits users who never had a collection, so no history starts with zeros.
func (s *Service) listUsersWithoutSnapshot(ctx context.Context, date time.Time, lastUserID uuid.UUID) ([]account.User, error) {
	var users []account.User
	err := s.db.WithContext(ctx).Select("id", "currency").
		Where("id > ? AND deleted_at IS NULL", lastUserID).
		Where("EXISTS (SELECT FROM owned_cards WHERE user_id = users.id)").
		Where("NOT EXISTS (SELECT FROM value_snapshots WHERE user_id = users.id AND date = ?)", date).
		Order("id").Limit(snapshotBatchSize).Find(&users).Error
	return users, err
}

func (s *Service) saveSnapshotBatch(ctx context.Context, users []account.User, date time.Time, rates []catalog.ExchangeRate) error {
	snapshots := make([]ValueSnapshot, len(users))
	for index, user := range users {
		holdings, err := s.listHoldings(ctx, user.ID)
		if err != nil {
			return fmt.Errorf("value the collection of user %s: %w", user.ID, err)
		}
		// Summing in USD would round each copy differently, and the chart would step on its last day.
		prices := newPricing(user.Currency, rates)
		total := computeValuation(holdings, prices).TotalValue
		snapshots[index] = ValueSnapshot{UserID: user.ID, Date: date, ValueUSD: prices.convertToUSD(total.Amount)}
	}
	userIDs := lo.Map(users, func(user account.User, _ int) uuid.UUID { return user.ID })
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		// An account may have been deleted since the batch was listed.
		lockedUsers, err := account.LockUsers(tx, userIDs...)
		if err != nil {
			return err
		}
		snapshots = lo.Filter(snapshots, func(snapshot ValueSnapshot, _ int) bool { return lockedUsers[snapshot.UserID].DeletedAt == nil })
		if len(snapshots) == 0 {
			return nil
		}
		if err := tx.Exec("DELETE FROM value_snapshots WHERE user_id IN ? AND date <= ?", userIDs, date.AddDate(0, 0, -historyDayCount)).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&snapshots).Error
	})
}

// listHistory returns the snapshots at today's exchange rate, oldest first, and then today's total.
func (s *Service) listHistory(ctx context.Context, userID uuid.UUID, prices *pricing, total decimal.Decimal) ([]DailyValue, error) {
	today := s.getToday()
	var snapshots []ValueSnapshot
	if err := s.db.WithContext(ctx).Where("user_id = ? AND date < ?", userID, today).Order("date").Find(&snapshots).Error; err != nil {
		return nil, err
	}
	history := lo.Map(snapshots, func(snapshot ValueSnapshot, _ int) DailyValue {
		return DailyValue{Date: snapshot.Date, Amount: prices.convertFromUSD(snapshot.ValueUSD)}
	})
	return append(history, DailyValue{Date: today, Amount: total}), nil
}

func (s *Service) getToday() time.Time { return s.clock().UTC().Truncate(jobrun.Daily) }
