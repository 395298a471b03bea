import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Stage } from '@/core/garden/sowing';
import type { IconName } from '@/ui/icon-paths';
import type { Tone } from '@/ui/theme';

export const stages: Record<Stage, { label: MessageDescriptor; icon: IconName; tone: Tone }> = {
  startIndoors: { label: msg`Start indoors`, icon: 'indoors', tone: 'plum' },
  sow: { label: msg`Sow outdoors`, icon: 'seed', tone: 'water' },
  plantOut: { label: msg`Plant out`, icon: 'plant', tone: 'leaf' },
  harvest: { label: msg`First harvest`, icon: 'harvest', tone: 'harvest' },
};
