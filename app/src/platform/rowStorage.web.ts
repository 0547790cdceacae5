import localStorageRows from '@react-native-async-storage/async-storage';
import type { TextStorage } from './textStorage';

export const rowStorage: TextStorage = localStorageRows;
