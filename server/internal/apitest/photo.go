package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
)

func EncodeJPEG(t testing.TB, source image.Image) []byte {
	var output bytes.Buffer
	require.NoError(t, jpeg.Encode(&output, source, nil))
	return output.Bytes()
}

func NewJPEG(t testing.TB) []byte { return EncodeJPEG(t, image.NewGray(image.Rect(0, 0, 60, 40))) }

type requestBody struct {
	contentType string
	content     []byte
}

func newMultipartBody(t testing.TB, partName string, content []byte) requestBody {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile(partName, "upload")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return requestBody{contentType: writer.FormDataContentType(), content: body.Bytes()}
}

// PostFile sends content as the one part of a multipart body.
func (c *Client) PostFile(path, partName string, content []byte) Response {
	body := newMultipartBody(c.T, partName, content)
	return c.SendRequest(http.MethodPost, path, body.contentType, bytes.NewReader(body.content))
}

func (u *User) PostPhoto(purpose api.PhotoPurpose, content []byte) Response {
	return u.PostFile("/photos?purpose="+string(purpose), "file", content)
}

func (u *User) UploadPhoto(purpose api.PhotoPurpose) uuid.UUID {
	u.T.Helper()
	return DecodeBody[api.Photo](u.PostPhoto(purpose, NewJPEG(u.T))).Key
}

func (u *User) GetPhoto(photoKey uuid.UUID) Response { return u.Get("/photos/" + photoKey.String()) }

// AddAvatar uploads a photo and makes it the user's avatar.
func (u *User) AddAvatar() uuid.UUID {
	u.T.Helper()
	photoKey := u.UploadPhoto(api.PhotoPurposeAvatar)
	u.Put("/me/avatar", api.Photo{Key: photoKey}).RequireStatus(http.StatusOK)
	return photoKey
}

// AddListingWithPhotos needs a Pro user.
func (u *User) AddListingWithPhotos(photoCount int) api.Listing {
	u.T.Helper()
	request := NewListingRequest(u.AddCard(CharizardID, 1), 1)
	request.PhotoKeys = new(lo.Times(photoCount, func(int) uuid.UUID { return u.UploadPhoto(api.PhotoPurposeListing) }))
	return DecodeBody[api.Listing](u.Post("/listings", request))
}

// ListPhotoFiles returns the names in the photo directory.
func (s *Server) ListPhotoFiles() []string {
	entries, err := os.ReadDir(s.App.PhotoDirectory)
	require.NoError(s.t, err)
	return lo.Map(entries, func(entry os.DirEntry, _ int) string { return entry.Name() })
}
