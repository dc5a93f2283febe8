import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowsCard, SectionHeading } from '../ui';

export function StationSection({ title, children }: { title: string; children: ReactElement[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={title} />
      <RowsCard>
        {children.length > 0 ? children : <ListRow color="muted" title={t('station.noInformation')} />}
      </RowsCard>
    </>
  );
}
