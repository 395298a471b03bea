import type { ReactNode } from 'react';
import type { PlantEntry } from '@/core/encyclopedia/entries';
import type { Season } from '@/core/garden/season';
import type { Live } from '../shared/use-live';

/** What both views of the sowing calendar are given. */
export interface ViewProps {
  season: Season;
  crops: Omit<Live<PlantEntry[]>, 'isLoading'>;
  isSearch: boolean;
  header: ReactNode;
}
