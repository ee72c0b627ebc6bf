import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { centred, space, type Tone } from './theme/tokens';

interface Props {
  title: string;
  text: string;
  /** An icon's name, or a picture of the screen's own. */
  picture: IconName | Exclude<ReactNode, string>;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, text, picture, tone, children }: Props) {
  // On a short phone the words matter more than the picture.
  const tileSize = useSafeAreaFrame().height < 600 ? 40 : 72;
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        {typeof picture === 'string' ? (
          <IconTile name={picture as IconName} tone={tone} size={tileSize} />
        ) : (
          picture
        )}
      </View>
      <Text role="heading" aria-live="polite" variant="heading" centre>
        {title}
      </Text>
      <Text variant="small" muted centre style={styles.text}>
        {text}
      </Text>
      {children && <View style={styles.next}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { ...centred, flexGrow: 1, gap: 6, paddingVertical: space.sm },
  picture: { marginBottom: 10 },
  text: { maxWidth: 320 },
  next: { alignSelf: 'stretch', gap: space.sm, marginTop: space.snug },
});
