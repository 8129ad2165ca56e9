package apitest

import (
	"bytes"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
)

// FormField is a multipart part without a file name.
type FormField struct{ Name, Value string }

// PostImportFields sends fields in order.
func (u *User) PostImportFields(fields ...FormField) Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for _, field := range fields {
		require.NoError(u.T, writer.WriteField(field.Name, field.Value))
	}
	require.NoError(u.T, writer.Close())
	return u.SendRequest(http.MethodPost, "/imports", writer.FormDataContentType(), &body)
}

func (u *User) PreviewImport(content string) api.Import {
	u.T.Helper()
	return DecodeBody[api.Import](u.PostFile("/imports", "file", []byte(content)))
}

// PostImportAction posts to corrections, commit or undo.
func (u *User) PostImportAction(record api.Import, action string, body any) Response {
	return u.Post("/imports/"+record.ID.String()+"/"+action, body)
}

func (u *User) CommitImport(preview api.Import) api.Import {
	u.T.Helper()
	return DecodeBody[api.Import](u.PostImportAction(preview, "commit", nil))
}

// ImportContent previews and commits content.
func (u *User) ImportContent(content string) api.Import {
	u.T.Helper()
	return u.CommitImport(u.PreviewImport(content))
}

func (u *User) UndoImport(record api.Import) api.Import {
	u.T.Helper()
	return DecodeBody[api.Import](u.PostImportAction(record, "undo", nil))
}

// ListImportRows returns the first page.
func (u *User) ListImportRows(record api.Import, status api.ImportRowStatus) api.ImportRowPage {
	u.T.Helper()
	return DecodeBody[api.ImportRowPage](u.Get("/imports/" + record.ID.String() + "/rows?status=" + string(status)))
}
