import { useTranslation } from 'react-i18next';
import { useAccount } from '../../lib/account/traveller';
import { goBack } from '../../lib/navigation';
import { Announced, BlankState } from '../ui';

export function ThankYou({ replyTo }: { replyTo?: string }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const address = replyTo ?? user?.email;
  const text = address ? t('feedback.thanks.answerTo', { address }) : t('feedback.thanks.text');
  return (
    <Announced text={text}>
      <BlankState
        icon="check"
        title={t('feedback.thanks.title')}
        text={text}
        action={{ label: t('common.done'), onPress: goBack }}
      />
    </Announced>
  );
}
