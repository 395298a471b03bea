export { MilkingRoundScreen as default } from '@/screens/animals/rounds/milking-round-screen';
