import { Switch } from 'react-native';
import { useTheme } from '@assets/theme';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export const ToggleRow = ({ title, detail, value, onChange }: Props) => {
  const { colors, tones } = useTheme();
  return (
    <ListRow
      title={title}
      detail={detail}
      action={
        <Switch
          // On a phone, only View, Text and TextInput read `aria-label`.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.border, true: tones.blue.fill }}
        />
      }
    />
  );
};
