import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState } from 'react';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useAlertNavigation } from './useAlertNavigation';
import { useAlertSync } from '../hooks/useAlertSync';
import { useDeviceState } from '../hooks/useDeviceState';
import { CancelScreen } from '../screens/cancel/CancelScreen';
import { PositionScreen } from '../screens/position/PositionScreen';
import { ReceiptScreen } from '../screens/receipt/ReceiptScreen';
import { SlotPickerScreen } from '../screens/slotPicker/SlotPickerScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import { palettes, useThemeName, type Colors } from '../ui/theme';

function createNavigationTheme(base: Theme, { background, border, link, textPrimary }: Colors): Theme {
  return {
    ...base,
    colors: { ...base.colors, background, card: background, border, primary: link, text: textPrimary },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, palettes.light),
  dark: createNavigationTheme(DarkTheme, palettes.dark),
};

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const themeName = useThemeName();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useDeviceState();
  useAlertSync();
  useAlertNavigation(navigationRef, isReady);

  function handleReady() {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEMES[themeName]} onReady={handleReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="Position" component={PositionScreen} />
        <Stack.Screen name="SlotPicker" component={SlotPickerScreen} />
        <Stack.Screen name="Cancel" component={CancelScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
