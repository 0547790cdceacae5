import { endorsementLibrarySchema, type EndorsementLibrary } from '@preflight/core/endorsements';
import { useEffect, useState } from 'react';

let opened: EndorsementLibrary | undefined;

async function loadEndorsements(): Promise<EndorsementLibrary> {
  if (opened) return opened;
  const bundled = await import('./bundledEndorsements');
  return (opened ??= endorsementLibrarySchema.parse(bundled.default));
}

/** Undefined for the moment it takes to open. */
export function useEndorsements(): EndorsementLibrary | undefined {
  const [library, setLibrary] = useState(opened);
  useEffect(() => {
    loadEndorsements().then(setLibrary);
  }, []);
  return library;
}
