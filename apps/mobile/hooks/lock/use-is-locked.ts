import { createContext, useContext } from 'react';

export const IsLockedContext = createContext(false);

export function useIsLocked(): boolean {
  return useContext(IsLockedContext);
}
