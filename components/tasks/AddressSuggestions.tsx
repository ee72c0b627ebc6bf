import { useCallback } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { AddressSuggestion } from '../../domain/wire';
import { useLoaded } from '../../hooks/useLoaded';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

const TYPING_PAUSE_MS = 200;

export function AddressSuggestions({
  query,
  onPick,
}: {
  query: string;
  onPick(site: AddressSuggestion): void;
}) {
  const { findAddresses } = useServices();
  const sites = useLoaded(
    useCallback(() => findAddresses(query), [findAddresses, query]),
    TYPING_PAUSE_MS,
  );
  if (!sites?.length) return null;
  return (
    <Card>
      {sites.map((site) => (
        <Row
          key={`${site.customerName} ${site.address}`}
          icon="location-outline"
          title={site.address}
          detail={site.customerName}
          onPress={() => onPick(site)}
        />
      ))}
    </Card>
  );
}
