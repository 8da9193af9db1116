export { BoatsScreen as default } from '@/ledger/components/BoatOverviewScreen';
