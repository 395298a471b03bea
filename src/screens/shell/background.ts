import { device } from '@/device';
import { runInBackground } from '@/device/background';

const load = () => import('@/engine/reminders/background');

runInBackground({
  refresh: async () => (await load()).refreshInBackground(device),
  respond: async (response) => (await load()).respondInBackground(device, response),
}).catch(console.warn);
