import type { Disruption } from '@perron/domain/disruption';

/** The one to name where there is room for only one. */
export const worstOf = (disruptions: Disruption[]) =>
  disruptions.find(({ mayNotRun }) => mayNotRun) ??
  disruptions.find(({ kind }) => kind === 'disruption') ??
  disruptions[0];

/** How it weighs on a train that it touches. */
export const severityOf = ({ kind, mayNotRun }: Disruption) => (mayNotRun ? 'mayNotRun' : kind);

export const SEVERITY_LOOKS = {
  mayNotRun: { tone: 'critical', icon: 'alert-outline' },
  disruption: { tone: 'critical', icon: 'alert-outline' },
  planned_work: { tone: 'late', icon: 'traffic-cone' },
} as const;
