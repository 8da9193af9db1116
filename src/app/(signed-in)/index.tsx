export { ConditionsMapScreen as default } from '@/home/components/ConditionsMapScreen';
