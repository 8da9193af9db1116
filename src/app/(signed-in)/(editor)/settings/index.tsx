import { SettingsScreen } from '@/account/components/SettingsScreen';

export default function SettingsRoute() {
  return <SettingsScreen />;
}
