import { PhoneMap } from './views/map/PhoneMap';
import { PhoneCamera } from './views/PhoneCamera';
import { PhoneSignaturePad } from './views/PhoneSignaturePad';
import type { Views } from './views/views';

export function createPhoneViews(hasMapKey: boolean): Views {
  return {
    // Mounting a Google map without a key crashes the app.
    Map: hasMapKey ? PhoneMap : null,
    Camera: PhoneCamera,
    SignaturePad: PhoneSignaturePad,
  };
}
