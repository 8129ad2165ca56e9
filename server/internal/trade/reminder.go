package trade

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
	"trocarta/server/internal/notification"
)

const reminderLeadTime = time.Hour

// scheduleReminder sets none for a meeting that is already less than reminderLeadTime away.
func (t *Trade) scheduleReminder(now time.Time) {
	if remindAt := t.MeetAt.Add(-reminderLeadTime); remindAt.After(now) {
		t.RemindAt = &remindAt
	}
}

func filterReminderDue(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Model(&Trade{}).Where("state IN ? AND remind_at <= ? AND meet_at > ?", reservingStates, now, now)
}

// SendReminders notifies both parties of each upcoming meeting, once. Replicas can run it at the same time.
func (s *Service) SendReminders(ctx context.Context) error {
	var candidates []*Trade
	errs := []error{filterReminderDue(s.db.WithContext(ctx), s.clock()).Find(&candidates).Error}
	for _, candidate := range candidates {
		if err := s.sendReminder(ctx, candidate); err != nil {
			errs = append(errs, fmt.Errorf("send the reminder of trade %s: %w", candidate.ID, err))
		}
	}
	return errors.Join(errs...)
}

// sendReminder evaluates the filter again under the lock, since a party or a replica may have acted first.
func (s *Service) sendReminder(ctx context.Context, candidate *Trade) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		if _, err := account.LockUsers(tx, candidate.ProposerID, candidate.OwnerID); err != nil {
			return err
		}
		result := filterReminderDue(tx.DB, s.clock()).Where("id = ?", candidate.ID).UpdateColumn("remind_at", nil)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return s.notifyBothParties(tx, candidate, notification.KindMeetingReminder)
	})
}
