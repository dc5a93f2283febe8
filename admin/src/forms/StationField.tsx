import { Autocomplete, Box, TextField, Typography } from '@mui/material';
import type { NamedStation } from '@perron/domain/editing';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useStations } from './use-stations';

interface Props {
  name: string;
  label: string;
  hint?: string;
  kept?: NamedStation[];
}

/** Picks one station, or several if the form's value is a list of ids. */
export function StationField({ name, label, hint, kept }: Props) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Record<string, string | string[]>>({ name });
  const stations = useStations(kept);
  const chosen = useMemo(() => [value].flat().filter(Boolean), [value]);
  const nameOf = (id: string) => stations.find(id)?.name ?? (stations.isPending ? '…' : id);

  return (
    <Autocomplete<string, boolean>
      // The text of a chosen station is set once, so the field starts afresh when the names have come.
      key={String(stations.isPending && chosen.length > 0)}
      multiple={Array.isArray(value)}
      autoHighlight
      value={value || null}
      onChange={(_event, ids) => onChange(ids ?? '')}
      onBlur={onBlur}
      // Enter is for choosing here; with no match it must not save a half-written form.
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      options={chosen}
      filterOptions={(_chosen, { inputValue }) => stations.offer(inputValue).map(({ id }) => id)}
      getOptionKey={(id) => id}
      getOptionLabel={nameOf}
      loading={stations.isPending}
      noOptionsText={stations.error?.message ?? 'No station has that name'}
      slotProps={{ popper: { container: () => document.querySelector('main') } }}
      renderOption={({ key, ...option }, id) => (
        <li key={key} {...option}>
          <Box flex={1}>{nameOf(id)}</Box>
          <Typography variant="caption" color="textSecondary" noWrap maxWidth="40%">
            {stations.find(id)?.code}
          </Typography>
        </li>
      )}
      renderInput={(input) => (
        <TextField
          {...input}
          label={label}
          inputRef={ref}
          error={Boolean(error)}
          helperText={error?.message ?? hint}
        />
      )}
    />
  );
}

/** The station of a facility or a shop. */
export const OwnStationField = ({ of }: { of?: { stationId: string; stationName: string } }) => (
  <StationField name="stationId" label="Station" kept={of && [{ id: of.stationId, name: of.stationName }]} />
);
