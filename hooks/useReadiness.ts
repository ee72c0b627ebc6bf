import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { SECOND } from '../domain/time';
import type { LocationAccess } from '../services/device/location/location';
import { every } from '../services/time/timers';

/** Quick settings can change these without the app ever leaving the front. */
const CHECK_EVERY = 2 * SECOND;

export function useReadiness() {
  const { device, errors } = useServices();
  const { location, battery, clock } = device;
  const [access, setAccess] = useState<LocationAccess>();
  const [batteryRestricted, setBatteryRestricted] = useState<boolean>();

  useEffect(() => {
    const unknown = (error: unknown) => void errors.note('readiness', error);
    function check() {
      void location.access().catch(unknown).then(setAccess);
      void battery
        .state()
        .then(({ restricted }) => restricted, unknown)
        .then(setBatteryRestricted);
    }
    check();
    return every(clock, CHECK_EVERY, check);
  }, [location, battery, clock, errors]);

  return { access, batteryRestricted };
}
