import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { applyDirection } from '.';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test.each([
  [true, 'en', false, 1],
  [false, 'ar', true, 1],
  [true, 'ar', true, 0],
  [false, 'de', false, 0],
])('case 22: laid out right to left %s, app in %s', async (isRTL, language, rtl, restarts) => {
  jest.clearAllMocks();
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);
  const calls = [jest.spyOn(I18nManager, 'allowRTL'), jest.spyOn(I18nManager, 'forceRTL')];
  await applyDirection(language)?.();
  for (const call of calls) expect(call).toHaveBeenLastCalledWith(rtl);
  expect(reloadAppAsync).toHaveBeenCalledTimes(restarts);
});
