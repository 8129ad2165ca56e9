package parser

import (
	"regexp"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/catalog"
)

const (
	finishNormal = "normal"
	finishFoil   = "foil"
)

// vocabulary maps the key of a cell to the API's value.
type vocabulary map[string]string

// buildVocabulary takes the space-separated keys of each value.
func buildVocabulary(keysByValue map[string]string) vocabulary {
	result := vocabulary{}
	for value, keys := range keysByValue {
		for key := range strings.FieldsSeq(keys) {
			result[key] = value
		}
	}
	return result
}

var commonConditions = buildVocabulary(map[string]string{
	"M":   "m mint nueva nuevo perfecta perfecto impecable",
	"NM":  "nm nearmint nmm casinueva casinuevo casiperfecta comonueva comonuevo",
	"LP":  "sp slightlyplayed goodlightlyplayed pocojugada pocousada ligeramentejugada",
	"MP":  "mp moderatelyplayed moderadamentejugada jugada jugado usada usado",
	"HP":  "hp heavilyplayed muyjugada muyjugado muyusada muyusado",
	"DMG": "d dmg damaged poor danada danado",
})

// europeanOnlyConditions are the Cardmarket grades that the North American scale lacks.
var europeanOnlyConditions = buildVocabulary(map[string]string{
	"M":   "mt",
	"LP":  "ex exc excellent excelente",
	"MP":  "gd good buena bueno",
	"HP":  "pl",
	"DMG": "po",
})

// europeanConditions is Cardmarket's scale, on which Light Played ranks below Good.
var europeanConditions = lo.Assign(commonConditions, europeanOnlyConditions, buildVocabulary(map[string]string{
	"MP": "lp lightplayed lightlyplayed",
	"HP": "played",
}))

var americanConditions = lo.Assign(commonConditions, buildVocabulary(map[string]string{
	"LP": "lp lightlyplayed",
	"MP": "played",
}))

var languages = buildVocabulary(map[string]string{
	"es":      "es esp spa sp spanish espanol espanola castellano eses esmx es419 latam",
	"en":      "en eng ing english ingles inglesa enus engb",
	"ja":      "ja jp jap jpn japanese japones japonesa",
	"fr":      "fr fra french frances francais",
	"de":      "de ger deu german aleman deutsch",
	"it":      "it ita italian italiano",
	"pt":      "pt por ptbr portuguese portugues portuguesebrazil",
	"ko":      "ko kr kor korean coreano",
	"ru":      "ru rus russian ruso",
	"zh-Hans": "zhhans zhcn zhs zh cn cs chinese chineses simplifiedchinese chinesesimplified chino chinosimplificado",
	"zh-Hant": "zhhant zhtw zht tw ct chineset traditionalchinese chinesetraditional chinotradicional",
})

const affirmativeKeys = "true yes y si s x 1 verdadero ✓ ✔"

// finishes maps an edition to "", since it says nothing about the finish.
var finishes = buildVocabulary(map[string]string{
	finishNormal: "normal regular nonfoil nofoil notfoil sinfoil nonholo noholo false falso no n 0",
	finishFoil:   "foil f etched reverse brillante holografica " + affirmativeKeys,
	"":           "1stedition firstedition unlimited unlimitededition limited limitededition shadowless",
})

var (
	flags         = buildVocabulary(map[string]string{"true": affirmativeKeys + " proxy"})
	wishListTypes = []string{"list", "wishlist", "wantlist", "wants"}
)

var games = buildVocabulary(map[string]string{
	catalog.GameMagic:    "magic mtg magicthegathering",
	catalog.GamePokemon:  "pokemon pkm pkmn ptcg pokemontcg pokemonjapan jccpokemon",
	catalog.GameYugioh:   "yugioh ygo yugi yugiohtcg",
	catalog.GameLorcana:  "lorcana disneylorcana lorcanatcg",
	catalog.GameOnePiece: "onepiece op optcg onepiecetcg onepiececardgame",
})

var (
	onePieceNumber = regexp.MustCompile(`(?i)^((OP|ST|EB|PRB)\d\d|P)-\d{3}$`)
	yugiohNumber   = regexp.MustCompile(`(?i)^[A-Z0-9]{2,4}-(EN|SP|FR|DE|IT|PT)[A-Z0-9]\d\d$`)
)

// lookUp returns "" and true for an empty cell.
func (v vocabulary) lookUp(cell string) (string, bool) {
	if cell == "" {
		return "", true
	}
	value, isKnown := v[buildKey(cell)]
	return value, isKnown
}

// lookUpFinish also accepts the open set of special foils, such as "Surge Foil" and "Reverse Holo".
func lookUpFinish(cell string) (string, bool) {
	if finish, isKnown := finishes.lookUp(cell); isKnown {
		return finish, true
	}
	if key := buildKey(cell); strings.Contains(key, "foil") || strings.Contains(key, "holo") {
		return finishFoil, true
	}
	return "", false
}

// inferGameID returns "" unless the row has an id or a number that only one game uses.
func inferGameID(row Row) string {
	switch {
	case row.ScryfallID != "":
		return catalog.GameMagic
	case onePieceNumber.MatchString(row.Number):
		return catalog.GameOnePiece
	case yugiohNumber.MatchString(row.Number):
		return catalog.GameYugioh
	}
	return ""
}
