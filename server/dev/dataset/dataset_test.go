package dataset_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/dev/dataset"
	"trocarta/server/internal/apitest"
)

// generateChecksums returns a checksum of each table's rows, without the ciphertexts, whose nonces are random.
func generateChecksums(t *testing.T) map[string]string {
	server := apitest.StartServer(t)
	size := dataset.Size{Name: "tiny", UserCount: 40, CollectorRowCount: 20, LargestCollectorRowCount: 50}
	require.NoError(t, dataset.Generate(t.Context(), server.App.Database.URL, size))
	checksums := map[string]string{}
	for _, table := range []string{
		"users", "regions", "blocks", "safe_zones", "folders", "owned_cards", "listings", "watch_items",
		"trades", "trade_items", "chat_messages", "ratings", "notifications",
	} {
		var checksum string
		require.NoError(t, server.App.DB.Raw(`SELECT coalesce(md5(string_agg(content, '' ORDER BY content)), '') FROM (
			SELECT (to_jsonb(source) - 'email_ciphertext' - 'text_ciphertext')::text AS content FROM `+table+` source) AS contents`).Scan(&checksum).Error)
		require.NotEmpty(t, checksum, "table %s has no rows", table)
		checksums[table] = checksum
	}
	return checksums
}

func TestGenerateIsDeterministic(t *testing.T) {
	t.Parallel()
	expected := generateChecksums(t)

	actual := generateChecksums(t)

	assert.Equal(t, expected, actual)
}
