package importer

import (
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/collection"
)

const nameHashByteCount = 3

type Destination string

const (
	DestinationExisting Destination = "existing"
	DestinationCreated  Destination = "created"
	// DestinationUnfiled is a folder over the free limit.
	DestinationUnfiled Destination = "unfiled"
)

// FolderPlan says where the matched copies of one of the file's folders go.
type FolderPlan struct {
	SourceName  string      `json:"sourceName"`
	Name        string      `json:"name"`
	Quantity    int         `json:"quantity"`
	Destination Destination `json:"destination"`
}

// listSourceFolders returns the folders of the matched rows in the file's order, then emptyNames.
// It leaves Name and Destination to planFolders.
func listSourceFolders(db *gorm.DB, importID uuid.UUID, emptyNames []string) ([]FolderPlan, error) {
	var plans []FolderPlan
	err := db.Raw(`SELECT folder_name AS source_name, sum(quantity) AS quantity FROM import_rows
		WHERE import_id = ? AND status IN ? AND folder_name <> '' GROUP BY folder_name ORDER BY min(row_index)`,
		importID, matchedStatuses).Scan(&plans).Error
	for _, name := range emptyNames {
		plans = append(plans, FolderPlan{SourceName: name})
	}
	return lo.UniqBy(plans, func(plan FolderPlan) string { return plan.SourceName }), err
}

// planFolders sets the Name and Destination of each plan. Earlier plans take the free user's remaining folders.
func planFolders(plans []FolderPlan, user *account.User, existingFolders []*collection.Folder, now time.Time) {
	existingByName := indexFoldersByName(existingFolders)
	folderCount := len(existingFolders)
	for index := range plans {
		plan := &plans[index]
		plan.Name = shortenFolderName(plan.SourceName)
		switch {
		case existingByName[plan.Name] != nil:
			plan.Destination = DestinationExisting
		case user.CheckLimit(account.FolderLimit, folderCount, now) == nil:
			plan.Destination = DestinationCreated
			folderCount++
		default:
			plan.Destination = DestinationUnfiled
		}
	}
}

// indexFoldersByName keeps the first of several folders with one name.
func indexFoldersByName(folders []*collection.Folder) map[string]*collection.Folder {
	getName := func(folder *collection.Folder) string { return folder.Name }
	return lo.KeyBy(lo.UniqBy(folders, getName), getName)
}

// shortenFolderName ends a truncated name with a hash of the whole. Names with a common prefix then stay
// distinct, and a later import finds the same folder.
func shortenFolderName(name string) string {
	codePoints := []rune(name)
	if len(codePoints) <= collection.MaxFolderNameLength {
		return name
	}
	hash := sha256.Sum256([]byte(name))
	suffix := []rune(fmt.Sprintf("… %x", hash[:nameHashByteCount]))
	return string(codePoints[:collection.MaxFolderNameLength-len(suffix)]) + string(suffix)
}
