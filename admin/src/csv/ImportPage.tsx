import { Button } from '@mui/material';
import { IMPORT_LIMITS } from '@perron/domain/content-import';
import { useMutation } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { useNavigate } from 'react-router';
import { useActions } from '../api/data-provider';
import { codeOf } from '../api/http';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { counted, inWords } from '../words';
import { ColumnGuide, type SheetName } from './ColumnGuide';
import { ExportButton } from './ExportButton';
import { FileDrop } from './FileDrop';
import { editCount, PreviewReport } from './PreviewReport';

function useImport(resource: SheetName) {
  const { previewImport, applyImport } = useActions();
  const navigate = useNavigate();
  const notify = useNotify();

  const check = useMutation({
    async mutationFn(chosen: File) {
      const { megabytes } = IMPORT_LIMITS;
      if (chosen.size > megabytes * 2 ** 20)
        throw new Error(`This file is over ${megabytes} MB. Import it in parts.`);
      // A copy, so that saving the file again after its preview does not change what is imported.
      const file = new File([await chosen.arrayBuffer()], chosen.name);
      return { file, preview: await previewImport(resource, file) };
    },
  });

  const apply = useMutation({
    mutationFn: ({ file, preview }: NonNullable<typeof check.data>) =>
      applyImport(resource, file, preview.fingerprint),
    onSuccess(counts) {
      notify(`Imported ${counted(editCount(counts), 'change')}`);
      return navigate(`/${resource}`);
    },
    onError(error, { file }) {
      if (codeOf(error) === 'edit_conflict') check.mutate(file);
    },
  });
  return { check, apply };
}

export function ImportPage({ resource }: { resource: SheetName }) {
  const { check, apply } = useImport(resource);
  const checked = check.data;
  const failure = check.error ?? apply.error;
  return (
    <Page
      title={`Import ${resource}`}
      intro="You see every change first. A file is imported whole, or not at all."
      back={{ to: `/${resource}`, label: inWords(resource) }}
      actions={<ExportButton resource={resource} />}
    >
      <FileDrop
        chosenName={check.variables?.name}
        isBusy={check.isPending}
        onFile={(file) => {
          apply.reset();
          check.mutate(file);
        }}
      />
      {failure && (
        <Notice tone="critical">
          {failure.message} {codeOf(failure) === 'edit_conflict' && 'Check the new preview below.'}
        </Notice>
      )}
      {checked ? (
        <PreviewReport preview={checked.preview}>
          <Button variant="contained" loading={apply.isPending} onClick={() => apply.mutate(checked)}>
            Import {counted(editCount(checked.preview.counts), 'change')}
          </Button>
        </PreviewReport>
      ) : (
        <ColumnGuide resource={resource} />
      )}
    </Page>
  );
}
