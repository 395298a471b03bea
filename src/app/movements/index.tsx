export { MovementsScreen as default } from '@/screens/animals/movements/movements-screen';
