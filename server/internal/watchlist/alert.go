package watchlist

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
	"trocarta/server/internal/jobrun"
	"trocarta/server/internal/notification"
)

const claimAlertSQL = `
WITH pending AS (
	SELECT listing_id FROM listing_alerts WHERE alerted_at IS NULL ORDER BY created_at LIMIT 1 FOR UPDATE SKIP LOCKED
)
UPDATE listing_alerts SET alerted_at = ? FROM pending JOIN listings ON listings.id = pending.listing_id
WHERE listing_alerts.listing_id = pending.listing_id
RETURNING listings.id AS listing_id, listings.user_id AS actor_id, listings.catalog_card_id`

// selectWatchersSQL leaves the owner, blocks and disabled watchers to NotifyUsers.
var selectWatchersSQL = `
SELECT DISTINCT watcher.id
FROM listings
JOIN users AS owner ON owner.id = listings.user_id AND owner.suspended_at IS NULL AND owner.deleted_at IS NULL
JOIN watch_items ON ` + MatchesListingSQL + ` AND watch_items.alerts_on AND watch_items.created_at <= listings.created_at
JOIN users AS watcher ON watcher.id = watch_items.user_id AND watcher.pro_expires_at > ?
JOIN regions ON regions.user_id = watcher.id
	AND ` + geo.BuildDistanceSQL("regions.lat", "regions.lng", "listings.lat", "listings.lng") + ` <= regions.radius_km * 1000
WHERE listings.id = ? AND listings.state = 'active'`

// AlertService notifies the watchers of each new listing, outside the request that publishes it.
type AlertService struct {
	*jobrun.Worker
	db            *gorm.DB
	notifications *notification.Service
	clock         database.Clock
}

func NewAlertService(db *gorm.DB, notifications *notification.Service, clock database.Clock, logger *slog.Logger) *AlertService {
	service := &AlertService{db: db, notifications: notifications, clock: clock}
	service.Worker = jobrun.NewWorker("send watch alerts", service.SendPendingAlerts, logger)
	return service
}

// QueueAlerts runs in the transaction that publishes listingID. Its cost does not depend on the watchers.
func (s *AlertService) QueueAlerts(tx *database.Tx, listingID uuid.UUID) error {
	tx.AfterCommit(s.SignalWorker)
	return tx.Exec("INSERT INTO listing_alerts (listing_id, created_at) VALUES (?, ?)", listingID, s.clock()).Error
}

// SendPendingAlerts runs until no listing is pending. Replicas can run it at the same time.
func (s *AlertService) SendPendingAlerts(ctx context.Context) error {
	for {
		var isClaimed bool
		err := database.Transact(ctx, s.db, func(tx *database.Tx) (err error) {
			isClaimed, err = s.alertNextListing(tx)
			return err
		})
		if err != nil || !isClaimed {
			return err
		}
	}
}

// alertNextListing reports whether a listing was pending. The claim commits with the notifications,
// so each watcher gets exactly one.
func (s *AlertService) alertNextListing(tx *database.Tx) (bool, error) {
	now := s.clock()
	var content notification.Content
	if claim := tx.Raw(claimAlertSQL, now).Scan(&content); claim.Error != nil || claim.RowsAffected == 0 {
		return false, claim.Error
	}
	content.Kind = notification.KindWatchAlert
	var watcherIDs []uuid.UUID
	if err := tx.Raw(selectWatchersSQL, now, content.ListingID).Scan(&watcherIDs).Error; err != nil {
		return false, err
	}
	return true, s.notifications.NotifyUsers(tx, content, watcherIDs...)
}
