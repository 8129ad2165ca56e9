package httpapi

import (
	"context"
	"math"

	"trocarta/server/internal/api"
	"trocarta/server/internal/geo"
	"trocarta/server/internal/safezone"
)

type SafeZoneHandlers struct {
	SafeZones *safezone.Service
}

func (h SafeZoneHandlers) ListSafeZones(ctx context.Context, request api.ListSafeZonesRequestObject) (api.ListSafeZonesResponseObject, error) {
	position := geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng}
	zones, err := h.SafeZones.ListNearbyZones(ctx, getUserID(ctx), position, request.Params.CounterpartyID)
	return api.ListSafeZones200JSONResponse{Items: encodeList(zones, encodeNearbySafeZone)}, err
}

func (h SafeZoneHandlers) SuggestSafeZone(ctx context.Context, request api.SuggestSafeZoneRequestObject) (api.SuggestSafeZoneResponseObject, error) {
	body := request.Body
	return api.SuggestSafeZone204Response{}, h.SafeZones.SuggestZone(ctx, getUserID(ctx), safezone.Suggestion{
		ID: body.ID, Name: body.Name, Position: geo.Point{Lat: body.Lat, Lng: body.Lng}, Category: safezone.Category(body.Category),
	})
}

func encodeSafeZone(zone *safezone.Zone) api.SafeZone {
	return api.SafeZone{
		ID:       zone.ID,
		Name:     zone.Name,
		PlaceRef: zone.PlaceRef,
		Lat:      zone.Position.Lat,
		Lng:      zone.Position.Lng,
		Category: api.SafeZoneCategory(zone.Category),
	}
}

func encodeNearbySafeZone(zone safezone.NearbyZone) api.NearbySafeZone {
	encodedZone := api.NearbySafeZone{
		ID:             zone.ID,
		Name:           zone.Name,
		PlaceRef:       zone.PlaceRef,
		Lat:            zone.Position.Lat,
		Lng:            zone.Position.Lng,
		Category:       api.SafeZoneCategory(zone.Category),
		DistanceMeters: int(math.Round(zone.DistanceMeters)),
	}
	if zone.CounterpartyDistanceMeters != nil {
		encodedZone.CounterpartyDistanceKm = new(int(math.Round(*zone.CounterpartyDistanceMeters / 1000)))
	}
	return encodedZone
}
