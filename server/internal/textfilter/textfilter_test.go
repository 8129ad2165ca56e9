package textfilter_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/textfilter"
)

func TestAbusiveWordIsRefusedInAnyCaseOrAccent(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"Hijo de PUTA", "¡Cabrón!", "cabro\u0301n", "COÑO", "fuck_you99", "ｓｈｉｔ"} {
		assert.Equal(t, "abusive_text", apperror.GetCode(textfilter.ValidateText("note", text)), text)
	}
}

func TestOrdinaryTextIsAccepted(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "Buena reputación", "Cómputo en disputa", "Cono de llamas", "Loto negro", "Concha y Kike", "Scunthorpe"} {
		assert.NoError(t, textfilter.ValidateText("note", text), text)
	}
}

func TestStarterCardNamesAreAccepted(t *testing.T) {
	t.Parallel()
	for record, err := range catalog.ReadStarterRecords() {
		require.NoError(t, err)
		assert.NoError(t, textfilter.ValidateText("note", record.Name), record.Name)
	}
}
