import {screen} from '@testing-library/react-native';
import CardImage from '../../../src/components/card/CardImage';
import ApiImage from '../../../src/components/photo/ApiImage';
import {buildCatalogCard} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();

async function renderImageSources(element) {
  await renderWithProviders(element, {api});
  return screen
    .queryAllByTestId('cached-image', {includeHiddenElements: true})
    .map(image => image.props.source);
}

test('a photo is requested from the API with the bearer token', async () => {
  const actual = await renderImageSources(<ApiImage path="/photos/key" />);

  expect(actual).toEqual([
    {
      uri: `${api.baseUrl}/photos/key`,
      headers: {Authorization: expect.stringMatching(/^Bearer ./)},
    },
  ]);
});

test.each(['https://images.test/photos/key', '@images.test/photos/key'])(
  'the path %s loads nothing',
  async path => {
    const actual = await renderImageSources(<ApiImage path={path} />);

    expect(actual).toEqual([]);
  },
);

test("a provider's image is requested without headers", async () => {
  const imageUrl = 'https://images.test/card.png';

  const actual = await renderImageSources(
    <CardImage card={buildCatalogCard({imageUrl})} width={100} />,
  );

  expect(actual).toEqual([{uri: imageUrl}]);
});
