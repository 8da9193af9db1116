export { CatchMapScreen as default } from '@/catches/components/CatchMapScreen';
