import { departureText, describeTimeAndFuel } from '@preflight/core/planning';
import { formatAge, fromIso } from '@preflight/core/time';
import { formatDistance, formatHeight } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { DataWarnings, ReasonList, VerdictHero } from '@components/briefing';
import { useEvidence } from '@components/briefing/useEvidence';
import { Column } from '@components/common/Layout';
import { Txt } from '@components/common/Txt';
import type { RouteView } from './useRouteBriefing';

/** The top of a route briefing: banners, the verdict with its reasons, and the flight it is for. */
export const RouteVerdict = ({ view, live }: { view: RouteView; live: boolean }) => {
  const { snapshot, briefing, wording } = view;
  const { t } = useTranslation(['planning', 'briefing']);
  const { open, sheet } = useEvidence(wording);
  const { verdict, navLog, departure } = briefing;
  const deciding = verdict.goNoGo === 'GO' ? undefined : verdict.reasons[0];
  const evidence = deciding?.evidence;
  // A failed source has its banner.
  const others = verdict.reasons.filter(
    (reason) => reason !== deciding && reason.topic !== 'source'
  );
  const caption = t('plan', {
    // A saved briefing names its time, as "now" would mislead there.
    leaving: departureText(
      departure.at,
      departure.briefing.airport.timeZone,
      live ? wording.now : 0
    ),
    altitude: formatHeight(snapshot.route.altitudeFt, wording.units),
  });
  const flight = [
    snapshot.aircraft.tail,
    formatDistance(navLog.distanceNm),
    ...(navLog.total ? Object.values(describeTimeAndFuel(navLog.total)) : []),
  ];

  return (
    <>
      <DataWarnings warnings={verdict.warnings} />
      <VerdictHero
        {...verdict}
        caption={caption}
        origin={deciding?.origin}
        onOpen={evidence && (() => open(evidence, verdict.summary))}>
        <ReasonList reasons={others} wording={wording} />
        <Column accessible gap="none" testID="route-flight" style={styles.flight}>
          <Txt variant="small" weight="medium">
            {flight.join(' · ')}
          </Txt>
          {/* After a failure the data is older than the attempt, and the banners give its age. */}
          {live && verdict.warnings.length === 0 && (
            <Txt variant="caption" weight="regular" ink="secondary">
              {t('briefing:updated', { age: formatAge(fromIso(snapshot.takenAt), wording.now) })}
            </Txt>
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
