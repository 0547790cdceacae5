import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TextStorage } from './textStorage';

export const fileStorage: TextStorage = createAsyncStorage('preflight-files');
