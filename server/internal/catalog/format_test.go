package catalog_test

import (
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
)

const validLine = `{"id":"card-1","gameId":"pokemon","providerId":"1","setCode":"BS","setName":"Scarlet & Violet",` +
	`"number":"004/102","name":"Charizard","nameEs":null,"rarity":"Rare","imageUrl":"https://images.test/4.jpg",` +
	`"priceUsd":null,"foilPriceUsd":"310.05","pricedAt":"2027-01-01"}` + "\n"

func importText(t *testing.T, service *catalog.Service, text string) error {
	t.Helper()
	_, err := service.Import(t.Context(), strings.NewReader(text), catalog.WriteOptions{})
	return err
}

func exportText(t *testing.T, service *catalog.Service) string {
	t.Helper()
	var text strings.Builder
	_, err := service.Export(t.Context(), &text)
	require.NoError(t, err)
	return text.String()
}

func TestExportWritesWhatImportRead(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	require.NoError(t, importText(t, service, validLine))

	assert.JSONEq(t, validLine, exportText(t, service))
}

func TestExportDatesPricesByTheOlderFinish(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	require.NoError(t, importText(t, service, validLine))
	newerNormalPrice := buildProviderRecord("1")
	newerNormalPrice.FoilPriceUSD = 0
	saveRecords(t, service, newerNormalPrice)

	assert.Contains(t, exportText(t, service), `"priceUsd":"10.50","foilPriceUsd":"310.05","pricedAt":"2027-01-01"`)
}

func TestImportAcceptsByteOrderMarkAndBlankLines(t *testing.T) {
	t.Parallel()
	service, db := openService(t)

	require.NoError(t, importText(t, service, "\uFEFF"+validLine+"\r\n\n"))

	assert.Equal(t, []string{"card-1"}, listStoredIDs(t, db))
}

func TestImportTreatsZeroPriceAsUnknown(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)

	require.NoError(t, importText(t, service, strings.Replace(validLine, "310.05", "0.00", 1)))

	assert.Empty(t, getCard(t, service, "card-1").Prices)
}

func TestImportReportsReadError(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	truncated := io.MultiReader(strings.NewReader(validLine+validLine[:40]), iotest.ErrReader(io.ErrUnexpectedEOF))

	_, err := service.Import(t.Context(), truncated, catalog.WriteOptions{})

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestImportReportsBadLineAndChangesNothing(t *testing.T) {
	t.Parallel()
	service, db := openService(t)

	for name, testCase := range map[string]struct{ original, replacement, expectedMessage string }{
		"invalid JSON":         {`}`, ``, "invalid JSON"},
		"invalid UTF-8":        {`Charizard`, "Drag\xf3n", "invalid UTF-8"},
		"unknown game":         {`pokemon`, `digimon`, `gameId "digimon"`},
		"no id":                {`"id":"card-1","gameId":"pokemon","providerId":"1"`, `"gameId":"pokemon"`, "id or providerId is required"},
		"comma in id":          {`card-1`, `card,1`, `id "card,1" contains a comma`},
		"blank name":           {`Charizard`, ` `, "name is required"},
		"long name":            {`Charizard`, strings.Repeat("ñ", 201), "name is longer than 200"},
		"NUL in name":          {`Charizard`, `Chari\u0000zard`, "name contains a NUL"},
		"insecure image":       {`https:`, `http:`, "imageUrl"},
		"negative price":       {`310.05`, `-1`, "foilPriceUsd"},
		"price without a date": {`"2027-01-01"`, `null`, "pricedAt is required"},
		"invalid date":         {`2027-01-01`, `01/01/2027`, "pricedAt"},
		"future date":          {`2027-01-01`, `2072-01-01`, "pricedAt 2072-01-01 is in the future"},
		"oversized line":       {`Charizard`, strings.Repeat("a", 70_000), "bufio.Scanner: token too long"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			badLine := strings.Replace(validLine, testCase.original, testCase.replacement, 1)

			err := importText(t, service, validLine+"\n"+badLine)

			require.ErrorContains(t, err, "line 3: "+testCase.expectedMessage)
			assert.Empty(t, listStoredIDs(t, db))
		})
	}
}
