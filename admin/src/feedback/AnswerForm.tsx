import { zodResolver } from '@hookform/resolvers/zod';
import SendIcon from '@mui/icons-material/SendOutlined';
import { Button, Stack } from '@mui/material';
import { FeedbackAnswer, type FeedbackRecord } from '@perron/domain/editing';
import { useEffect } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { FormProvider, useForm } from 'react-hook-form';
import { useActions } from '../api/data-provider';
import { codeOf } from '../api/http';
import { Field } from '../forms/Field';
import { LeaveGuard } from '../forms/LeaveGuard';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Page';

const CONFLICT =
  'Another editor has just handled this message. See what they did, and send yours if it is still needed.';

export function AnswerForm({ message }: { message: FeedbackRecord }) {
  const { answer } = useActions();
  const notify = useNotify();
  const refresh = useRefresh();
  const form = useForm({ resolver: zodResolver(FeedbackAnswer), defaultValues: { text: '' } });
  const {
    reset,
    formState: { errors, isSubmitting, isSubmitSuccessful },
  } = form;

  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);

  const send = form.handleSubmit(({ text }) =>
    answer(message, text)
      .then(
        () => notify('Answer sent'),
        (error: Error) =>
          form.setError('root', { message: codeOf(error) === 'edit_conflict' ? CONFLICT : error.message }),
      )
      .finally(refresh),
  );

  return (
    <Section
      title={message.answers.length > 0 ? 'Answer again' : 'Answer'}
      hint={`It is mailed to ${message.replyTo} as plain text, above their own message.`}
    >
      <FormProvider {...form}>
        <LeaveGuard />
        <Stack component="form" noValidate gap={2} onSubmit={send}>
          <Field name="text" label="Your answer" multiline minRows={5} />
          {errors.root && (
            <Notice tone="critical">
              <strong>Not sent.</strong> {errors.root.message}
            </Notice>
          )}
          <Button
            type="submit"
            variant="contained"
            startIcon={<SendIcon />}
            loading={isSubmitting}
            sx={{ alignSelf: 'start' }}
          >
            Send answer
          </Button>
        </Stack>
      </FormProvider>
    </Section>
  );
}
