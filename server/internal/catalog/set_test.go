package catalog_test

import (
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/catalog"
)

func TestNumberSortKeyOrdersDigitsByValue(t *testing.T) {
	t.Parallel()
	expected := []string{"007", "7", "9", "9a", "10", "99/102", "100/102", "TG2", "TG10"}
	actual := slices.Sorted(slices.Values(expected))

	slices.SortFunc(actual, func(left, right string) int {
		return strings.Compare(catalog.BuildNumberSortKey(left), catalog.BuildNumberSortKey(right))
	})

	assert.Equal(t, expected, actual)
}

func TestListSetsOrdersNamesNaturally(t *testing.T) {
	t.Parallel()
	service, _ := openService(t)
	saveRecords(t, service, lo.Map([]string{"Series 10", "Éxodo", "series 2"}, func(setName string, index int) catalog.Record {
		record := buildRecord("card-"+strconv.Itoa(index), "1", "Ampharos")
		record.SetCode, record.SetName = strconv.Itoa(index), setName
		return record
	})...)

	actual := lo.Map(service.ListSets(catalog.GamePokemon), func(set catalog.Set, _ int) string { return set.Name })

	assert.Equal(t, []string{"Éxodo", "series 2", "Series 10"}, actual)
}
