package tcgcsv_test

import (
	"encoding/json"
	"fmt"
	"iter"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/provider/download"
	"trocarta/server/internal/provider/tcgcsv"
)

const buildTimePath = "/last-updated.txt"

var (
	builtAt       = time.Date(2027, 1, 1, 20, 5, 48, 0, time.UTC)
	discardLogger = slog.New(slog.DiscardHandler)
	categoryIDs   = map[string]int{catalog.GamePokemon: 3, catalog.GameYugioh: 2, catalog.GameOnePiece: 68, catalog.GameLorcana: 71}
)

type object = map[string]any

type groupFixture struct {
	id           int
	abbreviation string
	products     []object
	prices       []object
}

// fakeProvider serves one game on loopback, and answers 404 for a path without a handler.
type fakeProvider struct {
	gameID         string
	url            string
	mutex          sync.Mutex
	handlers       map[string]http.HandlerFunc
	requestedPaths []string
}

func startProvider(t *testing.T, gameID string, groups ...groupFixture) *fakeProvider {
	t.Helper()
	provider := &fakeProvider{gameID: gameID, handlers: map[string]http.HandlerFunc{}}
	provider.setHandler(buildTimePath, serveText("2027-01-01T20:05:48+0000"))

	var groupRows []object
	for _, group := range groups {
		groupRows = append(groupRows, object{
			"groupId": group.id, "name": fmt.Sprint("Set ", group.id), "abbreviation": group.abbreviation,
			"publishedOn": "2020-02-03T00:00:00",
		})
		groupPath := fmt.Sprintf("/tcgplayer/%d/%d", categoryIDs[gameID], group.id)
		provider.setHandler(groupPath+"/products", serveResults(group.products))
		provider.setHandler(groupPath+"/prices", serveResults(group.prices))
	}
	provider.setHandler(fmt.Sprintf("/tcgplayer/%d/groups", categoryIDs[gameID]), serveResults(groupRows))

	server := httptest.NewServer(provider)
	t.Cleanup(server.Close)
	provider.url = server.URL
	return provider
}

func (provider *fakeProvider) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	provider.mutex.Lock()
	provider.requestedPaths = append(provider.requestedPaths, request.URL.Path)
	handler, hasHandler := provider.handlers[request.URL.Path]
	provider.mutex.Unlock()
	if !hasHandler {
		handler = http.NotFound
	}
	handler(writer, request)
}

func (provider *fakeProvider) setHandler(path string, handler http.HandlerFunc) {
	provider.mutex.Lock()
	defer provider.mutex.Unlock()
	provider.handlers[path] = handler
}

func (provider *fakeProvider) listRequestedPaths() []string {
	provider.mutex.Lock()
	defer provider.mutex.Unlock()
	return slices.Clone(provider.requestedPaths)
}

func (provider *fakeProvider) createClient() *tcgcsv.Client {
	return tcgcsv.NewClient(provider.url, download.NewClient(download.Options{}), discardLogger)
}

func (provider *fakeProvider) fetchRecords(t *testing.T) ([]catalog.Record, error) {
	return collectRecords(provider.createClient().FetchRecords(t.Context(), provider.gameID, builtAt))
}

func (provider *fakeProvider) requireRecords(t *testing.T) []catalog.Record {
	t.Helper()
	records, err := provider.fetchRecords(t)
	require.NoError(t, err)
	return records
}

func collectRecords(sequence iter.Seq2[catalog.Record, error]) ([]catalog.Record, error) {
	var records []catalog.Record
	for record, err := range sequence {
		if err != nil {
			return nil, err
		}
		records = append(records, record)
	}
	return records, nil
}

func listProviderIDs(records []catalog.Record) []string {
	var providerIDs []string
	for _, record := range records {
		providerIDs = append(providerIDs, record.ProviderID)
	}
	return providerIDs
}

func serveText(text string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write([]byte(text)) }
}

func serveStatus(statusCode int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(statusCode) }
}

func serveResults(results []object) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		_ = json.NewEncoder(writer).Encode(object{"success": true, "errors": []string{}, "results": append([]object{}, results...)})
	}
}

func buildCard(id int, name, number string) object {
	return object{
		"productId": id, "name": name, "imageCount": 1, "imageUrl": fmt.Sprintf("https://images.test/%d_200w.jpg", id),
		"extendedData": []object{{"name": "Number", "value": number}, {"name": "Rarity", "value": "Rare"}},
	}
}

// buildPrice takes marketPrice as JSON text, such as "1.5" or "null".
func buildPrice(productID int, subtype, marketPrice string) object {
	return object{"productId": productID, "subTypeName": subtype, "midPrice": 9000, "marketPrice": json.RawMessage(marketPrice)}
}

// buildGroup returns a group with one card, whose product id is the group id and whose price is 1.50.
func buildGroup(id int, abbreviation string) groupFixture {
	return groupFixture{
		id: id, abbreviation: abbreviation,
		products: []object{buildCard(id, "Pikachu", "058/102")}, prices: []object{buildPrice(id, "Normal", "1.5")},
	}
}
