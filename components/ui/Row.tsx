import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { rowWords, sizes, space, tones, wrappingRow, type Tone } from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked'> {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  strong?: boolean;
  trailing?: ReactNode;
}

/** A line in a card or a list. */
export function Row({
  title,
  detail,
  icon,
  tone = 'accent',
  strong,
  trailing,
  ...press
}: RowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} colour={tones[tone].ink} />}
      <View style={styles.words}>
        <Text variant={strong ? 'strong' : detail ? 'label' : 'small'}>{title}</Text>
        {detail ? (
          <Text variant="small" muted>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!press.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...press} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...wrappingRow, columnGap: space.snug, minHeight: sizes.touch },
  words: { ...rowWords, paddingVertical: space.xs },
});
