package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"net/url"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/importer"
)

const (
	textPartName = "text"
	gamePartName = "game"
)

// readImportUpload accepts the parts in any order, and ignores unknown ones.
func readImportUpload(body *multipart.Reader) (importer.Upload, error) {
	var upload importer.Upload
	contentPartCount := 0
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			return upload, validateImportUpload(upload, contentPartCount)
		}
		if err != nil {
			return upload, describeMultipartError(err)
		}
		content, err := readPartContent(part, importer.MaxFileBytes)
		if err != nil {
			return upload, err
		}
		switch part.FormName() {
		case filePartName, textPartName:
			upload.FileName, upload.Content = decodeFileName(part.FileName()), content
			contentPartCount++
		case gamePartName:
			upload.GameID = string(content)
		}
	}
}

// decodeFileName reverses the percent-encoding of React Native's FormData. Other clients send plain names.
func decodeFileName(fileName string) string {
	decodedName, err := url.PathUnescape(fileName)
	if err != nil {
		return fileName
	}
	return decodedName
}

func validateImportUpload(upload importer.Upload, contentPartCount int) error {
	if contentPartCount != 1 {
		return apperror.Invalid(filePartName, "expected one part named %s or %s, got %d", filePartName, textPartName, contentPartCount)
	}
	if upload.GameID != "" && !api.GameID(upload.GameID).Valid() {
		return apperror.Invalid(gamePartName, "%s: the value is not a GameId", gamePartName)
	}
	return nil
}

func decodeImportDefaults(defaults api.ImportDefaults) importer.Defaults {
	return importer.Defaults{Condition: string(lo.FromPtr(defaults.Condition)), Language: string(lo.FromPtr(defaults.Language))}
}

func encodeImport(record *importer.Import) api.Import {
	return api.Import{
		ID:                         record.ID,
		State:                      api.ImportState(record.State),
		FileName:                   record.FileName,
		Format:                     api.ImportFormat(record.Format),
		TotalQuantity:              record.TotalQuantity,
		MatchedQuantity:            record.MatchedQuantity,
		UnconfirmedQuantity:        record.UnconfirmedQuantity,
		UnresolvedQuantity:         record.UnresolvedQuantity,
		SkippedQuantity:            record.SkippedQuantity,
		DefaultedConditionQuantity: record.DefaultedConditionQuantity,
		DefaultedLanguageQuantity:  record.DefaultedLanguageQuantity,
		DefaultedFinishQuantity:    record.DefaultedFinishQuantity,
		Folders:                    encodeList(record.Folders, encodeImportFolder),
		PreviouslyImportedAt:       record.PreviouslyImportedAt,
		KeptQuantity:               record.KeptQuantity,
		CreatedAt:                  record.CreatedAt,
	}
}

func encodeImportFolder(plan importer.FolderPlan) api.ImportFolder {
	return api.ImportFolder{SourceName: plan.SourceName, Name: plan.Name, Quantity: plan.Quantity, Destination: api.ImportFolderDestination(plan.Destination)}
}

func encodeImportRow(row *importer.Row) api.ImportRow {
	encodedRow := api.ImportRow{
		Index: row.RowIndex, Line: row.Line, Name: row.Name, Printing: row.Printing, Quantity: row.Quantity,
		GameID: lo.EmptyableToPtr(api.GameID(row.GameID)), Status: api.ImportRowStatus(row.Status),
		Cause: lo.EmptyableToPtr(api.ImportRowCause(row.Cause)), InvalidValue: row.InvalidValue,
	}
	if row.Card != nil {
		encodedRow.Card = new(encodeCatalogCard(row.Card))
	}
	return encodedRow
}
