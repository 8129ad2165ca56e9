package dataset

import (
	"context"
	"fmt"
	"math/rand/v2"

	"github.com/jackc/pgx/v5"

	"trocarta/server/internal/encryption"
	"trocarta/server/internal/geo"
	"trocarta/server/internal/listing"
)

// Users come in groups of 10 consecutive indexes, who live in one city and trade with each other.
const (
	GroupSize = 10
	// Each 5th user is Pro. The last user of each 20th group is suspended.
	proUserInterval, suspendedUserInterval = 5, 200
	unlistedCardCount                      = 10
	positionDeviationDegrees               = 0.12
)

// The indexes of the named users. All live in the dense city, except SparseViewerIndex.
const (
	CollectorIndex        = 0
	LargestCollectorIndex = 5
	FreeViewerIndex       = 17
	ProViewerIndex        = 15
	SparseViewerIndex     = 75
)

type City struct {
	Name, Currency string
	Center         geo.Point
}

var (
	DenseCity  = City{"Ciudad de México", "MXN", geo.Point{Lat: 19.43, Lng: -99.13}}
	SparseCity = City{"Montevideo", "UYU", geo.Point{Lat: -34.90, Lng: -56.16}}
	madrid     = City{"Madrid", "EUR", geo.Point{Lat: 40.42, Lng: -3.70}}
	bogota     = City{"Bogotá", "COP", geo.Point{Lat: 4.71, Lng: -74.07}}
	lima       = City{"Lima", "PEN", geo.Point{Lat: -12.05, Lng: -77.04}}

	// groupCities repeats over the groups, so the dense city has half of the users and the sparse city 5%.
	groupCities = []City{
		DenseCity, DenseCity, madrid, DenseCity, bogota, DenseCity, madrid, SparseCity, DenseCity, lima,
		DenseCity, madrid, DenseCity, bogota, DenseCity, madrid, DenseCity, bogota, DenseCity, lima,
	}
	listingCounts = [GroupSize]int{4, 4, 6, 8, 10, 20, 12, 16, 30, 90}
)

// GetEmail returns the address with which the user at userIndex signs in.
func GetEmail(userIndex int) string { return fmt.Sprintf("user%d@example.com", userIndex) }

func GetCity(userIndex int) City { return groupCities[userIndex/GroupSize%len(groupCities)] }

func IsPro(userIndex int) bool { return userIndex%proUserInterval == 0 }

func IsSuspended(userIndex int) bool {
	return userIndex%suspendedUserInterval == suspendedUserInterval-1
}

func (s Size) getCardCount(userIndex int) int {
	switch userIndex {
	case CollectorIndex:
		return s.CollectorRowCount
	case LargestCollectorIndex:
		return s.LargestCollectorRowCount
	default:
		return listingCounts[userIndex%GroupSize] + unlistedCardCount
	}
}

// copySeeds creates the temporary tables that rows.sql reads, which hold what only Go code can derive.
func copySeeds(ctx context.Context, tx pgx.Tx, size Size) error {
	cipher, err := encryption.NewCipher(EncryptionKey[:])
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `CREATE TEMP TABLE seed_constants (now timestamptz, user_count int, message_ciphertext bytea);
		CREATE TEMP TABLE seed_users (user_index int, email_hash bytea, email_ciphertext bytea, city text, currency text,
			lat float8, lng float8, cell int, is_pro bool, is_suspended bool, card_count int, listing_count int)`)
	if err != nil {
		return err
	}
	message := []byte(cipher.EncryptText("Hola, ¿te viene bien el sábado por la tarde?"))
	if _, err := tx.Exec(ctx, "INSERT INTO seed_constants VALUES ($1, $2, $3)", Now, size.UserCount, message); err != nil {
		return err
	}
	random := rand.New(rand.NewPCG(1, 2))
	columns := []string{
		"user_index", "email_hash", "email_ciphertext", "city", "currency", "lat", "lng", "cell", "is_pro", "is_suspended", "card_count", "listing_count",
	}
	_, err = tx.CopyFrom(ctx, pgx.Identifier{"seed_users"}, columns, pgx.CopyFromSlice(size.UserCount, func(index int) ([]any, error) {
		city, email := GetCity(index), GetEmail(index)
		position := geo.Point{
			Lat: city.Center.Lat + random.NormFloat64()*positionDeviationDegrees,
			Lng: city.Center.Lng + random.NormFloat64()*positionDeviationDegrees,
		}.Round()
		return []any{
			index, cipher.HashText(email), []byte(cipher.EncryptText(email)), city.Name, city.Currency, position.Lat, position.Lng,
			listing.GetCell(position), IsPro(index), IsSuspended(index), size.getCardCount(index), listingCounts[index%GroupSize],
		}, nil
	}))
	return err
}
