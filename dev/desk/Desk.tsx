import { useState } from 'react';

import { OfficePanels } from './office/OfficePanels';
import { DriveStep } from './path/DriveStep';
import { FleetStep } from './path/FleetStep';
import { SignInStep } from './path/SignInStep';
import { TagStep } from './path/TagStep';
import { PhonePanels } from './phone/PhonePanels';
import { YardPanels } from './phone/YardPanels';
import './desk.css';
import './parts/controls.css';

const GROUPS = [
  { title: 'The phone', Panels: PhonePanels },
  { title: 'Yard and bins', Panels: YardPanels },
  { title: 'As the office', Panels: OfficePanels },
] as const;

export function Desk({ showPhone }: { showPhone(): void }) {
  const [shown, setShown] = useState<(typeof GROUPS)[number]>(GROUPS[0]);

  return (
    <div className="desk-sheet">
      <header>
        <h1>Binnacle desk</h1>
        <p>The app and server are real. This desk plays the hardware and the office.</p>
      </header>
      <div className="panels">
        <SignInStep onDone={showPhone} />
        <TagStep onDone={showPhone} />
        <DriveStep />
        <FleetStep />
      </div>
      <div className="segments" role="group" aria-label="More controls">
        {GROUPS.map((group) => (
          <button key={group.title} aria-pressed={group === shown} onClick={() => setShown(group)}>
            {group.title}
          </button>
        ))}
      </div>
      <div className="panels more">
        <shown.Panels />
      </div>
    </div>
  );
}
