import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import type {LinkService} from '../services/types';
import {joinParts} from '../utils/text';
import type {RootStackParamList} from './types';

const parseIdList = (text: string) => text.split(',');

const LINKED_SCREENS = {
  Home: {
    screens: {
      Scan: 'scan',
      Inventory: 'inventory',
      Dashboard: 'dashboard',
      Settings: 'settings',
    },
  },
  BatchReview: 'batches/:batchId',
  CardDetail: {path: 'cards/:cardId', parse: {reviewCardIds: parseIdList}},
  Comps: 'cards/:cardId/comps',
  GradeCompare: 'cards/:cardId/grade',
  AddSales: 'add-sales',
  PriceTheRest: {path: 'price/:cardIds', parse: {cardIds: parseIdList}},
  PublishConfirm: {path: 'publish/:cardIds', parse: {cardIds: parseIdList}},
  PublishProgress: 'publishing',
  ConnectAccount: 'connect',
  Policies: 'policies',
  StoredData: 'stored-data',
  DeleteAccount: 'delete-account',
  Sales: 'sales',
  ListingDetail: 'listings/:cardId',
  SaleDetail: 'sales/:saleId',
  ToShip: 'to-ship',
  Export: 'export',
};

// Any page can send a link. Other parameters, such as a price or a date, would
// reach a screen unchecked.
const LINKED_QUERY_NAMES = ['tab', 'cardId', 'reviewCardIds'];

function removeUnlinkedParameters(path: string): string {
  const [pathname, query = ''] = path.split('?');
  const linkedPairs = query
    .split('&')
    .filter(pair => LINKED_QUERY_NAMES.includes(pair.split('=')[0]));
  return joinParts([pathname, linkedPairs.join('&')], '?');
}

export function createLinking(
  links: LinkService,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['flipstack://'],
    config: {initialRouteName: 'Home', screens: LINKED_SCREENS},
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
    // By default an unmatched path is read as a route name, which would open
    // any screen without its parameters.
    getStateFromPath(path, config) {
      const state = getStateFromPath(removeUnlinkedParameters(path), config);
      return state?.routes.every(route => route.name in LINKED_SCREENS)
        ? state
        : undefined;
    },
  };
}
