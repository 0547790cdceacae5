import type { ImageryLayer } from '@preflight/core/api';
import { tilesOver, type MapBox, type Point } from '@preflight/core/geo';
import { fetchFrame, type Frame } from '@network/planning';
import { useFetch } from '@store/useRefresh';

/** The newest imagery over a box, fetched again whenever `asOf` changes. Empty while loading. */
export function useFrame(
  layer: ImageryLayer | undefined,
  route: Point[],
  box: MapBox,
  asOf: string
) {
  const { data } = useFetch<{ layer?: ImageryLayer; frame?: Frame; failure?: string }>(
    () =>
      fetchFrame(layer!, route, tilesOver(box)).then(
        (frame) => ({ layer, frame }),
        ({ message }: Error) => ({ layer, failure: message })
      ),
    { enabled: !!layer, key: JSON.stringify([layer, box, asOf]) }
  );
  return data?.layer === layer ? data : undefined;
}
