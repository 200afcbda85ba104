import {StyleSheet} from 'react-native';
import {OtpInput} from 'react-native-otp-entry';

import {maxLengths} from '../../api';
import {colors, radii, spacing, typography} from '../../theme';

export const CODE_LENGTH = maxLengths.PhoneCodeInput.code;

export function CodeInput(props) {
  return (
    <OtpInput
      numberOfDigits={CODE_LENGTH}
      type="numeric"
      focusColor={colors.primary}
      textInputProps={{'aria-label': 'Six-digit code'}}
      textProps={{maxFontSizeMultiplier: 1.3}}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: styles.box,
        pinCodeTextStyle: styles.digit,
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm},
  box: {
    flex: 1,
    height: 56,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  digit: {...typography.title, color: colors.text},
});
