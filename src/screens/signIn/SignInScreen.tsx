import React from 'react';
import {Controller, useForm} from 'react-hook-form';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {getErrorMessage, getFieldErrors} from '../../api/errors';
import {useRequestCodeMutation} from '../../api/generated';
import logoMark from '../../assets/logoMark.png';
import signInCards from '../../assets/signInCards.png';
import {
  Button,
  ErrorText,
  Notice,
  Screen,
  Text,
  TextField,
} from '../../components';
import {useHasSessionExpired} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {spacing, useLayoutSize, useTheme} from '../../theme';
import {useIsKeyboardVisible} from '../../utils/useIsKeyboardVisible';

const EMAIL_FORMAT_MESSAGE = 'Enter an email address like you@example.com.';
const ILLUSTRATION_MAX_HEIGHT = 280;
/** The height that the text and the form need below the illustration. */
const FORM_HEIGHT = 460;

export function SignInScreen({navigation}: RootScreenProps<'SignIn'>) {
  const {height} = useWindowDimensions();
  const {colors} = useTheme();
  const {isLargeText} = useLayoutSize();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasSessionExpired = useHasSessionExpired();
  const [requestCode] = useRequestCodeMutation();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {email: ''},
  });
  const requestError = formState.errors.root?.message;

  const sendCode = handleSubmit(async values => {
    const email = values.email.trim();
    const {error} = await requestCode({codeRequest: {email}});
    if (error) {
      const emailError = getFieldErrors(error).email;
      setError(emailError ? 'email' : 'root', {
        message: emailError ?? getErrorMessage(error),
      });
    } else {
      navigation.navigate('SignInCode', {email});
    }
  });

  return (
    <Screen contentStyle={styles.content}>
      {!isKeyboardVisible && !isLargeText && (
        <Image
          aria-hidden
          source={signInCards}
          resizeMode="contain"
          style={[
            styles.illustration,
            {height: Math.min(ILLUSTRATION_MAX_HEIGHT, height - FORM_HEIGHT)},
          ]}
        />
      )}
      <View style={styles.introduction}>
        <View style={styles.brand}>
          <Image
            aria-hidden
            source={logoMark}
            tintColor={colors.primary}
            style={styles.logo}
          />
          <Text variant="title" color="primary">
            Flipstack
          </Text>
        </View>
        {!isKeyboardVisible && (
          <>
            <Text role="heading" variant="display">
              From a stack of cards{isLargeText ? ' ' : '\n'}to live listings.
            </Text>
            <Text color="textSecondary">
              Scan, price from real sales, and sell on your own eBay account.
            </Text>
          </>
        )}
      </View>
      {hasSessionExpired && (
        <Notice message="Sign in again to continue. Your unsent scans and changes are still on this phone." />
      )}
      <Controller
        control={control}
        name="email"
        rules={{
          required: EMAIL_FORMAT_MESSAGE,
          pattern: {value: /\S@\S+\.\S/, message: EMAIL_FORMAT_MESSAGE},
        }}
        render={({field, fieldState}) => (
          <TextField
            ref={field.ref}
            label="Email"
            placeholder="you@example.com"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => sendCode()}
            error={fieldState.error?.message}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            maxLength={254}
          />
        )}
      />
      {requestError && <ErrorText message={requestError} />}
      <Button
        label="Email me a code"
        onPress={() => sendCode()}
        isLoading={formState.isSubmitting}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        No password. New here? This creates your account.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', paddingHorizontal: spacing.xl},
  illustration: {width: '100%', marginBottom: spacing.sm},
  introduction: {gap: spacing.sm, marginBottom: spacing.sm},
  brand: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  logo: {width: 28, height: 28},
});
