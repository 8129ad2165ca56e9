package listing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/database"
	"trocarta/server/internal/textfilter"
)

// PublicationHook runs inside the transaction that creates a listing.
type PublicationHook func(tx *database.Tx, listingID uuid.UUID) error

type Service struct {
	publicationHooks []PublicationHook

	db          *gorm.DB
	catalog     *catalog.Service
	clock       database.Clock
	onReduction ReductionHook
}

func NewService(db *gorm.DB, catalogService *catalog.Service, clock database.Clock, onReduction ReductionHook) *Service {
	return &Service{db: db, catalog: catalogService, clock: clock, onReduction: onReduction}
}

// AddPublicationHook must be called before the service handles a request.
func (s *Service) AddPublicationHook(hook PublicationHook) {
	s.publicationHooks = append(s.publicationHooks, hook)
}

// CreateListing publishes copies of one of the user's cards. Repeating listingID returns that listing.
func (s *Service) CreateListing(ctx context.Context, userID, listingID, ownedCardID uuid.UUID, terms Terms) (*Detail, error) {
	if err := textfilter.ValidateText("note", terms.Note); err != nil {
		return nil, err
	}
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		user, err := account.LockOnboardedUser(tx, userID)
		if err != nil {
			return err
		}
		existingListings, err := GetListings(tx.DB, []uuid.UUID{listingID})
		if err != nil {
			return err
		}
		switch existing := existingListings[listingID]; {
		case existing == nil:
			return s.insertListing(tx, user, listingID, ownedCardID, terms)
		case existing.UserID != userID:
			return apperror.NotFound("listing")
		default:
			return nil
		}
	})
	if err != nil {
		return nil, err
	}
	return s.GetListing(ctx, userID, listingID)
}

func (s *Service) insertListing(tx *database.Tx, user *account.User, listingID, ownedCardID uuid.UUID, terms Terms) error {
	card, err := collection.GetOwnCard(tx.DB, user.ID, ownedCardID)
	if err != nil {
		return err
	}
	if err := s.requireListable(tx, user, card, terms.Quantity); err != nil {
		return err
	}
	homeRegion, err := account.GetHomeRegion(tx.DB, user.ID)
	if err != nil {
		return err
	}
	listing := &Listing{ID: listingID, UserID: user.ID, OwnedCardID: card.ID, Position: homeRegion.Center, Cell: GetCell(homeRegion.Center)}
	listing.setTerms(terms)
	if err := deriveColumns(tx.DB, []*Listing{listing}, map[uuid.UUID]*collection.OwnedCard{card.ID: card}); err != nil {
		return err
	}
	if err := tx.Create(listing).Error; err != nil {
		return err
	}
	for _, hook := range s.publicationHooks {
		if err := hook(tx, listing.ID); err != nil {
			return err
		}
	}
	return s.saveProTerms(tx, user, listing, terms)
}

// requireListable checks the free limit last, so that Pro is offered only when it would help.
func (s *Service) requireListable(tx *database.Tx, user *account.User, card *collection.OwnedCard, quantity int) error {
	cardListings, err := listOpenListings(tx.DB, []uuid.UUID{card.ID})
	if err != nil {
		return err
	}
	if len(cardListings) > 0 && card.GetAvailableQuantity() > 0 {
		return apperror.Conflict("already_listed", "owned card %s already has an open listing", card.ID)
	}
	if err := requireAvailable(card, quantity); err != nil {
		return err
	}
	openListingCount, err := CountOpenListings(tx.DB, user.ID)
	if err != nil {
		return err
	}
	return user.CheckLimit(account.ListingLimit, openListingCount, s.clock())
}

// UpdateListing replaces the terms of an open listing. Raising the quantity undoes a withdrawal.
func (s *Service) UpdateListing(ctx context.Context, userID, listingID uuid.UUID, terms Terms) (*Detail, error) {
	if err := textfilter.ValidateText("note", terms.Note); err != nil {
		return nil, err
	}
	return s.editListing(ctx, userID, listingID, func(tx *database.Tx, user *account.User, listing *Listing, card *collection.OwnedCard) error {
		if err := listing.RequireOpen(); err != nil {
			return err
		}
		if terms.Quantity < listing.ReservedQty {
			return apperror.Conflict("card_reserved", "quantity %d is below the %d reserved copies", terms.Quantity, listing.ReservedQty)
		}
		// An unchanged quantity stays valid while a trade holds copies of the card outside this listing.
		if terms.Quantity > listing.Quantity {
			if err := requireAvailable(card, terms.Quantity-listing.ReservedQty); err != nil {
				return err
			}
			listing.IsWithdrawn = false
		}
		listing.setTerms(terms)
		return s.saveProTerms(tx, user, listing, terms)
	})
}

// CloseListing withdraws the unreserved copies. The listing stays reserved while a trade holds the others,
// and closes when that trade ends, whatever its outcome.
func (s *Service) CloseListing(ctx context.Context, userID, listingID uuid.UUID) (*Detail, error) {
	return s.editListing(ctx, userID, listingID, func(_ *database.Tx, _ *account.User, listing *Listing, _ *collection.OwnedCard) error {
		listing.IsWithdrawn = true
		return nil
	})
}

// editFunc changes listing, which belongs to the locked user and offers card.
type editFunc func(tx *database.Tx, user *account.User, listing *Listing, card *collection.OwnedCard) error

func (s *Service) editListing(ctx context.Context, userID, listingID uuid.UUID, edit editFunc) (*Detail, error) {
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		listing, err := getOwnListing(tx.DB, userID, listingID)
		if err != nil {
			return err
		}
		card, err := collection.GetOwnCard(tx.DB, userID, listing.OwnedCardID)
		if err != nil {
			return err
		}
		wasClosed := listing.State == StateClosed
		if err := edit(tx, user, listing, card); err != nil || wasClosed {
			return err
		}
		tx.AfterCommit(func(ctx context.Context) { s.onReduction(ctx, userID) })
		return updateListings(tx, []*Listing{listing}, map[uuid.UUID]*collection.OwnedCard{card.ID: card})
	})
	if err != nil {
		return nil, err
	}
	return s.GetListing(ctx, userID, listingID)
}
