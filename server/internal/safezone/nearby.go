package safezone

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/geo"
)

const (
	searchRadiusMeters = 100_000
	maxResultCount     = 50
	// roundingMarginMeters keeps a zone on the edge of a bounding box inside it.
	roundingMarginMeters = 1
)

type NearbyZone struct {
	Zone
	DistanceMeters float64
	// CounterpartyDistanceMeters is measured from the center of the counterparty's home region.
	CounterpartyDistanceMeters *float64
}

func (z NearbyZone) getLongerDistance() float64 {
	return max(z.DistanceMeters, lo.FromPtr(z.CounterpartyDistanceMeters))
}

// ListNearbyZones returns the approved zones around the rounded position, nearest first. With counterpartyID it
// ranks by the longer of the two parties' distances, so the first zone is the fairest.
func (s *Service) ListNearbyZones(ctx context.Context, userID uuid.UUID, position geo.Point, counterpartyID *uuid.UUID) ([]NearbyZone, error) {
	db := s.db.WithContext(ctx)
	search := zoneSearch{center: position.Round()}
	if counterpartyID != nil {
		region, err := getCounterpartyRegion(db, userID, *counterpartyID)
		if err != nil {
			return nil, err
		}
		search.counterpartyCenter = &region.Center
	}
	return search.findBestZones(db)
}

// getCounterpartyRegion answers not found unless the counterparty has published a listing or has a trade
// with userID, because the distances to three zones reveal the region's center.
func getCounterpartyRegion(db *gorm.DB, userID, counterpartyID uuid.UUID) (*account.Region, error) {
	if err := account.RequireNotBlocked(db, userID, counterpartyID); err != nil {
		return nil, err
	}
	visibleRegions := db.Where(`(EXISTS (SELECT FROM listings WHERE listings.user_id = regions.user_id)
		OR EXISTS (SELECT FROM trades WHERE proposer_id = regions.user_id AND owner_id = ?))`, userID)
	return account.GetHomeRegion(visibleRegions, counterpartyID)
}

type zoneSearch struct {
	center             geo.Point
	counterpartyCenter *geo.Point
}

// findBestZones avoids reading every zone of a city. No result ranks below the worst of any full page, so a page
// from around the midpoint bounds the distance of the results from both parties.
func (s zoneSearch) findBestZones(db *gorm.DB) ([]NearbyZone, error) {
	otherCenter := lo.FromPtrOr(s.counterpartyCenter, s.center)
	distanceToMidpoint := gorm.Expr("point(lng, lat) <-> point(?, ?)", (s.center.Lng+otherCenter.Lng)/2, (s.center.Lat+otherCenter.Lat)/2)
	candidates, err := s.rankZones(selectApprovedZones(db).Order(clause.OrderBy{Expression: distanceToMidpoint}).Limit(maxResultCount))
	if err != nil {
		return nil, err
	}
	if len(candidates) < maxResultCount {
		return s.rankZones(filterInBoundingBox(selectApprovedZones(db), s.center, searchRadiusMeters))
	}
	maxDistance := candidates[maxResultCount-1].getLongerDistance()
	query := filterInBoundingBox(selectApprovedZones(db), s.center, min(maxDistance, searchRadiusMeters))
	// A bounding box is undefined once its circle reaches a pole.
	if maxDistance <= searchRadiusMeters {
		query = filterInBoundingBox(query, otherCenter, maxDistance)
	}
	return s.rankZones(query)
}

// rankZones returns the best page of the zones that query selects within the search radius.
func (s zoneSearch) rankZones(query *gorm.DB) ([]NearbyZone, error) {
	var zones []Zone
	if err := query.Find(&zones).Error; err != nil {
		return nil, err
	}
	nearbyZones := lo.FilterMap(zones, func(zone Zone, _ int) (NearbyZone, bool) {
		nearbyZone := NearbyZone{Zone: zone, DistanceMeters: geo.GetDistanceMeters(s.center, zone.Position)}
		if s.counterpartyCenter != nil {
			nearbyZone.CounterpartyDistanceMeters = new(geo.GetDistanceMeters(*s.counterpartyCenter, zone.Position))
		}
		return nearbyZone, nearbyZone.DistanceMeters <= searchRadiusMeters
	})
	slices.SortFunc(nearbyZones, func(a, b NearbyZone) int {
		return cmp.Or(cmp.Compare(a.getLongerDistance(), b.getLongerDistance()), cmp.Compare(a.PlaceRef, b.PlaceRef))
	})
	return nearbyZones[:min(len(nearbyZones), maxResultCount)], nil
}

// selectApprovedZones spells the state as a literal, so that the planner can match the partial index.
func selectApprovedZones(db *gorm.DB) *gorm.DB { return db.Where("approval_state = 'approved'") }

func filterInBoundingBox(query *gorm.DB, center geo.Point, radiusMeters float64) *gorm.DB {
	boxes := geo.GetBoundingBox(center, radiusMeters+roundingMarginMeters).SplitAtAntimeridian()
	// Away from the antimeridian, both are the same box.
	first, last := boxes[0], boxes[len(boxes)-1]
	return query.Where("(point(lng, lat) <@ box(point(?, ?), point(?, ?)) OR point(lng, lat) <@ box(point(?, ?), point(?, ?)))",
		first.West, first.South, first.East, first.North, last.West, last.South, last.East, last.North)
}
