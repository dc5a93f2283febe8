import { useTranslation } from 'react-i18next';
import { AppIdentity } from '../components/about/AppIdentity';
import { DataCredits } from '../components/about/DataCredits';
import { WebLinkRow } from '../components/about/WebLinkRow';
import { RowsCard, Screen, SectionHeading } from '../components/ui';
import { useServices } from '../lib/services';

const LEGAL_PAGES = [
  { page: 'privacy', icon: 'shield-lock-outline' },
  { page: 'terms', icon: 'file-document-outline' },
  { page: 'delete-account', icon: 'account-remove-outline' },
] as const;

export default function AboutScreen() {
  const { t, i18n } = useTranslation();
  const server = useServices().backend.url.replace(/\/$/, '');
  return (
    <Screen title={t('account.about')}>
      <AppIdentity />
      <RowsCard>
        {LEGAL_PAGES.map(({ page, icon }) => (
          <WebLinkRow
            key={page}
            icon={icon}
            title={t(`about.legal.${page}`)}
            url={`${server}/legal/${page}?lang=${i18n.language}`}
          />
        ))}
      </RowsCard>
      <SectionHeading title={t('about.data')} />
      <DataCredits />
    </Screen>
  );
}
