package httpapi

import (
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

func encodeListing(detail *listing.Detail, now time.Time) api.Listing {
	return api.Listing{
		ID:             detail.ID,
		UserID:         detail.UserID,
		Owner:          encodePublicUser(detail.Owner, now),
		OwnedCardID:    detail.OwnedCardID,
		Card:           encodeCatalogCard(detail.Card),
		Condition:      api.Condition(detail.Condition),
		Finish:         api.Finish(detail.Finish),
		Language:       api.CardLanguage(detail.Language),
		Mode:           api.ListingMode(detail.Mode),
		Quantity:       detail.Quantity,
		ReservedQty:    detail.ReservedQty,
		AvailableQty:   detail.AvailableQty,
		AskPrice:       encodeMoney(detail.AskPrice.GetMoney()),
		Note:           detail.Note,
		PhotoKeys:      append([]uuid.UUID{}, detail.PhotoKeys...),
		BoostRequested: detail.BoostRequested,
		Boosted:        detail.Boosted,
		State:          api.ListingState(detail.State),
		RegionLat:      detail.Position.Lat,
		RegionLng:      detail.Position.Lng,
		DistanceKm:     int(math.Round(detail.DistanceMeters / 1000)),
		CreatedAt:      detail.CreatedAt,

		OwnerListingCount: detail.OwnerListingCount,
	}
}

func encodeListingPage(page database.Page[listing.Detail], now time.Time) api.ListingPage {
	items := encodeList(page.Items, func(detail listing.Detail) api.Listing { return encodeListing(&detail, now) })
	return api.ListingPage{Items: items, NextCursor: page.NextCursor}
}

func decodeListingTerms(terms api.ListingTerms) listing.Terms {
	return listing.Terms{
		Mode: listing.Mode(terms.Mode), Quantity: terms.Quantity, AskPrice: decodeMoney(terms.AskPrice), Note: lo.FromPtr(terms.Note),
		PhotoKeys: terms.PhotoKeys, BoostRequested: terms.BoostRequested,
	}
}
