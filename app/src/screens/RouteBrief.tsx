import { endsOf, routeTitle } from '@preflight/core/planning';
import { formatHeight } from '@preflight/core/units';
import { useBriefingResult } from '@components/briefing';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteIcon from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { BriefingActions } from '@components/actions/BriefingActions';
import { ProGate } from '@components/billing/ProGate';
import { EmptyState } from '@components/common/EmptyState';
import { GlyphButton } from '@components/common/GlyphButton';
import { Page } from '@components/common/Page';
import { useToast } from '@components/common/Toast';
import { RouteBody } from '@components/planning/RouteBody';
import { SaveRouteButton } from '@components/planning/SaveRouteButton';
import { useMinute } from '@device/clock';
import { useAppDispatch } from '@store/hooks';
import { planAtAltitude } from '@store/planning/actions';
import { useLiveRoute } from '@store/planning/hooks';

const LastBriefing = () => {
  const { t } = useTranslation('planning');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const now = useMinute();
  const { snapshot, loading, reload } = useLiveRoute();
  const result = useBriefingResult(snapshot, now);

  if (!result) {
    return (
      <Page title={t('briefing.title')}>
        <EmptyState icon={RouteIcon} title={t('briefing.none')} text={t('briefing.noneHint')} />
      </Page>
    );
  }

  const planAt = (altitudeFt: number) => {
    dispatch(planAtAltitude(altitudeFt));
    toast(t('altitudes.changed', { altitude: formatHeight(altitudeFt, result.wording.units) }));
  };
  return (
    <Page
      title={routeTitle({ points: endsOf(result.snapshot.route.points) })}
      actions={
        <>
          <GlyphButton
            icon={RefreshCw}
            label={t('briefing.refresh')}
            disabled={loading}
            onPress={reload}
          />
          <SaveRouteButton route={result.snapshot.route} now={now} />
        </>
      }>
      <RouteBody result={result} onAltitude={planAt}>
        <BriefingActions result={result} />
      </RouteBody>
    </Page>
  );
};

export const RouteBrief = () => (
  <ProGate feature="route">
    <LastBriefing />
  </ProGate>
);
