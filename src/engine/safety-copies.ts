import type { Device } from '@/device/port';

/** A backup that the app takes by itself and keeps on the device. */
export interface SafetyCopy {
  name: string;
  number: number;
  cause: 'restore' | 'update';
  madeAt: number;
}

export const safetyCopyName = (
  farm: string,
  number: number,
  cause: SafetyCopy['cause'],
  madeAt: number,
): string => `${farm}.${number}.${cause}.${madeAt}.zip`;

/** Newest first. */
export async function listSafetyCopies(device: Device, farm: string): Promise<SafetyCopy[]> {
  return (await device.files.kept.list())
    .flatMap((name): SafetyCopy[] => {
      const [owner, number, cause, madeAt] = name.split('.');
      return owner === farm && (cause === 'restore' || cause === 'update')
        ? [{ name, number: Number(number), cause, madeAt: Number(madeAt) }]
        : [];
    })
    .sort((a, b) => b.number - a.number);
}
