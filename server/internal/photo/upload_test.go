package photo_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/photo"
)

func TestUploadComesBackWithoutMetadata(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	pixels := apitest.NewJPEG(t)
	upload := slices.Concat(pixels[:2], []byte("\xFF\xE1\x00\x12Exif\x00\x00GPS 40.4 N"), pixels[2:])

	response := user.GetPhoto(apitest.DecodeBody[api.Photo](user.PostPhoto(api.PhotoPurposeListing, upload)).Key)

	actual, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(60, 40), actual.Bounds().Size())
	assert.NotContains(t, string(response.Body), "GPS")
}

func TestPhotoIsCachedPrivately(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	actual := user.GetPhoto(user.AddAvatar()).Header

	assert.Contains(t, actual.Get("Cache-Control"), "private")
	assert.Contains(t, actual.Values("Vary"), "Authorization")
}

func TestStoredFileIsNoReadableImage(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	photoKey := user.AddAvatar()

	actual, err := os.ReadFile(filepath.Join(user.Server.App.PhotoDirectory, photoKey.String()))

	require.NoError(t, err)
	assert.False(t, bytes.Contains(actual, user.GetPhoto(photoKey).Body[:16]))
	_, _, err = image.Decode(bytes.NewReader(actual))
	assert.ErrorIs(t, err, image.ErrFormat)
}

func TestUploadAcceptsFileOfMaximumSize(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	upload := make([]byte, photo.MaxUploadBytes)
	copy(upload, apitest.NewJPEG(t))

	user.PostPhoto(api.PhotoPurposeAvatar, upload).RequireStatus(http.StatusOK)
}

func TestRefusedUploadLeavesNoFile(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	const path = "/photos?purpose=avatar"
	jpegData := apitest.NewJPEG(t)

	user.PostFile(path, "file", []byte("plain text")).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidImage)
	user.PostFile(path, "file", make([]byte, photo.MaxUploadBytes+1)).AssertError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
	user.PostFile(path, "other", jpegData).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
	user.Post(path, api.Photo{}).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
	user.PostPhoto("banner", jpegData).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
	user.PostPhoto(api.PhotoPurposeListing, jpegData).AssertError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
	user.Server.NewClient("").PostFile(path, "file", jpegData).AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)

	assert.Empty(t, user.Server.ListPhotoFiles())
}

func TestBodyLimitCountsOtherPartsOfChunkedUpload(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	partHeader := "--boundary\r\nContent-Disposition: form-data; name=\"other\"\r\n\r\n"
	body := io.MultiReader(strings.NewReader(partHeader), bytes.NewReader(make([]byte, photo.MaxUploadBytes+100_000)))

	response := user.SendRequest(http.MethodPost, "/photos?purpose=avatar", "multipart/form-data; boundary=boundary", body)

	response.AssertError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}
