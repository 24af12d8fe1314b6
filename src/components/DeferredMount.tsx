import { useDeferredValue, type ReactNode } from 'react';

interface DeferredMountProps {
  children: ReactNode;
  /** Shown until the children are mounted. */
  placeholder?: ReactNode;
}

/**
 * Mounts its children in a deferred render, which React splits into slices of a few milliseconds, so
 * that notes are played in between. Later updates are not deferred.
 */
export function DeferredMount({ children, placeholder }: DeferredMountProps): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : placeholder;
}
