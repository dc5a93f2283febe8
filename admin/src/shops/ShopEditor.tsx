import { Stack } from '@mui/material';
import { ShopDraft, type ShopRecord } from '@perron/domain/editing';
import { weekOfHours } from '@perron/domain/opening-hours';
import { Field } from '../forms/Field';
import { RecordEditor } from '../forms/RecordEditor';
import { OwnStationField } from '../forms/StationField';
import type { FormKind } from '../forms/use-record-form';
import { stationPath } from '../paths';
import { Section } from '../ui/Page';
import { tidyHours } from './hours';
import { HoursEditor } from './HoursEditor';
import { ShopPreview } from './ShopPreview';

const SHOP: FormKind<ShopRecord, ShopDraft> = {
  noun: 'shop',
  schema: ShopDraft,
  toValues: ({ stationId, name, category, openingHours }) => ({
    stationId,
    name,
    category,
    openingHours: weekOfHours(openingHours).flatMap(({ spans }) => spans),
  }),
  toDraft: (values) => ({ ...values, openingHours: tidyHours(values.openingHours) }),
  homeOf: ({ stationId }) => stationPath(stationId),
};

export const ShopEditor = () => (
  <RecordEditor
    kind={SHOP}
    blank={(stationId) => ({ stationId: stationId ?? '', name: '', category: '', openingHours: [] })}
    preview={<ShopPreview />}
    fields={(record) => (
      <>
        <Section>
          <OwnStationField of={record} />
          <Stack direction={{ sm: 'row' }} gap={2}>
            <Field name="name" label="Name" />
            <Field name="category" label="Category" helperText="Such as “Coffee” or “Books”" />
          </Stack>
        </Section>
        <Section
          title="Opening hours"
          hint="Station time. 22:00–02:00 runs past midnight; 00:00–00:00 is all day."
        >
          <HoursEditor />
        </Section>
      </>
    )}
  />
);
