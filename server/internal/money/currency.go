package money

import "slices"

var supportedCurrencies = []string{
	"USD", "EUR", "ARS", "BOB", "CLP", "COP", "CRC", "CUP", "DOP", "GTQ", "HNL", "MXN", "NIO", "PAB", "PEN", "PYG", "UYU", "VES",
}

// IsSupportedCurrency reports whether the API's Currency enum has the ISO 4217 code.
func IsSupportedCurrency(code string) bool {
	return slices.Contains(supportedCurrencies, code)
}
