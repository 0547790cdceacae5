import {
  CHECKRIDE_RESULTS,
  formatHours,
  logTotals,
  MAX_LOG_ENTRIES,
  planImport,
  withCheckride,
  withFullStops,
  type BadRow,
  type CheckrideResult,
  type FileFlight,
  type LogbookFile,
} from '@preflight/core/logbook';
import { formatNumber } from '@preflight/core/units';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { Button } from '@components/common/Button';
import { Fact } from '@components/common/Fact';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { useScreens } from '@navigators/routing';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectEntries } from '@store/logbook';
import { saveEntries } from '@store/logbook/actions';
import { ChangedFlights, type Choice } from './ChangedFlights';
import { FlightQuestions } from './FlightQuestions';
import { NightLandings, type FullStops } from './NightLandings';
import { TotalsPanel } from './TotalsPanel';

const BAD_ROWS_SHOWN = 50;

const BadRows = ({ rows }: { rows: BadRow[] }) => {
  const { t } = useTranslation('logbook', { keyPrefix: 'csv' });
  const lines = rows
    .slice(0, BAD_ROWS_SHOWN)
    .map(({ row, problems }) => t('row', { row, problems: problems.join(' ') }));
  const rest = rows.length - lines.length;
  const text = [...lines, ...(rest > 0 ? [t('moreRows', { count: rest })] : []), t('badHint')];
  return <Strip tone="amber" title={t('badTitle')} text={text.join('\n\n')} />;
};

export const ImportContents = (file: Extract<LogbookFile, { kind: 'read' }>) => {
  const { flights, badRows, notFlights, ignoredColumns } = file;
  const { t } = useTranslation(['logbook', 'common']);
  const { goBack } = useScreens();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [logged] = useState(useAppSelector(selectEntries));
  const [choice, setChoice] = useState<Choice>('keep');
  const [fullStops, setFullStops] = useState<FullStops>(new Map());
  const [results, setResults] = useState<ReadonlyMap<FileFlight, CheckrideResult>>(new Map());
  const [saving, setSaving] = useState<'busy' | 'failed'>();
  const totals = useMemo(() => logTotals(flights.map(({ flight }) => flight)), [flights]);
  const unsorted = useMemo(() => flights.filter((row) => row.unsortedNightLandings > 0), [flights]);
  const carried = flights.flatMap(({ flight }) => (flight.carriedForward ? flight : []));
  const plan = useMemo(() => {
    const answered = flights.map((row) => {
      const stops = fullStops === 'all' ? row.unsortedNightLandings : fullStops.get(row);
      const sorted = stops === undefined ? row : withFullStops(row, stops);
      const result = results.get(row);
      return result ? withCheckride(sorted, result) : sorted;
    });
    return planImport(logged, answered, () => uuid.v4());
  }, [logged, flights, fullStops, results]);

  const added = [
    ...plan.added,
    ...plan.changed.flatMap(({ asNew }) => (choice === 'add' && asNew) || []),
  ];
  const entries =
    choice === 'replace' ? [...added, ...plan.changed.map(({ entry }) => entry)] : added;
  const count = entries.length;
  const fits = added.length === 0 || logged.length + added.length <= MAX_LOG_ENTRIES;
  const hours = formatHours(logTotals(carried).totalHr);
  const notices = [
    (notFlights > 0 || flights.some((row) => row.isSimulated)) && t('csv.simulated'),
    carried.length > 0 && t('csv.carried', { count: carried.length, hours }),
    ignoredColumns.length > 0 && t('csv.ignored', { names: ignoredColumns.join(', ') }),
  ];
  const store = async () => {
    setSaving('busy');
    try {
      await dispatch(saveEntries(entries));
      toast(t('csv.imported', { count }));
      goBack();
    } catch {
      setSaving('failed');
    }
  };

  return (
    <>
      <TotalsPanel totals={totals} />
      <Panel title={t('csv.contents')} testID="import-contents">
        <Fact name={t('csv.added')} value={formatNumber(plan.added.length)} />
        <Fact name={t('csv.alreadyLogged')} value={formatNumber(plan.alreadyLogged)} />
        <Fact name={t('csv.changed')} value={formatNumber(plan.changed.length)} />
        <Fact name={t('csv.bad')} value={formatNumber(badRows.length)} />
        {notFlights > 0 && <Fact name={t('csv.notFlights')} value={formatNumber(notFlights)} />}
        {notices.map((text) => text && <Strip key={text} tone="notice" text={text} />)}
        {badRows.length > 0 && <BadRows rows={badRows} />}
      </Panel>
      {unsorted.length > 0 && (
        <NightLandings rows={unsorted} value={fullStops} onChange={setFullStops} />
      )}
      <FlightQuestions
        title={t('csv.checkrides.title')}
        hint={t('csv.checkrides.hint')}
        rows={flights.filter((row) => row.isCheckride)}
        choicesFor={() => CHECKRIDE_RESULTS}
        nameOf={(result) => t(`csv.checkrides.${result}`)}
        value={results}
        onChange={setResults}
      />
      {plan.changed.length > 0 && (
        <ChangedFlights changed={plan.changed} choice={choice} onChoose={setChoice} />
      )}
      {!fits && <Strip tone="red" text={t('csv.full', { limit: MAX_LOG_ENTRIES })} />}
      {saving === 'failed' && <Strip tone="red" text={t('common:record.notStored')} />}
      {count === 0 ? (
        <Strip tone="notice" text={t('csv.nothingNew')} />
      ) : (
        <Button
          label={t('csv.confirm', { count })}
          disabled={!fits}
          busy={saving === 'busy'}
          onPress={store}
        />
      )}
    </>
  );
};
