export const SetupExtras = () => null;
