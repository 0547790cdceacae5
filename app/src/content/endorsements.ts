import { endorsementLibrarySchema } from '@preflight/core/endorsements';
import { updatable } from './updatable';

export const endorsementsContent = updatable({
  name: 'endorsements',
  schema: endorsementLibrarySchema,
  bundled: async () =>
    endorsementLibrarySchema.parse((await import('./bundledEndorsements')).default),
  open: (library) => library,
});

export const { useOpened: useEndorsements } = endorsementsContent;
