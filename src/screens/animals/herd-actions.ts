import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { Animals, Who } from '@/store/herd';
import type { IconName } from '@/ui/icon-paths';

export interface HerdLink {
  label: MessageDescriptor;
  icon: IconName;
  pathname: string;
  params?: Record<string, string>;
}

export interface HerdAction extends HerdLink {
  applies?: (animals: Animals) => boolean;
  /** An animal's own page has a tab or an action of its own for this. */
  onlyInList?: boolean;
}

export const openLink = ({ pathname, params }: HerdLink, who?: Who) =>
  router.push({ pathname, params: { ...params, ...who } });

/** Forms for one animal or many. Each is opened with a `Who` among its params. */
export const herdActions: HerdAction[] = [
  {
    label: msg`Vaccinate`,
    icon: 'vaccine',
    pathname: '/health/new',
    params: { type: 'vaccination' },
  },
  { label: msg`Treat`, icon: 'treat', pathname: '/health/new', params: { type: 'treatment' } },
  { label: msg`Book the vet`, icon: 'vet', pathname: '/vet-visits/new', onlyInList: true },
  { label: msg`Set feeding`, icon: 'feed', pathname: '/feedings/new', onlyInList: true },
  { label: msg`Weigh`, icon: 'weight', pathname: '/weighing-round', onlyInList: true },
  { label: msg`Breeding`, icon: 'breeding', pathname: '/breeding/new' },
  { label: msg`Move to a group`, icon: 'group', pathname: '/groups/move' },
  { label: msg`Arrival or departure`, icon: 'truck', pathname: '/movements/new', onlyInList: true },
  { label: msg`Sell`, icon: 'sell', pathname: '/movements/new', params: { sold: 'yes' } },
];

/** The menu of the Animals tab. */
export const listLinks: HerdLink[] = [
  { label: msg`Groups`, icon: 'group', pathname: '/groups' },
  { label: msg`Arrivals and departures`, icon: 'truck', pathname: '/movements' },
  { label: msg`Medicine book`, icon: 'medicine', pathname: '/medicines' },
  { label: msg`Breeding`, icon: 'breeding', pathname: '/breeding' },
  { label: msg`Herd register`, icon: 'print', pathname: '/paper/register' },
];
