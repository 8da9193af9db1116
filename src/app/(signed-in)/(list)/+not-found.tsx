export { InvalidLink as default } from '@/ui/navigation/NotFound';
