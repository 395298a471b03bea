export { MoveFormScreen as default } from '@/screens/animals/groups/move-form-screen';
