import React, {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useRequestCodeMutation} from '../../api/generated';
import {getErrorCode, getErrorMessage} from '../../api/errors';
import {Button, ErrorText, Screen, Text, useSnackbar} from '../../components';
import {useSessionActions} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {CODE_LENGTH, CodeField} from './CodeField';

const RESEND_DELAY_SECONDS = 30;

function useCountdown(durationSeconds: number) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const [startedAt, setStartedAt] = useState(Date.now);
  // Reads the clock, because timers pause while the seller is in a mail app.
  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAt) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, startedAt]);
  const restartCountdown = () => {
    setStartedAt(Date.now());
    setRemainingSeconds(durationSeconds);
  };
  return {remainingSeconds, restartCountdown};
}

export function SignInCodeScreen({route}: RootScreenProps<'SignInCode'>) {
  const {email} = route.params;
  const {signIn} = useSessionActions();
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const [requestCode, codeRequest] = useRequestCodeMutation();
  const {remainingSeconds, restartCountdown} =
    useCountdown(RESEND_DELAY_SECONDS);

  const submitCode = async (enteredCode: string) => {
    setErrorMessage(undefined);
    setIsVerifying(true);
    try {
      await signIn(email, enteredCode);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      if (getErrorCode(error) === 'invalid_code') {
        setCode('');
      }
    } finally {
      setIsVerifying(false);
    }
  };

  const changeCode = (nextCode: string) => {
    if (nextCode === code || isVerifying) {
      return;
    }
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  };

  const resendCode = async () => {
    const {error} = await requestCode({codeRequest: {email}});
    setErrorMessage(error && getErrorMessage(error));
    if (!error) {
      setCode('');
      restartCountdown();
      showSnackbar({message: 'We sent you a new code.'});
    }
  };

  return (
    <Screen
      title=""
      footer={
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          isLoading={isVerifying}
          onPress={() => submitCode(code)}
        />
      }>
      <Text role="heading" variant="display">
        Check your email
      </Text>
      <Text color="textSecondary" style={styles.instructions}>
        Enter the six-digit code we sent to{' '}
        <Text variant="bodyStrong">{email}</Text>. It works for 10&nbsp;minutes.
      </Text>
      <CodeField
        code={code}
        hasError={Boolean(errorMessage)}
        onChange={changeCode}
      />
      {errorMessage && <ErrorText variant="body" message={errorMessage} />}
      <Button
        variant="text"
        label={
          remainingSeconds > 0
            ? `Send a new code in ${remainingSeconds}s`
            : 'Send a new code'
        }
        disabled={remainingSeconds > 0}
        isLoading={codeRequest.isLoading}
        onPress={resendCode}
        style={styles.resend}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: {marginBottom: spacing.sm},
  resend: {alignSelf: 'flex-start'},
});
