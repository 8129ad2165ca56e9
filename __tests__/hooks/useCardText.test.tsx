import {renderHook} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {useCardText} from '../../src/hooks/useCardText';
import {createI18n} from '../../src/i18n/createI18n';

function describeRarityInSpanish(rarity: string) {
  const {result} = renderHook(useCardText, {
    wrapper: ({children}) => (
      <I18nextProvider i18n={createI18n('es')}>{children}</I18nextProvider>
    ),
  });
  return result.current.describeRarity({rarity});
}

test.each([
  ['uncommon', 'Infrecuente'],
  ['Super Rare', 'Súper rara'],
  ['Super_rare', 'Súper rara'],
])('the rarity %s is translated', (rarity, expected) => {
  expect(describeRarityInSpanish(rarity)).toBe(expected);
});

test('a rarity without a translation keeps its name', () => {
  expect(describeRarityInSpanish('Starlight Rare')).toBe('Starlight Rare');
});
