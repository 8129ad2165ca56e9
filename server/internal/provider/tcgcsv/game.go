package tcgcsv

import "trocarta/server/internal/catalog"

// game describes how TCGplayer files one of the catalog's games.
type game struct {
	id         string
	categoryID int
	// normalSubtypes and foilSubtypes list the price subtypes of each finish, preferred first.
	normalSubtypes []string
	foilSubtypes   []string
}

// Yu-Gi-Oh! has no foil subtype, because each rarity is a product of its own.
var yugiohSubtypes = []string{"Unlimited", "1st Edition", "Limited", "Normal"}

var games = []game{
	{
		id: catalog.GamePokemon, categoryID: 3,
		normalSubtypes: []string{"Normal", "Unlimited", "1st Edition"},
		foilSubtypes:   []string{"Holofoil", "Unlimited Holofoil", "Reverse Holofoil", "1st Edition Holofoil"},
	},
	{id: catalog.GameYugioh, categoryID: 2, normalSubtypes: yugiohSubtypes, foilSubtypes: yugiohSubtypes},
	{id: catalog.GameOnePiece, categoryID: 68, normalSubtypes: []string{"Normal"}, foilSubtypes: []string{"Foil"}},
	{id: catalog.GameLorcana, categoryID: 71, normalSubtypes: []string{"Normal"}, foilSubtypes: []string{"Cold Foil", "Holofoil"}},
}
