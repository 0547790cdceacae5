import { availableParallelism } from 'node:os';
import { runSteps } from './steps.js';

// Runs the commands that it is given, one on each core.
await runSteps(process.argv.slice(2), availableParallelism());
