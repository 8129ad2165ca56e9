import * as v from 'valibot';
import {createI18n} from '../../src/i18n/createI18n';
import {
  createAmountSchema,
  createFormValidator,
  maxCodePoints,
  minCodePoints,
} from '../../src/utils/validation';

const amountSchema = createAmountSchema('EUR', createI18n('en').t);
const validateForm = createFormValidator(
  v.object({
    name: v.pipe(
      v.string(),
      v.nonEmpty('required'),
      minCodePoints(2, 'short'),
      maxCodePoints(3, 'long'),
    ),
  }),
);

test('maxCodePoints counts an emoji once', () => {
  expect(validateForm({name: '🃏🃏🃏'})).toEqual({});
});

test('maxCodePoints rejects one code point too many', () => {
  expect(validateForm({name: 'abcd'})).toEqual({name: 'long'});
});

test('minCodePoints counts an emoji once', () => {
  expect(validateForm({name: '🃏'})).toEqual({name: 'short'});
});

test('createFormValidator reports the first issue of a field', () => {
  expect(validateForm({name: ''})).toEqual({name: 'required'});
});

test.each([
  ['1,5', '1.50'],
  ['', null],
])('createAmountSchema parses %p to %p', (text, expected) => {
  expect(v.parse(amountSchema, text)).toBe(expected);
});

test('createAmountSchema explains an ambiguous amount', () => {
  expect(() => v.parse(amountSchema, '1.250')).toThrow(
    'Thousands or decimals?',
  );
});
