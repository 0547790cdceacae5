import './edge';
import { cleanup, render } from '@testing-library/react-native/pure';
import { join } from 'node:path';
import { format } from 'node:util';
import Config from 'react-native-config';
import { clockShift, pinTimeOfDay } from '../../e2e/support/clock';
import { startBackend } from '../backendProcess';
import { faults } from './pilot';

// Importing this runs a new install of the app for the file's tests. Any warning fails a test.

/** React Navigation's stack causes this one. */
const NAVIGATION_NOTICE = /^InteractionManager has been deprecated/;

jest.setTimeout(240_000);
let backend;

beforeAll(async () => {
  pinTimeOfDay();
  backend = await startBackend(join(__dirname, 'demoServer.mts'), String(clockShift));
  Config.BACKEND_URL = backend.url;
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...words) => faults.add(format(...words)));
  const { App } = require('../../src/App');
  render(<App />);
});

afterEach(() => {
  const found = [...faults].filter((fault) => !NAVIGATION_NOTICE.test(fault));
  faults.clear();
  expect(found).toEqual([]);
});

afterAll(async () => {
  cleanup();
  await backend.stop();
});
