package catalog_test

import (
	"slices"
	"strings"
	"testing"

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
