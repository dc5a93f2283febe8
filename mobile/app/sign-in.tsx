import type { CodeRequest } from '@perron/domain/account';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressStep } from '../components/account/AddressStep';
import { CodeStep } from '../components/account/CodeStep';
import { BlankState, Bone, Loaded, Screen, Skeleton } from '../components/ui';
import { useAccount } from '../lib/account/traveller';
import { useOffer } from '../lib/account/use-offer';
import { goBack } from '../lib/navigation';
import { size } from '../lib/theme';
import { useNetwork } from '../lib/use-network';

export default function SignInScreen() {
  const { t } = useTranslation();
  const network = useNetwork();
  const offer = useOffer();
  const { user, lapsedUser } = useAccount();
  const [cameSignedIn] = useState(user !== undefined);
  const [{ address, sent }, setStep] = useState<{ address?: CodeRequest; sent?: boolean }>({});
  if (cameSignedIn) return <Redirect href="/account" />;

  function step() {
    if (!offer.signIn) {
      return (
        <BlankState
          icon="account-off-outline"
          title={t('account.none.title')}
          text={t('account.none.text')}
        />
      );
    }
    if (address && sent) {
      return <CodeStep address={address} onChangeAddress={() => setStep({ address })} onSignedIn={goBack} />;
    }
    return (
      <AddressStep initial={address ?? lapsedUser} onSent={(to) => setStep({ address: to, sent: true })} />
    );
  }

  return (
    <Screen title={t('account.signIn.title')}>
      <Loaded
        query={network}
        offlineText={t('account.signIn.offline')}
        skeleton={
          <Skeleton rows={2}>
            <Bone height={size.control} />
          </Skeleton>
        }
      >
        {step}
      </Loaded>
    </Screen>
  );
}
