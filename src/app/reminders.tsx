export { ScheduledScreen as default } from '@/screens/settings/scheduled-screen';
