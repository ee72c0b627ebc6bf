import { type PointerEvent, useRef, useState } from 'react';

import type { SignaturePadProps } from '../../../services/device/views/views';
import { type Point, pointerAt, toPathData } from './points';

export function StandInSignaturePad({ onChange }: SignaturePadProps) {
  const strokes = useRef<Point[][]>([]);
  const [ink, setInk] = useState('');

  function extendStroke(event: PointerEvent) {
    if (!event.currentTarget.hasPointerCapture(event.pointerId) || !event.isPrimary) return;
    strokes.current.at(-1)?.push(pointerAt(event));
    setInk(strokes.current.map(toPathData).join(''));
  }

  function startStroke(event: PointerEvent) {
    if (!event.isPrimary) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    strokes.current = [...strokes.current, []];
    extendStroke(event);
  }

  return (
    <svg
      className="signature-pad"
      role="img"
      aria-label="Signature pad"
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={() => onChange(strokes.current)}
    >
      <path d={ink} />
    </svg>
  );
}
