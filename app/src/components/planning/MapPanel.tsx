import type { RouteResult } from '@preflight/core/briefing';
import { boxAround, legsOf, pointsAlong, project } from '@preflight/core/geo';
import { routeMarks, routeTitle } from '@preflight/core/planning';
import { formatAge, formatZulu } from '@preflight/core/time';
import Layers from 'lucide-react-native/icons/layers';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { space } from '@assets/tokens';
import { Button } from '@components/common/Button';
import { Panel } from '@components/common/Panel';
import { Pills } from '@components/common/Pills';
import { Sheet } from '@components/common/Sheet';
import { Strip } from '@components/common/Strip';
import { Note, Txt } from '@components/common/Txt';
import { RouteCanvas } from '@platform/RouteCanvas';
import { MAP_ASPECT } from '@platform/routeScene';
import { useFrame } from './useFrame';

const LAYERS = ['none', 'radar', 'satellite'] as const;
const PATH_STEP_NM = 25;

interface Props {
  result: RouteResult;
  /** Today's imagery would mislead over a saved briefing. */
  live: boolean;
}

// Under a `memo` with no comparison, React 19.2 never updates the effect events of `useFetch`.
export const MapPanel = memo(({ result: { snapshot, briefing, request }, live }: Props) => {
  const { route, points, takenAt } = snapshot;
  const { t } = useTranslation('planning');
  const [layer, setLayer] = useState<(typeof LAYERS)[number]>('none');
  const [choosing, setChoosing] = useState(false);
  const { path, box } = useMemo(() => {
    const steps = legsOf(points).flatMap((leg) => pointsAlong(leg, PATH_STEP_NM));
    const meridian = steps[steps.length >> 1]?.lon ?? 0;
    return {
      path: steps,
      box: boxAround(
        steps.map((step) => project(step, meridian)),
        MAP_ASPECT
      ),
    };
  }, [points]);
  const imagery = useFrame(layer === 'none' ? undefined : layer, points, box, takenAt);
  const frame = imagery?.frame;
  const name = t(`map.layer.${layer}`);

  return (
    <Panel
      flush
      title={t('map.title')}
      aside={
        live && (
          <Button
            kind="link"
            icon={Layers}
            label={name}
            aria-label={`${t('map.layers')}: ${name}`}
            onPress={() => setChoosing(true)}
          />
        )
      }>
      <RouteCanvas
        label={t('map.label', { name: routeTitle(route) })}
        box={box}
        path={path}
        stops={points}
        {...routeMarks(briefing)}
        frame={frame}
      />
      {layer !== 'none' && (
        <View style={styles.note}>
          {imagery && !frame ? (
            <Strip
              tone="amber"
              title={t('map.failed', { layer: name })}
              text={t('map.failedDetail', { cause: imagery.failure })}
            />
          ) : (
            <Note>
              {frame
                ? t('map.frame', {
                    layer: name,
                    time: formatZulu(frame.at, request.now),
                    age: formatAge(frame.at, request.now),
                  })
                : t('map.loading', { layer: name })}
            </Note>
          )}
        </View>
      )}
      {choosing && (
        <Sheet title={t('map.layers')} onClose={() => setChoosing(false)}>
          <Pills
            label={t('map.layers')}
            choices={LAYERS}
            value={layer}
            onChange={setLayer}
            nameOf={(choice) => t(`map.layer.${choice}`)}
          />
          <Txt>{t(`map.about.${layer}`)}</Txt>
          <Note>{t('map.key')}</Note>
        </Sheet>
      )}
    </Panel>
  );
}, shallowEqual);

const styles = StyleSheet.create({ note: { padding: space.m } });
