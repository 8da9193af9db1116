export { AreaListScreen as default } from '@/offline-areas/components/AreaListScreen';
