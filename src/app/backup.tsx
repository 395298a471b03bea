export { BackupScreen as default } from '@/screens/data/backup-screen';
