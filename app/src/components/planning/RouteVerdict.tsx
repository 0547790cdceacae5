import type { RouteResult } from '@preflight/core/briefing';
import { departureText, flightText } from '@preflight/core/planning';
import { formatAge, fromIso } from '@preflight/core/time';
import { formatHeight } from '@preflight/core/units';
import { minimumsTitle } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { DataWarnings, ReasonList, VerdictHero } from '@components/briefing';
import { useEvidence } from '@components/briefing/useEvidence';
import { Column } from '@components/common/Layout';
import { Caption, Txt } from '@components/common/Txt';

/** The top of a route briefing: banners, the verdict with its reasons, and the flight it is for. */
export const RouteVerdict = ({ result, live }: { result: RouteResult; live: boolean }) => {
  const { snapshot, briefing, wording } = result;
  const { now } = result.request;
  const { t } = useTranslation(['planning', 'briefing']);
  const { open, sheet } = useEvidence(wording, now, result);
  const { verdict, navLog, departure } = briefing;
  const caption = t('plan', {
    // A saved briefing names its time, as "now" would mislead there.
    leaving: departureText(departure.at, departure.briefing.airport.timeZone, live ? now : 0),
    altitude: formatHeight(snapshot.route.altitudeFt, wording.units),
  });

  return (
    <>
      <DataWarnings warnings={verdict.warnings} />
      <VerdictHero verdict={verdict} caption={caption} onEvidence={open}>
        <ReasonList reasons={verdict.otherReasons} result={result} />
        <Column accessible gap="none" testID="route-flight" style={styles.flight}>
          <Txt variant="small" weight="medium">
            {`${snapshot.aircraft.tail} · ${flightText(navLog, wording.units)}`}
          </Txt>
          <Caption>{minimumsTitle(result.request)}</Caption>
          {/* After a failure the data is older than the attempt, and the banners give its age. */}
          {live && verdict.warnings.length === 0 && (
            <Caption>
              {t('briefing:updated', { age: formatAge(fromIso(snapshot.takenAt), now) })}
            </Caption>
          )}
        </Column>
      </VerdictHero>
      {sheet}
    </>
  );
};

const styles = StyleSheet.create({
  flight: { paddingHorizontal: space.l, paddingVertical: space.m },
});
