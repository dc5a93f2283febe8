import { FeedbackCategory } from '@perron/domain/feedback';
import { LIMITS } from '@perron/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../lib/account/traveller';
import { appVersion } from '../../lib/app-version';
import { feedbackFailure, type FeedbackFormState } from '../../lib/feedback/use-feedback-form';
import { useOnline } from '../../lib/query/online';
import { size, space } from '../../lib/theme';
import { Button, Notice, RowsCard, SegmentedControl, SwitchRow, Text, TextField } from '../ui';

export function FeedbackForm({ form }: { form: FeedbackFormState }) {
  const { t } = useTranslation();
  const online = useOnline();
  const address = useAccount().user?.email;
  const { typed, length, tooLong, wrongFields, sending, change } = form;
  const counts = { length, limit: LIMITS.feedbackLength };
  const unreadable = wrongFields.includes('message') ? t('feedback.unreadable') : undefined;

  return (
    <>
      <SegmentedControl
        label={t('feedback.about')}
        options={FeedbackCategory.options.map((value) => ({ value, label: t(`feedback.category.${value}`) }))}
        value={typed.category}
        onChange={(category) => change({ category })}
      />
      <TextField
        multiline
        label={t('feedback.message')}
        placeholder={t(`feedback.prompt.${typed.category}`)}
        error={tooLong ? t('feedback.tooLong', counts) : unreadable}
        value={typed.message}
        onChangeText={(message) => change({ message })}
        readOnly={sending.isPending}
        style={styles.message}
      />
      <Text
        variant={tooLong ? 'smallLabel' : 'small'}
        color={tooLong ? 'critical' : 'muted'}
        figures
        style={styles.counter}
      >
        {t('feedback.counter', counts)}
      </Text>
      {form.canBeAnswered && (
        <TextField
          label={t('feedback.replyTo.label')}
          hint={address ? t('feedback.replyTo.signedIn', { address }) : t('feedback.replyTo.hint')}
          error={wrongFields.includes('replyTo') ? t('account.signIn.email.malformed') : undefined}
          value={typed.replyTo}
          onChangeText={(replyTo) => change({ replyTo })}
          readOnly={sending.isPending}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <RowsCard>
        <SwitchRow
          label={t('feedback.attachVersion')}
          detail={appVersion()}
          value={typed.attachVersion}
          onChange={(attachVersion) => change({ attachVersion })}
        />
      </RowsCard>
      {!online && (
        <Notice announced icon="wifi-off" title={t('common.offline.title')} text={t('feedback.offline')} />
      )}
      {online && sending.error && (
        <Notice
          announced
          tone="critical"
          title={t('feedback.notSent')}
          text={feedbackFailure(t, sending.error)}
        />
      )}
      <Button
        label={t('feedback.submit')}
        busy={sending.isPending}
        disabled={!online || length === 0 || tooLong}
        onPress={form.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A long message scrolls inside its field, so that the counter stays above the keyboard.
  message: { maxHeight: 4 * size.control },
  counter: { alignSelf: 'flex-end', marginVertical: -space.sm },
});
