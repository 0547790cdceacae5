import { openDirectory, type AirportDirectory } from '@preflight/core/airports';
import { useEffect, useState } from 'react';

let opened: AirportDirectory | undefined;

/** The directory is several megabytes, so it is first read when something asks for it. */
export async function loadDirectory(): Promise<AirportDirectory> {
  if (opened) return opened;
  const bundled = await import('./bundledAirports');
  return (opened ??= openDirectory(bundled.default));
}

/** Undefined for the moment it takes to open. */
export function useDirectory(): AirportDirectory | undefined {
  const [directory, setDirectory] = useState(opened);
  useEffect(() => {
    loadDirectory().then(setDirectory);
  }, []);
  return directory;
}
