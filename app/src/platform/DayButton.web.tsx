import Calendar from 'lucide-react-native/icons/calendar';
import { useRef } from 'react';
import { GlyphButton } from '@components/common/GlyphButton';
import type { DayButtonProps } from './DayButton';

const UNSEEN = { position: 'absolute', right: 0, width: 0, visibility: 'hidden' } as const;

export const DayButton = ({ label, day, onPick }: DayButtonProps) => {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <GlyphButton icon={Calendar} label={label} onPress={() => input.current?.showPicker()} />
      <input
        ref={input}
        type="date"
        style={UNSEEN}
        value={day}
        onChange={({ target }) => onPick(target.value)}
      />
    </>
  );
};
