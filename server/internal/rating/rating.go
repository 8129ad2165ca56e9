// Package rating holds the stars that the parties of a completed trade give each other.
package rating

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/notification"
	"trocarta/server/internal/textfilter"
	"trocarta/server/internal/trade"
)

const (
	// ratingWindow starts when the trade completes.
	ratingWindow = 14 * 24 * time.Hour
	pageSize     = 20
)

type Rating struct {
	ID      uuid.UUID
	TradeID uuid.UUID
	// RaterID and Rater are nil once the author has deleted their account.
	RaterID   *uuid.UUID
	Rater     *account.User
	RateeID   uuid.UUID
	Stars     int
	Comment   *string
	CreatedAt time.Time
}

type Service struct {
	db            *gorm.DB
	notifications *notification.Service
	clock         database.Clock
}

func NewService(db *gorm.DB, notifications *notification.Service, clock database.Clock) *Service {
	return &Service{db: db, notifications: notifications, clock: clock}
}

// RateTrade stores userID's rating of the other party. A blank comment is dropped.
func (s *Service) RateTrade(ctx context.Context, userID, tradeID uuid.UUID, stars int, comment string) (*Rating, error) {
	if err := textfilter.ValidateText("comment", comment); err != nil {
		return nil, err
	}
	rating := &Rating{
		ID:      uuid.New(),
		TradeID: tradeID,
		RaterID: &userID,
		Stars:   stars,
		Comment: lo.EmptyableToPtr(strings.TrimSpace(comment)),
	}
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		ratedTrade, parties, err := trade.LockTrade(tx, userID, tradeID)
		if err != nil {
			return err
		}
		givenRatings, err := getGivenRatings(tx.DB, userID, []uuid.UUID{tradeID})
		if err != nil {
			return err
		}
		if err := requireRatable(ratedTrade, parties.Counterparty, givenRatings[tradeID], s.clock()); err != nil {
			return err
		}
		rating.Rater, rating.RateeID = parties.Actor, parties.Counterparty.ID
		if err := tx.Omit("Rater").Create(rating).Error; err != nil {
			return err
		}
		if err := account.AddRating(tx, rating.RateeID, stars); err != nil {
			return err
		}
		content := notification.Content{Kind: notification.KindRatingReceived, ActorID: &userID, TradeID: &tradeID}
		return s.notifications.NotifyUsers(tx, content, rating.RateeID)
	})
	if err != nil {
		return nil, err
	}
	return rating, nil
}

// Status is one party's part in the rating of one trade.
type Status struct {
	// GivenStars is nil until that party has rated.
	GivenStars *int
	CanRate    bool
}

// GetStatuses returns userID's status in each of their trades, by trade id.
func (s *Service) GetStatuses(ctx context.Context, userID uuid.UUID, views []trade.View) (map[uuid.UUID]Status, error) {
	tradeIDs := lo.Map(views, func(view trade.View, _ int) uuid.UUID { return view.ID })
	givenRatings, err := getGivenRatings(s.db.WithContext(ctx), userID, tradeIDs)
	if err != nil {
		return nil, err
	}
	return lo.SliceToMap(views, func(view trade.View) (uuid.UUID, Status) {
		givenRating := givenRatings[view.ID]
		if givenRating != nil {
			return view.ID, Status{GivenStars: &givenRating.Stars}
		}
		return view.ID, Status{CanRate: requireRatable(view.Trade, view.Counterparty, nil, s.clock()) == nil}
	}), nil
}

type sortKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// ListReceivedRatings returns the ratings of rateeID with their authors, newest first.
func (s *Service) ListReceivedRatings(ctx context.Context, rateeID uuid.UUID, cursor *string) (database.Page[*Rating], error) {
	lastKey, err := database.DecodeCursor[sortKey](cursor)
	if err != nil {
		return database.Page[*Rating]{}, err
	}
	query := s.db.WithContext(ctx).Preload("Rater").Where("ratee_id = ?", rateeID).Order("created_at DESC, id DESC").Limit(pageSize + 1)
	if lastKey != nil {
		query = query.Where("(created_at, id) < (?, ?)", lastKey.CreatedAt, lastKey.ID)
	}
	var ratings []*Rating
	if err := query.Find(&ratings).Error; err != nil {
		return database.Page[*Rating]{}, err
	}
	return database.NewPage(ratings, pageSize, func(rating *Rating) sortKey { return sortKey{rating.CreatedAt, rating.ID} })
}

// getGivenRatings returns raterID's ratings of those trades, by trade id.
func getGivenRatings(db *gorm.DB, raterID uuid.UUID, tradeIDs []uuid.UUID) (map[uuid.UUID]*Rating, error) {
	var ratings []*Rating
	err := db.Where("rater_id = ? AND trade_id IN ?", raterID, tradeIDs).Find(&ratings).Error
	return lo.KeyBy(ratings, func(rating *Rating) uuid.UUID { return rating.TradeID }), err
}

func requireRatable(ratedTrade *trade.Trade, ratee *account.User, givenRating *Rating, now time.Time) error {
	if err := ratedTrade.RequireState(trade.StateCompleted); err != nil {
		return err
	}
	if givenRating != nil {
		return apperror.Conflict("already_rated", "the user has already rated trade %s", ratedTrade.ID)
	}
	if now.Sub(*ratedTrade.CompletedAt) > ratingWindow {
		return apperror.Conflict("rating_window_closed", "trade %s completed more than 14 days ago", ratedTrade.ID)
	}
	if ratee.DeletedAt != nil {
		return apperror.NotFound("user")
	}
	return nil
}
