import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {InventoryTab, ListingFormat} from '../api/generated';
import type {CardSide} from '../api/types';

/** The query of the link that ends eBay's consent page. */
export type ConsentResult = {state: string; code?: string; error?: string};

export type HomeTabParamList = {
  Scan: undefined;
  Inventory: {tab?: InventoryTab} | undefined;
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
  /** Comps returns `chosenPriceCents`; the form takes it and clears the param. */
  CardDetail: {
    cardId: string;
    reviewCardIds?: string[];
    chosenPriceCents?: number;
  };
  CardPhotos: {cardId: string; side: CardSide};
  /** `format` is the one in Card Detail's unsaved form. */
  Comps: {cardId: string; format?: ListingFormat};
  AddSales: {cardId?: string} | undefined;
  PriceTheRest: {cardIds: string[]};
  GradeCompare: {cardId: string};
  PublishConfirm: {cardIds: string[]};
  PublishProgress: undefined;
  ConnectAccount: Partial<ConsentResult> | undefined;
  Policies: undefined;
  StoredData: undefined;
  DeleteAccount: undefined;
  Sales:
    | {startDate?: string; endDate?: string; isPending?: boolean}
    | undefined;
  ListingDetail: {cardId: string};
  EditListing: {cardId: string};
  ToShip: undefined;
  SaleDetail: {saleId: string};
  Export: {startDate: string; endDate: string} | undefined;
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
