import { startStack } from '../../../server/test/support';
import { shiftClock } from '../../e2e/support/clock';

shiftClock(Number(process.argv[2]));
const { url } = await startStack({ mode: 'demo' });
process.send(url);
process.on('disconnect', () => process.exit());
