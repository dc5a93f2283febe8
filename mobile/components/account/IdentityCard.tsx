import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../lib/account/traveller';
import { useOffer } from '../../lib/account/use-offer';
import { addressOf } from '../../lib/account/use-sign-in';
import { openSignIn } from '../../lib/saved/links';
import { space } from '../../lib/theme';
import { useNetwork } from '../../lib/use-network';
import { Button, Card, RingedIcon, Text } from '../ui';

/** Who is signed in, or else why to sign in. */
export function IdentityCard() {
  const { t } = useTranslation();
  const { user, lapsedUser } = useAccount();
  const offer = useOffer();
  const network = useNetwork().data;

  if (user) {
    return (
      <Card style={styles.identity}>
        <RingedIcon name="account-outline" />
        <View style={styles.words}>
          <Text variant="small" color="muted">
            {t('account.signedInAs')}
          </Text>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {addressOf(user)}
          </Text>
        </View>
      </Card>
    );
  }

  if (!network) return null;
  const reason = lapsedUser ? 'lapsed' : offer.alerts ? 'forAlerts' : 'forSync';
  const pitch = offer.signIn ? reason : 'none';
  return (
    <Card>
      <RingedIcon name={pitch === 'forAlerts' ? 'bell-ring-outline' : 'account-outline'} size="regular" />
      <Text variant="title" level={2}>
        {t(`account.${pitch}.title`)}
      </Text>
      <Text color="muted">{t(`account.${pitch}.text`)}</Text>
      {offer.signIn && (
        <Button label={t('account.signIn.title')} onPress={openSignIn} style={styles.action} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  action: { marginTop: space.sm },
});
