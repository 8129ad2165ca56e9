package photo

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/jpegmeta"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/apperror"
)

// newTaggedJPEG is 60x40 and black, with a white top-left corner. Its EXIF has a GPS latitude reference.
func newTaggedJPEG(t *testing.T, byteOrder binary.ByteOrder, orientation uint16) []byte {
	var pixels bytes.Buffer
	require.NoError(t, jpeg.Encode(&pixels, imaging.Paste(imaging.New(60, 40, color.Black), imaging.New(16, 16, color.White), image.Point{}), nil))
	const firstDirectoryOffset, gpsDirectoryOffset = 8, 38
	byteOrderMark := map[binary.ByteOrder][2]byte{binary.BigEndian: {'M', 'M'}, binary.LittleEndian: {'I', 'I'}}[byteOrder]
	segment := bytes.NewBufferString(exifPrefix)
	for _, field := range []any{
		tiffHeader{ByteOrder: byteOrderMark, Magic: 42, DirectoryOffset: firstDirectoryOffset},
		uint16(2), tiffEntry{Tag: orientationTag, Type: 3, Count: 1, Value: orientation},
		[]uint16{0x8825, 4}, []uint32{1, gpsDirectoryOffset}, uint32(0),
		uint16(1), []uint16{0x0001, 2}, uint32(2), []byte("N\x00\x00\x00"), uint32(0),
	} {
		require.NoError(t, binary.Write(segment, byteOrder, field))
	}
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(segment.Len()+2))
	return slices.Concat(pixels.Bytes()[:2], segmentHeader, segment.Bytes(), pixels.Bytes()[2:])
}

func encodePNG(t *testing.T, width, height int) []byte {
	var output bytes.Buffer
	require.NoError(t, png.Encode(&output, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return output.Bytes()
}

// newPNGHeader declares a size and holds no pixels, so decoding it would fail with another error.
func newPNGHeader(t *testing.T, width, height uint32) []byte {
	header := encodePNG(t, 1, 1)[:33]
	binary.BigEndian.PutUint32(header[16:], width)
	binary.BigEndian.PutUint32(header[20:], height)
	binary.BigEndian.PutUint32(header[29:], crc32.ChecksumIEEE(header[12:29]))
	return header
}

func convertAndDecode(t *testing.T, upload []byte, purpose Purpose) image.Image {
	t.Helper()
	jpegData, err := convertImage(upload, purpose)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(jpegData))
	require.NoError(t, err)
	return decoded
}

func isWhite(pixel color.Color) bool { return color.GrayModel.Convert(pixel).(color.Gray).Y > 240 }

func TestConversionDropsGPSTag(t *testing.T) {
	upload := newTaggedJPEG(t, binary.BigEndian, orientationUpright)
	metadata, err := jpegmeta.ExtractMetadata(bytes.NewReader(upload))
	require.NoError(t, err)
	tags, err := metadata.Exif()
	require.NoError(t, err)
	_, err = tags.Get("GPSLatitudeRef")
	require.NoError(t, err)

	actual, err := convertImage(upload, PurposeListing)

	require.NoError(t, err)
	assert.NotContains(t, string(actual), exifPrefix)
}

func TestConversionAppliesOrientation(t *testing.T) {
	expectedWhitePoints := map[uint16]image.Point{
		1: {4, 4}, 2: {55, 4}, 3: {55, 35}, 4: {4, 35}, 5: {4, 4}, 6: {35, 4}, 7: {35, 55}, 8: {4, 55},
	}
	for _, byteOrder := range []binary.ByteOrder{binary.BigEndian, binary.LittleEndian} {
		for orientation, expected := range expectedWhitePoints {
			t.Run(fmt.Sprint(byteOrder, orientation), func(t *testing.T) {
				actual := convertAndDecode(t, newTaggedJPEG(t, byteOrder, orientation), PurposeListing)

				assert.True(t, isWhite(actual.At(expected.X, expected.Y)))
				assert.Equal(t, orientation >= 5, actual.Bounds().Dy() > actual.Bounds().Dx())
			})
		}
	}
}

func TestConversionResizes(t *testing.T) {
	for _, testCase := range []struct {
		purpose        Purpose
		size, expected image.Point
	}{
		{PurposeListing, image.Pt(2000, 100), image.Pt(1600, 80)},
		{PurposeListing, image.Pt(30, 20), image.Pt(30, 20)},
		{PurposeListing, image.Pt(1, maxInputSidePixels), image.Pt(1, 1600)},
		{PurposeAvatar, image.Pt(600, 700), image.Pt(512, 512)},
		{PurposeAvatar, image.Pt(30, 20), image.Pt(20, 20)},
	} {
		actual := convertAndDecode(t, encodePNG(t, testCase.size.X, testCase.size.Y), testCase.purpose)

		assert.Equal(t, testCase.expected, actual.Bounds().Size())
	}
}

func TestConversionMakesTransparentPixelsWhite(t *testing.T) {
	actual := convertAndDecode(t, encodePNG(t, 8, 8), PurposeListing)

	assert.True(t, isWhite(actual.At(4, 4)))
}

func TestConversionAcceptsWebP(t *testing.T) {
	upload, err := base64.StdEncoding.DecodeString("UklGRjwAAABXRUJQVlA4IDAAAADQAQCdASoGAAQAAgA0JaACdLoB+AADsAD+8MQL/yC5YXXI1/8gP+QH/ID/+PIAAAA=")
	require.NoError(t, err)

	actual := convertAndDecode(t, upload, PurposeListing)

	assert.Equal(t, image.Pt(6, 4), actual.Bounds().Size())
}

func TestConversionRefusesTooManyPixelsBeforeDecoding(t *testing.T) {
	for _, upload := range [][]byte{newPNGHeader(t, 10_000, 5_001), newPNGHeader(t, maxInputSidePixels+1, 1)} {
		_, err := convertImage(upload, PurposeListing)

		assert.Equal(t, "too_large", apperror.GetCode(err))
	}
}

func TestConversionRefusesInvalidImage(t *testing.T) {
	var gifData bytes.Buffer
	require.NoError(t, gif.Encode(&gifData, imaging.New(4, 4, color.White), nil))

	for name, upload := range map[string][]byte{"empty": nil, "GIF": gifData.Bytes(), "truncated": newPNGHeader(t, 10, 10)} {
		_, err := convertImage(upload, PurposeListing)

		assert.Equal(t, "invalid_image", apperror.GetCode(err), name)
	}
}

func TestDamagedJPEGIsConvertedOrRefused(t *testing.T) {
	const headerByteCount = 100
	random := rand.New(rand.NewPCG(1, 2))
	original := newTaggedJPEG(t, binary.BigEndian, 6)

	for range 500 {
		upload := slices.Clone(original)
		upload[random.IntN(headerByteCount)] = byte(random.UintN(256))

		if _, err := convertImage(upload, PurposeListing); err != nil {
			assert.Equal(t, "invalid_image", apperror.GetCode(err))
		}
	}
}
