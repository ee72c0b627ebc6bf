import { VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { usePhone } from '../../browser/phoneContext';
import { UNREGISTERED_TAG } from '../../demo/company';
import { useFleet } from '../office/officeContext';
import { Action } from '../parts/controls';
import { Panel } from '../parts/Panel';

export function TagStep({ onDone }: { onDone(): void }) {
  const fleet = useFleet();
  const phone = usePhone();

  function tap(uid: string | null) {
    if (!uid) throw new Error('That vehicle has no tag. Choose it through “Tag won’t read?”.');
    if (document.querySelector('.phone-screen input[autocomplete="username"]'))
      throw new Error('The phone is not scanning. Sign in on it first.');
    if (!phone.touchTag(uid))
      throw new Error('The phone is not scanning. NFC must be on, and an iPhone’s sheet open.');
    onDone();
  }

  return (
    <Panel mark={2} title="Tap a cab tag" hint="Holds the phone to that NFC tag.">
      <div className="pairs">
        {fleet.map(({ vehicle }) => (
          <Action key={vehicle.id} className="tile" run={() => tap(vehicle.nfcTagUid)}>
            {vehicle.registration}
            <small>
              {vehicle.status === 'off_road' ? 'Off road' : VEHICLE_TYPE_LABELS[vehicle.type]}
            </small>
          </Action>
        ))}
        <Action className="tile" run={() => tap(UNREGISTERED_TAG)}>
          Stray tag
          <small>Unregistered</small>
        </Action>
      </div>
    </Panel>
  );
}
