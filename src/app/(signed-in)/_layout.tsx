import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { startBackgroundTasks } from '@/home/startBackgroundTasks';
import { createSheetListeners } from '@/map/sheetOffset';
import { useAppStore } from '@/store/StoreContext';
import { getScreenOptions } from '@/ui/navigation/presentation';

// Keeps the map underneath a sheet that a link or a notification opens.
export const unstable_settings = { anchor: 'index' };

export default function SignedInLayout() {
  const store = useAppStore();
  useEffect(() => startBackgroundTasks(store), [store]);
  return (
    <Stack
      screenOptions={({ route }) => getScreenOptions(route.name)}
      screenListeners={({ route }) => createSheetListeners(store, route)}
    />
  );
}
