import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { usePhone } from '../../browser/phoneContext';
import { Icon } from '../parts/Icon';
import { useDeskTime } from '../parts/useDeskTime';

export function StatusBar({ children }: { children: ReactNode }) {
  const { hardware, gps, alertTally } = usePhone();
  const { offline, bluetooth, batterySaver, clockErrorMs } = useStore(hardware);
  const streaming = useStore(gps.stream, ({ running }) => running);
  const sounds = useStore(alertTally, ({ chime, alarm }) => chime + alarm);
  const now = useDeskTime();

  return (
    <div className="status-bar">
      <span>{dayjs(now + clockErrorMs).format('HH:mm')}</span>
      {children}
      <span>
        {sounds > 0 && (
          <span key={sounds} className="flash">
            <Icon name="volume-high" />
          </span>
        )}
        {streaming && <Icon name="navigate" />}
        {bluetooth === 'on' && <Icon name="bluetooth" />}
        <Icon name={offline ? 'airplane' : 'cellular'} />
        <Icon name={batterySaver ? 'battery-half' : 'battery-full'} />
      </span>
    </div>
  );
}
