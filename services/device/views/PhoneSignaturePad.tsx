import { useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from './views';

interface Stroke {
  points: { x: number; y: number; time: number }[];
}

// The screen has its own frame and buttons.
const BARE_PAGE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; border-radius: 0; box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }`;

export function PhoneSignaturePad({ onChange }: SignaturePadProps) {
  const pad = useRef<SignatureViewRef>(null);
  const drawn = useRef<Stroke[]>([]);

  // The library's own result is a picture. Only `getData` gives strokes from which to make a path.
  function onStrokes(json: string) {
    drawn.current = JSON.parse(json) as Stroke[];
    onChange(drawn.current.map(({ points }) => points.map(({ x, y }) => ({ x, y }))));
  }

  // iOS may end the page while the app is in the background, and it reloads blank.
  function redraw() {
    if (drawn.current.length > 0) pad.current?.fromData(drawn.current);
  }

  return (
    <SignatureCanvas
      ref={pad}
      webStyle={BARE_PAGE}
      backgroundColor="white"
      penColor="black"
      minWidth={1}
      minDistance={2}
      nestedScrollEnabled
      onEnd={() => pad.current?.getData()}
      onGetData={onStrokes}
      onLoadEnd={redraw}
    />
  );
}
