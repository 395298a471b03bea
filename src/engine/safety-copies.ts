import type { Device } from '@/device/port';

/** A backup that the app takes by itself and keeps on the device. */
export interface SafetyCopy {
  name: string;
  number: number;
  cause: 'restore' | 'update';
  madeAt: number;
  /** It holds no record that is not also in a backup file. */
  isSpare: boolean;
}

export const safetyCopyName = (farm: string, it: Omit<SafetyCopy, 'name'>): string =>
  `${farm}.${it.number}.${it.cause}.${it.madeAt}${it.isSpare ? '.spare' : ''}.zip`;

/** Newest first. */
export async function listSafetyCopies(device: Device, farm: string): Promise<SafetyCopy[]> {
  return (await device.files.kept.list())
    .flatMap((name): SafetyCopy[] => {
      const [owner, number, cause, madeAt, mark] = name.split('.');
      return owner === farm && (cause === 'restore' || cause === 'update')
        ? [
            {
              name,
              number: Number(number),
              cause,
              madeAt: Number(madeAt),
              isSpare: mark === 'spare',
            },
          ]
        : [];
    })
    .sort((a, b) => b.number - a.number);
}
