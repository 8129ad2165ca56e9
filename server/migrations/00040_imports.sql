-- +goose Up
CREATE TABLE imports (
    id                           uuid PRIMARY KEY,
    user_id                      uuid NOT NULL REFERENCES users,
    state                        text NOT NULL CHECK (state IN ('preview', 'committed', 'undone')),
    file_name                    text NOT NULL,
    format                       text NOT NULL,
    content_hash                 bytea NOT NULL,
    total_quantity               bigint NOT NULL,
    matched_quantity             bigint NOT NULL,
    unconfirmed_quantity         bigint NOT NULL,
    unresolved_quantity          bigint NOT NULL,
    skipped_quantity             bigint NOT NULL,
    defaulted_condition_quantity bigint NOT NULL,
    defaulted_language_quantity  bigint NOT NULL,
    defaulted_finish_quantity    bigint NOT NULL,
    kept_quantity                bigint NOT NULL,
    -- JSON arrays.
    empty_folders                text,
    folders                      text,
    previously_imported_at       timestamptz,
    created_at                   timestamptz NOT NULL,
    committed_at                 timestamptz,
    CHECK (total_quantity = matched_quantity + unresolved_quantity + skipped_quantity),
    CHECK ((state = 'preview') = (committed_at IS NULL))
);
CREATE INDEX imports_user_id ON imports (user_id, committed_at);
CREATE INDEX imports_previews ON imports (created_at) WHERE state = 'preview';

-- An empty text column is a cell that the file left empty or invalid.
CREATE TABLE import_rows (
    import_id       uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
    row_index       integer NOT NULL,
    line            integer NOT NULL,
    name            text NOT NULL,
    printing        text NOT NULL,
    game_id         text NOT NULL,
    quantity        bigint NOT NULL CHECK (quantity >= 0),
    status          text NOT NULL CHECK (status IN ('matched', 'unconfirmed', 'unresolved', 'skipped')),
    cause           text NOT NULL,
    invalid_value   text NOT NULL,
    catalog_card_id text NOT NULL,
    condition       text NOT NULL,
    finish          text NOT NULL,
    language        text NOT NULL,
    folder_name     text NOT NULL,
    price_amount    numeric(14, 2),
    price_currency  text,
    kept_quantity   bigint NOT NULL CHECK (kept_quantity BETWEEN 0 AND quantity),
    PRIMARY KEY (import_id, row_index),
    CHECK ((status IN ('matched', 'unconfirmed')) = (cause = '')),
    CHECK (cause <> '' OR (catalog_card_id <> '' AND quantity > 0))
);

-- What a commit changed, as JSON arrays. An undo reads the row whole and deletes it.
CREATE TABLE import_undo_logs (
    import_id          uuid PRIMARY KEY REFERENCES imports ON DELETE CASCADE,
    created_folder_ids text,
    cards              text
);
