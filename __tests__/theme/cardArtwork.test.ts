import {createCardArtwork} from '../../src/theme/cardArtwork';
import {rotateHue} from '../../src/theme/rotateHue';

test('a card always gets the same artwork', () => {
  const expected = createCardArtwork('pokemon', 'Pikachu', true);

  expect(createCardArtwork('pokemon', 'Pikachu', true)).toEqual(expected);
});

test('cards of one game differ in hue by name', () => {
  const colors = ['Pikachu', 'Charizard', 'Gengar'].map(
    name => createCardArtwork('pokemon', name, true).lightColor,
  );

  expect(new Set(colors).size).toBe(3);
});

test('rotateHue wraps below 0 degrees', () => {
  expect(rotateHue('#FF0000', -20)).toBe('hsl(340, 100%, 50%)');
});
