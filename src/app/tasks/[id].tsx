export { TaskFormScreen as default } from '@/screens/today/task-form-screen';
