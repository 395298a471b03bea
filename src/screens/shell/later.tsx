import { memo, useEffect, useState, type ComponentType } from 'react';
import { LoadFailure } from '@/ui/list';
import { Screen } from '@/ui/screen';

/**
 * A screen whose code is loaded when it is first opened, or before that by `preload`. React's own
 * `lazy` would hold it back for 300 ms once a fallback has shown.
 */
export function later<Name extends string>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  name: Name,
) {
  let Loaded: ComponentType | undefined;
  const preload = async () => void (Loaded ??= (await load())[name]);

  function Later() {
    const [state, setState] = useState<'loading' | 'loaded' | 'failed'>(
      Loaded ? 'loaded' : 'loading',
    );
    useEffect(() => {
      if (state !== 'loading') return;
      preload().then(
        () => setState('loaded'),
        (error) => {
          console.warn(error);
          setState('failed');
        },
      );
    }, [state]);
    if (state === 'loaded' && Loaded) return <Loaded />;
    return (
      <Screen root={state === 'loading'} title="">
        {state === 'failed' && <LoadFailure retry={() => setState('loading')} />}
      </Screen>
    );
  }
  return Object.assign(memo(Later), { preload });
}
