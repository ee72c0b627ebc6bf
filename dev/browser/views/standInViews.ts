import type { Views } from '../../../services/device/views/views';
import { StandInCamera } from './StandInCamera';
import { StandInMap } from './StandInMap';
import { StandInSignaturePad } from './StandInSignaturePad';
import './views.css';

export const standInViews: Views = {
  Map: StandInMap,
  Camera: StandInCamera,
  SignaturePad: StandInSignaturePad,
};
