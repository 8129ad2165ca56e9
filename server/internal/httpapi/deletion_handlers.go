package httpapi

import (
	"context"

	"trocarta/server/internal/accountdata"
	"trocarta/server/internal/api"
)

type DeletionHandlers struct {
	Deleter *accountdata.Deleter
}

func (h DeletionHandlers) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, h.Deleter.DeleteAccount(ctx, getUserID(ctx))
}
