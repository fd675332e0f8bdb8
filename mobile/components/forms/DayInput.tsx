import type { Day } from '@dahlia/domain/common/days';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { formatDay, localDayOf } from '@/locales/format';
import { usePalette, useScheme } from '@/theme/styles';
import type { Focusable } from './field';
import { PickerButton } from './PickerButton';

export interface DayInputProps {
  label: string;
  value: Day | null;
  near?: Day;
  invalid: boolean;
  focused: boolean;
  after: ReactNode;
  onChange: (day: Day | null) => void;
  onFocus: () => void;
  onBlur: () => void;
  ref?: Ref<Focusable>;
}

// Local noon exists on every day, whatever daylight saving does.
const noonOf = (day: Day) => new Date(`${day}T12:00:00`);

export function DayInput({
  label,
  value,
  near,
  invalid,
  after,
  onChange,
}: DayInputProps) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const palette = usePalette();
  // The day marked on iOS, whose calendar also moves it on turning the year.
  const [marked, setMarked] = useState<Day | null>(null);

  function open() {
    Keyboard.dismiss();
    const start = value ?? near ?? localDayOf(new Date());
    if (Platform.OS !== 'android') return setMarked(start);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOf(start),
      onValueChange: (_, date) => onChange(localDayOf(date)),
    });
  }

  return (
    <>
      <PickerButton
        {...{ label, invalid, after }}
        icon="calendar-outline"
        text={value && formatDay(value)}
        placeholder={t('fields.chooseDate')}
        onPress={open}
      />
      {marked && (
        <Sheet
          open
          title={label}
          onClose={() => setMarked(null)}
          footer={
            <Button
              label={t('fields.useDate', { day: formatDay(marked) })}
              onPress={() => {
                onChange(marked);
                setMarked(null);
              }}
            />
          }
        >
          <DateTimePicker
            testID="calendar"
            mode="date"
            display="inline"
            themeVariant={scheme}
            accentColor={palette.action}
            value={noonOf(marked)}
            onValueChange={(_, date) => setMarked(localDayOf(date))}
          />
        </Sheet>
      )}
    </>
  );
}
