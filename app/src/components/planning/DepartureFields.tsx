import { departureText, readDeparture } from '@preflight/core/planning';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@components/common/FormField';
import { Row } from '@components/common/Layout';
import { Txt } from '@components/common/Txt';
import { useDirectory } from '@content/directory';
import { useNow } from '@device/clock';
import type { RouteForm } from './useRouteForm';

const AS_TYPED = { autoCorrect: false, keyboardType: 'numbers-and-punctuation' } as const;

/** The time and date, read back in Zulu and local so that neither is taken for the other. */
export const DepartureFields = ({ control }: Pick<RouteForm, 'control'>) => {
  const { t } = useTranslation('planning');
  const now = useNow();
  const [departure, time, date] = useWatch({ control, name: ['departure', 'time', 'date'] });
  const timeZone = useDirectory()?.find(departure.trim())?.timeZone;
  const leaving = readDeparture({ date, time }, timeZone, now);
  return (
    <>
      <Row wrap top gap="m">
        <FormField
          half
          control={control}
          name="time"
          label={t('form.time')}
          placeholder={t('form.now')}
          hint={t('form.timeHint')}
          {...AS_TYPED}
        />
        <FormField
          half
          control={control}
          name="date"
          label={t('form.date')}
          hint={t('form.dateHint')}
          {...AS_TYPED}
        />
      </Row>
      {'at' in leaving && (
        <Txt weight="medium" ink="title" role="status" testID="departure-read-back">
          {departureText(leaving.at, timeZone, now)}
        </Txt>
      )}
    </>
  );
};
