import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TextStorage } from './textStorage';

/** For small things only: Android cannot read back a row over about 2 MB. */
export const rowStorage: TextStorage = createAsyncStorage('preflight');
