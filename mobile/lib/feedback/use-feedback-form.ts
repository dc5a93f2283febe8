import { FeedbackCategory, FeedbackDraft, feedbackLength, FeedbackReceipt } from '@perron/domain/feedback';
import { LIMITS } from '@perron/domain/limits';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { z } from 'zod';
import { useOffer } from '../account/use-offer';
import { ApiError } from '../api/api-error';
import { failureText } from '../api/failure-text';
import { useApi } from '../api/use-api';
import { appVersion } from '../app-version';
import { defineStore } from '../storage/store';
import { useStore } from '../storage/use-store';

/** As typed, so also when it could not be sent like this. */
const Typed = z.object({
  category: FeedbackCategory,
  message: z.string(),
  replyTo: z.string(),
  attachVersion: z.boolean(),
});
type Typed = z.infer<typeof Typed>;

const draftStore = defineStore({
  name: 'feedback-draft',
  version: 1,
  schema: Typed,
  initial: { category: 'bug', message: '', replyTo: '', attachVersion: true },
});

/** The draft stays on the device until the server has taken it. */
export function useFeedbackForm() {
  const api = useApi();
  const { mail } = useOffer();
  const { value: typed, loaded, update } = useStore(draftStore);
  const [wrongFields, setWrongFields] = useState<PropertyKey[]>([]);
  const sending = useMutation({
    mutationFn: (body: FeedbackDraft) => api.post('/v1/feedback', FeedbackReceipt, { body }),
    onSuccess: () => void update(() => draftStore.initial),
  });
  const length = feedbackLength(typed.message);

  return {
    typed,
    loaded,
    length,
    tooLong: length > LIMITS.feedbackLength,
    wrongFields,
    sending,
    canBeAnswered: mail,

    change(changes: Partial<Typed>) {
      setWrongFields(wrongFields.filter((field) => !(field in changes)));
      void update((before) => ({ ...before, ...changes }));
    },

    submit() {
      const { data, error } = FeedbackDraft.safeParse({
        ...typed,
        appVersion: typed.attachVersion ? appVersion() : undefined,
        replyTo: (mail && typed.replyTo.trim()) || undefined,
      });
      setWrongFields(error?.issues.flatMap(({ path }) => path) ?? []);
      if (data) sending.mutate(data);
    },
  };
}

export type FeedbackFormState = ReturnType<typeof useFeedbackForm>;

export function feedbackFailure(t: TFunction, error: Error): string {
  if (!(error instanceof ApiError) || error.code !== 'too_much_feedback') return failureText(t, error);
  return t('feedback.hourlyLimit', {
    limit: LIMITS.feedbackPerHour,
    count: Math.ceil((error.retryAfterSeconds ?? 3600) / 60),
  });
}
