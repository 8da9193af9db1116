import { router } from 'expo-router';
import { NoRecords } from '@/ui/List';

export function NoBoats() {
  return (
    <NoRecords
      collection="boats"
      icon="powerboat"
      color="boats"
      title="No boats yet"
      message="Add your boat to record trips and keep track of fuel, range and service."
      action={{ label: 'Add Boat', onPress: () => router.navigate('/boats/edit') }}
    />
  );
}
