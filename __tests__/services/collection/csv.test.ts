import Papa from 'papaparse';
import {buildCollectionCsv} from '../../../src/services/collection/csv';
import {
  buildCatalogCard,
  buildFolder,
  buildOwnedCard,
} from '../../support/factories';

function buildItem(cardOverrides = {}, overrides = {}) {
  const card = buildCatalogCard(cardOverrides);
  return {...buildOwnedCard(overrides), card, isPending: false};
}

function getColumn(csv, column) {
  return Papa.parse(csv, {header: true}).data.map(row => row[column]);
}

test('the file has a byte order mark, a header and CRLF line endings', () => {
  const folder = buildFolder({name: 'Raras, "únicas"'});
  const item = buildItem(
    {
      id: 'bs-4',
      name: 'Charizard',
      setCode: 'BS',
      setName: 'Base',
      number: '4',
    },
    {
      folderId: folder.id,
      quantity: 2,
      condition: 'LP',
      finish: 'foil',
      language: 'zh-Hans',
      estPrice: {amount: '12.50', currency: 'EUR'},
    },
  );

  const actual = buildCollectionCsv([item], [folder], 'es-MX');

  expect(actual).toBe(
    '\uFEFFTrocarta ID,Game,Name,Set code,Set name,Number,Quantity,Condition,Finish,Language,Folder,My price,My price currency\r\n' +
      'bs-4,pokemon,Charizard,BS,Base,4,2,LP,foil,zh-Hans,"Raras, ""únicas""",12.50,EUR',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', "'a"])(
  'the folder name %j is escaped with an apostrophe',
  name => {
    const actual = buildCollectionCsv([], [buildFolder({name})], 'es-MX');

    expect(getColumn(actual, 'Folder')).toEqual([`'${name}`]);
  },
);

test('a card name that starts like a formula is escaped', () => {
  const actual = buildCollectionCsv(
    [buildItem({name: '+2 Mace'})],
    [],
    'es-MX',
  );

  expect(getColumn(actual, 'Name')).toEqual(["'+2 Mace"]);
});

test.each([
  ['146', '146'],
  ['4/102', '="4/102"'],
  ['007', '="007"'],
  ['1"&A1', '="1""&A1"'],
])('the card number %s is written as %s', (number, expected) => {
  const actual = buildCollectionCsv([buildItem({number})], [], 'es-MX');

  expect(getColumn(actual, 'Number')).toEqual([expected]);
});

test('rows follow the folder order, with empty folders and then unfiled cards', () => {
  const folders = [buildFolder({name: 'Vacía'}), buildFolder({name: 'Mazo'})];
  const items = [buildItem(), buildItem({}, {folderId: folders[1].id})];

  const actual = buildCollectionCsv(items, folders, 'es-MX');

  expect(getColumn(actual, 'Folder')).toEqual(['Vacía', 'Mazo', '']);
});

test('a locale with decimal commas gets semicolons and decimal commas', () => {
  const item = {...buildItem({}), estPrice: {amount: '12.50', currency: 'EUR'}};

  const actual = buildCollectionCsv([item], [], 'es-ES');

  expect(actual).toMatch(/;12,50;EUR$/);
});
