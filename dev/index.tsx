import { Mutex } from 'async-mutex';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { useMemo } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { App } from '../app/App';
import { FONT_FILES } from '../components/ui/theme/fonts';
import { createHttpApi } from '../services/api/httpApi';
import { createSocketRealtime } from '../services/api/socketRealtime';
import { createServices, type Services } from '../services/createServices';
import { createSwitchedHttp, switchRealtime } from './browser/connection';
import { PhoneContext, useSwitch } from './browser/phoneContext';
import { joinSharedClock } from './browser/sharedClock';
import { createStandInPhone, type StandInPhone } from './browser/standInPhone';
import { standInViews } from './browser/views/standInViews';
import { connectOffice } from './desk/office/connectOffice';
import { OfficeContext } from './desk/office/officeContext';
import type { DeskSetup } from './desk/setup';
import { Workbench } from './desk/Workbench';
import { onPageError } from './pageErrors';

type AppProcess = StoreApi<Services | null>;

function AppWithStandInViews({ appProcess }: { appProcess: AppProcess }) {
  const services = useStore(appProcess);
  const [noMapKey] = useSwitch('noMapKey');
  const views = useMemo(() => ({ ...standInViews, ...(noMapKey && { Map: null }) }), [noMapKey]);
  return services && <App services={services} views={views} />;
}

/** Killing the app leaves only what the phone has stored, and its notifications. */
function runApp({ device, hardware, system }: StandInPhone, launch: () => Services): AppProcess {
  const appProcess = createStore<Services | null>(launch);
  const turn = new Mutex();
  const setRunning = (running: boolean) =>
    turn.runExclusive(async () => {
      const services = appProcess.getState();
      appProcess.setState(running ? (services ?? launch()) : null, true);
      if (!running) await Promise.all([services?.close(), device.location.stop()]);
    });

  system.app.subscribe(({ running }) => setRunning(running));
  // No phone gains or loses these under a running app.
  hardware.subscribe(
    ({ noPlayServices }) => noPlayServices,
    () => setRunning(false).then(() => setRunning(system.app.getState().running)),
  );
  return appProcess;
}

async function start() {
  const setup: DeskSetup = window.deskSetup ?? JSON.parse(process.env.EXPO_PUBLIC_DESK_SETUP ?? '');
  const clock = await joinSharedClock(setup.clockUrl);
  const phone = createStandInPhone(setup.companyId, clock, setup.firstSwitches);
  const office = connectOffice(setup);
  const appProcess = runApp(phone, () =>
    createServices({
      device: phone.device,
      api: createHttpApi(setup.apiUrl, createSwitchedHttp(phone.hardware, clock)),
      realtime: switchRealtime(createSocketRealtime(setup.apiUrl), phone.device.network),
      onError: onPageError,
    }),
  );

  // The desk uses the app's fonts too, and should not appear before the app does.
  await Promise.all([loadFonts(FONT_FILES), appProcess.getState()?.open()]);
  window.standInPhone = phone;
  registerRootComponent(() => (
    <PhoneContext value={phone}>
      <OfficeContext value={office}>
        <Workbench>
          <AppWithStandInViews appProcess={appProcess} />
        </Workbench>
      </OfficeContext>
    </PhoneContext>
  ));
}

const showNotice = (text: string) => document.getElementById('notice')?.replaceChildren(text);

// Two tabs would be two copies of the app on one storage, which no phone allows.
async function startInOneTab() {
  const { held = [] } = await navigator.locks.query();
  if (held.length > 0) showNotice('Binnacle is open in another tab. Close it to carry on here.');
  await navigator.locks.request('phone', () => start().then(() => new Promise(() => {})));
}

startInOneTab().catch((error: unknown) => {
  showNotice('Binnacle could not start. Run “npm run dev”, then reload this page.');
  console.error(error);
});
