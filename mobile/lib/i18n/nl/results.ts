import type en from '../en/results';
import type { Wording } from '../wording';

export default {
  title: 'Reizen',
  found_one: '{{count}} reis gevonden',
  found_other: '{{count}} reizen gevonden',
  earlier: 'Eerder',
  later: 'Later',
  noMore: { earlier: 'Geen eerdere reizen', later: 'Geen latere reizen' },
  platform: 'Spoor',
  boardAt: '{{time}} vanaf {{station}}',
  alternative: 'Alternatief vanwege de actuele situatie',
  disruption: 'Storing op deze reis',
  planned_work: 'Werkzaamheden op deze reis',
  mayNotRun: 'Rijdt mogelijk niet',
  otherDay: {
    depart: 'De eerste reis vertrekt op een latere dag: {{when}}.',
    arrive: 'De laatste reis die op tijd is, komt op een eerdere dag aan: {{when}}.',
  },
  timetableEnds: 'De dienstregeling is bekend tot en met {{date}}.',
  farWalk: {
    title: 'Te ver om te lopen',
    from: 'De tijden gelden vanaf {{station}}, op {{distance}} van {{place}}. Ga daarheen met de fiets, bus of taxi.',
    to: 'De tijden gelden tot {{station}}, op {{distance}} van {{place}}. Ga daar verder met de fiets, bus of taxi.',
  },
  none: {
    title: 'Geen reizen gevonden',
    noService: 'Binnen een dag van dit tijdstip rijden er geen treinen tussen deze plaatsen.',
    blocked_one: 'Er zijn wel reizen zonder deze reisoptie: {{options}}.',
    blocked_other: 'Er zijn wel reizen zonder deze reisopties: {{options}}.',
    when: 'Datum of tijd wijzigen',
    options: 'Opties wijzigen',
  },
} satisfies Wording<typeof en>;
