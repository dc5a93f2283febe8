import { Box, Button, Stack } from '@mui/material';
import type { Stamp } from '@perron/domain/editing';
import { useEffect, type ReactNode } from 'react';
import { useResourceContext } from 'react-admin';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { Link, Navigate, useParams, useSearchParams } from 'react-router';
import { History } from '../changes/History';
import { stationPath } from '../paths';
import { Aside, Columns, Page } from '../ui/Page';
import { RemoveButton } from '../ui/RemoveButton';
import { Routed } from '../ui/Routed';
import { LeaveGuard } from './LeaveGuard';
import { SetbackNotice } from './SetbackNotice';
import { useRecordForm, type FormKind } from './use-record-form';

interface Props<Item, Values> {
  kind: FormKind<Item, Values>;
  /** A new record's values, given the station that the editor came from, if any. */
  blank(stationId: string | null): Values;
  /** Follows the form as it is typed. */
  preview: ReactNode;
  fields(record: Item | undefined): ReactNode;
}

const actionBar = {
  position: 'sticky',
  bottom: 0,
  zIndex: 2,
  gap: 1,
  my: -2,
  py: 2,
  bgcolor: 'background.default',
};

function RecordForm<Item extends Stamp, Values extends FieldValues>({
  kind,
  blank,
  preview,
  fields,
  record,
}: Props<Item, Values> & { record?: Item }) {
  const resource = useResourceContext();
  const stationId = useSearchParams()[0].get('stationId');
  const { form, base, setback, exit, save, remove } = useRecordForm(kind, record, blank(stationId));
  useEffect(() => {
    if (setback) scrollTo(0, 0);
  }, [setback]);
  if (exit) return <Navigate to={exit} replace />;

  const { noun, homeOf } = kind;
  const origin = stationId ? stationPath(stationId) : `/${resource}`;
  return (
    <FormProvider {...form}>
      <LeaveGuard />
      <form noValidate onSubmit={save}>
        <Page title={`${base ? 'Edit' : 'New'} ${noun}`}>
          {setback && <SetbackNotice key={base?.version} {...{ setback, noun }} />}
          <Columns
            aside={
              <>
                <Aside title="What travellers see">{preview}</Aside>
                {base && <History key={base.version} recordId={base.id} />}
              </>
            }
          >
            {fields(base)}
            <Stack direction="row" sx={actionBar}>
              <Button type="submit" variant="contained" loading={form.formState.isSubmitting}>
                Save
              </Button>
              <Button component={Link} to={record ? homeOf(record) : origin}>
                Cancel
              </Button>
              <Box flex={1} />
              {base && (
                <RemoveButton
                  noun={noun}
                  consequence="Travellers will no longer see it. What it said stays under Changes."
                  onRemove={() => remove(base)}
                />
              )}
            </Stack>
          </Columns>
        </Page>
      </form>
    </FormProvider>
  );
}

/** The page that adds a record or, when the address names one, changes it. */
export function RecordEditor<Item extends Stamp, Values extends FieldValues>(props: Props<Item, Values>) {
  const { id } = useParams();
  if (!id) return <RecordForm {...props} />;
  return <Routed<Item> key={id}>{(record) => <RecordForm {...props} record={record} />}</Routed>;
}
