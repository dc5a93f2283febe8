import type en from '../en/station';
import type { Wording } from '../wording';

export default {
  title: 'Station',
  nextDepartures: 'Vertrektijden',
  allDepartures: 'Alle vertrektijden',
  departuresUnknown: 'De vertrektijden konden niet worden geladen',
  disruptionsUnknown: 'Storingen op dit station konden niet worden opgehaald.',
  facilities: 'Voorzieningen',
  shops: 'Winkels',
  noInformation: 'Nog geen informatie',
  offline: 'Voor voorzieningen en winkels heb je internet nodig. Ze verschijnen zodra je weer online bent.',
  gone: {
    title: 'Station niet gevonden',
    text: 'Het staat niet in de huidige dienstregeling.',
    action: 'Ga terug',
  },
  category: {
    toilets: 'Toiletten',
    lifts: 'Liften',
    bike_parking: 'Fietsenstalling',
    ticket_machines: 'Kaartautomaten',
    assistance_point: 'Assistentiepunt',
  },
  hours: {
    openUntil: 'Nu open · tot {{when}}',
    alwaysOpen: 'Nu open · dag en nacht',
    opens: 'Gesloten · opent {{when}}',
    unknown: 'Openingstijden onbekend',
    closed: 'Gesloten',
    allDay: 'Hele dag',
  },
} satisfies Wording<typeof en>;
