import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import Scan from '../screens/Scan';
import type { ScanRoutes } from '../types/navigation.type';

const Stack = createNativeStackNavigator<ScanRoutes>();

export default function ScanStackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Scan" component={Scan} />
    </Stack.Navigator>
  );
}
