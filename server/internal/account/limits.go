package account

import (
	"time"

	"trocarta/server/internal/apperror"
)

// Limit is how many items of one type a free user can have.
type Limit struct {
	// Name is a value of LimitName in openapi.yaml.
	Name    string
	Maximum int
}

var (
	FolderLimit  = Limit{Name: "folders", Maximum: 3}
	RegionLimit  = Limit{Name: "regions", Maximum: 1}
	ListingLimit = Limit{Name: "listings", Maximum: 10}
	TradeLimit   = Limit{Name: "trades", Maximum: 3}
)

// CheckLimit fails when the user, who has currentCount items, cannot add one. The user must be locked.
func (u *User) CheckLimit(limit Limit, currentCount int, now time.Time) error {
	if currentCount >= limit.Maximum && !u.IsPro(now) {
		return apperror.LimitReached(limit.Name, limit.Maximum)
	}
	return nil
}
