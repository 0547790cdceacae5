import { selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { useRefresh } from '@store/useRefresh';
import { checkContent } from './actions';

export function useContentUpdates(): void {
  const dispatch = useAppDispatch();
  useRefresh(() => dispatch(checkContent()), { enabled: useAppSelector(selectOnline) });
}
