import { Card, FormControl, FormControlLabel, FormLabel, Radio, RadioGroup } from '@mui/material';
import { FacilityDraft, type FacilityRecord } from '@perron/domain/editing';
import { FacilityCategory } from '@perron/domain/station-content';
import { useController, useWatch } from 'react-hook-form';
import { Field } from '../forms/Field';
import { RecordEditor } from '../forms/RecordEditor';
import { OwnStationField } from '../forms/StationField';
import type { FormKind } from '../forms/use-record-form';
import { stationPath } from '../paths';
import { Section } from '../ui/Page';
import { inWords } from '../words';
import { FacilityLine } from './FacilityLine';

const FACILITY: FormKind<FacilityRecord, FacilityDraft> = {
  noun: 'facility',
  schema: FacilityDraft,
  toValues: ({ stationId, category, description, location }) => ({
    stationId,
    category,
    description,
    location,
  }),
  toDraft: (values) => values,
  homeOf: ({ stationId }) => stationPath(stationId),
};

function CategoryField() {
  const { value, onChange } = useController({ name: 'category' }).field;
  return (
    <FormControl component="fieldset">
      <FormLabel component="legend" sx={{ typography: 'subtitle2' }}>
        Category
      </FormLabel>
      <RadioGroup
        {...{ value, onChange }}
        sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(180px, 1fr))' }}
      >
        {FacilityCategory.options.map((category) => (
          <FormControlLabel key={category} value={category} control={<Radio />} label={inWords(category)} />
        ))}
      </RadioGroup>
    </FormControl>
  );
}

function Preview() {
  const facility = useWatch() as FacilityDraft;
  return (
    <Card sx={{ p: 2 }}>
      <FacilityLine {...facility} />
    </Card>
  );
}

export const FacilityEditor = () => (
  <RecordEditor
    kind={FACILITY}
    blank={(stationId): FacilityDraft => ({
      stationId: stationId ?? '',
      category: 'toilets',
      description: '',
      location: '',
    })}
    preview={<Preview />}
    fields={(record) => (
      <Section>
        <OwnStationField of={record} />
        <CategoryField />
        <Field
          name="description"
          label="Description"
          helperText="What a traveller should know, such as the price"
          multiline
          minRows={2}
        />
        <Field name="location" label="Location" helperText="Where to find it, such as “Platform 1”" />
      </Section>
    )}
  />
);
