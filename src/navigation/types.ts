import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type CardSide = 'front' | 'back';

export type HomeTabParamList = {
  Scan: undefined;
  Inventory: undefined;
  Dashboard: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: {email: string};
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  Camera:
    | {batchId?: string; retake?: {cardId: string; side: CardSide}}
    | undefined;
  BatchReview: {batchId: string};
  CardDetail: {cardId: string; reviewCardIds?: string[]};
  CardPhotos: {cardId: string; side: CardSide};
  Comps: {cardId: string};
  AddSales: {cardId?: string} | undefined;
  PriceTheRest: {cardIds: string[]};
  GradeCompare: {cardId: string};
  PublishConfirm: {cardIds: string[]};
  PublishProgress: undefined;
  ConnectAccount: undefined;
  ListingDetail: {cardId: string};
  ToShip: undefined;
  SaleDetail: {saleId: string};
  Export: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof HomeTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<HomeTabParamList, Name>,
    RootScreenProps<'Home'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
