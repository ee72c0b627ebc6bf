import { createContext, useContext, type ReactElement } from 'react';

/** The one sheet or camera that covers the screens. Opening another replaces it. */
export interface Overlay {
  open(content: ReactElement): void;
  close(): void;
}

export const OverlayContext = createContext<Overlay | null>(null);
export const IsCoveredContext = createContext(false);

export const useOverlay = () => useContext(OverlayContext)!;
export const useIsCovered = () => useContext(IsCoveredContext);
