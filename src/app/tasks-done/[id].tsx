export { TaskDoneFormScreen as default } from '@/screens/journal/task-done-form-screen';
