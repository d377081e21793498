import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import ResolvedScansNotice from '../components/History/ResolvedScansNotice';
import PaywallSheet from '../components/Paywall/PaywallSheet';
import AccountNotice from '../components/Profile/AccountNotice';
import { DARK_PALETTE, type Palette } from '../constants/colors';
import { usePalette } from '../context/PaletteContext';
import { useServices } from '../context/ServicesContext';
import Comparison from '../screens/Comparison';
import ComparisonPicker from '../screens/ComparisonPicker';
import LabelCapture from '../screens/LabelCapture';
import LabelText from '../screens/LabelText';
import Onboarding from '../screens/onboarding/Onboarding';
import Product from '../screens/Product';
import SignIn from '../screens/SignIn';
import type { RootRoutes } from '../types/navigation.type';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

function getNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    colors: {
      primary: palette.actionColor,
      background: palette.pageBackground,
      card: palette.cardBackground,
      text: palette.textPrimary,
      border: palette.divider,
      notification: palette.quality.red,
    },
  };
}

export default function RootNavigator(): ReactNode {
  const palette = usePalette();
  const { isFirstLaunch } = useServices().onboarding;

  return (
    <NavigationContainer theme={getNavigationTheme(palette)}>
      <Stack.Navigator
        initialRouteName={isFirstLaunch ? 'Onboarding' : 'Tabs'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Onboarding" component={Onboarding} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Product" component={Product} />
        <Stack.Screen name="ComparisonPicker" component={ComparisonPicker} />
        <Stack.Screen name="Comparison" component={Comparison} />
        {/* The iOS back gesture would capture a drag of the left crop handles. */}
        <Stack.Screen
          name="LabelCapture"
          component={LabelCapture}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="LabelText" component={LabelText} />
        <Stack.Screen name="SignIn" component={SignIn} />
      </Stack.Navigator>
      <PaywallSheet />
      <ResolvedScansNotice />
      <AccountNotice />
    </NavigationContainer>
  );
}
