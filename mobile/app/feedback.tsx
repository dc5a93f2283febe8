import { useTranslation } from 'react-i18next';
import { FeedbackForm } from '../components/feedback/FeedbackForm';
import { ThankYou } from '../components/feedback/ThankYou';
import { Screen } from '../components/ui';
import { useFeedbackForm } from '../lib/feedback/use-feedback-form';

export default function FeedbackScreen() {
  const { t } = useTranslation();
  const form = useFeedbackForm();
  return (
    <Screen title={t('feedback.title')}>
      {form.sending.isSuccess ? (
        <ThankYou replyTo={form.sending.variables.replyTo} />
      ) : (
        form.loaded && <FeedbackForm form={form} />
      )}
    </Screen>
  );
}
