import type en from '../en/favourites';
import type { Wording } from '../wording';

export default {
  title: 'Favorieten',
  offer: 'Je vaste plekken bij de hand',
  home: { name: 'Thuis', set: 'Thuis instellen', remove: 'Thuis verwijderen' },
  work: { name: 'Werk', set: 'Werk instellen', remove: 'Werk verwijderen' },
  star: '{{name}} aan favorieten toevoegen',
  unstar: '{{name}} uit favorieten verwijderen',
} satisfies Wording<typeof en>;
