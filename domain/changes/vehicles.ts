import type { ChangeTable } from './links';

export interface VehicleChanges {
  /** A driver tapped a tag that no vehicle has, which is how the office learns its true UID. */
  'tag.sighting': { sightingId: string; nfcTagUid: string };
}

export const VEHICLE_CHANGES: ChangeTable<VehicleChanges> = {
  'tag.sighting': {
    label: 'Unregistered tag',
    links: ({ sightingId }) => ({ kind: null, id: sightingId, creates: [], needs: [] }),
  },
};
