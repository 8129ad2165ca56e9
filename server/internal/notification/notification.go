// Package notification holds each user's inbox and the pushes that announce its entries.
package notification

import (
	"time"

	"github.com/google/uuid"

	"trocarta/server/internal/account"
	"trocarta/server/internal/catalog"
)

type Kind string

const (
	KindTradeProposed   Kind = "trade_proposed"
	KindTradeCountered  Kind = "trade_countered"
	KindTradeAccepted   Kind = "trade_accepted"
	KindTradeDeclined   Kind = "trade_declined"
	KindTradeCancelled  Kind = "trade_cancelled"
	KindTradeExpired    Kind = "trade_expired"
	KindTradeCheckedIn  Kind = "trade_checked_in"
	KindTradeCompleted  Kind = "trade_completed"
	KindMeetingReminder Kind = "meeting_reminder"
	KindMessage         Kind = "message"
	KindRatingReceived  Kind = "rating_received"
	KindWatchAlert      Kind = "watch_alert"
)

// Content is what a notification is about. It holds only references, and no user's text.
type Content struct {
	Kind Kind
	// ActorID is the other user. It is nil when a block or a disabled account cancelled a trade.
	ActorID       *uuid.UUID
	TradeID       *uuid.UUID
	ListingID     *uuid.UUID
	CatalogCardID *string
}

type Notification struct {
	Content
	ID     uuid.UUID
	UserID uuid.UUID
	Actor  *account.User
	Card   *catalog.Card `gorm:"-"`
	IsRead bool
	// CreatedAt is the time of the newest message when several have collapsed.
	CreatedAt time.Time
}
