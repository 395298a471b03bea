import './polyfills';
import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

/** English stands beside its code and needs no catalog. The region sets the order of dates. */
export function activateEnglish(regionCode: string | null): void {
  i18n.setMessagesCompiler(compileMessage);
  i18n.loadAndActivate({
    locale: 'en',
    locales: [regionCode ? `en-${regionCode}` : 'en'],
    messages: {},
  });
}
