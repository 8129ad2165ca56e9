package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestRemovedPhotoLeavesListingAndDisk(t *testing.T) {
	t.Parallel()
	owner := apitest.StartServer(t).CreateProUser()
	listing := owner.AddListingWithPhotos(2)

	runAction(t, owner.Server, "Remove a photo", listing.PhotoKeys[0])
	require.NoError(t, owner.Server.App.Photos.DeleteOrphans(t.Context()))

	assert.Equal(t, listing.PhotoKeys[1:], owner.GetListing(listing.ID).PhotoKeys)
	assert.Equal(t, []string{listing.PhotoKeys[1].String()}, owner.Server.ListPhotoFiles())
}

func TestRemovedAvatarIsUnreadable(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	photoKey := user.AddAvatar()

	runAction(t, user.Server, "Remove an avatar", user.ID)

	assert.Nil(t, user.GetMe().AvatarURL)
	user.GetPhoto(photoKey).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSuspensionHidesPhotos(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	photoKey := user.AddAvatar()

	runAction(t, user.Server, "Suspend a user", user.ID)

	user.Server.CreateUser().GetPhoto(photoKey).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}
