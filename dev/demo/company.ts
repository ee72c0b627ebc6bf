import type { Coordinates } from '../../domain/records';
import type { Login } from '../desk/setup';

export const DEMO_COMPANY = { name: 'Cross Green Skips', timeZone: 'Europe/London' };
export const DEPOT: Coordinates = { lat: 53.7825, lng: -1.516 };

const PASSWORD = 'skip-demo-1';

export const DEMO_LOGINS: Login[] = [
  { name: 'Sam Holroyd', email: 'sam@crossgreen.example', password: PASSWORD },
  { name: 'Priya Nair', email: 'priya@crossgreen.example', password: PASSWORD },
  { name: 'Tomasz Wójcik', email: 'tomasz@crossgreen.example', password: PASSWORD },
];

export const DEMO_VEHICLES = [
  { registration: 'YB24 KLM', type: 'skip_loader', nfcTagUid: '04A25B1A6C7080' },
  { registration: 'YD73 RXE', type: 'rear_loader', nfcTagUid: '043C91D2E45F81' },
  { registration: 'YG22 FNP', type: 'front_loader', nfcTagUid: '04E7083AB26190' },
  { registration: 'YJ25 TWU', type: 'roro', nfcTagUid: '0459C46A1D7380' },
  {
    registration: 'YK19 HZD',
    type: 'skip_loader',
    nfcTagUid: '04B61F72C94A81',
    status: 'off_road',
  },
] as const;

export const DEMO_WEIGHBRIDGES = [
  { siteName: 'Cross Green yard', lat: 53.7821, lng: -1.5148 },
  { siteName: 'Stourton transfer station', lat: 53.7668, lng: -1.5042 },
  { siteName: 'Kirkstall recycling centre', lat: 53.8041, lng: -1.5802 },
];

export const DEMO_WORKER_TAGS = [
  { workerName: 'Jo Whitaker', tagId: '8B0CA750095477CB3E77000000000001' },
  { workerName: 'Idris Mensah', tagId: '8B0CA750095477CB3E77000000000002' },
  { workerName: 'Lee Barraclough', tagId: '8B0CA750095477CB3E77000000000003', active: false },
];

export const UNREGISTERED_TAG = '04D3772E9B1C80';
export const STRAY_CHIP = 'E2801160600002095C7D9999';
