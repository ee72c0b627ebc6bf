import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { sortedBy, where } from '../../domain/collections';
import { SIGNATURE_BOX } from '../../domain/signature';
import { useAppStore } from '../../hooks/useAppStore';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { colours, corners } from '../ui/theme/tokens';

/** The latest, if the customer signed again. */
export const useSignature = (taskId: string) =>
  useAppStore('records', ({ signatures }) =>
    sortedBy(
      where(signatures, (each) => each.taskId === taskId),
      ({ signedAt }) => signedAt,
    ).at(-1),
  );

export function SignatureCard({ taskId }: { taskId: string }) {
  const signature = useSignature(taskId);
  if (!signature) return null;
  return (
    <Card>
      <Row
        title="Signed by"
        detail={signature.signerName}
        trailing={
          <View
            aria-hidden
            style={{ padding: 6, borderRadius: corners.input, backgroundColor: colours.paper }}
          >
            <Svg
              width={96}
              height={48}
              viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
            >
              <Path
                d={signature.svgPath}
                fill="none"
                stroke={colours.onAccent}
                strokeWidth={10}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        }
      />
    </Card>
  );
}
