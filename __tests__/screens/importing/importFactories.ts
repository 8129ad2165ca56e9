import type {Import, ImportRow} from '../../../src/services/generatedApi';

export const IMPORT_ID = 'import-1';

export function buildImport(overrides: Partial<Import> = {}): Import {
  return {
    id: IMPORT_ID,
    state: 'preview',
    fileName: 'cartas.csv',
    format: 'spreadsheet',
    totalQuantity: 10,
    matchedQuantity: 7,
    unconfirmedQuantity: 3,
    unresolvedQuantity: 2,
    skippedQuantity: 1,
    defaultedConditionQuantity: 7,
    defaultedLanguageQuantity: 7,
    defaultedFinishQuantity: 0,
    folders: [],
    previouslyImportedAt: null,
    keptQuantity: 0,
    createdAt: '2026-03-01T10:00:00Z',
    ...overrides,
  };
}

export function buildImportRow(overrides: Partial<ImportRow> = {}): ImportRow {
  return {
    index: 4,
    line: 6,
    name: 'Charisard',
    printing: '',
    gameId: 'pokemon',
    quantity: 2,
    status: 'unresolved',
    cause: 'card_not_found',
    invalidValue: '',
    card: null,
    ...overrides,
  };
}
