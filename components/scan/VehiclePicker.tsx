import { useMemo, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { sortedBy } from '../../domain/collections';
import { matching } from '../../domain/input/search';
import type { Vehicle } from '../../domain/records';
import { inService } from '../../domain/vehicles';
import { useAppStore } from '../../hooks/useAppStore';
import { dotted } from '../../utils/format';
import { VEHICLE_TYPE_LABELS } from '../../utils/labels';
import { Card } from '../ui/Card';
import { Chip, type ChipProps } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Chevron } from './Chevron';

const MOST_LISTED = 20;

/** The office reads these words as they stand. */
export const NO_NFC = 'This phone has no NFC';
export const NOT_REGISTERED = 'The tag is not registered';
export const NOT_CHECKED = 'The tag could not be checked';
const REASONS = [
  'The phone will not read it',
  'The tag is missing or damaged',
  NOT_REGISTERED,
  'The vehicle has no tag',
];

const STATUS_CHIPS: Record<Vehicle['status'], ChipProps> = {
  available: { label: 'Available', tone: 'success' },
  in_use: { label: 'In use', tone: 'warning' },
  off_road: { label: 'Off road', tone: 'danger' },
};

function Lead({ title, text }: { title: string; text: string }) {
  return (
    <>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="small" muted>
        {text}
      </Text>
    </>
  );
}

export function ReasonPicker({ onPick }: { onPick(reason: string): void }) {
  return (
    <>
      <Lead title="What is wrong?" text="The office is told. Next you choose your vehicle." />
      <Card>
        {REASONS.map((reason) => (
          <Row key={reason} title={reason} trailing={<Chevron />} onPress={() => onPick(reason)} />
        ))}
      </Card>
    </>
  );
}

/** The company's vehicles, with those that this driver has had lately at the top. */
export function VehiclePicker({ reason, consequence }: { reason: string; consequence: string }) {
  const { scanner } = useServices();
  const [vehicles, sessions] = useAppStore(
    'records',
    (records) => [records.vehicles, records.sessions] as const,
  );
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const driven = new Set([...sessions.values()].map(({ vehicleId }) => vehicleId));
    const rank = ({ id, registration }: Vehicle) => `${driven.has(id) ? 0 : 1}${registration}`;
    return matching(sortedBy(inService(vehicles), rank), query, ({ registration }) => registration);
  }, [vehicles, sessions, query]);

  return (
    <>
      <Lead title="Choose your vehicle" text={consequence} />
      <Field
        aria-label="Search by registration"
        placeholder="Registration"
        icon="search"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Card>
        {found.slice(0, MOST_LISTED).map((vehicle) => (
          <Row
            key={vehicle.id}
            strong
            title={vehicle.registration}
            detail={dotted(VEHICLE_TYPE_LABELS[vehicle.type], !vehicle.nfcTagUid && 'No tag')}
            trailing={<Chip {...STATUS_CHIPS[vehicle.status]} />}
            onPress={() => scanner.chooseFromList(vehicle, reason)}
          />
        ))}
        {found.length > MOST_LISTED && (
          <Text variant="small" muted centre>
            Search to find the other {found.length - MOST_LISTED}.
          </Text>
        )}
        {found.length === 0 && (
          <Text variant="small" muted centre>
            {vehicles.size === 0
              ? 'Waiting for the vehicle list from the office.'
              : 'No vehicle found. Check the registration, or ask the office.'}
          </Text>
        )}
      </Card>
    </>
  );
}
