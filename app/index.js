import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { registerHeadless } from './src/platform/background';
import { startCrashReports } from './src/platform/crashReports';
import { listenForTaps } from './src/platform/push';
import { workInBackground } from './src/store/alerts/backgroundWork';

startCrashReports();
listenForTaps();
registerHeadless(workInBackground);
AppRegistry.registerComponent(name, () => App);
