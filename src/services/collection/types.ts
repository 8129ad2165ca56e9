import type {
  CatalogCard,
  CollectionEdit,
  ExchangeRate,
  Folder,
  OwnedCard,
} from '../generatedApi';

/** Rows by id. */
export type Table<Row> = Record<string, Row>;

/** The server's rows at one `version`, which is null before the first sync. */
export interface CollectionSnapshot {
  version: string | null;
  folders: Table<Folder>;
  cards: Table<OwnedCard>;
  catalogCards: Table<CatalogCard>;
  exchangeRates: ExchangeRate[];
  /** Server time in milliseconds since the epoch. */
  pricesFetchedAt: number | null;
  /** No edit of this device that the rows contain is later. In milliseconds since the epoch. */
  lastEditTime: number;
}

export interface QueuedEdit {
  edit: CollectionEdit;
  /** The version whose quantity the user saw. Unlike `edit.baseVersion`, a new row has one too. */
  viewedVersion: string | null;
  /** Set for a new or restored card, which the snapshot may not describe. */
  catalogCard: CatalogCard | null;
  /** Set when the edit undoes a deletion: the row as it was. */
  restoredRow?: OwnedCard;
  /** The server accepted the edit. It stays queued until a delta contains its effect. */
  isAcknowledged: boolean;
}

/** Everything that is persisted for one user. */
export interface LocalCollection {
  snapshot: CollectionSnapshot;
  /** Ordered by `editedAt`. */
  queue: QueuedEdit[];
}

/** An owned card as the user sees it: the server's row with the queued edits applied. */
export interface CollectionItem extends OwnedCard {
  card: CatalogCard;
  /** The server has not yet accepted an edit of this row. */
  isPending: boolean;
}

/** The fields of an owned card that the user edits. */
export type CardFields = Pick<
  OwnedCard,
  'folderId' | 'condition' | 'finish' | 'language' | 'quantity' | 'estPrice'
>;
