export { MenuScreen as default } from '@/home/components/MenuScreen';
