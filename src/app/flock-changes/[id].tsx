export { FlockChangeFormScreen as default } from '@/screens/animals/flocks/flock-change-form-screen';
