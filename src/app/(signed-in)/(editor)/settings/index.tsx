export { SettingsScreen as default } from '@/account/components/SettingsScreen';
