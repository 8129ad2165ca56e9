package importer

import (
	"crypto/sha256"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/text/runes"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/collection"
	"trocarta/server/internal/importer/parser"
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

// listSourceFolders returns the folders of the matched rows and emptyFolders, in the file's order.
// Names with the same folder key are one folder, under the first spelling. It leaves Name and Destination
// to planFolders.
func listSourceFolders(db *gorm.DB, importID uuid.UUID, emptyFolders []parser.EmptyFolder) ([]FolderPlan, error) {
	type sourceFolder struct {
		Line     int
		Name     string
		Quantity int
	}
	var folders []sourceFolder
	err := db.Raw(`SELECT min(line) AS line, folder_name AS name, sum(quantity) AS quantity FROM import_rows
		WHERE import_id = ? AND status IN ? AND folder_name <> '' GROUP BY folder_name`,
		importID, matchedStatuses).Scan(&folders).Error
	for _, folder := range emptyFolders {
		folders = append(folders, sourceFolder{Line: folder.Line, Name: folder.Name})
	}
	slices.SortFunc(folders, func(first, second sourceFolder) int { return first.Line - second.Line })
	groups := lo.PartitionBy(folders, func(folder sourceFolder) string { return buildFolderKey(folder.Name) })
	return lo.Map(groups, func(group []sourceFolder, _ int) FolderPlan {
		return FolderPlan{SourceName: group[0].Name, Quantity: lo.SumBy(group, func(folder sourceFolder) int { return folder.Quantity })}
	}), err
}

// planFolders sets the Name and Destination of each plan. Earlier plans take the free user's remaining folders.
func planFolders(plans []FolderPlan, user *account.User, existingFolders []*collection.Folder, now time.Time) {
	existingByKey := indexFoldersByKey(existingFolders)
	folderCount := len(existingFolders)
	for index := range plans {
		plan := &plans[index]
		plan.Name = shortenFolderName(plan.SourceName)
		switch {
		case existingByKey[buildFolderKey(plan.Name)] != nil:
			plan.Destination = DestinationExisting
		case user.CheckLimit(account.FolderLimit, folderCount, now) == nil:
			plan.Destination = DestinationCreated
			folderCount++
		default:
			plan.Destination = DestinationUnfiled
		}
	}
}

// buildFolderKey ignores case and accents, as the app does when it refuses a duplicate name.
func buildFolderKey(name string) string {
	return strings.ToLower(string(runes.Remove(runes.In(unicode.M)).Bytes(norm.NFD.Bytes([]byte(name)))))
}

// indexFoldersByKey keeps the first of several folders with one key.
func indexFoldersByKey(folders []*collection.Folder) map[string]*collection.Folder {
	getKey := func(folder *collection.Folder) string { return buildFolderKey(folder.Name) }
	return lo.KeyBy(lo.UniqBy(folders, getKey), getKey)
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
