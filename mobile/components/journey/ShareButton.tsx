import type { PlannedJourney } from '@perron/domain/planning';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { journeyText } from '../../lib/journey/journey-text';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { useJourneyLink } from '../../lib/journey/open-journey';
import { shareText } from '../../lib/share/share';
import { useSnackbar } from '../../lib/snackbar';
import { Button, Sheet, Text } from '../ui';

/** Opens the system's share sheet or, where there is none, offers the text to copy. */
export function ShareButton(planned: PlannedJourney) {
  const { t } = useTranslation();
  const link = useJourneyLink(planned);
  const words = useJourneyWords();
  const showSnack = useSnackbar();
  const [toCopy, setToCopy] = useState<string>();

  function share() {
    const text = journeyText(planned.journey, link, words);
    shareText(text).catch(() => setToCopy(text));
  }

  async function copy(text: string) {
    if (!(await setStringAsync(text))) return;
    setToCopy(undefined);
    showSnack({ text: t('journey.copied') });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('journey.share')}
        onPress={share}
        style={{ flexGrow: 1 }}
      />
      {toCopy !== undefined && (
        <Sheet
          title={t('journey.shareTitle')}
          onClose={() => setToCopy(undefined)}
          footer={<Button icon="content-copy" label={t('journey.copy')} onPress={() => copy(toCopy)} />}
        >
          <Text variant="small" selectable>
            {toCopy}
          </Text>
        </Sheet>
      )}
    </>
  );
}
