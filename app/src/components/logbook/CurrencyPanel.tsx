import { AUTHORITY_NAMES } from '@preflight/core/authorities';
import { currencyOf, type CurrencyStatus } from '@preflight/core/currency';
import { formatDate } from '@preflight/core/logbook';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/common/Badge';
import { Column, Divider, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Caption, Note, Txt } from '@components/common/Txt';
import { useAppSelector } from '@store/hooks';
import { selectEntries } from '@store/logbook';
import { selectAuthority } from '@store/settings';
import { useToday } from './useToday';

const Status = ({ kind, state, through, advice, rule }: CurrencyStatus) => {
  const { t } = useTranslation('logbook', { keyPrefix: 'currency' });
  const isCurrent = state === 'current';
  const due = through && t(isCurrent ? 'through' : 'ended', { date: formatDate(through) });
  return (
    <Column gap="none" accessible testID={`currency-${kind}`}>
      <Row wrap spread gap="xs">
        <Txt weight="bold">{t(kind)}</Txt>
        {state === 'notTracked' ? (
          <Note>{t(state)}</Note>
        ) : (
          <Badge quiet label={t(state)} tone={isCurrent ? 'green' : 'red'} />
        )}
      </Row>
      {!!rule && (
        <>
          <Txt variant="small">{[due, advice].filter(Boolean).join(' ')}</Txt>
          <Caption>{rule}</Caption>
        </>
      )}
    </Column>
  );
};

export const CurrencyPanel = () => {
  const { t } = useTranslation('logbook');
  const entries = useAppSelector(selectEntries);
  const authority = useAppSelector(selectAuthority);
  const today = useToday();
  const { statuses, assumptions, notYetCounted } = useMemo(
    () => currencyOf(entries, authority, today),
    [entries, authority, today]
  );
  const aside = <Note>{AUTHORITY_NAMES[authority]}</Note>;
  return (
    <Panel title={t('currency.title')} aside={aside}>
      {statuses.map((status) => (
        <Status key={status.kind} {...status} />
      ))}
      {notYetCounted > 0 && (
        <Strip tone="notice" text={t('currency.notYetCounted', { count: notYetCounted })} />
      )}
      <Divider />
      <Caption>{assumptions}</Caption>
    </Panel>
  );
};
