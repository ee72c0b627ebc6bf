import type { Clock } from '../device/clock/clock';
import type { Unsubscribe } from '../device/unsubscribe';

/** Some readers end a code with nothing but a pause. */
const END_OF_CODE_PAUSE = 300;
const FIRST_PRINTABLE = 0x20;

/** Joins a reader's packets into codes. Any control character, such as STX, ETX or CR, ends one. */
export function assembleCodes(clock: Clock, onCode: (code: string) => void) {
  let code = '';
  let cancelPause: Unsubscribe | undefined;

  function endCode() {
    if (code.trim() !== '') onCode(code);
    code = '';
  }

  return {
    add(packet: Uint8Array) {
      cancelPause?.();
      for (const byte of packet) {
        if (byte < FIRST_PRINTABLE) endCode();
        else code += String.fromCharCode(byte);
      }
      if (code !== '') cancelPause = clock.after(END_OF_CODE_PAUSE, endCode);
    },
    /** Half a code from a dropped link is not a code. */
    discard() {
      cancelPause?.();
      code = '';
    },
  };
}
