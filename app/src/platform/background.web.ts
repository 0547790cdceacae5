/** A page does nothing once it is closed. */
export const repeatInBackground = async (): Promise<boolean> => false;
export const isBatteryLimited = async (): Promise<boolean> => false;
