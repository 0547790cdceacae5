import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { POSITION_OPTIONS, positionFrom, type PositionResult } from './positionResult';

/** Asks the system for permission, unless it has been settled already. */
export async function askForLocation(): Promise<boolean> {
  if (Platform.OS === 'ios')
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  const answer = await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
  return answer === PermissionsAndroid.RESULTS.GRANTED;
}

export async function currentPosition(): Promise<PositionResult> {
  if (!(await askForLocation())) return 'refused';
  return positionFrom((found, failed) =>
    Geolocation.getCurrentPosition(found, failed, POSITION_OPTIONS)
  );
}
