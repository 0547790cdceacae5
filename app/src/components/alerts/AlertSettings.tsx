export const AlertSettings = () => null;
