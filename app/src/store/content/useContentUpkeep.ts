import { useEffect, useRef } from 'react';
import { selectDemo, selectOnline } from '@store/connection';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { checkContent, dropDemoContent } from './check';

/** Checks at launch, and again when the connection returns or the backend turns demo or live. */
export function useContentUpkeep(): void {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const demo = useAppSelector(selectDemo);
  const checks = useRef(Promise.resolve());
  useEffect(() => {
    if (!demo) dropDemoContent();
    if (online) checks.current = checks.current.then(() => dispatch(checkContent()));
  }, [dispatch, online, demo]);
}
