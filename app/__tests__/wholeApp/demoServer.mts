import { startStack } from '../../../server/test/support';

const { url } = await startStack({ mode: 'demo' });
process.send(url);
process.on('disconnect', () => process.exit());
