import endorsements from '@preflight/core/data/endorsements.json' with { type: 'json' };
import { z } from 'zod';
import type { ServerContext } from '../context';
import { directory } from '../directory';
import type { App } from '../http';

const versioned = z.object({ version: z.string() });
const versionsSchema = z.object({
  demo: z.boolean(),
  airports: versioned,
  endorsements: versioned,
});

export async function registerContent(app: App, { mode }: ServerContext): Promise<void> {
  const schema = {
    summary: 'The versions of the airport directory and the endorsement library',
    response: { 200: versionsSchema },
  };
  app.get('/content/version', { schema }, () => ({
    demo: mode === 'demo',
    airports: { version: directory.version },
    endorsements: { version: endorsements.version },
  }));
}
