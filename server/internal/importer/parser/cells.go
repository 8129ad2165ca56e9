package parser

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"trocarta/server/internal/money"
)

// maxCellLength is in code points, and exceeds the longest card name.
const maxCellLength = 300

var (
	quantityPattern = regexp.MustCompile(`^[xX×]?\s*(\d{1,4})(?:[.,]00?)?\s*[xX×]?$`)
	zeroFraction    = regexp.MustCompile(`^(\d+)[.,]0+$`)
	// pricePattern captures the number between optional currency marks.
	pricePattern = regexp.MustCompile(`(?i)^(?:[a-z]{3}|us)?[\p{Sc} ]*([\d., ']*\d)[\p{Sc} ]*(?:[a-z]{3}|euros?|pesos)?$`)
	// amountPatterns capture the integer part and the fraction, for a decimal point and a decimal comma.
	amountPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(\d{0,12}|[1-9]\d{0,2}(?:[, ']\d{3}){1,3})(?:\.(\d+))?$`),
		regexp.MustCompile(`^(\d{0,12}|[1-9]\d{0,2}(?:[. ']\d{3}){1,3})(?:,(\d+))?$`),
	}
	currencyPattern = regexp.MustCompile(`\b[A-Z]{3}\b|€|£|¥|\bEUROS?\b|US\$`)
	currencyCodes   = map[string]string{"€": "EUR", "EURO": "EUR", "EUROS": "EUR", "US$": "USD"}
	groupRemover    = strings.NewReplacer(",", "", ".", "", " ", "", "'", "")
	spaceReplacer   = strings.NewReplacer("\u00a0", " ", "\u202f", " ")
	amountLimit     = decimal.New(1, 12)
)

// cleanCell trims a cell and unwraps ="004", the formula that keeps a number as text in a spreadsheet.
func cleanCell(cell string) string {
	cell = strings.TrimSpace(cell)
	if len(cell) >= len(`=""`) && strings.HasPrefix(cell, `="`) && strings.HasSuffix(cell, `"`) {
		cell = strings.ReplaceAll(cell[2:len(cell)-1], `""`, `"`)
	}
	return truncateCell(cell)
}

func truncateCell(cell string) string {
	if len(cell) <= maxCellLength {
		return cell
	}
	return lo.Substring(cell, 0, maxCellLength)
}

// trimZeroFraction restores an identifier that a spreadsheet formatted as a decimal, such as "146.0".
func trimZeroFraction(cell string) string { return zeroFraction.ReplaceAllString(cell, "$1") }

func parseQuantity(cell string) (int, bool) {
	match := quantityPattern.FindStringSubmatch(cell)
	if match == nil {
		return 0, false
	}
	quantity, err := strconv.Atoi(match[1])
	return quantity, err == nil
}

// findCurrency returns the currency that text names, or "". A bare "$" names none: many countries use it.
func findCurrency(text string) string {
	mark := currencyPattern.FindString(strings.ToUpper(text))
	return cmp.Or(currencyCodes[mark], mark)
}

// parsePrice accepts either decimal separator. It rejects a number with two readings, such as
// "1.500", unless currency has no decimals.
func parsePrice(cell, currency string) (decimal.Decimal, bool) {
	match := pricePattern.FindStringSubmatch(spaceReplacer.Replace(cell))
	if match == nil || (currency != "" && !money.IsSupportedCurrency(currency)) {
		return decimal.Zero, false
	}
	var readings []decimal.Decimal
	for _, pattern := range amountPatterns {
		if parts := pattern.FindStringSubmatch(match[1]); parts != nil {
			readings = append(readings, decimal.RequireFromString("0"+groupRemover.Replace(parts[1])+"."+parts[2]+"0"))
		}
	}
	if len(readings) == 0 {
		return decimal.Zero, false
	}
	amount := decimal.Max(readings[0], readings...)
	isAmbiguous := !amount.Equal(decimal.Min(readings[0], readings...)) && money.GetFractionDigits(currency) > 0
	amount = amount.Round(2)
	return amount, !isAmbiguous && amount.LessThan(amountLimit)
}
