package httpapi

import (
	"bytes"
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"trocarta/server/internal/api"
	"trocarta/server/internal/photo"
)

// photoCacheControl limits how long a phone shows a removed photo. A key's content never changes.
const photoCacheControl = "private, max-age=86400, immutable"

type PhotoHandlers struct {
	Photos *photo.Service
	// Account encodes the user after a change of avatar.
	Account AccountHandlers
}

func (h PhotoHandlers) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	upload, err := readFilePart(request.Body, photo.MaxUploadBytes)
	if err != nil {
		return nil, err
	}
	photoID, err := h.Photos.UploadPhoto(ctx, getUserID(ctx), photo.Purpose(request.Params.Purpose), upload)
	return api.UploadPhoto200JSONResponse{Key: photoID}, err
}

func (h PhotoHandlers) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	jpegData, err := h.Photos.ReadPhoto(ctx, getUserID(ctx), request.ID)
	return cacheablePhotoResponse{Body: bytes.NewReader(jpegData), ContentLength: int64(len(jpegData))}, err
}

func (h PhotoHandlers) SetAvatar(ctx context.Context, request api.SetAvatarRequestObject) (api.SetAvatarResponseObject, error) {
	user, err := h.saveAvatar(ctx, &request.Body.Key)
	return api.SetAvatar200JSONResponse(user), err
}

func (h PhotoHandlers) DeleteAvatar(ctx context.Context, _ api.DeleteAvatarRequestObject) (api.DeleteAvatarResponseObject, error) {
	user, err := h.saveAvatar(ctx, nil)
	return api.DeleteAvatar200JSONResponse(user), err
}

func (h PhotoHandlers) saveAvatar(ctx context.Context, photoID *uuid.UUID) (api.User, error) {
	if err := h.Photos.SetAvatar(ctx, getUserID(ctx), photoID); err != nil {
		return api.User{}, err
	}
	return h.Account.getSignedInUser(ctx)
}

// cacheablePhotoResponse overrides the router's `no-store`.
type cacheablePhotoResponse api.GetPhoto200ImageJpegResponse

func (r cacheablePhotoResponse) VisitGetPhotoResponse(w http.ResponseWriter) error {
	w.Header().Set(echo.HeaderCacheControl, photoCacheControl)
	w.Header().Add(echo.HeaderVary, echo.HeaderAuthorization)
	return api.GetPhoto200ImageJpegResponse(r).VisitGetPhotoResponse(w)
}
