package safezone

import (
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strings"

	"trocarta/server/internal/geo"
)

// Categories lists every valid Category.
var Categories = []Category{CategoryStore, CategoryMall, CategoryPolice, CategoryLibrary}

var osmIDPattern = regexp.MustCompile(`^(node|way|relation)/\d+$`)

// osmTagCategories is in order of precedence.
var osmTagCategories = []struct {
	key      string
	values   []string
	category Category
}{
	{"amenity", []string{"police"}, CategoryPolice},
	{"amenity", []string{"library"}, CategoryLibrary},
	{"shop", []string{"mall"}, CategoryMall},
	{"shop", []string{"games", "collector", "anime", "hobby", "toys", "books"}, CategoryStore},
}

// place is a CSV row or a GeoJSON feature, before validation.
type place struct {
	name     string
	position geo.Point
	// attributes holds the columns or properties, by normalizeKey.
	attributes map[string]string
}

func normalizeKey(key string) string { return strings.ToLower(strings.TrimSpace(key)) }

func (p place) buildInput(defaultCategory Category) (ZoneInput, error) {
	name, err := normalizeName(p.name)
	if err != nil {
		return ZoneInput{}, err
	}
	if err := validatePosition(p.position); err != nil {
		return ZoneInput{}, err
	}
	category, err := p.getCategory(defaultCategory)
	return ZoneInput{Name: name, PlaceRef: p.getPlaceRef(name), Position: p.position, Category: category}, err
}

// validatePosition negates its comparisons so that NaN fails them.
func validatePosition(position geo.Point) error {
	switch {
	case !(math.Abs(position.Lat) <= geo.MaxLatitude):
		return fmt.Errorf("latitude %v is outside ±%v; expected WGS 84 degrees", position.Lat, geo.MaxLatitude)
	case !(math.Abs(position.Lng) <= 180):
		return fmt.Errorf("longitude %v is outside ±180; expected WGS 84 degrees", position.Lng)
	case position == geo.Point{}:
		return errors.New("position 0, 0 stands for missing coordinates")
	default:
		return nil
	}
}

func (p place) getCategory(defaultCategory Category) (Category, error) {
	for _, tag := range osmTagCategories {
		if slices.Contains(tag.values, p.attributes[tag.key]) {
			return tag.category, nil
		}
	}
	if defaultCategory == "" {
		return "", errors.New("no amenity or shop tag gives a category; pass --category")
	}
	return defaultCategory, nil
}

// getPlaceRef ignores ids other than OpenStreetMap's, which would collide between files.
func (p place) getPlaceRef(name string) string {
	for _, key := range []string{"@id", "id"} {
		if id := p.attributes[key]; osmIDPattern.MatchString(id) {
			return "osm:" + id
		}
	}
	return fmt.Sprintf("place:%.5f,%.5f/%s", p.position.Lat, p.position.Lng, strings.ToLower(name))
}
