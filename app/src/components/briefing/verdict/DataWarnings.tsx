import type { DataWarning } from '@preflight/core/verdict';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Column } from '@components/common/Layout';
import { Strip } from '@components/common/Strip';

const QUIET_ICONS: Partial<Record<DataWarning['about'], typeof Clock>> = {
  offline: WifiOff,
  age: Clock,
};

/** More banners than this are set small, so that the verdict stays in view. */
const MOST_IN_FULL = 2;

/** A standing banner for each failed source. A cause that the next one shares is told once. */
export const DataWarnings = ({ warnings }: { warnings: DataWarning[] }) =>
  warnings.length > 0 && (
    <Column gap="xs">
      {warnings.map(({ about, title, detail }, index) => {
        const text = warnings[index + 1]?.detail === detail ? '' : detail;
        return (
          <Strip
            key={index}
            testID={`warning-${about}`}
            tone={QUIET_ICONS[about] ? 'amber' : 'red'}
            icon={QUIET_ICONS[about]}
            {...(warnings.length > MOST_IN_FULL ? { text: `${title}. ${text}` } : { title, text })}
          />
        );
      })}
    </Column>
  );
