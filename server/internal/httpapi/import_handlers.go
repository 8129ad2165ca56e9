package httpapi

import (
	"context"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/importer"
)

type ImportHandlers struct {
	Imports *importer.Service
}

func (h ImportHandlers) CreateImport(ctx context.Context, request api.CreateImportRequestObject) (api.CreateImportResponseObject, error) {
	upload, err := readImportUpload(request.Body)
	if err != nil {
		return nil, err
	}
	record, err := h.Imports.CreatePreview(ctx, getUserID(ctx), upload)
	if err != nil {
		return nil, err
	}
	return api.CreateImport200JSONResponse(encodeImport(record)), nil
}

func (h ImportHandlers) ListImports(ctx context.Context, _ api.ListImportsRequestObject) (api.ListImportsResponseObject, error) {
	records, err := h.Imports.ListImports(ctx, getUserID(ctx))
	return api.ListImports200JSONResponse{Items: encodeList(records, encodeImport)}, err
}

func (h ImportHandlers) GetImport(ctx context.Context, request api.GetImportRequestObject) (api.GetImportResponseObject, error) {
	record, err := h.Imports.GetImport(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetImport200JSONResponse(encodeImport(record)), nil
}

func (h ImportHandlers) ListImportRows(ctx context.Context, request api.ListImportRowsRequestObject) (api.ListImportRowsResponseObject, error) {
	page, err := h.Imports.ListRows(ctx, getUserID(ctx), request.ID, importer.RowStatus(request.Params.Status), request.Params.Cursor)
	return api.ListImportRows200JSONResponse{Items: encodeList(page.Items, encodeImportRow), NextCursor: page.NextCursor}, err
}

func (h ImportHandlers) CorrectImportRow(ctx context.Context, request api.CorrectImportRowRequestObject) (api.CorrectImportRowResponseObject, error) {
	record, err := h.Imports.CorrectRow(ctx, getUserID(ctx), request.ID, request.Body.Index, request.Body.CatalogCardID)
	if err != nil {
		return nil, err
	}
	return api.CorrectImportRow200JSONResponse(encodeImport(record)), nil
}

func (h ImportHandlers) CommitImport(ctx context.Context, request api.CommitImportRequestObject) (api.CommitImportResponseObject, error) {
	record, err := h.Imports.Commit(ctx, getUserID(ctx), request.ID, decodeImportDefaults(lo.FromPtr(request.Body)))
	if err != nil {
		return nil, err
	}
	return api.CommitImport200JSONResponse(encodeImport(record)), nil
}

func (h ImportHandlers) UndoImport(ctx context.Context, request api.UndoImportRequestObject) (api.UndoImportResponseObject, error) {
	record, err := h.Imports.Undo(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.UndoImport200JSONResponse(encodeImport(record)), nil
}
