import 'expo';
import '@/device/chunks';
import { device } from '@/device';
import { openEarly } from './use-farm';

openEarly(device);
