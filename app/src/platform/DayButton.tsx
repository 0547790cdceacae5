import { calendarDateOf, type CalendarDate } from '@preflight/core/logbook';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '@assets/theme';
import { GlyphButton } from '@components/common/GlyphButton';
import { Sheet } from '@components/common/Sheet';

export interface DayButtonProps {
  label: string;
  day: CalendarDate;
  onPick: (day: CalendarDate) => void;
}

/** Opens the system's calendar. */
export const DayButton = ({ label, day, onPick }: DayButtonProps) => {
  const { dark } = useTheme();
  const [open, setOpen] = useState(false);
  const picker = {
    mode: 'date' as const,
    // Local noon is on the same day whatever the clocks do.
    value: new Date(`${day}T12:00:00`),
    onValueChange(_event: unknown, date: Date) {
      setOpen(false);
      onPick(calendarDateOf(date.getTime()));
    },
  };
  const show = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true);
  return (
    <>
      <GlyphButton icon={Calendar} label={label} onPress={show} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker {...picker} display="inline" themeVariant={dark ? 'dark' : 'light'} />
        </Sheet>
      )}
    </>
  );
};
