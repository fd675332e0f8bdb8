import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { DayField } from '@/components/forms/DayField';
import { localDayOf } from '@/locales/format';
import { renderScreen } from '../../support/renderScreen';

function Planted(props) {
  const [day, setDay] = useState(null);
  return <DayField label="Planted" value={day} onChange={setDay} {...props} />;
}

const button = name => screen.getByRole('button', { name });

it('opens near the given day, and keeps a day picked late at night', async () => {
  renderScreen(<Planted near="2024-05-01" />);
  await userEvent.press(button('Planted: Choose a date'));
  const calendar =
    Platform.OS === 'ios'
      ? (await screen.findByTestId('calendar')).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(localDayOf(calendar.value)).toBe('2024-05-01');

  act(() => calendar.onValueChange({}, new Date(2024, 4, 14, 23, 59)));
  if (Platform.OS === 'ios') await userEvent.press(button('Use May 14, 2024'));
  expect(button('Planted: May 14, 2024')).toBeOnTheScreen();
});

it('takes a quick day, and can be cleared', async () => {
  renderScreen(<Planted quickDays={[{ label: 'Today', day: '2026-01-01' }]} />);
  await userEvent.press(button('Today'));
  expect(button('Planted: Jan 1, 2026')).toBeOnTheScreen();
  await userEvent.press(button('Clear date'));
  expect(button('Planted: Choose a date')).toBeOnTheScreen();
});
