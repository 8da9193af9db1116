import { router } from 'expo-router';
import { FloatingButton } from '@/ui/Floating';

export function LayersButton() {
  return <FloatingButton icon="layers" label="Layers" onPress={() => router.navigate('/layers')} />;
}
