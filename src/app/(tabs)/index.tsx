import { memo } from 'react';
import { TodayScreen } from '@/screens/today/today-screen';

export default memo(TodayScreen);
