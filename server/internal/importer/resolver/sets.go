package resolver

import (
	"regexp"
	"slices"
	"strings"

	"trocarta/server/internal/catalog"
)

// setCodeAliases maps, by game, the key of another application's set code or name to the catalog's code.
var setCodeAliases = map[string]map[string]string{
	catalog.GameMagic: {
		"list": "plst", "plist": "plst", "thelistreprints": "plst", "dar": "dom",
		"mb1": "plst", "fmb1": "plst", "mysterybooster": "plst",
	},
	catalog.GameLorcana: {"c1": "cp"},
	catalog.GamePokemon: {
		"baseset1steditionshadowless": "BSS", "baseset1stedition": "BSS", "setbase": "BS", "151": "MEW", "sv151": "MEW",
		"prsv": "SVP", "prsw": "SWSD", "prsm": "SMP", "prme": "MEP", "prxy": "PR-1451", "prblw": "PR-1407",
		"sum": "SM01", "gri": "SM02", "bus": "SM03", "slg": "SHL", "cin": "SM04", "upr": "SM05", "fli": "SM06",
		"lot": "SM8", "teu": "SM9", "unb": "SM10", "unm": "SM11", "cec": "SM12",
	},
}

var (
	// setCodeSuffix matches the group id or subset in BST-2765, CRZ:GG and GK2_AZORIU.
	setCodeSuffix = regexp.MustCompile(`(-\d{4,}|[:_].*)$`)
	// seriesPrefix matches the series before a Pokémon set's name: "SV04: ", "XY - " or "EX ".
	seriesPrefix = regexp.MustCompile(`^(\w+: |\w+ - |EX )`)
	fillerWords  = []string{"and", "the", "edition", "series", "set", "base"}
)

// setTable finds the catalog's set codes for the set that a file names.
type setTable struct {
	gameID string
	// exactCodes is keyed by each set's code and name; looseCodes by their shortened forms.
	exactCodes map[string][]string
	looseCodes map[string][]string
}

func buildSetTable(gameID string, sets []catalog.Set) *setTable {
	table := &setTable{gameID: gameID, exactCodes: map[string][]string{}, looseCodes: map[string][]string{}}
	for _, set := range sets {
		for _, text := range []string{set.Code, set.Name} {
			exactKey, looseKey := catalog.NormalizeKey(text), table.buildLooseKey(text)
			table.exactCodes[exactKey] = append(table.exactCodes[exactKey], set.Code)
			table.looseCodes[looseKey] = append(table.looseCodes[looseKey], set.Code)
		}
	}
	delete(table.exactCodes, "")
	delete(table.looseCodes, "")
	return table
}

// listCodeGroups returns the non-empty groups of set codes that a row can mean, most reliable first.
// The name precedes the code, because some applications have codes of their own.
func (table *setTable) listCodeGroups(setCode, setName string) [][]string {
	groups := [][]string{
		table.findExactCodes(setName),
		table.findExactCodes(setCode),
		table.findExactCodes(catalog.StripNameSuffixes(setName)),
		table.looseCodes[table.buildLooseKey(setName)],
		table.looseCodes[table.buildLooseKey(setCode)],
	}
	return slices.DeleteFunc(groups, func(codes []string) bool { return len(codes) == 0 })
}

func (table *setTable) findExactCodes(text string) []string {
	key := catalog.NormalizeKey(text)
	if codes, isKnown := table.exactCodes[key]; isKnown {
		return codes
	}
	return table.exactCodes[catalog.NormalizeKey(setCodeAliases[table.gameID][key])]
}

// convertPromoPack rewrites TCGplayer's "Promo Pack: Bloomburrow" (PPBLB) 6 as Scryfall's
// "Bloomburrow Promos" (PBLB) 6p.
func convertPromoPack(q query) query {
	parentName, isPromoPack := strings.CutPrefix(q.setName, "Promo Pack: ")
	if !isPromoPack {
		return q
	}
	q.setName, q.setCode = parentName+" Promos", strings.TrimPrefix(q.setCode, "P")
	if q.number != "" {
		q.number = strings.TrimSuffix(q.number, "p") + "p"
	}
	return q
}

// buildLooseKey ignores word order and filler words, so "Commander: Bloomburrow" is "Bloomburrow Commander".
func (table *setTable) buildLooseKey(text string) string {
	if !strings.Contains(text, " ") {
		text = setCodeSuffix.ReplaceAllString(text, "")
	}
	if table.gameID == catalog.GamePokemon {
		text = seriesPrefix.ReplaceAllString(text, "")
	}
	words := slices.DeleteFunc(catalog.NormalizeWords(text), func(word string) bool { return slices.Contains(fillerWords, word) })
	slices.Sort(words)
	return strings.Join(words, "")
}
