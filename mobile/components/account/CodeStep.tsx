import { SignInCode, type CodeRequest } from '@perron/domain/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addressOf, signInFailure, useCodeRequest, useSignIn } from '../../lib/account/use-sign-in';
import { useOnline } from '../../lib/query/online';
import { size, space, typography } from '../../lib/theme';
import { Button, Notice, Row, Text, TextField } from '../ui';

const DIGITS = 6;

interface Props {
  address: CodeRequest;
  onChangeAddress(): void;
  onSignedIn(): void;
}

export function CodeStep({ address, onChangeAddress, onSignedIn }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const signIn = useSignIn();
  const resend = useCodeRequest();
  const [code, setCode] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const method = 'email' in address ? 'email' : 'phone';
  const isComplete = (digits: string) => SignInCode.safeParse(digits).success;

  function submit(digits: string) {
    if (!online || signIn.isPending) return;
    setIncomplete(!isComplete(digits));
    if (isComplete(digits)) signIn.mutate({ ...address, code: digits }, { onSuccess: onSignedIn });
  }

  function type(text: string) {
    // A pasted code may come with spaces.
    const digits = text.replace(/\D/g, '').slice(0, DIGITS);
    setCode(digits);
    setIncomplete(false);
    if (signIn.isError) signIn.reset();
    if (digits !== code && isComplete(digits)) submit(digits);
  }

  const failure = signIn.error ? signInFailure(t, signIn.error, method) : undefined;
  return (
    <>
      <Text color="muted">{t('account.signIn.sent', { address: addressOf(address) })}</Text>
      <TextField
        label={t('account.signIn.code')}
        error={incomplete ? t('account.signIn.incomplete') : failure}
        value={code}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        style={styles.code}
      />
      {!online && <Notice announced icon="wifi-off" text={t('account.signIn.offline')} />}
      <Button
        label={t('account.signIn.title')}
        busy={signIn.isPending}
        disabled={!online}
        onPress={() => submit(code)}
      />
      <Row spread>
        <Button
          variant="text"
          label={t('account.signIn.resend')}
          busy={resend.isPending}
          disabled={!online}
          onPress={() => resend.mutate(address, { onSuccess: () => type('') })}
        />
        <Button variant="text" label={t(`account.signIn.${method}.change`)} onPress={onChangeAddress} />
      </Row>
      {resend.isSuccess && <Notice announced tone="onTime" text={t('account.signIn.resent')} />}
      {resend.isError && <Notice announced tone="critical" text={signInFailure(t, resend.error, method)} />}
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: size.control,
    fontFamily: typography.time.fontFamily,
    fontSize: typography.time.fontSize,
    fontVariant: typography.time.fontVariant,
    letterSpacing: space.sm,
  },
});
