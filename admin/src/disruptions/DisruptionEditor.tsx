import { Checkbox, FormControlLabel } from '@mui/material';
import type { DisruptionRecord } from '@perron/domain/editing';
import { Controller } from 'react-hook-form';
import { Field } from '../forms/Field';
import { RecordEditor } from '../forms/RecordEditor';
import { StationField } from '../forms/StationField';
import { useNetwork } from '../shell/network';
import { Section } from '../ui/Page';
import { Segments } from '../ui/Segments';
import { disruptionForm, disruptionValues, KINDS } from './disruption-form';
import { DisruptionPreview } from './DisruptionPreview';
import { MomentField } from './MomentField';

const KIND_SEGMENTS = Object.entries(KINDS).map(([value, { label }]) => ({ value, label }));

const Fields = ({ record, timeZone }: { record?: DisruptionRecord; timeZone: string }) => (
  <>
    <Section>
      <Controller
        name="kind"
        render={({ field: { value, onChange } }) => (
          <Segments fullWidth label="Kind" segments={KIND_SEGMENTS} {...{ value, onChange }} />
        )}
      />
      <Field name="title" label="Title" helperText="What it means for travellers, such as “No trains”" />
      <StationField
        name="affectedStationIds"
        label="Stations"
        hint="Journeys that call at any of these get a banner. Without stations it is a general notice."
        kept={record?.stations}
      />
      <Field name="route" label="Route" helperText="Leave empty to name the first and the last station" />
    </Section>
    <Section title="Period" hint={`In the network’s time: ${timeZone.replaceAll('_', ' ')}.`}>
      <MomentField name="start" label="Start" />
      <MomentField name="end" label="End" hint="Leave empty for “until further notice”" />
    </Section>
    <Section title="Details">
      <Field name="cause" label="Cause" />
      <Field name="advice" label="Advice" multiline minRows={3} />
      <Field name="alternativeTransport" label="Alternative transport" multiline minRows={2} />
      <Controller
        name="mayNotRun"
        render={({ field: { value, onChange } }) => (
          <FormControlLabel
            label="Warn that trains at these stations may not run"
            control={<Checkbox checked={value} onChange={onChange} />}
          />
        )}
      />
    </Section>
  </>
);

export function DisruptionEditor() {
  const { now, timeZone } = useNetwork();
  return (
    <RecordEditor
      kind={disruptionForm(timeZone)}
      blank={(stationId) =>
        disruptionValues({ start: now, affectedStationIds: stationId ? [stationId] : [] }, timeZone)
      }
      preview={<DisruptionPreview />}
      fields={(record) => <Fields {...{ record, timeZone }} />}
    />
  );
}
