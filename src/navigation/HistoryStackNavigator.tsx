import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import History from '../screens/History';
import Summary from '../screens/Summary';
import type { HistoryRoutes } from '../types/navigation.type';

const Stack = createNativeStackNavigator<HistoryRoutes>();

export default function HistoryStackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="History" component={History} />
      <Stack.Screen name="Summary" component={Summary} />
    </Stack.Navigator>
  );
}
