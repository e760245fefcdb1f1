import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createIdentity } from './identity';

jest.mock('@invertase/react-native-apple-authentication', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPreviousSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

test('only someone who used Google is signed out of it', async () => {
  const identity = createIdentity({ webClientId: 'web' });
  GoogleSignin.hasPreviousSignIn.mockReturnValue(false);
  await identity.forget();
  expect(GoogleSignin.signOut).not.toHaveBeenCalled();

  GoogleSignin.hasPreviousSignIn.mockReturnValue(true);
  await identity.forget();
  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});
