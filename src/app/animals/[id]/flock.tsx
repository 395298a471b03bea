export { FlockScreen as default } from '@/screens/animals/flocks/flock-screen';
