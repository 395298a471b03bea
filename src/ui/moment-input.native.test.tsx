import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '@/i18n/activate';
import { tap } from '../../tests/support/phone-screens';
import { MomentInput } from './moment-input';

jest.mock('@/i18n/polyfills', () => ({}));

function openPicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  tap(screen.getByRole('button'));
  return open.mock.lastCall[0];
}

test('a time goes to the picker and comes back in UTC', () => {
  const onChange = jest.fn();
  render(<MomentInput required mode="time" label="Time" value="07:00" onChange={onChange} />);
  const picker = openPicker();
  expect([picker.timeZoneName, picker.value.getUTCHours()]).toEqual(['UTC', 7]);
  picker.onValueChange({}, new Date('2000-01-01T18:30:00Z'));
  expect(onChange).toHaveBeenCalledWith('18:30');
});
