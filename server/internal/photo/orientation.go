package photo

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/jpegmeta"
)

const (
	exifPrefix         = "Exif\x00\x00"
	orientationTag     = 0x0112
	orientationUpright = 1
)

type tiffHeader struct {
	ByteOrder       [2]byte
	Magic           uint16
	DirectoryOffset uint32
}

// tiffEntry is a directory entry whose value is one 16-bit integer.
type tiffEntry struct {
	Tag, Type uint16
	Count     uint32
	Value, _  uint16
}

// readOrientation returns a JPEG's EXIF orientation. Another format or damaged metadata counts as upright.
func readOrientation(upload []byte) int {
	metadata, err := jpegmeta.ExtractMetadata(bytes.NewReader(upload))
	if err != nil || metadata == nil {
		return orientationUpright
	}
	return parseOrientation(bytes.TrimPrefix(metadata.ExifData(), []byte(exifPrefix)))
}

// parseOrientation reads only the first directory of tiffData, and follows no offset in it.
func parseOrientation(tiffData []byte) int {
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiffData, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	var header tiffHeader
	if _, err := binary.Decode(tiffData, byteOrder, &header); err != nil || int64(header.DirectoryOffset) > int64(len(tiffData)) {
		return orientationUpright
	}
	directory := bytes.NewReader(tiffData[header.DirectoryOffset:])
	var entryCount uint16
	if binary.Read(directory, byteOrder, &entryCount) != nil {
		return orientationUpright
	}
	for range entryCount {
		var entry tiffEntry
		if binary.Read(directory, byteOrder, &entry) != nil {
			break
		}
		if entry.Tag == orientationTag {
			return int(entry.Value)
		}
	}
	return orientationUpright
}

// applyOrientation takes the EXIF values 2 to 8. imaging's rotations are counterclockwise.
func applyOrientation(source image.Image, orientation int) image.Image {
	switch orientation {
	case 2:
		return imaging.FlipH(source)
	case 3:
		return imaging.Rotate180(source)
	case 4:
		return imaging.FlipV(source)
	case 5:
		return imaging.Transpose(source)
	case 6:
		return imaging.Rotate270(source)
	case 7:
		return imaging.Transverse(source)
	case 8:
		return imaging.Rotate90(source)
	default:
		return source
	}
}
