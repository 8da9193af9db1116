export { SafetyAgreementScreen as default } from '@/account/components/SafetyScreens';
