package photo_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func putPhotoKeys(user *apitest.User, listing api.Listing, photoKeys ...uuid.UUID) apitest.Response {
	terms := api.ListingTerms{Mode: listing.Mode, Quantity: listing.Quantity, PhotoKeys: new(append([]uuid.UUID{}, photoKeys...))}
	return user.Put("/listings/"+listing.ID.String(), terms)
}

func closeListing(user *apitest.User, listing api.Listing) {
	user.Post("/listings/"+listing.ID.String()+"/close", nil).RequireStatus(http.StatusOK)
}

func assertPhotoHidden(viewer *apitest.User, photoKey uuid.UUID) {
	viewer.T.Helper()
	viewer.GetPhoto(photoKey).AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListingWithoutPhotosHasEmptyArray(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	assert.Equal(t, []uuid.UUID{}, user.AddListedCard(apitest.CharizardID, 1).PhotoKeys)
}

func TestOtherUserSeesListingPhotosInOrder(t *testing.T) {
	t.Parallel()
	owner := apitest.StartServer(t).CreateProUser()
	viewer, listing := owner.Server.CreateUser(), owner.AddListingWithPhotos(4)
	expected := slices.Concat(listing.PhotoKeys[1:], listing.PhotoKeys[:1])

	putPhotoKeys(owner, listing, expected...).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, apitest.DecodeBody[api.ListingPage](viewer.Get("/explore")).Items[0].PhotoKeys)
	viewer.GetPhoto(expected[3]).RequireStatus(http.StatusOK)
}

func TestListingRefusesInvalidPhotoKeys(t *testing.T) {
	t.Parallel()
	owner := apitest.StartServer(t).CreateProUser()
	listing := owner.AddListingWithPhotos(4)

	for name, photoKeys := range map[string][]uuid.UUID{
		"fifth photo":        append(slices.Clone(listing.PhotoKeys), owner.UploadPhoto(api.PhotoPurposeListing)),
		"another user's key": {owner.Server.CreateProUser().UploadPhoto(api.PhotoPurposeListing)},
		"avatar":             {owner.UploadPhoto(api.PhotoPurposeAvatar)},
		"unknown key":        {uuid.New()},
		"repeated key":       {listing.PhotoKeys[0], listing.PhotoKeys[0]},
	} {
		actual := putPhotoKeys(owner, listing, photoKeys...).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)

		assert.Equal(t, new("photoKeys"), actual.Field, name)
		assert.Equal(t, listing, owner.GetListing(listing.ID), name)
	}
}

func TestUpdateWithoutPhotoKeysKeepsPhotos(t *testing.T) {
	t.Parallel()
	owner := apitest.StartServer(t).CreateProUser()
	expected := owner.AddListingWithPhotos(2)

	actual := apitest.DecodeBody[api.Listing](owner.Put("/listings/"+expected.ID.String(), api.ListingTerms{Mode: api.ListingModeTrade, Quantity: 1}))

	assert.Equal(t, expected.PhotoKeys, actual.PhotoKeys)
}

func TestLapsedOwnerKeepsAndRemovesPhotos(t *testing.T) {
	t.Parallel()
	owner := apitest.StartServer(t).CreateProUser()
	listing := owner.AddListingWithPhotos(2)
	owner.SetPro(false)

	for _, expected := range [][]uuid.UUID{listing.PhotoKeys, listing.PhotoKeys[1:], {}} {
		assert.Equal(t, expected, apitest.DecodeBody[api.Listing](putPhotoKeys(owner, listing, expected...)).PhotoKeys)
	}
}

func TestLapsedOwnerCannotAddPhoto(t *testing.T) {
	t.Parallel()
	owner := apitest.StartServer(t).CreateProUser()
	listing, photoKey := owner.AddListingWithPhotos(1), owner.UploadPhoto(api.PhotoPurposeListing)
	owner.SetPro(false)

	putPhotoKeys(owner, listing, photoKey).AssertError(http.StatusPaymentRequired, api.ErrorCodeProRequired)
}

func TestOnlyOwnerReadsUnattachedPhoto(t *testing.T) {
	t.Parallel()
	owner := apitest.StartServer(t).CreateProUser()

	photoKey := owner.UploadPhoto(api.PhotoPurposeListing)

	owner.GetPhoto(photoKey).RequireStatus(http.StatusOK)
	assertPhotoHidden(owner.Server.CreateUser(), photoKey)
}

func TestClosingListingHidesItsPhotos(t *testing.T) {
	t.Parallel()
	owner := apitest.StartServer(t).CreateProUser()
	viewer, listing := owner.Server.CreateUser(), owner.AddListingWithPhotos(1)

	closeListing(owner, listing)

	assert.Empty(t, viewer.GetListing(listing.ID).PhotoKeys)
	assertPhotoHidden(viewer, listing.PhotoKeys[0])
}

func TestBlockHidesListingPhotosButNotAvatar(t *testing.T) {
	t.Parallel()
	owner := apitest.StartServer(t).CreateProUser()
	viewer, listing, avatarKey := owner.Server.CreateUser(), owner.AddListingWithPhotos(1), owner.AddAvatar()

	owner.Put("/blocks/"+viewer.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assertPhotoHidden(viewer, listing.PhotoKeys[0])
	viewer.GetPhoto(avatarKey).RequireStatus(http.StatusOK)
}

func TestFreeUserSetsAvatar(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	photoKey := user.AddAvatar()

	assert.Equal(t, new("/photos/"+photoKey.String()), user.GetMe().AvatarURL)
	user.Server.CreateUser().GetPhoto(photoKey).RequireStatus(http.StatusOK)
}

func TestDeletingAvatarHidesIt(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	photoKey := user.AddAvatar()

	actual := apitest.DecodeBody[api.User](user.Delete("/me/avatar"))

	assert.Nil(t, actual.AvatarURL)
	assertPhotoHidden(user.Server.CreateUser(), photoKey)
}

func TestAvatarRefusesAnotherUsersKey(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	photoKey := user.Server.CreateUser().AddAvatar()

	user.Put("/me/avatar", api.Photo{Key: photoKey}).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
}
