import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '../../contexts/OverlayContext';
import { Appear } from './Appear';
import { Button } from './Button';
import { Pinned } from './Pinned';
import { useBottomMargin } from './TabDock';
import { Text } from './Text';
import { colours, column, corners, hairline, inRow, space } from './theme/tokens';

interface Props {
  title: string;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  actions?: ReactNode;
}

/** Closed only on purpose, so that a stray touch outside cannot lose what was typed. */
export function Sheet({ title, children, actions }: Props) {
  const { close } = useOverlay();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.scrim, { paddingTop: useSafeAreaInsets().top + space.md }]}
    >
      <Appear from={48} style={[styles.sheet, { paddingBottom: useBottomMargin() }]}>
        <Pinned style={styles.top}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Button kind="glass" round icon="close" label="Close" onPress={close} />
        </Pinned>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.part}
        >
          {children}
        </ScrollView>
        {actions && <Pinned style={styles.part}>{actions}</Pinned>}
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colours.scrim,
  },
  sheet: {
    ...column,
    ...hairline,
    flexShrink: 1,
    gap: space.snug,
    paddingTop: space.md,
    borderBottomWidth: 0,
    borderTopLeftRadius: corners.header,
    borderTopRightRadius: corners.header,
    backgroundColor: colours.surface,
  },
  top: { ...inRow, justifyContent: 'space-between', gap: space.sm, paddingHorizontal: space.md },
  part: { gap: space.snug, paddingHorizontal: space.md, paddingBottom: space.xs },
});
