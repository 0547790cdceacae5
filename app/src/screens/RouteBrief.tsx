import { endsOf, routeTitle } from '@preflight/core/planning';
import { formatHeight } from '@preflight/core/units';
import { useBriefingResult } from '@components/briefing';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteIcon from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { BriefingActions } from '@components/actions/BriefingActions';
import { ProGate } from '@components/billing/ProGate';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { GlyphButton } from '@components/common/GlyphButton';
import { Page } from '@components/common/Page';
import { useToast } from '@components/common/Toast';
import { RouteBody } from '@components/planning/RouteBody';
import { SaveRouteButton } from '@components/planning/SaveRouteButton';
import { usePutOnKneeboard } from '@components/planning/usePutOnKneeboard';
import { useMinute } from '@device/clock';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectShownRoute } from '@store/planning';
import { changeAltitude } from '@store/planning/actions';
import { useLiveRoute } from '@store/planning/hooks';

const LastBriefing = () => {
  const { t } = useTranslation('planning');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const putOnKneeboard = usePutOnKneeboard();
  const now = useMinute();
  const { snapshot, loading, reload } = useLiveRoute('last');
  const onKneeboard = useAppSelector((state) => selectShownRoute(state, 'kneeboard')?.route.id);
  const result = useBriefingResult(snapshot, now);

  if (!result) {
    return (
      <Page title={t('briefing.title')}>
        <EmptyState icon={RouteIcon} title={t('briefing.none')} text={t('briefing.noneHint')} />
      </Page>
    );
  }

  const { route } = result.snapshot;
  const toKneeboard = async () => {
    if (await putOnKneeboard()) toast(t('briefing.onKneeboard'));
  };
  const planAt = (altitudeFt: number) => {
    dispatch(changeAltitude(route.id, altitudeFt));
    toast(t('altitudes.changed', { altitude: formatHeight(altitudeFt, result.wording.units) }));
  };
  return (
    <Page
      title={routeTitle({ points: endsOf(route.points) })}
      actions={[
        <GlyphButton
          key="refresh"
          icon={RefreshCw}
          label={t('briefing.refresh')}
          disabled={loading}
          onPress={reload}
        />,
        <SaveRouteButton key="save" snapshot={result.snapshot} now={now} />,
      ]}>
      <RouteBody result={result} onAltitude={planAt}>
        <BriefingActions result={result} />
        {onKneeboard !== route.id && (
          <Button kind="outlined" label={t('briefing.toKneeboard')} onPress={toKneeboard} />
        )}
      </RouteBody>
    </Page>
  );
};

export const RouteBrief = () => (
  <ProGate feature="route">
    <LastBriefing />
  </ProGate>
);
