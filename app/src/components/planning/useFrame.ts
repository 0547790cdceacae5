import type { ImageryLayer } from '@preflight/core/api';
import { tilesOver, type MapBox } from '@preflight/core/geo';
import { useEffect, useState } from 'react';
import { fetchFrame, type Frame } from '@network/planning';

/** The newest imagery over a box, fetched again whenever `asOf` changes. Empty while loading. */
export function useFrame(layer: ImageryLayer | undefined, box: MapBox, asOf: string) {
  const [result, setResult] = useState<{ layer: ImageryLayer; frame?: Frame; failure?: string }>();

  useEffect(() => {
    if (!layer) return;
    let wanted = true;
    fetchFrame(layer, tilesOver(box)).then(
      (frame) => wanted && setResult({ layer, frame }),
      (error: Error) => wanted && setResult({ layer, failure: error.message })
    );
    return () => void (wanted = false);
  }, [layer, box, asOf]);

  return result?.layer === layer ? result : undefined;
}
