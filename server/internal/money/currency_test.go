package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/money"
)

func TestSupportedCurrenciesEqualContractEnum(t *testing.T) {
	const letterCount = 26
	for index := range letterCount * letterCount * letterCount {
		code := string([]byte{'A' + byte(index/letterCount/letterCount), 'A' + byte(index/letterCount%letterCount), 'A' + byte(index%letterCount)})

		assert.Equal(t, api.Currency(code).Valid(), money.IsSupportedCurrency(code), code)
	}
}
