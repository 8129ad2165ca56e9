package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/catalog"
)

func TestNormalizeWords(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		text     string
		expected []string
	}{
		"folds case and accents":      {"Dragón CAÑÓN", []string{"dragon", "canon"}},
		"removes apostrophes":         {"Urza's Farfetch’d Lim´s", []string{"urzas", "farfetchd", "lims"}},
		"expands ligatures":           {"Æther Straße", []string{"aether", "strasse"}},
		"splits on punctuation":       {"Monkey.D.Luffy, Fire//Ice", []string{"monkey", "d", "luffy", "fire", "ice"}},
		"strips leading zeros":        {"004/102 LOB-000", []string{"4", "102", "lob", "0"}},
		"folds full-width characters": {"ＯＰ０１", []string{"op01"}},
		"finds no word in symbols":    {"★ / ?", []string{}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.expected, catalog.NormalizeWords(testCase.text))
		})
	}
}
