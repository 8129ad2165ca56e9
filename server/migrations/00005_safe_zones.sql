-- +goose Up
CREATE TABLE safe_zones (
    id              uuid PRIMARY KEY,
    name            text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
    place_ref       text NOT NULL UNIQUE CHECK (place_ref <> ''),
    lat             double precision NOT NULL CHECK (lat BETWEEN -80 AND 80),
    lng             double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    category        text NOT NULL CHECK (category IN ('store', 'mall', 'police', 'library')),
    approval_state  text NOT NULL CHECK (approval_state IN ('pending', 'approved', 'rejected')),
    suggested_by    uuid REFERENCES users ON DELETE SET NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX safe_zones_position ON safe_zones (lat, lng) WHERE approval_state = 'approved';
CREATE INDEX safe_zones_suggested_by ON safe_zones (suggested_by) WHERE suggested_by IS NOT NULL;
