import type { Task } from '../../domain/records';

type Order = Pick<Task, 'type' | 'containerSize' | 'customerName' | 'address' | 'lat' | 'lng'> &
  Partial<Pick<Task, 'instructions' | 'expectedBinChips'>> & { orderRef: string };

const site = (customerName: string, address: string, lat: number, lng: number) => ({
  customerName,
  address,
  lat,
  lng,
});

const skip = (orderRef: string, job: 'delivery' | 'collection' | 'exchange', yards: number) => ({
  orderRef,
  type: `skip_${job}` as const,
  containerSize: `${yards} yd`,
});

const bins = (orderRef: string, containerSize: string, chipSerials: string[]) => ({
  orderRef,
  type: 'bin_collection' as const,
  containerSize,
  expectedBinChips: chipSerials.map((serial) => `E2801160600002095C7D${serial}`),
});

/** Standing orders by registration, which come round every day. The customers are made up. */
export const DEMO_ROUNDS: Record<string, Order[]> = {
  'YB24 KLM': [
    {
      ...skip('CG-1041', 'exchange', 8),
      ...site('Aire Bank Joinery', '62 East Street, Leeds LS9', 53.7937, -1.5302),
      instructions: 'Timber only. Gate code 4471. Reverse in from the river side.',
    },
    {
      ...bins('CG-1042', '1100 L', ['0411', '0412']),
      ...site('Crumb & Kiln Bakery', '18 Park Place, Leeds LS1', 53.798, -1.55),
      instructions: 'Both bins are in the rear court. Loading bay is free until 11:00.',
    },
    {
      ...skip('CG-1043', 'delivery', 12),
      ...site('Moorside Builders', 'Plot 7, Holbeck Moor Road, Leeds LS11', 53.7809, -1.5576),
      instructions:
        'Ring the site manager on 07700 900461. Hard hat and boots. Keep clear of the scaffold.',
    },
    {
      ...skip('CG-1044', 'collection', 6),
      ...site('Tempest Road Dental', '140 Dewsbury Road, Leeds LS11', 53.7771, -1.5447),
      instructions: 'On the road, under a council permit that ends today. Bring back the cones.',
    },
  ],
  'YD73 RXE': [
    {
      ...bins('CG-2011', '1100 L', ['0111', '0112', '0113']),
      ...site('The Lock Keeper Hotel', '5 Dock Street, Leeds LS10', 53.7933, -1.5397),
      instructions: 'Ring the kitchen bell for the bin store. No collections before 07:00.',
    },
    {
      ...bins('CG-2012', '660 L', ['0121', '0122']),
      ...site('Café Józefina', '31 Kirkgate, Leeds LS2', 53.7961, -1.5385),
    },
    {
      ...bins('CG-2013', '1100 L', ['0131']),
      ...site('Mabgate Print Works', '74 Mabgate, Leeds LS9', 53.8022, -1.5312),
      instructions: 'Cardboard only. Raise a ticket if there is ink or film in it.',
    },
    {
      ...bins('CG-2014', '240 L', []),
      ...site('Little Acorns Nursery', '9 Lavender Walk, Leeds LS9', 53.7945, -1.5196),
      instructions: 'Children about: use a banksman when reversing.',
    },
  ],
  'YG22 FNP': [
    {
      ...bins('CG-3021', '8 yd', ['0211']),
      ...site('Hunslet Cash & Carry', 'Unit 4, Low Road, Leeds LS10', 53.7781, -1.5231),
    },
    {
      ...bins('CG-3022', '10 yd', ['0221', '0222']),
      ...site('Pennine Parcel Hub', '2 Pontefract Road, Leeds LS10', 53.7692, -1.5011),
      instructions: 'Book in at the gatehouse. One-way system, 10 mph.',
    },
    {
      ...bins('CG-3023', '6 yd', ['0231']),
      ...site('Halton Garden Centre', '210 Selby Road, Leeds LS15', 53.7972, -1.4648),
    },
  ],
  'YJ25 TWU': [
    {
      ...skip('CG-4031', 'exchange', 40),
      ...site('Thwaite Lane Metals', '11 Thwaite Lane, Leeds LS10', 53.7739, -1.5105),
      instructions: 'Sheet the load before leaving. Weigh gross and tare at Stourton.',
    },
    {
      ...skip('CG-4032', 'delivery', 20),
      ...site('Armley Mills Refit', '48 Canal Road, Leeds LS12', 53.8029, -1.5838),
      instructions: 'Low bridge on Viaduct Road: come in from Armley Road.',
    },
    {
      ...skip('CG-4033', 'collection', 35),
      ...site('Seacroft Furniture Outlet', '6 Coal Road, Leeds LS14', 53.8301, -1.4566),
    },
  ],
};
