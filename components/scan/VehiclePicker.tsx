import { useMemo, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { sortedBy } from '../../domain/collections';
import { matching } from '../../domain/input/search';
import type { Vehicle } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { VEHICLE_TYPE_LABELS } from '../../utils/labels';
import { Card } from '../ui/Card';
import { Chip, type ChipProps } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const MOST_LISTED = 20;

const STATUS_CHIPS: Record<Vehicle['status'], ChipProps> = {
  available: { label: 'Available', tone: 'success' },
  in_use: { label: 'In use', tone: 'warning' },
  off_road: { label: 'Off road', tone: 'danger' },
};

/** For a phone without NFC. */
export function VehiclePicker({ consequence }: { consequence: string }) {
  const { scanner } = useServices();
  const vehicles = useAppStore('records', (records) => records.vehicles);
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const registrationOf = ({ registration }: Vehicle) => registration;
    return matching(sortedBy(vehicles.values(), registrationOf), query, registrationOf);
  }, [vehicles, query]);

  return (
    <>
      <Text role="heading" variant="heading">
        Choose your vehicle
      </Text>
      <Text variant="small" muted>
        {consequence}
      </Text>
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
            detail={VEHICLE_TYPE_LABELS[vehicle.type]}
            trailing={<Chip {...STATUS_CHIPS[vehicle.status]} />}
            onPress={() => scanner.chooseFromList(vehicle)}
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
