export { FeedingRoundScreen as default } from '@/screens/today/feeding-round-screen';
