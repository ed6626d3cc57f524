import {
  createNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, screen} from '@testing-library/react-native';
import React, {type ComponentType, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  createMemoryServices,
  type MemoryServices,
} from '../../dev/standIns/memory';
import {AppProviders} from '../../src/AppProviders';
import {NavigationRoot} from '../../src/navigation/NavigationRoot';
import type {
  HomeTabParamList,
  RootStackParamList,
} from '../../src/navigation/types';
import {SETTINGS_KEY_PREFIX} from '../../src/store/storageKeys';
import {USER_ID} from './factories';
import {API_BASE_URL, StubServer} from './stubServer';

type Routes = RootStackParamList & HomeTabParamList;
type RouteName = keyof Routes;

/** Accepts a screen whatever navigation props it declares. */
type ScreenComponent = ComponentType<never> | ((props: never) => unknown);

// Registered as empty screens, so that a screen under test can navigate to them.
const PLACEHOLDER_ROUTES: RouteName[] = [
  'Home',
  'SignInCode',
  'Camera',
  'BatchReview',
  'CardDetail',
  'CardPhotos',
  'Comps',
  'AddSales',
  'PriceTheRest',
  'GradeCompare',
  'PublishConfirm',
  'PublishProgress',
  'ConnectAccount',
  'Policies',
  'Sales',
  'ListingDetail',
  'ToShip',
  'SaleDetail',
  'Export',
];

const Stack = createNativeStackNavigator<ParamListBase>();

function PlaceholderScreen() {
  return null;
}

export interface RenderOptions {
  server?: StubServer;
  deviceServices?: MemoryServices;
  isSignedIn?: boolean;
}

/** Renders `element` inside the real store and theme, once storage has loaded. */
export async function renderWithProviders(
  element: ReactElement,
  {
    server = new StubServer(),
    deviceServices = createMemoryServices(),
    isSignedIn = true,
  }: RenderOptions = {},
) {
  if (isSignedIn) {
    // The format of redux-persist: an object of JSON-encoded values.
    await deviceServices.storage.setItem(
      `${SETTINGS_KEY_PREFIX}session`,
      JSON.stringify({token: '"token"', userId: JSON.stringify(USER_ID)}),
    );
  }
  render(
    <AppProviders
      apiBaseUrl={API_BASE_URL}
      deviceServices={deviceServices}
      fetchFn={server.fetch}>
      <View testID="store-loaded" />
      {element}
    </AppProviders>,
  );
  await screen.findByTestId('store-loaded');
  await act(async () => undefined);
  return {
    server,
    deviceServices,
    async setOnline(isOnline: boolean) {
      server.isReachable = isOnline;
      await act(async () => deviceServices.network.setOnline(isOnline));
    },
  };
}

/**
 * Renders one screen above an empty Home. Pass `otherScreens` for routes that
 * must be real, or that are not in `PLACEHOLDER_ROUTES`.
 */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  component: ScreenComponent,
  {
    params,
    otherScreens,
    ...options
  }: RenderOptions & {
    params?: Routes[Name];
    otherScreens?: Partial<Record<RouteName, ScreenComponent>>;
  } = {},
) {
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const screens = {
    ...Object.fromEntries(
      PLACEHOLDER_ROUTES.map(routeName => [routeName, PlaceholderScreen]),
    ),
    ...otherScreens,
    [name]: component,
  } as Record<string, ComponentType>;
  const result = await renderWithProviders(
    <NavigationRoot
      ref={navigation}
      initialState={{index: 1, routes: [{name: 'Home'}, {name, params}]}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(screens).map(([routeName, routeComponent]) => (
          <Stack.Screen
            key={routeName}
            name={routeName}
            component={routeComponent}
          />
        ))}
      </Stack.Navigator>
    </NavigationRoot>,
    options,
  );
  return {...result, navigation};
}
