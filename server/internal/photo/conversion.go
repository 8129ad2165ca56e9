package photo

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/image/webp"

	"trocarta/server/internal/apperror"
)

const (
	MaxUploadBytes = 10 << 20
	maxPixelCount  = 50_000_000
	// maxInputSidePixels bounds the resize filter's tables, which grow with a side and not with the area.
	maxInputSidePixels = 30_000
	listingSidePixels  = 1600
	avatarSidePixels   = 512
	jpegQuality        = 85
)

type decoder struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decodeImage  func(io.Reader) (image.Image, error)
}

// decodersByMediaType read one frame and no metadata. imaging.Decode is unsafe for uploads: it decodes
// every frame, inflates a color profile without a limit, and follows cycles in EXIF directories.
var decodersByMediaType = map[string]decoder{
	"image/jpeg": {jpeg.DecodeConfig, jpeg.Decode},
	"image/png":  {png.DecodeConfig, png.Decode},
	"image/webp": {webp.DecodeConfig, webp.Decode},
}

// convertImage returns an upright, opaque JPEG that holds only pixels. It never enlarges the image.
func convertImage(upload []byte, purpose Purpose) ([]byte, error) {
	decoded, err := decodeUpload(upload)
	if err != nil {
		return nil, err
	}
	upright := applyOrientation(resizeImage(decoded, purpose), readOrientation(upload))
	background := imaging.New(upright.Bounds().Dx(), upright.Bounds().Dy(), color.White)
	var output bytes.Buffer
	err = imaging.Encode(&output, imaging.OverlayCenter(background, upright, 1), imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return output.Bytes(), err
}

func decodeUpload(upload []byte) (image.Image, error) {
	invalidImageErr := apperror.New(apperror.KindInvalid, "invalid_image", "the file is not a valid JPEG, PNG or WebP image")
	decoder, isSupported := decodersByMediaType[http.DetectContentType(upload)]
	if !isSupported {
		return nil, invalidImageErr
	}
	config, err := decoder.decodeConfig(bytes.NewReader(upload))
	if err != nil || min(config.Width, config.Height) == 0 {
		return nil, invalidImageErr
	}
	if max(config.Width, config.Height) > maxInputSidePixels || config.Width*config.Height > maxPixelCount {
		return nil, apperror.TooLarge("the image is %dx%d pixels; the limits are %d in total and %d a side",
			config.Width, config.Height, maxPixelCount, maxInputSidePixels)
	}
	decoded, err := decoder.decodeImage(bytes.NewReader(upload))
	if err != nil {
		return nil, invalidImageErr
	}
	return decoded, nil
}

// resizeImage fits a square, so it gives the same result before and after a rotation.
func resizeImage(source image.Image, purpose Purpose) image.Image {
	if purpose == PurposeListing {
		return imaging.Fit(source, listingSidePixels, listingSidePixels, imaging.Lanczos)
	}
	side := min(source.Bounds().Dx(), source.Bounds().Dy())
	return imaging.Fit(imaging.CropCenter(source, side, side), avatarSidePixels, avatarSidePixels, imaging.Lanczos)
}
