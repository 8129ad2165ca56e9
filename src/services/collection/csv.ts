import Papa from 'papaparse';
import {formatNumber} from '../../utils/numbers';
import type {Folder} from '../generatedApi';
import type {CollectionItem} from './types';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_OR_ESCAPE_PREFIX = /^[=+\-@\t\r']/;
const PLAIN_INTEGER = /^[1-9]\d{0,8}$/;

const COLUMNS = [
  'Trocarta ID',
  'Game',
  'Name',
  'Set code',
  'Set name',
  'Number',
  'Quantity',
  'Condition',
  'Finish',
  'Language',
  'Folder',
  'My price',
  'My price currency',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number>>;

/** Keeps a spreadsheet from evaluating `text`. The importer removes the apostrophe. */
function escapeText(text: string): string {
  return FORMULA_OR_ESCAPE_PREFIX.test(text) ? `'${text}` : text;
}

/** A string formula keeps `4/102` from becoming a date and `007` from losing its zeros. */
function escapeCardNumber(cardNumber: string): string {
  return cardNumber === '' || PLAIN_INTEGER.test(cardNumber)
    ? cardNumber
    : `="${cardNumber.replace(/"/g, '""')}"`;
}

function buildCardRow(
  {card, estPrice, ...item}: CollectionItem,
  decimalSeparator: string,
): CsvRow {
  return {
    'Trocarta ID': escapeText(card.id),
    Game: card.gameId,
    Name: escapeText(card.name),
    'Set code': escapeText(card.setCode),
    'Set name': escapeText(card.setName),
    Number: escapeCardNumber(card.number),
    Quantity: item.quantity,
    Condition: item.condition,
    Finish: item.finish,
    Language: item.language,
    'My price': estPrice?.amount.replace('.', decimalSeparator),
    'My price currency': estPrice?.currency,
  };
}

/**
 * Lists the cards by name within each of `folders`, in that order, and then the unfiled ones.
 * Where `locale` has decimal commas, spreadsheets split columns at semicolons.
 */
export function buildCollectionCsv(
  items: CollectionItem[],
  folders: Folder[],
  locale: string,
): string {
  const hasDecimalComma = formatNumber(0.5, locale, 1).includes(',');
  const [delimiter, decimalSeparator] = hasDecimalComma
    ? [';', ',']
    : [',', '.'];
  const collator = new Intl.Collator('en');
  const sortedItems = [...items].sort((first, second) =>
    collator.compare(first.card.name, second.card.name),
  );
  const buildCardRows = (folderId: string | null) =>
    sortedItems
      .filter(item => item.folderId === folderId)
      .map(item => buildCardRow(item, decimalSeparator));

  const folderRows = folders.flatMap(({id, name}): CsvRow[] => {
    const cardRows = buildCardRows(id);
    const folderCell = {Folder: escapeText(name)};
    return cardRows.length === 0
      ? [folderCell]
      : cardRows.map(row => ({...row, ...folderCell}));
  });
  const data = [...folderRows, ...buildCardRows(null)];
  return (
    BYTE_ORDER_MARK + Papa.unparse({fields: [...COLUMNS], data}, {delimiter})
  );
}
