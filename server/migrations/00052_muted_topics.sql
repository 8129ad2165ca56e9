-- +goose Up
ALTER TABLE users ADD COLUMN muted_topics jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(muted_topics) = 'array');
