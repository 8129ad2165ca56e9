package safezone

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"
	"github.com/samber/lo"

	"trocarta/server/internal/geo"
)

// parseGeoJSON decodes each feature separately, so that a bad one does not stop the others.
func parseGeoJSON(text []byte, options FileOptions) (*File, error) {
	var collection struct {
		Features []json.RawMessage `json:"features"`
	}
	err := json.Unmarshal(text, &collection)
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		return nil, fmt.Errorf("line %d: invalid JSON: %w", 1+countNewlines(text[:syntaxError.Offset]), err)
	}
	if err != nil || collection.Features == nil {
		return nil, errors.New(`expected a GeoJSON FeatureCollection with a "features" array`)
	}
	var file File
	lineNumber, remainingText := 1, text
	for _, feature := range collection.Features {
		precedingText, followingText, _ := bytes.Cut(remainingText, feature)
		lineNumber += countNewlines(precedingText)
		row, err := parseFeature(feature, options)
		file.addRow(lineNumber, row, err, options.Category)
		lineNumber, remainingText = lineNumber+countNewlines(feature), followingText
	}
	return &file, nil
}

func countNewlines(text []byte) int { return bytes.Count(text, []byte("\n")) }

func parseFeature(encodedFeature []byte, options FileOptions) (place, error) {
	feature, err := geojson.UnmarshalFeature(encodedFeature)
	if err != nil {
		return place{}, fmt.Errorf("invalid feature: %w", err)
	}
	attributes := map[string]string{}
	for key, value := range feature.Properties {
		if text, isText := value.(string); isText {
			attributes[normalizeKey(key)] = strings.TrimSpace(text)
		}
	}
	if id, isText := feature.ID.(string); isText {
		attributes["id"] = id
	}
	name := getAttribute(attributes, options.getNameKeys())
	if name == "" {
		return place{}, fmt.Errorf("no name in the properties %q; see --name-column", options.getNameKeys())
	}
	point, err := getRepresentativePoint(feature.Geometry)
	return place{name: name, position: geo.Point{Lat: point.Lat(), Lng: point.Lon()}, attributes: attributes}, err
}

// getRepresentativePoint takes the first or largest part of a multipart geometry, whose centroid can lie between its parts.
func getRepresentativePoint(geometry orb.Geometry) (orb.Point, error) {
	switch parts := geometry.(type) {
	case nil:
		return orb.Point{}, errors.New("feature has no geometry")
	case orb.MultiPoint:
		return lo.FirstOrEmpty(parts), nil
	case orb.MultiPolygon:
		geometry = lo.MaxBy(parts, func(candidate, largest orb.Polygon) bool { return planar.Area(candidate) > planar.Area(largest) })
	}
	centroid, _ := planar.CentroidArea(geometry)
	return centroid, nil
}
