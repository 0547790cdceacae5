import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { HeldAlerts } from '@components/alerts/HeldAlerts';
import { ProGate } from '@components/billing/ProGate';
import { useProAction } from '@components/billing/useProAction';
import { Button } from '@components/common/Button';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { DepartureFields } from '@components/planning/DepartureFields';
import { FlightFields } from '@components/planning/FlightFields';
import { FuelFields } from '@components/planning/FuelFields';
import { PointFields } from '@components/planning/PointFields';
import { RouteRow } from '@components/planning/RouteRow';
import { SavedRoutes } from '@components/planning/SavedRoutes';
import { useRouteForm } from '@components/planning/useRouteForm';
import { useScreens } from '@navigators/routing';
import { useIsPro } from '@store/billing/hooks';
import { useAppSelector } from '@store/hooks';
import { selectSavedRoutes } from '@store/planning';
import { useShownRoute } from '@store/planning/hooks';

/** On its own, so that each change to the briefing does not redraw the form behind it. */
const LastRoute = () => {
  const { t } = useTranslation('planning');
  const screens = useScreens();
  const last = useShownRoute('last');
  if (!last) return null;
  return (
    <Panel flush title={t('last')}>
      <RouteRow
        testID="last-route"
        route={last.route}
        onPress={() => screens.navigate('RouteBrief')}
      />
    </Panel>
  );
};

const Planner = () => {
  const { t } = useTranslation('planning');
  const { form, build, open, opening } = useRouteForm();
  return (
    <Page
      title={t('title')}
      footer={
        <Button
          label={t('form.build')}
          busy={form.formState.isSubmitting || opening}
          onPress={build}
        />
      }>
      <HeldAlerts />
      <LastRoute />
      <Panel title={t('form.title')}>
        <PointFields control={form.control} setValue={form.setValue} />
        <FlightFields control={form.control} setValue={form.setValue} />
        <DepartureFields control={form.control} />
      </Panel>
      <FuelFields control={form.control} />
      <SavedRoutes onOpen={open} />
    </Page>
  );
};

/** Saved routes stay readable when Pro has lapsed. */
const Lapsed = () => {
  const { t } = useTranslation('planning');
  const subscribe = useProAction('route', () => undefined);
  return (
    <Page
      title={t('title')}
      footer={<Button icon={Lock} label={t('lapsed.action')} onPress={subscribe} />}>
      <Strip tone="notice" text={t('lapsed.note')} />
      <SavedRoutes onOpen={subscribe} />
    </Page>
  );
};

export const RoutePlanner = () => {
  const isPro = useIsPro();
  const hasSaved = useAppSelector(selectSavedRoutes).length > 0;
  if (!isPro && hasSaved) return <Lapsed />;
  return (
    <ProGate feature="route">
      <Planner />
    </ProGate>
  );
};
