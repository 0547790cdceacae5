import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ProGate } from '@components/billing/ProGate';
import { useProAction } from '@components/billing/useProAction';
import { Button } from '@components/common/Button';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { FlightFields } from '@components/route/FlightFields';
import { PointFields } from '@components/route/PointFields';
import { RouteRow } from '@components/route/RouteRow';
import { SavedRoutes } from '@components/route/SavedRoutes';
import { useRouteForm } from '@components/route/useRouteForm';
import { useScreens } from '@navigators/routing';
import { useIsPro } from '@store/billing/useIsPro';
import { useAppSelector } from '@store/hooks';
import { selectSavedRoutes } from '@store/routes';
import { useLastRoute } from '@store/routes/useLastRoute';

const Planner = () => {
  const { t } = useTranslation('route');
  const screens = useScreens();
  const last = useLastRoute();
  const { form, build, open } = useRouteForm();
  return (
    <Page
      title={t('title')}
      footer={
        <Button label={t('form.build')} busy={form.formState.isSubmitting} onPress={build} />
      }>
      {last && (
        <Panel flush title={t('last')}>
          <RouteRow
            testID="last-route"
            route={last.route}
            onPress={() => screens.navigate('RouteBriefing')}
          />
        </Panel>
      )}
      <Panel title={t('form.title')}>
        <PointFields control={form.control} />
        <FlightFields control={form.control} setValue={form.setValue} />
      </Panel>
      <SavedRoutes onOpen={open} />
    </Page>
  );
};

/** Saved routes stay readable when Pro has lapsed. */
const Lapsed = () => {
  const { t } = useTranslation('route');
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
