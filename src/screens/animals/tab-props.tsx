import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Animal } from '@/core/records/animal';
import { Button } from '@/ui/button';

/** A tab is the page's list, so the page hands it everything that stands above the rows. */
export interface TabProps {
  id: string;
  animal: Animal;
  header: ReactNode;
}

export const withAdd = (header: ReactNode, label: string, href: string) => (
  <>
    {header}
    <Button primary icon="add" label={label} onPress={() => router.push(href)} />
  </>
);
