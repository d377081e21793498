import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import CollectionDetail from '../screens/CollectionDetail';
import Collections from '../screens/Collections';
import type { CollectionRoutes } from '../types/navigation.type';

const Stack = createNativeStackNavigator<CollectionRoutes>();

export default function CollectionsStackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Collections" component={Collections} />
      <Stack.Screen name="CollectionDetail" component={CollectionDetail} />
    </Stack.Navigator>
  );
}
