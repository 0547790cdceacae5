export const useIsPro = (): boolean => false;
