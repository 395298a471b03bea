export { FeedingFormScreen as default } from '@/screens/animals/feeding-form-screen';
