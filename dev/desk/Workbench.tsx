import { type ReactNode, useState } from 'react';

import { Desk } from './Desk';
import { LockScreen } from './frame/LockScreen';
import { StatusBar } from './frame/StatusBar';
import { SystemPrompt } from './frame/SystemPrompt';
import { Icon } from './parts/Icon';
import { themeVariables } from './themeVariables';
import './frame/frame.css';

/** The whole page: the app in a phone, and the desk beside it or, in a narrow window, over it. */
export function Workbench({ children }: { children: ReactNode }) {
  const [drawerOpen, setDrawerOpen] = useState(false);
  const showPhone = () => setDrawerOpen(false);

  return (
    <div
      className="workbench"
      style={themeVariables}
      onKeyDown={({ key }) => key === 'Escape' && showPhone()}
    >
      <main className="phone">
        <StatusBar>
          <button
            className="drawer-handle"
            aria-expanded={drawerOpen}
            aria-controls="desk"
            onClick={() => setDrawerOpen(!drawerOpen)}
          >
            <span>
              Desk <Icon name={drawerOpen ? 'chevron-up' : 'chevron-down'} />
            </span>
          </button>
        </StatusBar>
        <div className="phone-screen" data-testid="phone-screen">
          {children}
        </div>
        <SystemPrompt />
        <LockScreen />
      </main>
      <aside id="desk" className="desk" aria-label="Desk" data-open={drawerOpen}>
        <Desk showPhone={showPhone} />
      </aside>
    </div>
  );
}
