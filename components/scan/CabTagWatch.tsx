import { useEffect } from 'react';

import { useIsCovered, useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { Sheet } from '../ui/Sheet';
import { SetbackPanel } from './SetbackPanel';

function CabTagSheet() {
  const { scanner } = useServices();
  const { close } = useOverlay();
  const setback = useAppStore('scan', (scan) => scan.setback);
  useEffect(() => scanner.dismiss, [scanner]);
  useEffect(() => {
    if (!setback) close();
  }, [setback, close]);
  return <Sheet title="Cab tag">{setback && <SetbackPanel setback={setback} />}</Sheet>;
}

/** Takes a cab tag on any screen. Its question waits for an open sheet, which may hold typed text. */
export function CabTagWatch() {
  const { scanner, stores } = useServices();
  const { open } = useOverlay();
  const isCovered = useIsCovered();
  const setback = useAppStore('scan', (scan) => scan.setback);
  useEffect(() => scanner.watchTaps(), [scanner]);
  useEffect(() => {
    // Read afresh: Vehicle Scan may have opened in this same render, and then shows it itself.
    const scan = stores.scan.getState();
    if (setback && scan.setback && !scan.isOpen && !isCovered) open(<CabTagSheet />);
  }, [setback, isCovered, open, stores]);
  return null;
}
