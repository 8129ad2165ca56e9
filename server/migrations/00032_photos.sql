-- +goose Up
CREATE TABLE photos (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    purpose    text NOT NULL CHECK (purpose IN ('listing', 'avatar')),
    -- When the photo was last uploaded or attached.
    touched_at timestamptz NOT NULL
);
CREATE INDEX photos_user_id ON photos (user_id);

CREATE TABLE listing_photos (
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    photo_id   uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
    sort_index smallint NOT NULL CHECK (sort_index BETWEEN 0 AND 3),
    PRIMARY KEY (listing_id, sort_index),
    UNIQUE (photo_id, listing_id)
);

ALTER TABLE users
    DROP CONSTRAINT IF EXISTS users_avatar_key_check,
    ALTER COLUMN avatar_key TYPE uuid USING avatar_key::uuid,
    ADD FOREIGN KEY (avatar_key) REFERENCES photos ON DELETE SET NULL;
CREATE INDEX users_avatar_key ON users (avatar_key) WHERE avatar_key IS NOT NULL;

CREATE VIEW open_listing_photos AS
SELECT listing_photos.* FROM listing_photos JOIN listings ON listings.id = listing_id
WHERE state <> 'closed' AND removed_at IS NULL;

CREATE VIEW attached_photos AS
SELECT photo_id FROM open_listing_photos
UNION ALL
SELECT avatar_key FROM users WHERE avatar_key IS NOT NULL;
