import type { Disruption } from '@perron/domain/disruption';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { openStation } from '../../lib/navigation';
import { useNow } from '../../lib/use-now';
import { Divider, Sheet } from '../ui';
import { DisruptionDetails } from './DisruptionDetails';

export function DisruptionSheet({ disruptions, onClose }: { disruptions: Disruption[]; onClose(): void }) {
  const { t } = useTranslation();
  const nowMs = useNow();

  function leaveFor(stationId: string) {
    onClose();
    openStation(stationId);
  }

  return (
    <Sheet title={t('disruptions.sheet')} onClose={onClose}>
      {disruptions.map((disruption, index) => (
        <Fragment key={disruption.id}>
          {index > 0 && <Divider />}
          <DisruptionDetails disruption={disruption} nowMs={nowMs} onOpenStation={leaveFor} />
        </Fragment>
      ))}
    </Sheet>
  );
}
