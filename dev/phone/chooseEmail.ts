import { Alert } from 'react-native';

import type { ChooseEmail } from '../app/unsignedIdentity';

export const chooseEmail: ChooseEmail = provider =>
  new Promise(resolve => {
    const email = `nongdan@${provider.toLowerCase()}.example`;
    Alert.alert(`Test sign-in: ${provider}`, email, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(null) },
      { text: 'Use this account', onPress: () => resolve(email) },
    ]);
  });
