export { CustomTasksScreen as default } from '@/screens/today/custom-tasks-screen';
