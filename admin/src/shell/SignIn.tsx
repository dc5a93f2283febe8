import { Box, Button, Card, Stack, TextField, Typography, type TextFieldProps } from '@mui/material';
import { Email, SignInCode } from '@perron/domain/account';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useLogin, useNotify } from 'react-admin';
import type { z } from 'zod';
import { NotAnEditor } from '../api/auth-provider';
import { ask } from '../api/http';
import { Notice } from '../ui/Notice';
import { Wordmark } from './Wordmark';

const requestCode = (email: string) => ask('auth/code', { method: 'POST', body: { email } });

interface StepProps {
  intro: string;
  field: TextFieldProps;
  schema: z.ZodType<string>;
  complaint: string;
  action: string;
  onSubmit(value: string): Promise<unknown>;
  children?: ReactNode;
}

function Step({ intro, field, schema, complaint, action, onSubmit, children }: StepProps) {
  const { mutate, error, reset, isPending } = useMutation({
    async mutationFn(form: FormData) {
      const { data } = schema.safeParse(form.get(field.name ?? ''));
      if (!data) throw new Error(complaint);
      await onSubmit(data);
    },
  });
  return (
    <Stack
      component="form"
      gap={3}
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        mutate(new FormData(event.currentTarget));
      }}
    >
      <Typography color="textSecondary">{intro}</Typography>
      <TextField
        {...field}
        autoFocus
        error={Boolean(error)}
        helperText={error && <span role="alert">{error.message}</span>}
        onChange={reset}
      />
      <Button type="submit" variant="contained" loading={isPending} sx={{ minHeight: 48 }}>
        {action}
      </Button>
      {children}
    </Stack>
  );
}

export function SignIn() {
  const login = useLogin();
  const notify = useNotify();
  const [email, setEmail] = useState('');
  const [isCodeSent, setCodeSent] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSettled: (_sent, error) => notify(error?.message ?? 'A new code is on its way.'),
  });

  async function sendCode(address: string) {
    setRefusal(undefined);
    await requestCode(address);
    setEmail(address);
    setCodeSent(true);
  }

  const enter = (code: string) =>
    login({ email, code }).catch((error: unknown) => {
      if (!(error instanceof NotAnEditor)) throw error;
      setRefusal(error.message);
      setCodeSent(false);
    });

  return (
    <Box component="main" sx={{ display: 'grid', placeContent: 'center', gap: 3, minHeight: '100vh', p: 2 }}>
      <title>Sign in · Perron</title>
      <Wordmark />
      <Card sx={{ display: 'grid', gap: 1.5, width: 'min(440px, 100vw - 32px)', p: 4 }}>
        <Typography variant="h1">{isCodeSent ? 'Check your mail' : 'Sign in'}</Typography>
        {refusal && <Notice tone="critical">{refusal}</Notice>}
        {isCodeSent ? (
          <Step
            key="code"
            intro={`We sent a six-digit code to ${email}.`}
            field={{
              name: 'code',
              label: 'Code',
              autoComplete: 'one-time-code',
              slotProps: { htmlInput: { inputMode: 'numeric' } },
            }}
            schema={SignInCode}
            complaint="Enter the six digits from the mail."
            action="Sign in"
            onSubmit={enter}
          >
            <Stack direction="row" flexWrap="wrap" justifyContent="space-between" m={-2} mt={-1}>
              <Button loading={resend.isPending} onClick={() => resend.mutate()}>
                Send a new code
              </Button>
              <Button onClick={() => setCodeSent(false)}>Change address</Button>
            </Stack>
          </Step>
        ) : (
          <Step
            key="email"
            intro="There is no password. We mail you a code."
            field={{
              name: 'email',
              label: 'E-mail address',
              type: 'email',
              autoComplete: 'email',
              defaultValue: email,
            }}
            schema={Email}
            complaint="Enter an address such as kim@rail.example."
            action="Send code"
            onSubmit={sendCode}
          />
        )}
      </Card>
    </Box>
  );
}
