package httpapi_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
)

func TestSaveFolderTrimsName(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	folderID := user.AddFolder("  Cambios ")

	assert.Equal(t, []api.Folder{{ID: folderID, Name: "Cambios"}}, user.GetCollection().Folders)
}

func TestOlderFolderEditWritesOnlyFieldsThatNewerEditLeftUnchanged(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	folderID := user.AddFolder("Cambios")
	olderEdit := user.NewSaveFolderEdit(folderID, "Antiguo")
	olderEdit.Folder.SortOrder = new(5)
	user.ApplyEdits(user.NewSaveFolderEdit(folderID, "Nuevo"))

	user.ApplyEdits(olderEdit)

	assert.Equal(t, []api.Folder{{ID: folderID, Name: "Nuevo", SortOrder: 5}}, user.GetCollection().Folders)
}

func addFolders(user *apitest.User, folderCount int) []uuid.UUID {
	return lo.Times(folderCount, func(index int) uuid.UUID { return user.AddFolder(fmt.Sprint("Carpeta ", index)) })
}

func TestFourthFolderOfFreeUserIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	addFolders(user, 2)

	actual := user.SendEdits(user.NewSaveFolderEdit(uuid.New(), "Tercera"), user.NewSaveFolderEdit(uuid.New(), "Cuarta"))

	assertEditRejected(t, api.ErrorCodeLimitReached, actual[1])
	assert.Len(t, user.GetCollection().Folders, 3)
}

func TestDeletedFolderDoesNotCountTowardLimit(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	folderIDs := addFolders(user, 3)

	user.ApplyEdits(user.NewDeleteFolderEdit(folderIDs[0]), user.NewSaveFolderEdit(uuid.New(), "Cuarta"))

	assert.Equal(t, 3, user.GetMe().Usage.Folders)
}

func TestFoldersOverLimitStayEditableAfterProLapses(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateProUser()
	folderIDs := addFolders(user, 4)
	user.SetPro(false)

	actual := user.SendEdits(user.NewSaveFolderEdit(folderIDs[3], "Renombrada"), user.NewSaveFolderEdit(uuid.New(), "Quinta"))

	assert.Equal(t, api.CollectionEditResultStatusApplied, actual[0].Status)
	assertEditRejected(t, api.ErrorCodeLimitReached, actual[1])
}

func TestDeletingFolderSendsItsCardsUnfiledInDelta(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	folderID := user.AddFolder("Cambios")
	card := apitest.NewCard(apitest.CharizardID, 1)
	card.FolderID.Set(folderID)
	user.SaveCard(card)
	previousVersion := user.GetCollection().Version

	user.ApplyEdits(user.NewDeleteFolderEdit(folderID))

	actual := getCollectionDelta(user, previousVersion)
	assert.Equal(t, []uuid.UUID{folderID}, actual.DeletedIds)
	require.Len(t, actual.Cards, 1)
	assert.Nil(t, actual.Cards[0].FolderID)
}

func TestCardOfFolderDeletedInSameBatchIsUnfiled(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	folderID := uuid.New()
	card := apitest.NewCard(apitest.CharizardID, 1)
	card.FolderID.Set(folderID)

	user.ApplyEdits(user.NewSaveFolderEdit(folderID, "Cambios"), user.NewSaveCardEdit(card), user.NewDeleteFolderEdit(folderID))

	assert.Nil(t, user.GetOwnedCard(card.ID).FolderID)
}

func TestCardForUnusableFolderIsUnfiled(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	deletedFolderID, rejectedFolderID := user.AddFolder("Borrada"), uuid.New()
	user.ApplyEdits(user.NewDeleteFolderEdit(deletedFolderID))
	addFolders(user, 3)
	user.SendEdits(user.NewSaveFolderEdit(rejectedFolderID, "Cuarta"))
	folderIDs := map[string]uuid.UUID{
		"deleted":        deletedFolderID,
		"rejected":       rejectedFolderID,
		"another user's": user.Server.CreateUser().AddFolder("Ajena"),
	}
	for name, folderID := range folderIDs {
		t.Run(name, func(t *testing.T) {
			card := apitest.NewCard(apitest.CharizardID, 1)
			card.FolderID.Set(folderID)

			user.SaveCard(card)

			assert.Nil(t, user.GetOwnedCard(card.ID).FolderID)
		})
	}
}

func TestRenamingDeletedFolderIsSuperseded(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	folderID := user.AddFolder("Cambios")
	user.ApplyEdits(user.NewDeleteFolderEdit(folderID))

	actual := user.SendEdits(user.NewSaveFolderEdit(folderID, "Renombrada"))[0]

	assert.Equal(t, api.CollectionEditResultStatusSuperseded, actual.Status)
	assert.Empty(t, user.GetCollection().Folders)
}
