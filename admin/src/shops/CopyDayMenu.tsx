import CopyIcon from '@mui/icons-material/ContentCopy';
import { Button, Divider, Menu, MenuItem } from '@mui/material';
import { MONDAY_FIRST } from '@perron/domain/opening-hours';
import { useState } from 'react';
import { DAY_NAMES } from '../words';

const GROUPS = { 'every day': MONDAY_FIRST, weekdays: [1, 2, 3, 4, 5], 'the weekend': [6, 0] };

export function CopyDayMenu({ day, onCopy }: { day: number; onCopy(to: readonly number[]): void }) {
  const [anchor, setAnchor] = useState<HTMLElement>();
  const label = `Copy ${DAY_NAMES[day]} to other days`;

  const item = (words: string, to: readonly number[]) => (
    <MenuItem
      key={words}
      onClick={() => {
        setAnchor(undefined);
        onCopy(to);
      }}
    >
      Copy to {words}
    </MenuItem>
  );

  return (
    <>
      <Button
        size="small"
        aria-label={label}
        aria-haspopup="menu"
        startIcon={<CopyIcon />}
        onClick={(event) => setAnchor(event.currentTarget)}
      >
        Copy
      </Button>
      <Menu
        slotProps={{ paper: { role: 'dialog', 'aria-label': label } }}
        anchorEl={anchor}
        open={Boolean(anchor)}
        onClose={() => setAnchor(undefined)}
      >
        {Object.entries(GROUPS).map(([words, to]) => item(words, to))}
        <Divider component="li" />
        {MONDAY_FIRST.filter((other) => other !== day).map((other) => item(DAY_NAMES[other], [other]))}
      </Menu>
    </>
  );
}
