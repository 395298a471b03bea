import { i18n } from '@lingui/core';
import { formatSigned } from './format';

test.each(['en-US', 'de-DE', 'tr-TR', 'fr-FR', 'ar-EG', 'ar-MA'])(
  'a sign stands where %s puts it',
  (locale) => {
    i18n.loadAndActivate({ locale, messages: {} });
    for (const style of ['decimal', 'percent']) {
      // eslint-disable-next-line no-restricted-syntax -- Node's own is the reference
      const reference = new Intl.NumberFormat(locale, { style, signDisplay: 'exceptZero' });
      for (const value of [1250, 0.25, 0.0001, 0, -0.0001, -0.25, -3])
        expect(formatSigned(value, { style })).toBe(reference.format(value));
    }
  },
);
