import type { Switches } from '../browser/hardware';
import type { StandInPhone } from '../browser/standInPhone';

export interface Login {
  name: string;
  email: string;
  password: string;
}

/** What the page is told by whoever started its backend. */
export interface DeskSetup {
  apiUrl: string;
  clockUrl: string;
  companyId: string;
  officeKey: string;
  logins: Login[];
  /** How a phone differs from a healthy one when it is first switched on. */
  firstSwitches?: Partial<Switches>;
}

declare global {
  interface Window {
    /** Set by a test before the page loads. */
    deskSetup?: DeskSetup;
    /** Set by the page, for tests to drive. */
    standInPhone: StandInPhone;
  }
}
