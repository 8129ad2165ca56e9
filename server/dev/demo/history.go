package demo

import (
	"context"

	"github.com/shopspring/decimal"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/stats"
)

const (
	valueHistoryDayCount = 90
	dailyPriceDeviation  = 0.006
	// A purchase happens on one day in purchaseDayRatio, and adds up to maxPurchaseGrowth of the value.
	purchaseDayRatio  = 12
	maxPurchaseGrowth = 0.06
)

// createValueHistories walks back from each collection's present value.
func (s *seeder) createValueHistories(ctx context.Context) error {
	s.setTimeAgo(0)
	if err := s.server.Stats.SaveSnapshots(ctx); err != nil {
		return err
	}
	db := s.server.DB.WithContext(ctx)
	yesterday := s.startTime.UTC().Truncate(day).Add(-day)
	var latestSnapshots, snapshots []stats.ValueSnapshot
	// User ids are random, so ordering by value gives a collector the same curve on every run.
	if err := db.Where("date = ?", yesterday).Order("value_usd").Find(&latestSnapshots).Error; err != nil {
		return err
	}
	for _, snapshot := range latestSnapshots {
		for range valueHistoryDayCount {
			snapshot.ValueUSD = snapshot.ValueUSD.DivRound(s.generateDailyGrowth(), 2)
			snapshots = append(snapshots, snapshot)
			snapshot.Date = snapshot.Date.Add(-day)
		}
	}
	return db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "date"}},
		DoUpdates: clause.AssignmentColumns([]string{"value_usd"}),
	}).Create(&snapshots).Error
}

// generateDailyGrowth returns the ratio of one day's value to the previous day's.
func (s *seeder) generateDailyGrowth() decimal.Decimal {
	growth := 1 + s.random.NormFloat64()*dailyPriceDeviation
	if s.random.IntN(purchaseDayRatio) == 0 {
		growth += s.random.Float64() * maxPurchaseGrowth
	}
	return decimal.NewFromFloat(growth)
}
