export { TaskAnimalsScreen as default } from '@/screens/animals/task-animals-screen';
