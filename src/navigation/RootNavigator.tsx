import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React from 'react';
import {useIsSignedIn} from '../hooks/useSession';
import {CameraScreen} from '../screens/scan/CameraScreen';
import {SignInCodeScreen} from '../screens/signIn/SignInCodeScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {HomeTabs} from './HomeTabs';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const isSignedIn = useIsSignedIn();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Camera" component={CameraScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
