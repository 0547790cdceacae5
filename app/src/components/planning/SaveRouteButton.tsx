import {
  endsOf,
  isSamePlan,
  leavesNow,
  type Route,
  type RouteSnapshot,
} from '@preflight/core/planning';
import { fromIso, type Instant } from '@preflight/core/time';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { Button } from '@components/common/Button';
import { GlyphButton } from '@components/common/GlyphButton';
import { Panel } from '@components/common/Panel';
import { Sheet } from '@components/common/Sheet';
import { useToast } from '@components/common/Toast';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectSavedRoutes } from '@store/planning';
import { saveRoute } from '@store/planning/actions';
import { RouteRow } from './RouteRow';
import { useDeleteRoute } from './useDeleteRoute';

/** A plan that is close to a saved one may be an edit of it, so the pilot is asked which. */
export const SaveRouteButton = ({ snapshot, now }: { snapshot: RouteSnapshot; now: Instant }) => {
  const { route } = snapshot;
  const { t } = useTranslation('planning');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const remove = useDeleteRoute();
  const [asking, setAsking] = useState(false);
  const ends = ({ points }: Route) => endsOf(points).join();
  // A departure time in the past is taken as now.
  const asFlown = (one: Route) =>
    leavesNow(fromIso(one.departAt), now) ? { ...one, departAt: '' } : one;
  const alike = useAppSelector(selectSavedRoutes).filter((one) => ends(one) === ends(route));
  const saved = alike.find((one) => isSamePlan(asFlown(one), asFlown(route)));

  const saveAs = (id: string = uuid.v4()) => {
    dispatch(saveRoute(snapshot, id));
    setAsking(false);
    toast(t('saved.done'));
  };
  const press = () => {
    if (saved) void remove(saved);
    else if (alike.length > 0) setAsking(true);
    else saveAs();
  };

  return (
    <>
      <GlyphButton
        icon={Bookmark}
        filled={!!saved}
        label={t(saved ? 'saved.unsave' : 'saved.save')}
        onPress={press}
      />
      {asking && (
        <Sheet title={t('saved.save')} onClose={() => setAsking(false)}>
          <Button label={t('saved.asNew')} onPress={() => saveAs()} />
          <Panel flush title={t('saved.replace')}>
            {alike.map((one) => (
              <RouteRow
                key={one.id}
                testID="replace-route"
                route={one}
                onPress={() => saveAs(one.id)}
              />
            ))}
          </Panel>
        </Sheet>
      )}
    </>
  );
};
