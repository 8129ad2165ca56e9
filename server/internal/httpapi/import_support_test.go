package httpapi_test

import (
	"cmp"
	"fmt"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

const (
	importHeader   = "Trocarta ID,Game,Name,Set code,Set name,Number,Quantity,Condition,Finish,Language,Folder,My price,My price currency"
	unknownCardRow = ",pokemon,Qwzxv Kkjh,,,,5,NM,normal,es,,,"
)

// charizardRow formats as a row of apitest.NewCard's variant.
type charizardRow struct {
	quantity                 int
	folder, price, condition string
}

func (r charizardRow) String() string {
	return fmt.Sprintf("%s,pokemon,Charizard,BS,Base Set,004/102,%d,%s,normal,es,%s,%s,%s",
		apitest.CharizardID, r.quantity, cmp.Or(r.condition, "NM"), r.folder, r.price, lo.Ternary(r.price == "", "", "EUR"))
}

// buildImportFile takes strings and charizardRows.
func buildImportFile(rows ...any) string {
	return importHeader + "\n" + strings.Join(lo.Map(rows, func(row any, _ int) string { return fmt.Sprint(row) }), "\n")
}

func buildCharizardFile(quantity int) string {
	return buildImportFile(charizardRow{quantity: quantity})
}

func listFolderNames(user *apitest.User) []string {
	return lo.Map(user.GetCollection().Folders, func(folder api.Folder, _ int) string { return folder.Name })
}

func listImportDestinations(record api.Import) []api.ImportFolderDestination {
	return lo.Map(record.Folders, func(folder api.ImportFolder, _ int) api.ImportFolderDestination { return folder.Destination })
}

func getImport(user *apitest.User, record api.Import) apitest.Response {
	return user.Get("/imports/" + record.ID.String())
}

func correctImportRow(user *apitest.User, preview api.Import, rowIndex int, catalogCardID *string) api.Import {
	correction := api.ImportRowCorrection{Index: rowIndex, CatalogCardID: catalogCardID}
	return apitest.DecodeBody[api.Import](user.PostImportAction(preview, "corrections", correction))
}
