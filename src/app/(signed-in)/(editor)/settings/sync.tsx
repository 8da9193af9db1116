export { SyncScreen as default } from '@/account/components/SyncScreen';
