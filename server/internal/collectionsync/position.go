package collectionsync

import (
	"strconv"
	"strings"

	"github.com/google/uuid"

	"trocarta/server/internal/apperror"
)

// position is how much of a collection a device has: the cards up to (version, lastCardID).
// The API calls its text form a version.
type position struct {
	version int64
	// lastCardID is uuid.Max when the device has every card of version.
	lastCardID uuid.UUID
}

func (p position) String() string {
	text := strconv.FormatInt(p.version, 10)
	if p.lastCardID == uuid.Max {
		return text
	}
	return text + ":" + p.lastCardID.String()
}

// parsePosition reads the request's field. Empty text is the position before the first change.
func parsePosition(field, text string) (position, error) {
	parsed := position{lastCardID: uuid.Max}
	if text == "" {
		return parsed, nil
	}
	versionText, cardIDText, hasCardID := strings.Cut(text, ":")
	var err error
	if parsed.version, err = strconv.ParseInt(versionText, 10, 64); err == nil && hasCardID {
		parsed.lastCardID, err = uuid.Parse(cardIDText)
	}
	if err != nil || parsed.version < 0 {
		return position{}, apperror.Invalid(field, "%s is not a version returned by GET /collection", field)
	}
	return parsed, nil
}
