export { PaperListScreen as default } from '@/papers/components/PaperListScreen';
