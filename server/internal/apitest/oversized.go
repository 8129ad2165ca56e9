package apitest

import (
	"bytes"
	"encoding/binary"
	"encoding/json"
	"hash/crc32"
	"image"
	"image/png"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/importer/parser"
	"trocarta/server/internal/photo"
)

// OversizedRequest is a request past one limit of input, with the refusal that it must get.
type OversizedRequest struct {
	Name           string
	ExpectedStatus int
	ExpectedCode   api.ErrorCode

	method, path string
	body         requestBody
	isChunked    bool
}

// Send sends the request as client.
func (r OversizedRequest) Send(client *Client) Response {
	var body io.Reader = bytes.NewReader(r.body.content)
	if r.isChunked {
		// net/http sets Content-Length only for the reader types that it knows.
		body = io.MultiReader(body)
	}
	return client.SendRequest(r.method, r.path, r.body.contentType, body)
}

// BuildOversizedRequests returns the proposer's requests.
func (f *TradeFixture) BuildOversizedRequests() []OversizedRequest {
	t, user := f.Server.t, f.Proposer
	const photoPath, importPath = "/photos?purpose=avatar", "/imports"
	edits := lo.Times(501, func(int) api.CollectionEdit { return user.NewSaveCardEdit(NewCard(PikachuID, 1)) })
	paddedBatch := newJSONBody(t, api.CollectionEditBatch{Edits: edits[:1]})
	paddedBatch.content = padBytes(paddedBatch.content, 1<<20+1)
	lines := lo.Times(101, func(int) api.TradeLine { return NewCardLine(user.AddCard(PikachuID, 1), 1) })
	proposal := user.NewProposal(f.Listing.ID, lines...)
	largePhoto := newFileBody(t, padBytes(NewJPEG(t), 2*photo.MaxUploadBytes))
	largeImport := newFileBody(t, padBytes([]byte("1 Lightning Bolt\n"), 2*parser.MaxByteCount))

	return []OversizedRequest{
		newTooLargeRequest("JSONBody", "/collection/edits", paddedBatch, false),
		newTooLargeRequest("ChunkedJSONBody", "/collection/edits", paddedBatch, true),
		newTooLargeRequest("PhotoBytes", photoPath, largePhoto, false),
		newTooLargeRequest("ChunkedPhotoBytes", photoPath, largePhoto, true),
		newTooLargeRequest("PhotoPixels", photoPath, newFileBody(t, newPNGHeader(t, 10_000, 5_001)), false),
		newTooLargeRequest("ImportBytes", importPath, largeImport, false),
		newTooLargeRequest("ChunkedImportBytes", importPath, largeImport, true),
		newInvalidRequest("ImportRows", importPath, api.ErrorCodeTooManyRows,
			newFileBody(t, []byte("Count,Name\n"+strings.Repeat("1,Lightning Bolt\n", parser.MaxRowCount+1)))),
		newInvalidRequest("ImportLine", importPath, api.ErrorCodeMalformedFile,
			newFileBody(t, []byte("Count,Name\n1,"+strings.Repeat("a,", parser.MaxByteCount/2-10)))),
		newInvalidRequest("EditCount", "/collection/edits", api.ErrorCodeInvalidInput, newJSONBody(t, api.CollectionEditBatch{Edits: edits})),
		newInvalidRequest("EmptyEditCount", "/collection/edits", api.ErrorCodeInvalidInput,
			newJSONBody(t, map[string]any{"edits": make([]struct{}, 340_000)})),
		newInvalidRequest("TradeLineCount", "/trades", api.ErrorCodeInvalidInput, newJSONBody(t, proposal)),
		{
			Name: "SearchQuery", ExpectedStatus: http.StatusBadRequest, ExpectedCode: api.ErrorCodeInvalidInput,
			method: http.MethodGet, path: "/catalog/search?game=magic&q=" + strings.Repeat("a", 201),
		},
	}
}

// newPNGHeader returns a file that declares its size and ends before the pixels.
func newPNGHeader(t testing.TB, width, height uint32) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 1, 1))))
	header := encoded.Bytes()[:33]
	binary.BigEndian.PutUint32(header[16:], width)
	binary.BigEndian.PutUint32(header[20:], height)
	binary.BigEndian.PutUint32(header[29:], crc32.ChecksumIEEE(header[12:29]))
	return header
}

func newTooLargeRequest(name, path string, body requestBody, isChunked bool) OversizedRequest {
	return OversizedRequest{
		Name: name, ExpectedStatus: http.StatusRequestEntityTooLarge, ExpectedCode: api.ErrorCodeTooLarge,
		method: http.MethodPost, path: path, body: body, isChunked: isChunked,
	}
}

func newInvalidRequest(name, path string, expectedCode api.ErrorCode, body requestBody) OversizedRequest {
	return OversizedRequest{Name: name, ExpectedStatus: http.StatusBadRequest, ExpectedCode: expectedCode, method: http.MethodPost, path: path, body: body}
}

func newJSONBody(t testing.TB, value any) requestBody {
	content, err := json.Marshal(value)
	require.NoError(t, err)
	return requestBody{contentType: "application/json", content: content}
}

func newFileBody(t testing.TB, content []byte) requestBody {
	return newMultipartBody(t, "file", content)
}

// padBytes appends spaces up to byteCount.
func padBytes(content []byte, byteCount int) []byte {
	return append(content, bytes.Repeat([]byte(" "), byteCount-len(content))...)
}
