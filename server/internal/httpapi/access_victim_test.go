package httpapi_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"trocarta/server/dev/standin"
	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/billing"
	"trocarta/server/internal/chat"
)

// privateText is in every text of the victim that an unrelated user must not read.
const privateText = "Confidencial"

// accessVictim is a Pro user with one of every resource.
type accessVictim struct {
	*apitest.User
	privateIDs map[string]uuid.UUID
	publicIDs  map[string]uuid.UUID
	receipt    string
}

func createVictim(t *testing.T) *accessVictim {
	fixture := apitest.NewTradeFixture(t)
	server, user, partner := fixture.Server, fixture.Owner, fixture.Proposer
	billingAccountID := user.GetMe().BillingAccountID
	receipt, err := json.Marshal(standin.Receipt{
		PurchaseID: "purchase", ProductID: "pro", BillingAccountID: billingAccountID, ExpiresAt: server.Clock.Now().Add(time.Hour),
	})
	require.NoError(t, err)
	user.SubmitPurchase(billing.Store(api.StoreAppStore), string(receipt)).RequireStatus(http.StatusOK)

	completedTrade := fixture.CreateCompletedTrade()
	rating := apitest.DecodeBody[api.Rating](partner.PostTradeAction(completedTrade, "rating", api.NewRating{Stars: 5}))
	listing := user.AddListedCard(apitest.CharizardID, 5)
	proposedTrade := partner.ProposeTrade(partner.NewProposal(listing.ID))
	acceptedTrade := user.AcceptTrade(partner.ProposeTrade(partner.NewProposal(user.AddListingWithPhotos(1).ID)))
	message := chat.NewMessage{ID: uuid.New(), ChannelID: proposedTrade.ChatChannelID, Text: privateText}
	_, err = server.App.Chat.SendMessage(t.Context(), partner.ID, message)
	require.NoError(t, err)

	regionID, zoneID, reportID, blockedID := uuid.New(), uuid.New(), uuid.New(), server.CreateUser().ID
	place := map[string]any{"id": zoneID, "name": privateText, "lat": 40.42, "lng": -3.7, "radiusKm": 25, "category": "store"}
	user.Put("/me/regions/"+regionID.String(), place).RequireStatus(http.StatusOK)
	user.Post("/safe-zones", place).RequireStatus(http.StatusNoContent)
	user.Post("/reports", map[string]any{"id": reportID, "targetUserId": blockedID, "reason": "spam", "details": privateText}).RequireStatus(http.StatusOK)
	user.Put("/blocks/"+blockedID.String(), nil).RequireStatus(http.StatusNoContent)
	user.SavePushToken(privateText, api.AppLanguageEs)
	user.WatchCards(apitest.PikachuID)
	importContent := "Name,Quantity\nPikachu,1\n" + privateText + ",1\n"
	previewImport := func() api.Import {
		fields := []apitest.FormField{{Name: "game", Value: "pokemon"}, {Name: "text", Value: importContent}}
		return apitest.DecodeBody[api.Import](user.PostImportFields(fields...))
	}

	return &accessVictim{
		User:      user,
		receipt:   string(receipt),
		publicIDs: map[string]uuid.UUID{"user": user.ID, "listing": listing.ID, "avatar": user.AddAvatar(), "rating": rating.ID, "safe zone": proposedTrade.SafeZoneID},
		privateIDs: map[string]uuid.UUID{
			"billing account":  billingAccountID,
			"region":           regionID,
			"folder":           user.AddFolder(privateText),
			"card":             user.AddCard(apitest.PikachuID, 3),
			"committed import": user.CommitImport(previewImport()).ID,
			"import preview":   previewImport().ID,
			"proposed trade":   proposedTrade.ID,
			"accepted trade":   acceptedTrade.ID,
			"completed trade":  completedTrade.ID,
			"chat":             message.ChannelID,
			"message":          message.ID,
			"notification":     user.ListNotifications()[0].ID,
			"unattached photo": user.UploadPhoto(api.PhotoPurposeListing),
			"suggested zone":   zoneID,
			"report":           reportID,
		},
	}
}

// readState returns all that the server holds about the victim.
func (v *accessVictim) readState() map[string]any {
	state := apitest.DecodeBody[map[string]any](v.Get("/me/export"))
	delete(state, "exported_at")
	state["tradePage"] = apitest.DecodeBody[any](v.Get("/trades"))
	return state
}
