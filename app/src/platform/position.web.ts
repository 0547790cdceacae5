import { POSITION_OPTIONS, positionFrom, type PositionResult } from './positionResult';

export const currentPosition = (): Promise<PositionResult> =>
  positionFrom((found, failed) =>
    navigator.geolocation.getCurrentPosition(found, failed, POSITION_OPTIONS)
  );

// A browser asks only when a position is wanted.
export const askForLocation = async (): Promise<boolean> => (await currentPosition()) !== 'refused';
