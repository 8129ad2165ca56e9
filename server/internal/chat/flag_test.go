package chat

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPhoneNumbersAreFlagged(t *testing.T) {
	for _, text := range []string{
		"612345678", "llámame al 612 34 56 78", "+34 612-345-678", "612.345.678", "(55) 1234 5678",
		"+52 1 55 1234 5678", "mi número es 8888-1234", "a las 18:30, 612345678", "tel612345678",
	} {
		assert.True(t, hasContactDetails(text), text)
	}
}

func TestLinksAreFlagged(t *testing.T) {
	for _, text := range []string{
		"https://example.test/carta", "mira www.example.test", "wa.me/34", "está en Example.com, mira",
		"t.me/marta", "tienda.es", "marta@example.com",
	} {
		assert.True(t, hasContactDetails(text), text)
	}
}

func TestTradeVocabularyIsNotFlagged(t *testing.T) {
	for _, text := range []string{
		"199/165", "OP01-024", "18:30", "1.250,00", "12.500.000 pesos", "el 11-01-2027", "2027-01-11",
		"OP01-024 199/165 18:30 1.250,00", "LOB-EN001 y RA01-EN054", "1.250,00 - 1.300,00", "12.50/u",
		"vale.nos vemos", "sí.está bien", "gracias.compro dos", "Mr. Mime",
	} {
		assert.False(t, hasContactDetails(text), text)
	}
}
