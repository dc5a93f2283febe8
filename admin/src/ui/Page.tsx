import BackIcon from '@mui/icons-material/ArrowBack';
import { Box, Button, Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

export interface PageProps {
  title: string;
  intro?: ReactNode;
  back?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

/** Tells a screen reader that the page is another, and starts the keyboard there. */
function announce(heading: HTMLElement | null) {
  if (!heading) return;
  heading.focus({ preventScroll: true });
  scrollTo(0, 0);
}

export const Page = ({ title, intro, back, actions, children }: PageProps) => (
  <Stack gap={3}>
    <title>{`${title} · Perron`}</title>
    <Stack direction="row" flexWrap="wrap" alignItems="end" gap={2}>
      <Box flex="1 1 320px">
        {back && (
          <Button component={Link} to={back.to} startIcon={<BackIcon />} sx={{ mt: -2, ml: -1.5, px: 1.5 }}>
            {back.label}
          </Button>
        )}
        <Typography variant="h1" ref={announce} tabIndex={-1} sx={{ outline: 0 }}>
          {title}
        </Typography>
        {intro && (
          <Typography color="textSecondary" mt={0.5}>
            {intro}
          </Typography>
        )}
      </Box>
      {actions && (
        <Stack direction="row" flexWrap="wrap" gap={1}>
          {actions}
        </Stack>
      )}
    </Stack>
    {children}
  </Stack>
);

/** A page's main column, and a narrow one beside or below it. */
export const Columns = ({ children, aside }: { children: ReactNode; aside: ReactNode }) => (
  <Stack direction={{ lg: 'row' }} alignItems={{ lg: 'start' }} gap={3}>
    <Stack flex={1} minWidth={0} gap={3}>
      {children}
    </Stack>
    <Stack position={{ lg: 'sticky' }} top={32} width={{ lg: 340 }} flexShrink={0} gap={3}>
      {aside}
    </Stack>
  </Stack>
);

interface SectionProps {
  title?: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

export const Section = ({ title, hint, action, children }: SectionProps) => (
  <Card
    component="section"
    aria-label={title}
    sx={{ display: 'flex', flexDirection: 'column', gap: 2, p: 3 }}
  >
    {title && (
      <Stack direction="row" alignItems="start" gap={2}>
        <Box flex={1}>
          <Typography variant="h2">{title}</Typography>
          {hint && (
            <Typography variant="body2" color="textSecondary" mt={0.5}>
              {hint}
            </Typography>
          )}
        </Box>
        {action && (
          <Box my={-0.75} mr={-1.5}>
            {action}
          </Box>
        )}
      </Stack>
    )}
    {children}
  </Card>
);

/** A quiet part of the narrow column. */
export const Aside = ({ title, children }: { title: string; children: ReactNode }) => (
  <Stack component="section" aria-label={title} gap={1}>
    <Typography variant="subtitle2" component="h2" color="textSecondary">
      {title}
    </Typography>
    {children}
  </Stack>
);
