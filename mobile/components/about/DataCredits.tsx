import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../lib/format/use-format';
import { size } from '../../lib/theme';
import { useNetwork } from '../../lib/use-network';
import { Bone, ListRow, Loaded, RowsCard, Skeleton } from '../ui';
import { WebLinkRow } from './WebLinkRow';

const ICONS = { timetable: 'timetable', places: 'map-marker-outline' } as const;

/** A credit's address comes from a feed, and must open nothing but a web page. */
const WebAddress = z.httpUrl();

export function DataCredits() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Loaded
      query={useNetwork()}
      skeleton={
        <Skeleton rows={2}>
          <Bone height={size.control} />
        </Skeleton>
      }
    >
      {({ name, validUntil, credits }) => (
        <RowsCard>
          <ListRow
            icon="train"
            title={name}
            detail={t('about.validUntil', { date: `${format.date(validUntil)} ${validUntil.slice(0, 4)}` })}
          />
          {credits.map((credit, index) => (
            <WebLinkRow
              key={index}
              icon={ICONS[credit.subject]}
              title={t(`about.credit.${credit.subject}`)}
              detail={[credit.name, credit.licence].filter(Boolean).join(' · ')}
              url={WebAddress.safeParse(credit.url).data}
            />
          ))}
        </RowsCard>
      )}
    </Loaded>
  );
}
