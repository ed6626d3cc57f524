import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React from 'react';
import {useIsSignedIn} from '../hooks/useSession';
import {ConnectAccountScreen} from '../screens/connect/ConnectAccountScreen';
import {ExportScreen} from '../screens/dashboard/ExportScreen';
import {SaleDetailScreen} from '../screens/dashboard/SaleDetailScreen';
import {SalesScreen} from '../screens/dashboard/SalesScreen';
import {ToShipScreen} from '../screens/dashboard/ToShipScreen';
import {EditListingScreen} from '../screens/inventory/listing/EditListingScreen';
import {ListingDetailScreen} from '../screens/inventory/listing/ListingDetailScreen';
import {AddSalesScreen} from '../screens/pricing/addSales/AddSalesScreen';
import {CompsScreen} from '../screens/pricing/CompsScreen';
import {GradeCompareScreen} from '../screens/pricing/GradeCompareScreen';
import {PriceTheRestScreen} from '../screens/pricing/PriceTheRestScreen';
import {PublishConfirmScreen} from '../screens/publish/PublishConfirmScreen';
import {PublishProgressScreen} from '../screens/publish/PublishProgressScreen';
import {CameraScreen} from '../screens/scan/CameraScreen';
import {CardDetailScreen} from '../screens/card/CardDetailScreen';
import {CardPhotosScreen} from '../screens/card/CardPhotosScreen';
import {BatchReviewScreen} from '../screens/review/BatchReviewScreen';
import {DeleteAccountScreen} from '../screens/settings/DeleteAccountScreen';
import {PoliciesScreen} from '../screens/settings/PoliciesScreen';
import {StoredDataScreen} from '../screens/settings/StoredDataScreen';
import {SignInCodeScreen} from '../screens/signIn/SignInCodeScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {HomeTabs} from './HomeTabs';
import {SignedInEffects} from './SignedInEffects';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const isSignedIn = useIsSignedIn();
  return (
    <>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="BatchReview" component={BatchReviewScreen} />
            <Stack.Screen name="CardDetail" component={CardDetailScreen} />
            <Stack.Screen
              name="CardPhotos"
              component={CardPhotosScreen}
              options={{animation: 'fade'}}
            />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="Comps" component={CompsScreen} />
            <Stack.Screen name="AddSales" component={AddSalesScreen} />
            <Stack.Screen name="PriceTheRest" component={PriceTheRestScreen} />
            <Stack.Screen name="GradeCompare" component={GradeCompareScreen} />
            <Stack.Screen
              name="ConnectAccount"
              component={ConnectAccountScreen}
            />
            <Stack.Screen
              name="PublishConfirm"
              component={PublishConfirmScreen}
            />
            <Stack.Screen
              name="PublishProgress"
              component={PublishProgressScreen}
            />
            <Stack.Screen
              name="ListingDetail"
              component={ListingDetailScreen}
            />
            <Stack.Screen name="EditListing" component={EditListingScreen} />
            <Stack.Screen name="Sales" component={SalesScreen} />
            <Stack.Screen name="SaleDetail" component={SaleDetailScreen} />
            <Stack.Screen name="ToShip" component={ToShipScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Policies" component={PoliciesScreen} />
            <Stack.Screen name="StoredData" component={StoredDataScreen} />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
            />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          </>
        )}
      </Stack.Navigator>
      {isSignedIn && <SignedInEffects />}
    </>
  );
}
