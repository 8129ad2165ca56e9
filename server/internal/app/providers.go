package app

import (
	"fmt"
	"log/slog"
	"net/url"
	"strings"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/catalogsync"
	"trocarta/server/internal/provider/download"
	"trocarta/server/internal/provider/frankfurter"
	"trocarta/server/internal/provider/scryfall"
	"trocarta/server/internal/provider/tcgcsv"
)

// ProviderConfig locates the providers of cards, prices and exchange rates.
type ProviderConfig struct {
	ScryfallURL    BaseURL `env:"SCRYFALL_URL" envDefault:"https://api.scryfall.com"`
	TCGCSVURL      BaseURL `env:"TCGCSV_URL" envDefault:"https://tcgcsv.com"`
	FrankfurterURL BaseURL `env:"FRANKFURTER_URL" envDefault:"https://api.frankfurter.dev"`
}

// BuildSources returns the real clients. It sends no request.
func (c ProviderConfig) BuildSources(logger *slog.Logger) *catalogsync.Sources {
	downloader := download.NewClient(download.GetDefaultOptions())
	scryfallClient := scryfall.NewClient(string(c.ScryfallURL), downloader)
	tcgcsvClient := tcgcsv.NewClient(string(c.TCGCSVURL), downloader, logger)
	return &catalogsync.Sources{
		Rates: frankfurter.NewClient(string(c.FrankfurterURL), downloader),
		Games: []catalogsync.GameSource{
			{GameID: catalog.GameMagic, Source: scryfallClient},
			{GameID: catalog.GamePokemon, Source: tcgcsvClient},
			{GameID: catalog.GameLorcana, Source: tcgcsvClient},
			{GameID: catalog.GameOnePiece, Source: tcgcsvClient},
			{GameID: catalog.GameYugioh, Source: tcgcsvClient},
		},
		MagicSpanishNames: scryfallClient,
	}
}

// BaseURL is an http or https URL without a trailing slash.
type BaseURL string

func (b *BaseURL) UnmarshalText(text []byte) error {
	parsed, err := url.Parse(string(text))
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%q is not an http or https URL", text)
	}
	*b = BaseURL(strings.TrimRight(string(text), "/"))
	return nil
}
