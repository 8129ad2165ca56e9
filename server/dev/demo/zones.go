package demo

import (
	"context"

	"trocarta/server/internal/geo"
	"trocarta/server/internal/safezone"
)

// Positions are approximate, and the two stores are fictional.
var madridZones = []safezone.ZoneInput{
	{Name: "Biblioteca Eugenio Trías", PlaceRef: "demo:eugenio-trias", Category: safezone.CategoryLibrary, Position: geo.Point{Lat: 40.4167, Lng: -3.6795}},
	{Name: "Biblioteca Iván de Vargas", PlaceRef: "demo:ivan-de-vargas", Category: safezone.CategoryLibrary, Position: geo.Point{Lat: 40.4141, Lng: -3.7098}},
	{Name: "Biblioteca Pedro Salinas", PlaceRef: "demo:pedro-salinas", Category: safezone.CategoryLibrary, Position: geo.Point{Lat: 40.4072, Lng: -3.7108}},
	{Name: "Centro Comercial Príncipe Pío", PlaceRef: "demo:principe-pio", Category: safezone.CategoryMall, Position: geo.Point{Lat: 40.4211, Lng: -3.7204}},
	{Name: "Centro Comercial La Vaguada", PlaceRef: "demo:la-vaguada", Category: safezone.CategoryMall, Position: geo.Point{Lat: 40.4798, Lng: -3.7069}},
	{Name: "Centro Comercial Plaza Río 2", PlaceRef: "demo:plaza-rio", Category: safezone.CategoryMall, Position: geo.Point{Lat: 40.3906, Lng: -3.7014}},
	{Name: "Centro Comercial Plenilunio", PlaceRef: "demo:plenilunio", Category: safezone.CategoryMall, Position: geo.Point{Lat: 40.4469, Lng: -3.5873}},
	{Name: "Comisaría de Centro", PlaceRef: "demo:comisaria-centro", Category: safezone.CategoryPolice, Position: geo.Point{Lat: 40.4220, Lng: -3.7099}},
	{Name: "Comisaría de Chamberí", PlaceRef: "demo:comisaria-chamberi", Category: safezone.CategoryPolice, Position: geo.Point{Lat: 40.4337, Lng: -3.6938}},
	{Name: "El Dragón de Malasaña", PlaceRef: "demo:dragon", Category: safezone.CategoryStore, Position: geo.Point{Lat: 40.4262, Lng: -3.7045}},
	{Name: "Mazo y Dado", PlaceRef: "demo:mazo-y-dado", Category: safezone.CategoryStore, Position: geo.Point{Lat: 40.3978, Lng: -3.6691}},
}

func (s *seeder) createZones(ctx context.Context) (err error) {
	s.zones, err = s.server.SafeZones.SaveZones(ctx, madridZones)
	return err
}
