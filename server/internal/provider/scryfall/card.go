package scryfall

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"trocarta/server/internal/catalog"
)

const faceSeparator = " // "

// face holds the fields that Scryfall puts on the card or on its faces, depending on the layout.
type face struct {
	Name        string `json:"name"`
	PrintedName string `json:"printed_name"`
	ImageURLs   struct {
		Normal string `json:"normal"`
	} `json:"image_uris"`
}

// card is one line of a bulk file.
type card struct {
	face
	ID          string   `json:"id"`
	Language    string   `json:"lang"`
	Layout      string   `json:"layout"`
	SetCode     string   `json:"set"`
	SetName     string   `json:"set_name"`
	Number      string   `json:"collector_number"`
	Rarity      string   `json:"rarity"`
	ReleasedAt  string   `json:"released_at"`
	ImageStatus string   `json:"image_status"`
	IsDigital   bool     `json:"digital"`
	Games       []string `json:"games"`
	Faces       []face   `json:"card_faces"`
	Prices      struct {
		Normal catalog.ProviderPrice `json:"usd"`
		Foil   catalog.ProviderPrice `json:"usd_foil"`
		Etched catalog.ProviderPrice `json:"usd_etched"`
	} `json:"prices"`
}

func (c *card) isPaper() bool {
	return !c.IsDigital && slices.Contains(c.Games, "paper")
}

// listNamedFaces drops the back of a reversible card that has the same name on both sides, so that
// it is a printing of the ordinary card.
func (c *card) listNamedFaces() []face {
	switch {
	case len(c.Faces) == 0:
		return []face{c.face}
	case c.Layout == "reversible_card" && len(c.Faces) == 2 && c.Faces[0].Name == c.Faces[1].Name:
		return c.Faces[:1]
	}
	return c.Faces
}

func (c *card) getName() string {
	if faces := c.listNamedFaces(); len(faces) == 1 {
		return faces[0].Name
	}
	return c.Name
}

// getSpanishName is empty for another language, and for a name that equals the English one.
func (c *card) getSpanishName() string {
	if c.Language != "es" {
		return ""
	}
	var faceNames []string
	for _, face := range c.listNamedFaces() {
		faceNames = append(faceNames, cmp.Or(face.PrintedName, face.Name))
	}
	spanishName := cmp.Or(c.PrintedName, strings.Join(faceNames, faceSeparator))
	if spanishName == c.getName() {
		return ""
	}
	return spanishName
}

func (c *card) getImageURL() string {
	if c.ImageStatus == "missing" || c.ImageStatus == "placeholder" {
		return ""
	}
	return cmp.Or(c.ImageURLs.Normal, c.listNamedFaces()[0].ImageURLs.Normal)
}

func (c *card) buildRecord(pricedAt time.Time) catalog.Record {
	price, foilPrice := c.Prices.Normal, cmp.Or(c.Prices.Foil, c.Prices.Etched)
	return catalog.Record{
		GameID: catalog.GameMagic, ProviderID: c.ID, SetCode: c.SetCode, SetName: c.SetName, Number: c.Number,
		Name: c.getName(), NameEs: c.getSpanishName(), Rarity: c.Rarity, ImageURL: c.getImageURL(),
		PriceUSD: price.Cents, FoilPriceUSD: foilPrice.Cents, PricedAt: pricedAt,
		HasMalformedPrice: price.IsMalformed || foilPrice.IsMalformed,
	}
}
