export { QuickCatchScreen as default } from '@/catches/components/QuickCatchScreen';
