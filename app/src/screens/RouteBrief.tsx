import { endsOf, routeTitle } from '@preflight/core/planning';
import { formatHeight } from '@preflight/core/units';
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
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { planAtAltitude } from '@store/planning/actions';
import { useLiveRoute } from '@store/planning/hooks';
import { selectMinimums, selectUnits } from '@store/settings';

const LastBriefing = () => {
  const { t } = useTranslation('planning');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const minimums = useAppSelector(selectMinimums);
  const units = useAppSelector(selectUnits);
  const now = useMinute();
  const { snapshot, offline, loading, reload } = useLiveRoute();

  if (!snapshot) {
    return (
      <Page title={t('briefing.title')}>
        <EmptyState icon={RouteIcon} title={t('briefing.none')} text={t('briefing.noneHint')} />
      </Page>
    );
  }

  const planAt = (altitudeFt: number) => {
    dispatch(planAtAltitude(altitudeFt));
    toast(t('altitudes.changed', { altitude: formatHeight(altitudeFt, units) }));
  };
  return (
    <Page
      title={routeTitle({ points: endsOf(snapshot.route.points) })}
      actions={
        <>
          <GlyphButton
            icon={RefreshCw}
            label={t('briefing.refresh')}
            disabled={loading}
            onPress={reload}
          />
          <SaveRouteButton route={snapshot.route} now={now} />
        </>
      }>
      <RouteBody
        snapshot={snapshot}
        minimums={minimums}
        now={now}
        offline={offline}
        onAltitude={planAt}>
        <BriefingActions briefing={{ kind: 'ROUTE', snapshot, minimums, offline }} now={now} />
      </RouteBody>
    </Page>
  );
};

export const RouteBrief = () => (
  <ProGate feature="route">
    <LastBriefing />
  </ProGate>
);
