package moderation

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
	"trocarta/server/internal/listing"
	"trocarta/server/internal/rating"
	"trocarta/server/internal/trade"
)

// Evidence is the target user's text as it was when the report was filed.
type Evidence struct {
	TargetDisplayName string
	ListingNote       *string
	MessageCiphertext encryption.Ciphertext
	RatingComment     *string
}

// collectEvidence answers not found for content that is not the target user's, or that reporterID cannot see.
func collectEvidence(db *gorm.DB, reporterID uuid.UUID, input NewReport) (Evidence, error) {
	target, err := account.GetUser(db, input.TargetUserID)
	if err != nil {
		return Evidence{}, err
	}
	evidence := Evidence{TargetDisplayName: target.DisplayName}
	if input.ListingID != nil {
		reportedListing, err := getVisibleListing(db, reporterID, target, *input.ListingID)
		if err != nil {
			return Evidence{}, err
		}
		evidence.ListingNote = &reportedListing.Note
	}
	if input.TradeID != nil {
		query := selectSharedTrades(db, reporterID, target.ID).Where("id = ?", input.TradeID)
		if _, err := database.TakeRow[trade.Trade](query, "trade"); err != nil {
			return Evidence{}, err
		}
	}
	if input.MessageID != nil {
		message, err := getReceivedMessage(db, reporterID, target.ID, *input.MessageID)
		if err != nil {
			return Evidence{}, err
		}
		evidence.MessageCiphertext = message.TextCiphertext
	}
	if input.RatingID != nil {
		// Ratings are public, so any user can report one.
		reportedRating, err := database.TakeRow[rating.Rating](db.Where("id = ? AND rater_id = ?", input.RatingID, target.ID), "rating")
		if err != nil {
			return Evidence{}, err
		}
		evidence.RatingComment = reportedRating.Comment
	}
	return evidence, nil
}

// getVisibleListing accepts a listing that a block or a suspension hides only when it is in one of the
// reporter's trades. Its owner therefore cannot prevent the report by blocking first.
func getVisibleListing(db *gorm.DB, reporterID uuid.UUID, owner *account.User, listingID uuid.UUID) (*listing.Listing, error) {
	separatedIDs, err := account.ListSeparatedUserIDs(db, reporterID)
	if err != nil {
		return nil, err
	}
	query := db.Where("id = ? AND user_id = ?", listingID, owner.ID)
	if !owner.IsActive() || slices.Contains(separatedIDs, owner.ID) {
		query = query.Where("EXISTS (SELECT FROM trade_items WHERE listing_id = listings.id AND trade_id IN (?))",
			selectSharedTrades(db, reporterID, owner.ID).Select("id"))
	}
	return database.TakeRow[listing.Listing](query, "listing")
}

func getReceivedMessage(db *gorm.DB, recipientID, senderID, messageID uuid.UUID) (*chat.StoredMessage, error) {
	query := db.Where("id = ? AND sender_id = ? AND channel_id IN (?)", messageID, senderID,
		selectSharedTrades(db, recipientID, senderID).Select("chat_channel_id"))
	return database.TakeRow[chat.StoredMessage](query, "message")
}

func selectSharedTrades(db *gorm.DB, firstUserID, secondUserID uuid.UUID) *gorm.DB {
	return db.Model(&trade.Trade{}).Where("(proposer_id, owner_id) IN ((?, ?), (?, ?))", firstUserID, secondUserID, secondUserID, firstUserID)
}
