package catalog_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
)

func TestProviderPriceDecodesAmount(t *testing.T) {
	t.Parallel()
	for text, expectedCents := range map[string]catalog.Cents{`"1.50"`: 150, `1.005`: 101, `0.30000000000000004`: 30, `null`: 0} {
		var actual catalog.ProviderPrice

		require.NoError(t, json.Unmarshal([]byte(text), &actual))

		assert.Equal(t, catalog.ProviderPrice{Cents: expectedCents}, actual, text)
	}
}

func TestProviderPriceMarksMalformedValue(t *testing.T) {
	t.Parallel()
	for _, text := range []string{`"N/A"`, `"1,50"`, `-1`, `1e13`, `1e999999999`, `1e-2147483648`, `true`, `{}`} {
		var actual catalog.ProviderPrice

		require.NoError(t, json.Unmarshal([]byte(text), &actual))

		assert.Equal(t, catalog.ProviderPrice{IsMalformed: true}, actual, text)
	}
}
