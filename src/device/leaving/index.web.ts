import type { AskBeforeLeaving } from './port';

export const askBeforeLeaving: AskBeforeLeaving = (question) => {
  const asking = new AbortController();
  const { signal } = asking;
  addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType === 'traverse' && event.cancelable && !confirm(question))
        event.preventDefault();
    },
    { signal },
  );
  return () => asking.abort();
};
