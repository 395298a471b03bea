import type { ReactNode } from 'react';
import type { Animal } from '@/core/records/animal';

/** A tab is the page's list, so the page hands it everything that stands above the rows. */
export interface TabProps {
  id: string;
  animal: Animal;
  header: ReactNode;
}
