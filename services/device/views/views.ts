import type { ComponentType, ReactElement, Ref } from 'react';

import type { Coordinates, TaskStatus, TaskType } from '../../../domain/records';

export interface MapPin extends Coordinates {
  taskId: string;
  label: string;
  type: TaskType;
  status: TaskStatus;
}

/** Every coordinate is WGS-84. */
export interface MapViewProps {
  vehicle: (Coordinates & { heading: number | null; accuracyM: number | null }) | null;
  /** One line for each stretch between gaps. */
  trail: Coordinates[][];
  pins: MapPin[];
  /** `follow` keeps the vehicle centred, `fit` shows everything, `free` leaves the view alone. */
  camera: 'follow' | 'fit' | 'free';
  /** The parts of the view that the screen covers with its own controls. */
  padding: { top: number; bottom: number };
  /** 48 by 48. */
  renderPin(pin: MapPin): ReactElement;
  /** 56 by 56 and pointing north; the map turns it by the heading. */
  vehicleMarker: ReactElement;
  colours: { trail: string; ring: string };
  onPan(): void;
  onPinPress(taskId: string): void;
}

export interface CameraHandle {
  /** Resolves to a temporary address for `PhotoFiles.keep`. */
  capture(): Promise<string>;
  openSettings(): Promise<void>;
}

export type CameraState = 'starting' | 'ready' | 'permission_refused' | 'failed';

/** A viewfinder that fills its parent and asks for permission itself. The screen draws the shutter. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onStateChange(state: CameraState): void;
}

/** A white pad with dark ink that fills its parent. Mounting it afresh clears it. */
export interface SignaturePadProps {
  /** Every stroke so far, in the pad's layout units, each time the pen lifts. */
  onChange(strokes: { x: number; y: number }[][]): void;
}

export interface Views {
  /** Null when the build has no map key. */
  Map: ComponentType<MapViewProps> | null;
  Camera: ComponentType<CameraViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
}
