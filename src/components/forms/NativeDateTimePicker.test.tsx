import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppShell } from '@/components/app/AppShell';
import { parseLocalDate } from '@/domain/dates';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function pickValue(value: Date) {
  if (Platform.OS === 'android') {
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, value);
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, value);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

it("reports the value picked in the platform's picker", () => {
  const onPick = jest.fn();
  const pickedValue = parseLocalDate('2027-03-14', '09:30');
  render(
    <AppShell locale="en" theme="light">
      <BottomSheetModalProvider>
        <NativeDateTimePicker
          isOpen
          mode="time"
          title="Start"
          initialValue={parseLocalDate('2027-03-14')}
          onPick={onPick}
          onClose={jest.fn()}
        />
      </BottomSheetModalProvider>
    </AppShell>,
  );

  pickValue(pickedValue);

  expect(onPick).toHaveBeenCalledWith(pickedValue);
});
