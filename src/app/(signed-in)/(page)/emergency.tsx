export { EmergencyScreen as default } from '@/navigation/components/EmergencyScreen';
