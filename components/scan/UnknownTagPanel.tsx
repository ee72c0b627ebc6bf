import type { ReactNode } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import type { UnknownTagSetback } from '../../stores/scanStore';
import { ago } from '../../utils/format';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

function ListAge() {
  const now = useNow();
  const listedAt = useAppStore('records', ({ holdings }) => holdings.vehiclesAt);
  const detail = listedAt
    ? `This phone’s vehicle list was updated ${ago(listedAt, now)}.`
    : 'This phone has no vehicle list yet.';
  return (
    <Notice tone="warning" icon="cloud-offline" title="Could not ask the office" detail={detail} />
  );
}

export function UnknownTagPanel(props: UnknownTagSetback & { children: ReactNode }) {
  const { kind, uid, askedServer, reported, children } = props;
  return (
    <EmptyState
      picture="help-circle"
      tone={kind === 'unregistered' ? 'danger' : 'warning'}
      title={kind === 'unregistered' ? 'Tag not registered' : 'Could not check this tag'}
      text={
        reported
          ? 'The office gets this number, so that they can add it.'
          : 'This is not a cab tag. Keep cards and other phones away from yours.'
      }
    >
      <Card>
        <Text variant="action" centre selectable>
          {uid.replace(/..(?!$)/g, '$& ')}
        </Text>
      </Card>
      {!askedServer && <ListAge />}
      {children}
    </EmptyState>
  );
}
