import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/settings/settings-screen'), 'SettingsScreen');
