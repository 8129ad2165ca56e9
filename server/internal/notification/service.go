package notification

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
	"trocarta/server/internal/events"
)

const retentionPeriod = 90 * 24 * time.Hour

// insertStatement stores a notification for each eligible recipient and queues a push for each of their
// devices, unless they muted the topic. FOR KEY SHARE skips a token that is being deleted, which would
// otherwise violate the foreign key.
const insertStatement = `
	WITH stored AS (
		INSERT INTO notifications (user_id, batch_id, kind, actor_id, trade_id, listing_id, catalog_card_id, created_at)
		SELECT users.id, @batchID, @kind, @actorID, @tradeID, @listingID, @catalogCardID, @now
		FROM users
		WHERE users.id IN @recipientIDs AND users.id IS DISTINCT FROM @actorID
			AND suspended_at IS NULL AND deleted_at IS NULL
			AND NOT EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((users.id, @actorID), (@actorID, users.id)))
		ON CONFLICT (user_id, trade_id) WHERE kind = 'message' AND NOT is_read
			DO UPDATE SET batch_id = excluded.batch_id, created_at = excluded.created_at
		RETURNING id, user_id
	)
	INSERT INTO push_deliveries (notification_id, session_id, next_attempt_at)
	SELECT stored.id, push_tokens.session_id, @now
	FROM stored
	JOIN users ON users.id = stored.user_id AND NOT jsonb_exists(users.muted_topics, @topic)
	JOIN sessions ON sessions.user_id = stored.user_id AND sessions.expires_at > @now
	JOIN push_tokens ON push_tokens.session_id = sessions.id
	FOR KEY SHARE OF push_tokens`

type Service struct {
	db        *gorm.DB
	catalog   *catalog.Service
	pushes    *PushService
	publisher *events.Publisher
	clock     database.Clock
}

func NewService(db *gorm.DB, catalogService *catalog.Service, pushes *PushService, publisher *events.Publisher, clock database.Clock) *Service {
	return &Service{db: db, catalog: catalogService, pushes: pushes, publisher: publisher, clock: clock}
}

// NotifyUsers stores content for any number of recipients in the transaction that causes it, and locks no
// user. It skips the actor, disabled accounts and users separated from the actor by a block.
func (s *Service) NotifyUsers(tx *database.Tx, content Content, recipientIDs ...uuid.UUID) error {
	batchID, now := uuid.New(), s.clock()
	for chunk := range slices.Chunk(recipientIDs, events.MaxRecipientCount) {
		result := tx.Exec(insertStatement, map[string]any{
			"recipientIDs": chunk, "batchID": batchID, "now": now, "kind": content.Kind, "topic": getTopic(content.Kind), "actorID": content.ActorID,
			"tradeID": content.TradeID, "listingID": content.ListingID, "catalogCardID": content.CatalogCardID,
		})
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected > 0 {
			tx.AfterCommit(s.pushes.SignalWorker)
		}
		s.publisher.PublishAfterCommit(tx, events.Event{Kind: events.KindNotificationsCreated, RecipientIDs: chunk, SubjectID: batchID})
	}
	return nil
}

// DeleteOldNotifications deletes those older than retentionPeriod, read or not.
func (s *Service) DeleteOldNotifications(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("created_at < ?", s.clock().Add(-retentionPeriod)).Delete(&Notification{}).Error
}
