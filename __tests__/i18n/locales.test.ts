import en from '../../src/i18n/en';
import es from '../../src/i18n/es';

/** Maps each key path to the sorted names of its interpolation variables. */
function collectVariables(node, path = '') {
  if (typeof node === 'string') {
    return {[path]: [...new Set(node.match(/(?<={{)\w+/g))].sort()};
  }
  const children = Object.entries(node).map(([key, child]) =>
    collectVariables(child, `${path}/${key}`),
  );
  return Object.assign({}, ...children);
}

const spanishVariables = collectVariables(es);
const englishVariables = collectVariables(en);

test('both locales have the same keys', () => {
  const expected = Object.keys(spanishVariables).sort();

  expect(Object.keys(englishVariables).sort()).toEqual(expected);
});

test('both locales interpolate the same variables', () => {
  expect(englishVariables).toEqual(spanishVariables);
});
