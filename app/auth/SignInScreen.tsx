import { Image } from 'expo-image';
import { View } from 'react-native';

import mark from '../../assets/mark.png';
import { LockOutNotice } from '../../components/account/LockOutNotice';
import { SignInForm } from '../../components/account/SignInForm';
import { OthersWork } from '../../components/sync/OthersWork';
import { Card } from '../../components/ui/Card';
import { Page } from '../../components/ui/Page';
import { Text } from '../../components/ui/Text';
import { centred, space } from '../../components/ui/theme/tokens';

export function SignInScreen() {
  return (
    <Page>
      <View style={{ ...centred, marginBottom: space.sm }}>
        <Image
          source={mark}
          accessibilityLabel="Binnacle’s mark"
          style={{ width: 80, height: 80, marginBottom: space.sm }}
        />
        <Text role="heading" variant="display">
          Binnacle
        </Text>
        <Text muted centre>
          Sign in to start your day
        </Text>
      </View>
      <LockOutNotice />
      <OthersWork />
      <Card style={{ gap: space.md }}>
        <SignInForm />
      </Card>
      <Text variant="small" muted centre>
        Forgotten your password? Ask the office.
      </Text>
    </Page>
  );
}
