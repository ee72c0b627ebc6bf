const BLUETOOTH_BASE = '-0000-1000-8000-00805f9b34fb';
const SHORT = /^([0-9a-f]{4}){1,2}$/;
const FULL = /^([0-9a-f]{8})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{12})$/;

/** The full lower-case form of a UUID as a reader's manual prints it, or null if it is not one. */
export function parseBluetoothUuid(setting = ''): string | null {
  const hex = setting.toLowerCase().replace(/0x|[\s{}:-]/g, '');
  if (SHORT.test(hex)) return hex.padStart(8, '0') + BLUETOOTH_BASE;
  return FULL.exec(hex)?.slice(1).join('-') ?? null;
}
