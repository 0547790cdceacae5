import { readDeparture } from '@preflight/core/planning';
import { formatLocalAndZulu } from '@preflight/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Field } from '@components/common/Field';
import { Column } from '@components/common/Layout';
import { Sheet } from '@components/common/Sheet';
import { HourStrip } from '../reports/HourStrip';
import type { BriefingView } from '../useBriefingView';
import type { ChooseTime } from './useChosenTime';

interface Props {
  view: BriefingView;
  onChoose: ChooseTime;
  onClose: () => void;
}

/** Picks an hour of the forecast, or takes a typed time. */
export const TimeSheet = ({ view, onChoose, onClose }: Props) => {
  const { verdict, wording, now } = view;
  const { outlook } = verdict;
  const { t } = useTranslation('timeline');
  const [time, setTime] = useState('');
  const [error, setError] = useState<string>();
  const read = readDeparture({ date: '', time }, wording.timeZone, now);

  const choose: ChooseTime = (at) => {
    onChoose(at);
    onClose();
  };
  const submit = () => ('message' in read ? setError(read.message) : choose(read.at));

  return (
    <Sheet flush title={t('sheet')} onClose={onClose}>
      {outlook && (
        <HourStrip
          hours={outlook.hours()}
          window={verdict.window}
          timeZone={wording.timeZone}
          onChoose={choose}
        />
      )}
      <Column padded>
        <Field
          label={t('time')}
          value={time}
          onChangeText={(text) => {
            setTime(text);
            setError(undefined);
          }}
          onSubmitEditing={submit}
          hint={
            'at' in read && read.at > now
              ? formatLocalAndZulu(read.at, wording.timeZone, now)
              : t('timeHint')
          }
          error={error}
          autoCorrect={false}
          autoCapitalize="none"
        />
        <Button label={t('judge')} disabled={time.trim() === ''} onPress={submit} />
      </Column>
    </Sheet>
  );
};
