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
