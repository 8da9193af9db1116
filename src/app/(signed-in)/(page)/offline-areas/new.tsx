export { NewAreaScreen as default } from '@/offline-areas/components/NewAreaScreen';
