export { GroupFormScreen as default } from '@/screens/animals/groups/group-form-screen';
