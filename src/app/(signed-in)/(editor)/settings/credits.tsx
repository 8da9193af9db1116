export { CreditsScreen as default } from '@/account/components/CreditsScreen';
