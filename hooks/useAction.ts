import { useRef, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { Refusal } from '../domain/refusal';
import { messageOf } from '../utils/errors';

/**
 * Runs a driver's action once, however often it is tapped. No failure goes unseen: one about a
 * field is kept to be shown beside it, and any other becomes a toast unless the screen shows it.
 */
export function useAction({ showsOwnErrors = false } = {}) {
  const { device, errors, stores } = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function run(action: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action();
      setRefusal(null);
    } catch (error) {
      void errors.note('action', error);
      const failure = error instanceof Refusal ? error : new Refusal('failed', messageOf(error));
      device.alerts.haptic('error');
      setRefusal(failure);
      if (!failure.field && !showsOwnErrors)
        stores.toast.setState({ toast: { tone: 'danger', text: failure.message } });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {
    run,
    busy,
    refusal,
    clear: () => setRefusal(null),
    /** Without a field, the error that belongs to none. */
    errorFor: (field?: string) => (refusal && refusal.field === field ? refusal : undefined),
  };
}
