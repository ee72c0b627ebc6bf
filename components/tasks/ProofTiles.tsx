import { StyleSheet, View } from 'react-native';

import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { LIMITS } from '../../domain/limits';
import type { Task } from '../../domain/records';
import { isFinished, isMatched, needsSignature, photosOf, signatureOf } from '../../domain/tasks';
import { netWeight } from '../../domain/weighing';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { CameraOverlay } from '../photos/CameraOverlay';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { colours, inRow, space, tones } from '../ui/theme/tokens';
import { useWeighs } from '../weighing/useWeighs';
import { useBinScans } from './BinList';

function Tile(props: {
  icon: IconName;
  label: string;
  state: string;
  done: boolean;
  onPress?(): void;
}) {
  const { icon, label, state, done, onPress } = props;
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={styles.top}>
        <Icon name={icon} size={26} colour={colours.accent} />
        {done && <Icon name="checkmark-circle" colour={tones.success.ink} />}
      </View>
      <Text variant="strong">{label}</Text>
      <Text variant="small" muted>
        {state}
      </Text>
    </Card>
  );
}

interface Props {
  task: Task;
  onOpen(screen: 'ScanBin' | 'Signature' | 'Weighbridge'): void;
}

/** The four things a driver records at a task. Only the weighing is left once it is finished. */
export function ProofTiles({ task, onOpen }: Props) {
  const { proof } = useServices();
  const overlay = useOverlay();
  const format = useFormat();
  const photos = useAppStore('records', (records) => photosOf(records, task).length);
  const isSigned = useAppStore('records', (records) => signatureOf(records, task) !== undefined);
  const matched = useBinScans(task).filter((scan) => isMatched(task, scan)).length;
  const expected = task.expectedBinChips.length;
  const { grossKg, tareKg, netKg } = netWeight(useWeighs(task.id));

  function weighState() {
    if (netKg !== null) return `Net ${format.kilograms(netKg)}`;
    if (grossKg !== null && tareKg !== null) return 'Weigh again';
    return grossKg !== null ? 'Needs tare' : tareKg !== null ? 'Needs gross' : 'Not weighed';
  }
  const openCamera = () =>
    overlay.open(<CameraOverlay onPhoto={(photoId) => proof.addPhoto(task.id, photoId)} />);
  const mostPhotos = LIMITS.photosPerParent.task;

  return (
    <View style={styles.tiles}>
      {!isFinished(task) && (
        <>
          <Tile
            icon="camera"
            label="Photo"
            state={photos > 0 ? `${photos} of ${mostPhotos}` : 'Required'}
            done={photos > 0}
            onPress={photos < mostPhotos ? openCamera : undefined}
          />
          <Tile
            icon="create"
            label="Signature"
            state={
              isSigned
                ? 'Signed'
                : needsSignature(task) && !task.noOneOnSite
                  ? 'Required'
                  : 'Optional'
            }
            done={isSigned}
            onPress={() => onOpen('Signature')}
          />
          <Tile
            icon="barcode"
            label="Scan bin"
            state={expected > 0 ? `${matched} of ${expected}` : `${matched} scanned`}
            done={matched > 0 && matched >= expected}
            onPress={() => onOpen('ScanBin')}
          />
        </>
      )}
      <Tile
        icon="scale"
        label="Weigh"
        state={weighState()}
        done={netKg !== null}
        onPress={() => onOpen('Weighbridge')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.snug },
  tile: { flexGrow: 1, minWidth: '40%', gap: 0, paddingVertical: space.snug },
  top: { ...inRow, justifyContent: 'space-between', marginBottom: space.xs },
});
