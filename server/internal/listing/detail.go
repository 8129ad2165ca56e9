package listing

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
)

// Detail is a listing as one user sees it.
type Detail struct {
	*Listing
	Owner *account.User
	Card  *catalog.Card
	// PhotoKeys is in display order.
	PhotoKeys []uuid.UUID
	// DistanceMeters is from the center of the viewer's nearest region.
	DistanceMeters float64
	// OwnerListingCount is the number of the owner's active listings. A page of listings leaves it nil.
	OwnerListingCount *int
}

// viewer is the onboarded user who reads listings.
type viewer struct {
	*account.User
	regions []account.Region
	// separatedUserIDs are the users whose listings a block hides.
	separatedUserIDs []uuid.UUID
}

func (s *Service) getViewer(ctx context.Context, userID uuid.UUID) (*viewer, error) {
	db := s.db.WithContext(ctx)
	user, err := account.GetUser(db, userID)
	if err != nil {
		return nil, err
	}
	if err := user.RequireOnboarded(); err != nil {
		return nil, err
	}
	regions, err := account.ListRegions(db, userID)
	if err != nil {
		return nil, err
	}
	separatedUserIDs, err := account.ListSeparatedUserIDs(db, userID)
	return &viewer{User: user, regions: regions, separatedUserIDs: separatedUserIDs}, err
}

func (v *viewer) canSee(owner *account.User) bool {
	return owner.IsActive() && !slices.Contains(v.separatedUserIDs, owner.ID)
}

func (v *viewer) getDistanceMeters(position geo.Point) float64 {
	return lo.Min(lo.Map(v.regions, func(region account.Region, _ int) float64 {
		return geo.GetDistanceMeters(region.Center, position)
	}))
}

// GetListing returns a listing in any state, unless a block or a suspension hides its owner.
func (s *Service) GetListing(ctx context.Context, viewerID, listingID uuid.UUID) (*Detail, error) {
	viewer, err := s.getViewer(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	listing, err := database.TakeRow[Listing](s.db.WithContext(ctx).Where("id = ?", listingID), "listing")
	if err != nil {
		return nil, err
	}
	details, err := s.buildDetails(ctx, viewer, []*Listing{listing})
	if err != nil {
		return nil, err
	}
	if len(details) == 0 {
		return nil, apperror.NotFound("listing")
	}
	ownerListingCount, err := database.CountRows(selectActiveListings(s.db.WithContext(ctx), listing.UserID))
	details[0].OwnerListingCount = &ownerListingCount
	return &details[0], err
}

// buildDetails keeps the order of listings, and omits those whose owner the viewer cannot see.
func (s *Service) buildDetails(ctx context.Context, viewer *viewer, listings []*Listing) ([]Detail, error) {
	ownerIDs := lo.UniqMap(listings, func(listing *Listing, _ int) uuid.UUID { return listing.UserID })
	owners, err := account.GetUsers(s.db.WithContext(ctx), ownerIDs...)
	if err != nil {
		return nil, err
	}
	cards, err := s.catalog.GetCards(ctx, lo.UniqMap(listings, func(listing *Listing, _ int) string { return listing.CatalogCardID }))
	if err != nil {
		return nil, err
	}
	photoKeys, err := getPhotoKeys(s.db.WithContext(ctx), lo.Map(listings, func(listing *Listing, _ int) uuid.UUID { return listing.ID })...)
	if err != nil {
		return nil, err
	}
	return lo.FilterMap(listings, func(listing *Listing, _ int) (Detail, bool) {
		owner := owners[listing.UserID]
		detail := Detail{
			Listing: listing, Owner: owner, Card: cards[listing.CatalogCardID], PhotoKeys: photoKeys[listing.ID],
			DistanceMeters: viewer.getDistanceMeters(listing.Position),
		}
		return detail, viewer.canSee(owner)
	}), nil
}
