import { useAppSelector } from '@store/hooks';
import { selectIsPro } from '.';

export const useIsPro = (): boolean => useAppSelector(selectIsPro);
