import { Image, type ImageProps } from 'expo-image';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { sortedBy, where } from '../../domain/collections';
import { useAppStore } from '../../hooks/useAppStore';
import { useLoaded } from '../../hooks/useLoaded';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { centred, colours, corners, covering, space } from '../ui/theme/tokens';
import { Touchable } from '../ui/Touchable';

export const usePhotoIds = (parentId: string) =>
  useAppStore('records', ({ photos }) =>
    sortedBy(
      where(photos, (photo) => photo.parentId === parentId),
      ({ takenAt }) => takenAt,
    ).map(({ id }) => id),
  );

function Picture({ photoId, ...image }: ImageProps & { photoId: string }) {
  const { photos } = useServices();
  const remoteUrl = useAppStore(
    'records',
    (records) => records.photos.get(photoId)?.remoteUrl ?? null,
  );
  const source = useLoaded(
    useCallback(() => photos.source(photoId, remoteUrl), [photos, photoId, remoteUrl]),
  );
  return (
    <>
      <Icon name="image-outline" size={28} colour={colours.muted} />
      {source && <Image {...image} source={{ ...source, cacheKey: photoId }} style={covering} />}
    </>
  );
}

export function PhotoStrip({
  photoIds,
  fixedIds = [],
  onRemove,
}: {
  photoIds: string[];
  /** Those that cannot be removed. */
  fixedIds?: string[];
  onRemove?(photoId: string): void;
}) {
  const overlay = useOverlay();
  if (photoIds.length === 0) return null;

  function view(photoId: string, title: string) {
    const remove = () => {
      onRemove?.(photoId);
      overlay.close();
    };
    overlay.open(
      <Sheet
        title={title}
        actions={
          onRemove &&
          !fixedIds.includes(photoId) && (
            <Button kind="danger" icon="trash" label="Remove photo" onPress={remove} />
          )
        }
      >
        <View style={[styles.frame, styles.large]}>
          <Picture photoId={photoId} accessibilityLabel={title} contentFit="contain" />
        </View>
      </Sheet>,
    );
  }

  return (
    <View style={styles.strip}>
      {photoIds.map((photoId, index) => {
        const title = `Photo ${index + 1}`;
        return (
          <Touchable
            key={photoId}
            aria-label={`View photo ${index + 1}`}
            onPress={() => view(photoId, title)}
            style={[styles.frame, styles.small]}
          >
            <Picture photoId={photoId} accessibilityLabel={title} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  frame: {
    ...centred,
    overflow: 'hidden',
    borderRadius: corners.input,
    backgroundColor: colours.raised,
  },
  small: { width: 72, height: 72 },
  large: { aspectRatio: 3 / 4 },
});
