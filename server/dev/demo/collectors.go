package demo

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/dev/standin"
	"trocarta/server/internal/api"
	"trocarta/server/internal/catalog"
)

type collector struct {
	Login
	id     uuid.UUID
	client apiClient
	// unusedCards are in no listing or trade yet.
	unusedCards []ownedCard
}

type ownedCard struct {
	id     uuid.UUID
	record catalog.Record
}

func (s *seeder) loadCards(context.Context) error {
	s.cardsByGame = map[string][]catalog.Record{}
	for record, err := range catalog.ReadStarterRecords() {
		if err != nil {
			return err
		}
		s.cardsByGame[record.GameID] = append(s.cardsByGame[record.GameID], addPrices(record, s.startTime))
	}
	return nil
}

func (s *seeder) createCollectors(ctx context.Context) error {
	for _, login := range Logins {
		user, err := s.signUp(ctx, login)
		if err != nil {
			return err
		}
		if err := s.createCollection(ctx, user); err != nil {
			return err
		}
		s.collectorByName[login.DisplayName] = user
	}
	return nil
}

func (s *seeder) signUp(ctx context.Context, login Login) (*collector, error) {
	token, err := standin.CreateSession(ctx, s.server, login.Email)
	if err != nil {
		return nil, err
	}
	client := apiClient{router: s.server.Router, token: token}
	user, err := postJSON[api.User](ctx, client, "/me/onboarding", api.OnboardingRequest{
		DisplayName:      login.DisplayName,
		GameIds:          lo.Map(login.gameIDs, func(gameID string, _ int) api.GameID { return api.GameID(gameID) }),
		Currency:         api.CurrencyEUR,
		HasAcceptedTerms: true,
		Region:           api.RegionInput{Name: "Madrid", Lat: login.position.Lat, Lng: login.position.Lng, RadiusKm: 25},
	})
	if err == nil && login.IsPro {
		err = standin.SetPro(ctx, s.server, user.ID, true)
	}
	return &collector{Login: login, id: user.ID, client: client}, err
}

func (s *seeder) createCollection(ctx context.Context, user *collector) error {
	edits := []api.CollectionEdit{}
	var folderIDs []uuid.UUID
	for index, name := range user.folderNames {
		folder := api.FolderChanges{ID: uuid.New(), Name: &name, SortOrder: &index}
		folderIDs = append(folderIDs, folder.ID)
		edits = append(edits, api.CollectionEdit{ID: uuid.New(), EditedAt: s.clock.Now(), Type: api.CollectionEditTypeSaveFolder, Folder: &folder})
	}
	records := lo.FlatMap(user.gameIDs, func(gameID string, _ int) []catalog.Record { return s.cardsByGame[gameID] })
	for _, recordIndex := range s.random.Perm(len(records))[:user.cardCount] {
		edit := s.buildCardEdit(records[recordIndex], pickOne(s.random, 1, 1, 1, 1, 2, 2, 3, 4))
		// One index past the folders leaves the card unfiled.
		if folderIndex := s.random.IntN(len(folderIDs) + 1); folderIndex < len(folderIDs) {
			edit.Card.FolderID.Set(folderIDs[folderIndex])
		}
		edits = append(edits, edit)
		user.unusedCards = append(user.unusedCards, ownedCard{id: edit.Card.ID, record: records[recordIndex]})
	}
	return applyEdits(ctx, user, edits...)
}

// addCard gives the collector one copy of the printing with that set code and number.
func (s *seeder) addCard(ctx context.Context, user *collector, printingKey string) (ownedCard, error) {
	record, isFound := lo.Find(lo.Flatten(lo.Values(s.cardsByGame)), func(record catalog.Record) bool { return getPrintingKey(record) == printingKey })
	if !isFound {
		return ownedCard{}, fmt.Errorf("the starter catalog has no printing %q", printingKey)
	}
	edit := s.buildCardEdit(record, 1)
	return ownedCard{id: edit.Card.ID, record: record}, applyEdits(ctx, user, edit)
}

func (c *collector) takeUnusedCard() ownedCard {
	card := c.unusedCards[0]
	c.unusedCards = c.unusedCards[1:]
	return card
}

func (s *seeder) buildCardEdit(record catalog.Record, quantity int) api.CollectionEdit {
	finish := api.FinishNormal
	if isFoilOnly(record) || s.random.IntN(8) == 0 {
		finish = api.FinishFoil
	}
	return api.CollectionEdit{ID: uuid.New(), EditedAt: s.clock.Now(), Type: api.CollectionEditTypeSaveCard, Card: &api.OwnedCardChanges{
		ID:            uuid.New(),
		CatalogCardID: &record.ID,
		Condition:     new(pickOne(s.random, api.ConditionNM, api.ConditionNM, api.ConditionNM, api.ConditionLP, api.ConditionLP, api.ConditionMP, api.ConditionM)),
		Finish:        &finish,
		Language:      new(pickOne(s.random, api.CardLanguageEs, api.CardLanguageEs, api.CardLanguageEn)),
		Quantity:      &quantity,
	}}
}

func applyEdits(ctx context.Context, user *collector, edits ...api.CollectionEdit) error {
	response, err := postJSON[api.CollectionEditResults](ctx, user.client, "/collection/edits", api.CollectionEditBatch{Edits: edits})
	for _, result := range response.Results {
		if result.Code != nil {
			return fmt.Errorf("an edit of %s was rejected with %s", user.Email, *result.Code)
		}
	}
	return err
}
