import type { Airport } from '@preflight/core/airports';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Glyph } from '@components/common/Glyph';
import { Labelled } from '@components/common/Labelled';
import { Sheet } from '@components/common/Sheet';
import { Tap } from '@components/common/Tap';
import { Txt } from '@components/common/Txt';
import { useDirectory } from '@content/directory';
import { AirportSearch } from './AirportSearch';

interface Props {
  label: string;
  airportId: string | undefined;
  error?: string;
  onChange: (airport: Airport) => void;
}

/** A form field whose value is an airport from the directory. */
export const AirportPicker = ({ label, airportId, error, onChange }: Props) => {
  const { t } = useTranslation('airports');
  const styles = useStyles();
  const [searching, setSearching] = useState(false);
  const directory = useDirectory();
  const shown = airportId
    ? [airportId, directory?.find(airportId)?.name].filter(Boolean).join(' · ')
    : t('picker.choose');
  return (
    <Labelled label={label} error={error}>
      <Tap
        row
        aria-label={`${label}: ${shown}`}
        style={styles.box}
        onPress={() => setSearching(true)}>
        <Glyph icon={Search} ink="secondary" size={20} />
        <Txt fill ink={airportId ? 'text' : 'secondary'}>
          {shown}
        </Txt>
      </Tap>
      {searching && (
        <Sheet tall title={label} onClose={() => setSearching(false)}>
          <AirportSearch
            onChoose={(airport) => {
              setSearching(false);
              onChange(airport);
            }}
          />
        </Sheet>
      )}
    </Labelled>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  box: {
    gap: space.s,
    padding: space.m,
    backgroundColor: colors.input,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
