package photo_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/database"
	"trocarta/server/internal/photo"
)

func deleteOrphansAfter(t *testing.T, server *apitest.Server, elapsed time.Duration) {
	server.Clock.Advance(elapsed)
	require.NoError(t, server.App.Photos.DeleteOrphans(t.Context()))
}

func assertStoredPhotos(t *testing.T, server *apitest.Server, expected ...uuid.UUID) {
	t.Helper()
	var rowIDs []uuid.UUID
	require.NoError(t, server.App.DB.Model(&photo.Photo{}).Pluck("id", &rowIDs).Error)
	assert.ElementsMatch(t, expected, rowIDs)
	assert.ElementsMatch(t, uuid.UUIDs(expected).Strings(), server.ListPhotoFiles())
}

func TestDeleteOrphansKeepsOnlyAttachedPhotos(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	user.UploadPhoto(api.PhotoPurposeListing)
	closeListing(user, user.AddListingWithPhotos(1))
	user.AddAvatar()
	avatarKey, listing := user.AddAvatar(), user.AddListingWithPhotos(1)

	deleteOrphansAfter(t, user.Server, photo.UnattachedLifetime+time.Minute)

	assertStoredPhotos(t, user.Server, avatarKey, listing.PhotoKeys[0])
}

func TestDeleteOrphansKeepsRecentUpload(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := user.UploadPhoto(api.PhotoPurposeAvatar)

	deleteOrphansAfter(t, user.Server, photo.UnattachedLifetime-time.Hour)

	assertStoredPhotos(t, user.Server, expected)
}

func TestDeleteOrphansDeletesOnlyPhotoFilesWithoutRow(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, name := range []string{uuid.NewString(), uuid.NewString() + ".tmp", "unrelated"} {
		require.NoError(t, os.WriteFile(filepath.Join(server.App.PhotoDirectory, name), nil, 0o600))
	}

	deleteOrphansAfter(t, server, 0)

	assert.Equal(t, []string{"unrelated"}, server.ListPhotoFiles())
}

func TestUploadEvictsOldestUnattachedPhoto(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	expected := []uuid.UUID{user.AddAvatar(), user.Server.CreateUser().UploadPhoto(api.PhotoPurposeAvatar)}
	user.UploadPhoto(api.PhotoPurposeAvatar)

	for range photo.MaxUnattachedCount {
		expected = append(expected, user.UploadPhoto(api.PhotoPurposeAvatar))
	}

	assertStoredPhotos(t, user.Server, expected...)
}

func TestDeleteUserPhotosKeepsOnlyOtherUsersPhotos(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	user.AddListingWithPhotos(2)
	user.AddAvatar()
	expected := user.Server.CreateUser().AddAvatar()

	err := database.Transact(t.Context(), user.Server.App.DB, func(tx *database.Tx) error {
		return user.Server.App.Photos.DeleteUserPhotos(tx, user.ID)
	})

	require.NoError(t, err)
	assertStoredPhotos(t, user.Server, expected)
}
