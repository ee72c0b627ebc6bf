import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Signature } from '../../domain/records';
import { SIGNATURE_BOX } from '../../domain/signature';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { colours, corners } from '../ui/theme/tokens';

export function SignatureCard({ signature }: { signature: Signature }) {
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
