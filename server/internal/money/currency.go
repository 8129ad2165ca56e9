package money

import "slices"

var supportedCurrencies = []string{
	"USD", "EUR", "ARS", "BOB", "CLP", "COP", "CRC", "CUP", "DOP", "GTQ", "HNL", "MXN", "NIO", "PAB", "PEN", "PYG", "UYU", "VES",
}

var wholeUnitCurrencies = []string{"CLP", "COP", "PYG"}

// IsSupportedCurrency reports whether the API's Currency enum has the ISO 4217 code.
func IsSupportedCurrency(code string) bool {
	return slices.Contains(supportedCurrencies, code)
}

// GetFractionDigits returns the number of decimals that a converted amount keeps.
func GetFractionDigits(currency string) int32 {
	if slices.Contains(wholeUnitCurrencies, currency) {
		return 0
	}
	return 2
}
