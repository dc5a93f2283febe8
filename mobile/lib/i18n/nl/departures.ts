import type en from '../en/departures';
import type { Wording } from '../wording';

export default {
  side: { departures: 'Vertrek', arrivals: 'Aankomst' },
  board: 'Bord',
  map: 'Kaart',
  search: 'Zoek',
  choose: {
    title: 'Kies een station',
    text: 'Zie wanneer de volgende treinen vertrekken, van welk spoor, en wat er is gewijzigd.',
  },
  from: 'Uit {{place}}',
  endsAt: 'Rijdt tot {{place}}',
  startsAt: 'Rijdt vanaf {{place}}',
  endsHere: 'Rijdt niet verder',
  startsHere: 'Begint hier',
  newPlatform: 'Spoorwijziging',
  extra: 'Extra',
  spoken: {
    to: '{{time}} {{service}} naar {{place}}',
    from: '{{time}} {{service}} uit {{place}}',
    extra: 'extra rit',
    old: 'mogelijk verouderd',
  },
  empty: {
    departures: 'Geen vertrek in de komende {{hours}}\u00A0uur',
    arrivals: 'Geen aankomst in de komende {{hours}}\u00A0uur',
  },
  wasEmpty: {
    departures: 'Geen vertrek bij de laatste update',
    arrivals: 'Geen aankomst bij de laatste update',
  },
  next: { departures: 'Eerstvolgend vertrek · {{day}}', arrivals: 'Eerstvolgende aankomst · {{day}}' },
  noneLater: 'Ook later staat er niets in de dienstregeling. Probeer een station in de buurt.',
  offline: 'Voor de vertrektijden heb je internet nodig. Ze verschijnen zodra je weer online bent.',
  trip: {
    waiting: 'Nog niet vertrokken uit {{name}}',
    approaching: 'Volgende stop: {{name}}',
    standing: 'Nu in {{name}}',
    arrived: 'Aangekomen in {{name}}',
    byTimetable: 'Geen live-info: volgens de dienstregeling',
    byLastKnown: 'Volgens de laatst bekende tijden',
    here: 'Onderweg',
    arrival: 'Aankomst {{time}}',
    passed: 'Al gepasseerd.',
    offline: 'Voor de tussenstops heb je internet nodig. Ze verschijnen zodra je weer online bent.',
  },
} satisfies Wording<typeof en>;
