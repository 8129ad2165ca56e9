package httpapi

import (
	"time"

	"trocarta/server/internal/account"
	"trocarta/server/internal/accountdata"
	"trocarta/server/internal/api"
	"trocarta/server/internal/geo"
)

func encodePublicUser(user *account.User, now time.Time) api.PublicUser {
	return api.PublicUser{
		ID:          user.ID,
		DisplayName: user.DisplayName,
		AvatarURL:   encodeAvatarURL(user),
		IsPro:       user.IsPro(now),
		IsDeleted:   user.DeletedAt != nil,
		RatingAvg:   user.GetRatingAverage(),
		RatingCount: user.RatingCount,
		TradeCount:  user.TradeCount,
		CreatedAt:   user.CreatedAt,
	}
}

func encodeAvatarURL(user *account.User) *string {
	if user.AvatarKey == nil {
		return nil
	}
	return new("/photos/" + *user.AvatarKey)
}

func encodeUser(overview *accountdata.Overview, now time.Time) api.User {
	profile := encodePublicUser(overview.User, now)
	user := api.User{
		ID:                     profile.ID,
		DisplayName:            profile.DisplayName,
		AvatarURL:              profile.AvatarURL,
		IsPro:                  profile.IsPro,
		RatingAvg:              profile.RatingAvg,
		RatingCount:            profile.RatingCount,
		TradeCount:             profile.TradeCount,
		CreatedAt:              profile.CreatedAt,
		Email:                  overview.Email,
		IsOnboarded:            overview.User.IsOnboarded(),
		GameIds:                convertStrings[api.GameID](overview.User.GameIDs),
		Currency:               api.Currency(overview.User.Currency),
		Regions:                encodeList(overview.Regions, encodeRegion),
		ProExpiresAt:           overview.User.ProExpiresAt,
		BillingAccountID:       overview.User.BillingAccountID,
		HasUsedTrial:           overview.User.HasUsedTrial,
		SharesWatchlistOverlap: overview.User.SharesWatchlistOverlap,
		Subscription:           encodeSubscription(overview.Purchase),
		MutedTopics:            convertStrings[api.NotificationTopic](overview.User.MutedTopics),
		Limits: api.LimitCounts{
			Folders:  account.FolderLimit.Maximum,
			Regions:  account.RegionLimit.Maximum,
			Listings: account.ListingLimit.Maximum,
			Trades:   account.TradeLimit.Maximum,
		},
		Usage: api.LimitCounts{
			Folders:  overview.FolderCount,
			Regions:  len(overview.Regions),
			Listings: overview.ListingCount,
			Trades:   overview.OpenTradeCount,
		},
	}
	if len(overview.Regions) > 0 {
		user.HomeRegionID = &overview.Regions[0].ID
	}
	return user
}

func encodeRegion(region account.Region) api.Region {
	return api.Region{ID: region.ID, Name: region.Name, Lat: region.Center.Lat, Lng: region.Center.Lng, RadiusKm: region.RadiusKm}
}

func decodeRegion(region api.RegionInput) account.RegionInput {
	return account.RegionInput{Name: region.Name, Center: geo.Point{Lat: region.Lat, Lng: region.Lng}, RadiusKm: region.RadiusKm}
}
