import { useEffect, useState } from 'react';
import { isDiskFull } from '@/core/failures';
import type { Device } from '@/device/port';
import type { Engine } from '@/engine/engine';
import { holdEngine } from '@/engine/hold';
import { DamagedDatabaseError } from '@/engine/open-database';
import { sweepPhotos } from '@/engine/photos';
import { activateLanguage } from '@/i18n/activate';
import { NewerDatabaseError } from '@/store/open';

export type Trouble = 'otherTab' | 'plainHttp' | 'newer' | 'damaged' | 'diskFull' | 'failed';

function troubleOf(error: unknown): Trouble {
  console.warn(error);
  if (globalThis.isSecureContext === false) return 'plainHttp';
  if (error instanceof NewerDatabaseError) return 'newer';
  if (error instanceof DamagedDatabaseError) return 'damaged';
  return isDiskFull(error) ? 'diskFull' : 'failed';
}

function open(device: Device) {
  let onWait = () => {};
  const waiting = new Promise<void>((resolve) => (onWait = resolve));
  return { waiting, opening: device.sqlite.acquire(onWait).then(() => holdEngine(device)) };
}

let early: ReturnType<typeof open> | undefined;

/** Lets SQLite start while React still loads. The first `useFarm` takes it over, failure included. */
export function openEarly(device: Device): void {
  early = open(device);
  early.opening.catch(() => {});
}

/** The open farm, or what keeps it shut. Neither, while it opens. */
export function useFarm(device: Device) {
  const [state, setState] = useState<{ engine?: Engine; trouble?: Trouble }>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let isWaiting = true;
    // With no settings to read, it speaks the device's language.
    const inDeviceLanguage = () => activateLanguage(null).catch(console.warn);
    const { opening, waiting } = early ?? open(device);
    early = undefined;
    void waiting.then(inDeviceLanguage).then(() => isWaiting && setState({ trouble: 'otherTab' }));
    opening
      .finally(() => (isWaiting = false))
      .then(
        (engine) => {
          setState({ engine });
          // Now, since a later sweep could take the photos of a restore that is under way.
          void sweepPhotos(engine);
          engine.subscribe((event) => {
            if (event !== 'damage') return;
            setState({ trouble: 'damaged' });
            engine.close().catch(console.warn);
          });
        },
        (error) => inDeviceLanguage().then(() => setState({ trouble: troubleOf(error) })),
      );
    return () =>
      void opening.then(
        (engine) => engine.close(),
        () => {},
      );
  }, [device, attempt]);
  const reopen = () => {
    setState({});
    setAttempt((count) => count + 1);
  };
  return { ...state, reopen };
}
