package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/catalog"
)

func buildImportedLorcanaRecord(setCode string) catalog.Record {
	record := buildRecord("imported-"+setCode, "5", "Maleficent - Monstrous Dragon")
	record.GameID, record.SetCode = catalog.GameLorcana, setCode
	return record
}

func buildProviderPromo() catalog.Record {
	record := buildImportedLorcanaRecord("DLPC")
	record.ID, record.ProviderID = "", "1"
	return record
}

func TestSaveRecordsMatchesLorcanaPromo(t *testing.T) {
	t.Parallel()
	firstPromo, secondPromo := buildImportedLorcanaRecord("P1"), buildImportedLorcanaRecord("P3")
	for name, testCase := range map[string]struct {
		stored, written []catalog.Record
		expectedIDs     []string
	}{
		"a provider's promo adopts the imported one": {
			[]catalog.Record{firstPromo}, []catalog.Record{buildProviderPromo()}, []string{"imported-P1"},
		},
		"an imported promo adopts the provider's": {
			[]catalog.Record{buildProviderPromo()}, []catalog.Record{firstPromo}, []string{"lorcana-1"},
		},
		"a card of an expansion is not adopted": {
			[]catalog.Record{buildImportedLorcanaRecord("9")}, []catalog.Record{buildProviderPromo()}, []string{"imported-9", "lorcana-1"},
		},
		"imported promos of two sets stay distinct": {
			[]catalog.Record{firstPromo}, []catalog.Record{secondPromo}, []string{"imported-P1", "imported-P3"},
		},
		"an ambiguous promo adopts neither card": {
			[]catalog.Record{firstPromo, secondPromo}, []catalog.Record{buildProviderPromo()}, []string{"imported-P1", "imported-P3", "lorcana-1"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			service, db := openService(t)
			saveRecords(t, service, testCase.stored...)

			saveRecords(t, service, testCase.written...)

			assert.Equal(t, testCase.expectedIDs, listStoredIDs(t, db))
		})
	}
}
