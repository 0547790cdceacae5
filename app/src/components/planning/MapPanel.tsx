import type { ImageryLayer } from '@preflight/core/api';
import type { RouteResult } from '@preflight/core/briefing';
import { boxAround, legsOf, pointsAlong, project, tilesOver } from '@preflight/core/geo';
import { routeMarks, routeTitle } from '@preflight/core/planning';
import { formatAge, formatZulu } from '@preflight/core/time';
import Layers from 'lucide-react-native/icons/layers';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '@components/common/Button';
import { Column } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Pills } from '@components/common/Pills';
import { Sheet } from '@components/common/Sheet';
import { Strip } from '@components/common/Strip';
import { Note, Txt } from '@components/common/Txt';
import { fetchFrame, type Frame } from '@network/planning';
import { RouteCanvas } from '@platform/RouteCanvas';
import { MAP_ASPECT } from '@platform/routeScene';
import { useFetch } from '@store/useRefresh';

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
    const projected = steps.map((step) => project(step, meridian));
    return { path: steps, box: boxAround(projected, MAP_ASPECT) };
  }, [points]);
  const { data } = useFetch<{ layer: string; frame?: Frame; failure?: string }>(
    () =>
      fetchFrame(layer as ImageryLayer, points, tilesOver(box)).then(
        (frame) => ({ layer, frame }),
        ({ message }: Error) => ({ layer, failure: message })
      ),
    { enabled: layer !== 'none', key: JSON.stringify([layer, box, takenAt]) }
  );
  const imagery = data?.layer === layer ? data : undefined;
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
        <Column padded>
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
        </Column>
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
