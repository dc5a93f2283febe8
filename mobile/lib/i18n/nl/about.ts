import type en from '../en/about';
import type { Wording } from '../wording';

export default {
  version: 'Versie {{version}}',
  legal: { privacy: 'Privacy', terms: 'Voorwaarden', 'delete-account': 'Je account verwijderen' },
  data: 'Netwerk en gegevens',
  validUntil: 'Dienstregeling tot en met {{date}}',
  credit: { timetable: 'Dienstregeling', places: 'Adressen en straten' },
  noBrowser: '{{url}} kan niet worden geopend',
} satisfies Wording<typeof en>;
