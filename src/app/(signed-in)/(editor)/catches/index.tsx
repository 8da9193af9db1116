export { CatchLogScreen as default } from '@/catches/components/CatchLogScreen';
