export { LayersScreen as default } from '@/home/layers/LayersScreen';
