import { zodResolver } from '@hookform/resolvers/zod';
import type { Stamp } from '@perron/domain/editing';
import { useState } from 'react';
import { useDataProvider, useNotify, useResourceContext } from 'react-admin';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { z } from 'zod';
import { ApiError, codeOf } from '../api/http';
import { inWords } from '../words';
import { rebase } from './rebase';

/** How one kind of record goes into a form and out of it again. */
export interface FormKind<Item, Values> {
  noun: string;
  /** The domain's schema, which the server holds to as well. */
  schema: z.ZodType<FieldValues>;
  toValues(record: Item): Values;
  toDraft(values: Values): unknown;
  /** Where the editor goes when done. */
  homeOf(record: Item): string;
}

/** Why the last save or removal did not go through. */
export type Setback =
  | { kind: 'failed'; message: string }
  | { kind: 'removed' }
  | { kind: 'changed'; recordId: string; edits: number };

/** Saves and removes. Whatever goes wrong, what the editor typed stays in the form. */
export function useRecordForm<Item extends Stamp, Values extends FieldValues>(
  { noun, schema, toValues, toDraft, homeOf }: FormKind<Item, Values>,
  opened: Item | undefined,
  blank: Values,
) {
  const resource = useResourceContext() ?? '';
  const provider = useDataProvider();
  const notify = useNotify();
  const [base, setBase] = useState(opened);
  const [setback, setSetback] = useState<Setback>();
  const [exit, setExit] = useState<string>();
  const form = useForm<Values, unknown, FieldValues>({
    defaultValues: (opened ? toValues(opened) : blank) as DefaultValues<Values>,
    resolver: zodResolver(z.custom<Values>().transform(toDraft).pipe(schema)),
    mode: 'onTouched',
  });

  function takeIn(theirs: Item, former: Item) {
    const rebased = rebase(form.getValues(), toValues(former), toValues(theirs));
    form.reset(toValues(theirs));
    form.reset(rebased, { keepDefaultValues: true });
    setBase(theirs);
    setSetback({ kind: 'changed', recordId: theirs.id, edits: theirs.version - former.version });
  }

  async function explain(error: Error): Promise<void> {
    if (base && codeOf(error) === 'edit_conflict') {
      await provider.getOne<Item>(resource, { id: base.id }).then(({ data }) => takeIn(data, base), explain);
    } else if (base && codeOf(error) === 'not_found') {
      setBase(undefined);
      setSetback({ kind: 'removed' });
    } else {
      setSetback({ kind: 'failed', message: error.message });
      const faults = error instanceof ApiError ? error.problem?.errors : undefined;
      for (const { path, message } of faults ?? []) form.setError(path as Path<Values>, { message });
    }
    // This keeps the form unsaved in its own eyes, so that leaving still asks first.
    form.setError('root', { message: error.message });
  }

  function leave(record: Item, deed: string) {
    notify(`${inWords(noun)} ${deed}`);
    setExit(homeOf(record));
  }

  const save = form.handleSubmit((draft) => {
    const saving = base
      ? provider.update<Item>(resource, {
          id: base.id,
          data: { ...draft, version: base.version },
          previousData: base,
        })
      : provider.create<Item, Item>(resource, { data: draft });
    return saving.then(({ data }) => leave(data, 'saved'), explain);
  });

  const remove = (record: Item) =>
    provider.delete(resource, { id: record.id, previousData: record }).then(
      () => leave(record, 'removed'),
      (error: Error) => (codeOf(error) === 'not_found' ? leave(record, 'removed') : explain(error)),
    );

  return { form, base, setback, exit, save, remove };
}
