import type { Haulier } from '../support/haulier';

const LONG_NAME = 'Siobhán Ní Mhuircheartaigh-Wojciechowska';
const LONG_CUSTOMER = 'Société Générale de Démolition & Récupération (Yorkshire) Limited';
export const ARABIC_CUSTOMER = 'مطعم الشرق للمأكولات';
export const CHIPS = ['E2801160600002095C7D0001', 'E2801160600002095C7D0002'];

/** Long names, accents and right-to-left text, beside an ordinary task. */
export async function addAwkwardData({ office, driver, vehicle, workerTags, addTask }: Haulier) {
  await office.patch(`/operators/${driver.id}`, { name: LONG_NAME });
  await office.patch(`/worker-tags/${workerTags[0].id}`, { workerName: LONG_NAME });
  await addTask(vehicle, { lat: 53.7985, lng: -1.5612 });
  return {
    skip: await addTask(vehicle, {
      type: 'skip_exchange',
      customerName: LONG_CUSTOMER,
      address: 'Unit 14b, Knowsthorpe Gate Industrial Estate, Cross Green Approach, Leeds LS9 0NP',
      instructions: 'Gate code 4471. Ring Zoë on +44 7700 900123, and mind the low canopy.',
      orderRef: 'PO-2027-000481',
      lat: 53.7771,
      lng: -1.5009,
    }),
    bins: await addTask(vehicle, {
      type: 'bin_collection',
      customerName: ARABIC_CUSTOMER,
      address: 'רחוב הרצל 12, Leeds',
      containerSize: '1100 L',
      expectedBinChips: CHIPS,
      lat: 53.7902,
      lng: -1.5301,
    }),
  };
}
