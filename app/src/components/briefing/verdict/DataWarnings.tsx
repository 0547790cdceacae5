import { warningsByCause, type DataWarning } from '@preflight/core/verdict';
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

/** A standing banner for each cause of trouble, naming the sources that it failed. */
export const DataWarnings = ({ warnings }: { warnings: DataWarning[] }) =>
  warnings.length > 0 && (
    <Column gap="xs">
      {warningsByCause(warnings).map(({ about, title, detail }, _, { length }) => (
        <Strip
          key={about}
          testID={`warning-${about}`}
          tone={QUIET_ICONS[about] ? 'amber' : 'red'}
          icon={QUIET_ICONS[about]}
          {...(length > MOST_IN_FULL ? { text: `${title}. ${detail}` } : { title, text: detail })}
        />
      ))}
    </Column>
  );
