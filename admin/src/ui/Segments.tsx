import { Box, ToggleButton, ToggleButtonGroup } from '@mui/material';
import { figure } from '../words';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface Props<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  fullWidth?: boolean;
}

/** One choice out of a few. */
export const Segments = <Value extends string>({
  label,
  segments,
  value,
  onChange,
  fullWidth,
}: Props<Value>) => (
  <ToggleButtonGroup
    exclusive
    aria-label={label}
    value={value}
    onChange={(_event, chosen: Value | null) => chosen !== null && onChange(chosen)}
  >
    {segments.map((segment) => (
      <ToggleButton key={segment.value} value={segment.value} sx={{ flexGrow: fullWidth ? 1 : 0 }}>
        {segment.label}{' '}
        {segment.count !== undefined && (
          <Box component="span" fontWeight={400}>
            {figure(segment.count)}
          </Box>
        )}
      </ToggleButton>
    ))}
  </ToggleButtonGroup>
);
