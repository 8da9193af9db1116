export { SafetyScreen as default } from '@/account/components/SafetyScreens';
