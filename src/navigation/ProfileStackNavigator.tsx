import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import About from '../screens/About';
import Member from '../screens/Member';
import Profile from '../screens/Profile';
import type { ProfileRoutes } from '../types/navigation.type';

const Stack = createNativeStackNavigator<ProfileRoutes>();

export default function ProfileStackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Profile" component={Profile} />
      <Stack.Screen name="Member" component={Member} />
      <Stack.Screen name="About" component={About} />
    </Stack.Navigator>
  );
}
