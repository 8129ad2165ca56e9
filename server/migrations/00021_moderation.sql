-- +goose Up
CREATE TABLE reports (
    id                  uuid PRIMARY KEY,
    reporter_id         uuid NOT NULL REFERENCES users,
    target_user_id      uuid NOT NULL REFERENCES users,
    reason              text NOT NULL CHECK (reason IN ('no_show', 'counterfeit', 'not_as_described', 'scam',
                            'harassment', 'spam', 'inappropriate', 'other')),
    details             text NOT NULL CHECK (char_length(details) <= 500),
    listing_id          uuid REFERENCES listings ON DELETE SET NULL,
    trade_id            uuid REFERENCES trades ON DELETE SET NULL,
    message_id          uuid REFERENCES chat_messages ON DELETE SET NULL,
    rating_id           uuid REFERENCES ratings ON DELETE SET NULL,
    state               text NOT NULL CHECK (state IN ('open', 'upheld', 'dismissed')),
    created_at          timestamptz NOT NULL,
    resolved_at         timestamptz,

    -- Copied when the report is filed, because the target user can edit or delete the originals.
    target_display_name text NOT NULL,
    listing_note        text,
    message_ciphertext  bytea,
    rating_comment      text,

    CHECK (reporter_id <> target_user_id),
    CHECK ((state = 'open') = (resolved_at IS NULL))
);
CREATE INDEX reports_reporter_id ON reports (reporter_id, created_at DESC, id DESC);
CREATE INDEX reports_target_user_id ON reports (target_user_id);
CREATE INDEX reports_listing_id ON reports (listing_id) WHERE listing_id IS NOT NULL;
CREATE INDEX reports_trade_id ON reports (trade_id) WHERE trade_id IS NOT NULL;
CREATE INDEX reports_message_id ON reports (message_id) WHERE message_id IS NOT NULL;
CREATE INDEX reports_rating_id ON reports (rating_id) WHERE rating_id IS NOT NULL;

ALTER TABLE listings
    ADD COLUMN removed_at timestamptz,
    ADD CONSTRAINT listings_removed_stays_withdrawn CHECK (removed_at IS NULL OR is_withdrawn);

CREATE VIEW open_reports AS
SELECT id, created_at, reason, details, reporter_id, target_user_id, target_display_name,
       listing_id, listing_note, trade_id, rating_id, rating_comment, message_ciphertext IS NOT NULL AS has_message
FROM reports
WHERE state = 'open';

-- One user's open reports count once, so that nobody can put another user here alone.
CREATE VIEW repeat_offenders AS
SELECT users.id AS user_id, users.display_name, users.suspended_at,
       count(DISTINCT reporter_id) AS reporter_count,
       count(*) FILTER (WHERE state = 'upheld') AS upheld_count,
       count(*) FILTER (WHERE state = 'open') AS open_count,
       string_agg(DISTINCT reason, ', ') AS reasons,
       max(reports.created_at) AS last_reported_at
FROM reports JOIN users ON users.id = reports.target_user_id
WHERE state <> 'dismissed' AND users.deleted_at IS NULL
GROUP BY users.id
HAVING count(DISTINCT reporter_id) >= 2 OR count(*) FILTER (WHERE state = 'upheld') >= 2;

CREATE VIEW suggested_zones AS
SELECT id, created_at, name, category, lat, lng, suggested_by,
       format('https://www.openstreetmap.org/?mlat=%s&mlon=%s', lat, lng) AS map_url
FROM safe_zones
WHERE approval_state = 'pending';
