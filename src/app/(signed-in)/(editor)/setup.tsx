export { SetupScreen as default } from '@/home/setup/SetupScreen';
