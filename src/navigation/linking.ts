import type {LinkingOptions} from '@react-navigation/native';
import type {RootStackParamList} from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['flipstack://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Scan: 'scan',
          Inventory: 'inventory',
          Dashboard: 'dashboard',
          Settings: 'settings',
        },
      },
      BatchReview: 'batches/:batchId',
      CardDetail: 'cards/:cardId',
      Comps: 'cards/:cardId/comps',
      GradeCompare: 'cards/:cardId/grade',
      ListingDetail: 'listings/:cardId',
      SaleDetail: 'sales/:saleId',
      ToShip: 'to-ship',
      Export: 'export',
    },
  },
};
