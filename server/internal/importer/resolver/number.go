package resolver

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	// setPrefixedNumber matches a number that names its set, such as LOB-EN001 or OP01-016.
	setPrefixedNumber = regexp.MustCompile(`(?i)^([a-z0-9]+)-[a-z]{0,3}\d+[a-z]?$`)
	// translatedRegion matches the region of a Yu-Gi-Oh! number in a language other than English.
	translatedRegion = regexp.MustCompile(`(?i)-(SP|ES|DE|FR|IT|PT)([a-z]?\d+)$`)
)

// cardNumber is a collector number without case, padding and separators.
type cardNumber struct {
	// key is the part before "/". It keeps symbols, since 339★ and 339 are different printings.
	key string
	// setSize is the part after "/", or "".
	setSize string
	// ordinal is key without its set, region or subset prefix: 1 for LOB-EN001 and for TG01.
	ordinal string
}

func parseNumber(text string) cardNumber {
	numerator, setSize, _ := strings.Cut(text, "/")
	lastPart := numerator[strings.LastIndex(numerator, "-")+1:]
	return cardNumber{
		key:     normalizeNumber(numerator),
		setSize: normalizeNumber(setSize),
		ordinal: strings.TrimLeftFunc(normalizeNumber(lastPart), unicode.IsLetter),
	}
}

// isEqual compares set sizes only when both numbers have one.
func (number cardNumber) isEqual(other cardNumber) bool {
	return number.key == other.key && (number.setSize == "" || other.setSize == "" || number.setSize == other.setSize)
}

func normalizeNumber(text string) string {
	characters := []rune(strings.ToLower(text))
	normalized := make([]rune, 0, len(characters))
	isInsideDigits := false
	for index, character := range characters {
		isPadding := character == '0' && !isInsideDigits && index+1 < len(characters) && unicode.IsDigit(characters[index+1])
		switch {
		case isPadding:
			continue
		case character == '*':
			normalized = append(normalized, '★')
		case !strings.ContainsRune(" -#", character):
			normalized = append(normalized, character)
		}
		isInsideDigits = unicode.IsDigit(character)
	}
	return string(normalized)
}

// getSetPrefix returns LOB for LOB-EN001, and "" for a number that names no set.
func getSetPrefix(number string) string {
	if groups := setPrefixedNumber.FindStringSubmatch(number); groups != nil {
		return groups[1]
	}
	return ""
}

// convertRegionToEnglish returns the number under which the catalog lists a translated Yu-Gi-Oh! card.
func convertRegionToEnglish(number string) string {
	return translatedRegion.ReplaceAllString(number, "-EN$2")
}
