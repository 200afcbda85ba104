import {Keyboard, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {
  useGetCapabilitiesQuery,
  useRequestSignInCodeMutation,
  useRequestSignInLinkMutation,
} from '../../api';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Logo} from '../../components/Logo';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Text} from '../../components/Text';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {selectHasSessionExpired} from '../../store/sessionSlice';
import {radii, sizes, spacing} from '../../theme';
import {emailRules, phoneRules} from '../../utils/validation';
import {ProductCollage} from './ProductCollage';
import {SignInForm} from './SignInForm';

/** Keeps the field's error and button above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

export function WelcomeScreen({navigation, route}) {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const {data: capabilities} = useGetCapabilitiesQuery();
  const [requestSignInLink] = useRequestSignInLinkMutation();
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const usesPhone = route.params?.method === 'phone';

  async function sendLink(email) {
    await requestSignInLink({emailInput: {email}}).unwrap();
    Keyboard.dismiss();
    navigation.navigate('CheckEmail', {email});
  }

  async function sendCode(phone) {
    await requestSignInCode({phoneInput: {phone}}).unwrap();
    navigation.navigate('PhoneCode', {phone});
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      contentContainerStyle={styles.page}>
      <ProductCollage />
      <View
        style={[
          styles.content,
          {paddingBottom: Math.max(insets.bottom, spacing.md)},
        ]}>
        <Logo />
        <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
          Things you’ll love.{'\n'}Bills you won’t mind.
        </Text>
        <Text variant="bodyLarge" color="textMuted">
          Shopping to your taste, and help with bills and refunds. No
          subscription; 5% when you shop.
        </Text>
        {hasSessionExpired && (
          <Banner
            tone="warning"
            icon="lock-outline"
            message="You’ve been signed out. Please sign in again."
          />
        )}
        <OfflineNotice
          message="You’re offline. Reconnect to sign in."
          style={styles.notice}
        />
        {usesPhone ? (
          <SignInForm
            key="phone"
            kind="phone"
            icon="cellphone"
            label="Mobile number"
            submitLabel="Text me a code"
            rules={phoneRules}
            onSubmit={sendCode}
          />
        ) : (
          <SignInForm
            key="email"
            kind="email"
            icon="email-outline"
            label="Email address"
            submitLabel="Email me a sign-in link"
            rules={emailRules}
            onSubmit={sendLink}
          />
        )}
        <View style={styles.methodSwitch}>
          {capabilities?.phoneSignIn && (
            <Button
              variant="link"
              label={
                usesPhone
                  ? 'Use my email instead'
                  : 'Use my phone number instead'
              }
              onPress={() =>
                navigation.setParams({method: usesPhone ? 'email' : 'phone'})
              }
            />
          )}
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  notice: {borderRadius: radii.control},
  // Reserves the button's height, so the form does not move when capabilities load.
  methodSwitch: {minHeight: sizes.touchTarget, marginTop: -spacing.sm},
});
