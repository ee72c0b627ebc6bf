import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import type { ChipReader } from '../../stores/readerStore';
import { RADIO_PROBLEM_WORDS, RadioSheet } from '../proximity/RadioSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

const LINK_WORDS = {
  searching: 'Connecting…',
  connecting: 'Connecting…',
  connected: 'Connected. Hold it to the bin’s chip.',
  disconnected: 'Disconnected. Switch it on, or type the code.',
};

export function ReaderPanel() {
  const { chipReader } = useServices();
  const overlay = useOverlay();
  const action = useAction();
  const { link, unavailable, remembered, found } = useAppStore('reader', (state) => state);
  const remember = (reader: ChipReader | null) => action.run(() => chipReader.remember(reader));

  if (unavailable && link !== 'connected') {
    const fix = (
      <Button
        kind="link"
        label="Fix"
        onPress={() => overlay.open(<RadioSheet problem={unavailable} />)}
      />
    );
    return (
      <Card>
        <Row
          icon="bluetooth"
          tone="warning"
          title={RADIO_PROBLEM_WORDS[unavailable].title}
          detail="You can still type the code."
          trailing={fix}
        />
      </Card>
    );
  }
  if (remembered) {
    const change = (
      <Button
        kind="link"
        label="Change"
        aria-label="Change reader"
        onPress={() => remember(null)}
      />
    );
    return (
      <Card>
        <Row
          icon="bluetooth"
          tone={link === 'connected' ? 'success' : 'warning'}
          title={remembered.name}
          detail={LINK_WORDS[link]}
          trailing={change}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Row icon="bluetooth" title="Looking for a reader" detail="Switch it on and keep it close." />
      {found.map((reader) => (
        <Button
          key={reader.deviceId}
          kind="plain"
          label={`Use ${reader.name}`}
          onPress={() => remember(reader)}
        />
      ))}
    </Card>
  );
}
