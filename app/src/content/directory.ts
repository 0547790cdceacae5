import { airportDataSchema, openDirectory } from '@preflight/core/airports';
import { updatable } from './updatable';

export const directoryContent = updatable({
  name: 'airports',
  schema: airportDataSchema,
  bundled: async () => (await import('./bundledAirports')).default,
  open: openDirectory,
});

export const { load: loadDirectory, useOpened: useDirectory } = directoryContent;
