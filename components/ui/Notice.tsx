import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colours, corners, rowWords, sizes, tones, wrappingRow, type Tone } from './theme/tokens';

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface Props {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: IconName;
  action?: ReactNode;
}

/** Something the driver should know: inside a screen, as a strip under the header, or as a toast. */
export function Notice({
  tone,
  title,
  detail,
  icon = ICONS[tone] ?? 'information-circle',
  action,
}: Props) {
  const { ink, wash } = tones[tone];
  return (
    <View role="alert" aria-live="polite" style={styles.backing}>
      <View style={[styles.notice, { backgroundColor: wash }]}>
        <Icon name={icon} colour={ink} />
        <View style={styles.words}>
          <Text variant="label" colour={ink}>
            {title}
          </Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { borderRadius: corners.button, backgroundColor: colours.surface },
  notice: {
    ...wrappingRow,
    columnGap: 8,
    minHeight: sizes.touch,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: corners.button,
  },
  words: { ...rowWords, paddingVertical: 10 },
});
