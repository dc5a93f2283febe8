import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../lib/snackbar';
import { useRoom } from '../../lib/use-room';
import { ListRow, type IconName } from '../ui';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** Without one, the row is only text. */
  url: string | undefined;
}

export function WebLinkRow({ url, icon, ...words }: Props) {
  const { t } = useTranslation();
  const showSnack = useSnackbar();
  const row = { ...words, icon: useRoom().narrow ? undefined : icon };
  if (!url) return <ListRow {...row} />;
  const open = () => openURL(url).catch(() => showSnack({ text: t('about.noBrowser', { url }) }));
  return <ListRow {...row} role="link" chevron onPress={open} />;
}
