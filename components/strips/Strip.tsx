import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { column, space } from '../ui/theme/tokens';

interface Props extends Omit<ComponentProps<typeof Notice>, 'action'> {
  link?: ComponentProps<typeof Button>;
}

/** A lasting notice under the header. */
export function Strip({ link, ...notice }: Props) {
  return (
    <View style={{ ...column, paddingHorizontal: space.sm, paddingTop: 6 }}>
      <Notice {...notice} action={link && <Button kind="link" {...link} />} />
    </View>
  );
}
