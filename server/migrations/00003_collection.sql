-- +goose Up
CREATE TABLE collection_versions (
    user_id uuid PRIMARY KEY REFERENCES users,
    -- Raised once by each transaction that changes the user's folders or cards.
    version bigint NOT NULL
);

CREATE TABLE folders (
    id                   uuid PRIMARY KEY,
    user_id              uuid NOT NULL REFERENCES users,
    name                 text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    sort_order           integer NOT NULL,
    is_deleted           boolean NOT NULL,
    version              bigint NOT NULL,
    name_edited_at       timestamptz NOT NULL,
    sort_order_edited_at timestamptz NOT NULL,
    UNIQUE (user_id, id)
);

CREATE TABLE owned_cards (
    id                        uuid PRIMARY KEY,
    user_id                   uuid NOT NULL REFERENCES users,
    folder_id                 uuid,
    catalog_card_id           text NOT NULL REFERENCES catalog_cards,
    condition                 text NOT NULL CHECK (condition IN ('M', 'NM', 'LP', 'MP', 'HP', 'DMG')),
    finish                    text NOT NULL CHECK (finish IN ('normal', 'foil')),
    language                  text NOT NULL CHECK (language <> ''),
    -- A row at 0 is a tombstone.
    quantity                  integer NOT NULL CHECK (quantity BETWEEN 0 AND 999),
    reserved_qty              integer NOT NULL,
    est_price_amount          numeric(14, 2) CHECK (est_price_amount >= 0),
    est_price_currency        text,
    version                   bigint NOT NULL,
    created_at                timestamptz NOT NULL,
    folder_id_edited_at       timestamptz NOT NULL,
    catalog_card_id_edited_at timestamptz NOT NULL,
    condition_edited_at       timestamptz NOT NULL,
    finish_edited_at          timestamptz NOT NULL,
    language_edited_at        timestamptz NOT NULL,
    quantity_edited_at        timestamptz NOT NULL,
    est_price_edited_at       timestamptz NOT NULL,
    CONSTRAINT owned_cards_reservation_is_covered CHECK (reserved_qty BETWEEN 0 AND quantity),
    CHECK ((est_price_amount IS NULL) = (est_price_currency IS NULL)),
    FOREIGN KEY (user_id, folder_id) REFERENCES folders (user_id, id)
);
CREATE INDEX owned_cards_delta ON owned_cards (user_id, version, id);
CREATE INDEX owned_cards_catalog_card_id ON owned_cards (catalog_card_id, user_id);
CREATE INDEX owned_cards_folder_id ON owned_cards (folder_id) WHERE folder_id IS NOT NULL;

-- Changes of quantity that are not edits. An edit made before one cannot overwrite it.
CREATE TABLE card_movements (
    id             bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    owned_card_id  uuid NOT NULL REFERENCES owned_cards ON DELETE CASCADE,
    version        bigint NOT NULL,
    quantity_delta integer NOT NULL CHECK (quantity_delta <> 0)
);
CREATE INDEX card_movements_owned_card_id ON card_movements (owned_card_id, version);

CREATE TABLE collection_edit_results (
    user_id    uuid NOT NULL REFERENCES users,
    edit_id    uuid NOT NULL,
    status     text NOT NULL CHECK (status IN ('applied', 'superseded', 'rejected')),
    error_code text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, edit_id),
    CHECK ((status = 'rejected') = (error_code <> ''))
);
