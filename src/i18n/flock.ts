import { i18n } from '@lingui/core';
import { flockReasonLabels } from '@/core/animals/flock';
import type { FlockChange } from '@/core/records/flock-change';
import { formatNumber, joinFacts } from './format';

const NOTE_SHOWN = 200;

export const flockChangeText = ({ reason, head, notes }: FlockChange): string =>
  joinFacts(i18n._(flockReasonLabels[reason]), formatNumber(head), notes?.slice(0, NOTE_SHOWN));
