import {createMemoryServices} from '../../dev/standIns/memory';
import {createLinking} from '../../src/navigation/linking';

function getLinkedRoutes(path: string) {
  const {config, getStateFromPath} = createLinking(
    createMemoryServices().links,
  );
  return getStateFromPath?.(path, config)?.routes;
}

it('opens a linked card above Home', () => {
  expect(getLinkedRoutes('cards/card-1')).toMatchObject([
    {name: 'Home'},
    {name: 'CardDetail', params: {cardId: 'card-1'}},
  ]);
});

it.each(['CardPhotos', 'CardDetail', 'unknown/path'])(
  'ignores the path %p',
  path => {
    expect(getLinkedRoutes(path)).toBeUndefined();
  },
);

it.each([
  ['cards/card-1?chosenPriceCents=99', {cardId: 'card-1'}],
  ['export?startDate=invalid', undefined],
  ['add-sales?source=mail&cardId=card-1', {cardId: 'card-1'}],
])('passes only the linked parameters of %p', (path, expectedParams) => {
  expect(getLinkedRoutes(path)?.[1].params).toEqual(expectedParams);
});
