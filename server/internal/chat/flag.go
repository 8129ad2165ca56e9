package chat

import (
	"regexp"
	"strings"
)

var (
	// A bare host needs a well-known top-level domain or a path, since "vale.nos vemos" is no link.
	linkPattern = regexp.MustCompile(`(?i)[a-z]://\S|\bwww\.\w|\b[a-z][a-z0-9-]*\.[a-z]{2,}/\w|` +
		`[a-z0-9]\.(com|net|org|app|io|gg|ly|info|shop|store|link|xyz|eu|es|mx|ar|cl|co|pe|uy)($|[^\pL\pN])`)

	// Numbers that are common in a trade. They are masked so that their digits join no phone number.
	tradeNumberPattern = regexp.MustCompile(`(?i)` + strings.Join([]string{
		`\b\d{1,3}/\d{1,3}\b`,                                   // card number: 199/165
		`\b[a-z]+\d+-[a-z]*\d{3}\b`,                             // card code: OP01-024
		`\b\d{1,2}:\d{2}\b`,                                     // time: 18:30
		`\b\d{1,3}(\.\d{3})*,\d{2}\b`,                           // amount with decimals: 1.250,00
		`\b\d{1,2}(\.\d{3}){1,2}($|[^.\d])`,                     // amount with thousands: 12.500.000
		`\b\d{1,2}[-.]\d{1,2}[-.]20\d\d\b|\b20\d\d-\d\d-\d\d\b`, // date
	}, "|"))

	// Central American numbers, the shortest in the app's countries, have 8 digits.
	phonePattern = regexp.MustCompile(`\d([ .()-]{0,2}\d){7,}`)
)

// hasContactDetails reports whether text holds a link or a phone number.
func hasContactDetails(text string) bool {
	return linkPattern.MatchString(text) || phonePattern.MatchString(tradeNumberPattern.ReplaceAllString(text, "#"))
}
