import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Animals } from '@/store/herd';
import type { IconName } from '@/ui/icon-paths';

export interface HerdLink {
  label: MessageDescriptor;
  icon: IconName;
  pathname: string;
  params?: Record<string, string>;
}

export interface HerdAction extends HerdLink {
  applies?: (animals: Animals) => boolean;
}

/** Forms for one animal or many. Each is opened with a `Who` among its params. */
export const herdActions: HerdAction[] = [
  {
    label: msg`Vaccinate`,
    icon: 'vaccine',
    pathname: '/health/new',
    params: { type: 'vaccination' },
  },
  { label: msg`Treat`, icon: 'treat', pathname: '/health/new', params: { type: 'treatment' } },
  { label: msg`Book the vet`, icon: 'vet', pathname: '/vet-visits/new' },
  { label: msg`Breeding`, icon: 'breeding', pathname: '/breeding/new' },
  { label: msg`Set feeding`, icon: 'feed', pathname: '/feedings/new' },
];

/** The menu of the Animals tab. */
export const listLinks: HerdLink[] = [
  { label: msg`Medicine book`, icon: 'medicine', pathname: '/medicines' },
  { label: msg`Breeding`, icon: 'breeding', pathname: '/breeding' },
  { label: msg`Herd register`, icon: 'print', pathname: '/paper/register' },
];
