import { CodeRequest } from '@perron/domain/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffer } from '../../lib/account/use-offer';
import { signInFailure, useCodeRequest, type SignInMethod } from '../../lib/account/use-sign-in';
import { useOnline } from '../../lib/query/online';
import { Button, Notice, SegmentedControl, Text, TextField } from '../ui';

const KEYPADS = {
  email: { inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
} as const;

interface Props {
  initial?: Partial<Record<SignInMethod, string>>;
  onSent(address: CodeRequest): void;
}

export function AddressStep({ initial, onSent }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { mail, sms } = useOffer();
  const request = useCodeRequest();
  const [method, setMethod] = useState<SignInMethod>(!mail || (sms && initial?.phone) ? 'phone' : 'email');
  const [typed, setTyped] = useState({ email: initial?.email ?? '', phone: initial?.phone ?? '' });
  const [malformed, setMalformed] = useState(false);

  function clearError() {
    setMalformed(false);
    if (request.isError) request.reset();
  }

  function send() {
    if (!online || request.isPending) return;
    const address = CodeRequest.safeParse({ [method]: typed[method] }).data;
    setMalformed(!address);
    if (address) request.mutate(address, { onSuccess: () => onSent(address) });
  }

  const failure = request.error ? signInFailure(t, request.error, method) : undefined;
  return (
    <>
      <Text color="muted">{t('account.signIn.intro')}</Text>
      {mail && sms && (
        <SegmentedControl<SignInMethod>
          label={t('account.signIn.method')}
          options={[
            { value: 'email', label: t('account.signIn.email.method') },
            { value: 'phone', label: t('account.signIn.phone.method') },
          ]}
          value={method}
          onChange={(chosen) => {
            setMethod(chosen);
            clearError();
          }}
        />
      )}
      <TextField
        key={method}
        label={t(`account.signIn.${method}.label`)}
        hint={t(`account.signIn.${method}.hint`)}
        error={malformed ? t(`account.signIn.${method}.malformed`) : failure}
        value={typed[method]}
        onChangeText={(text) => {
          setTyped({ ...typed, [method]: text });
          clearError();
        }}
        onSubmitEditing={send}
        {...KEYPADS[method]}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {!online && <Notice announced icon="wifi-off" text={t('account.signIn.offline')} />}
      <Button label={t('account.signIn.send')} busy={request.isPending} disabled={!online} onPress={send} />
    </>
  );
}
