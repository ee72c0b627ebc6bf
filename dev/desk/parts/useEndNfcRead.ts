import type { NfcRead } from '../../../services/device/nfc/nfc';
import { usePhone } from '../../browser/phoneContext';

export function useEndNfcRead() {
  const phone = usePhone();
  return (result: NfcRead) => {
    if (!phone.endNfcRead(result))
      throw new Error('The phone is not scanning. It reads tags on its Scan vehicle screen.');
  };
}
