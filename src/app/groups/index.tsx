export { GroupsScreen as default } from '@/screens/animals/groups/groups-screen';
