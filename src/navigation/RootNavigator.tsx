import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React from 'react';
import {HomeTabs} from './HomeTabs';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Home" component={HomeTabs} />
    </Stack.Navigator>
  );
}
