import Config from 'react-native-config';

/** Values fixed when the app is built, from `app/.env`. */
export const buildSettings: Readonly<Record<string, string | undefined>> = Config;

export const isReleaseBuild: boolean = !__DEV__;
