import type en from '../en/disruptions';
import type { Wording } from '../wording';

export default {
  tabs: { current: 'Actueel', planned: 'Gepland' },
  kind: {
    disruption: 'Storing',
    planned_work: 'Werkzaamheden',
    mayNotRun: 'Rijdt mogelijk niet',
    general: 'Algemene melding',
  },
  sheet: 'Reisinformatie',
  filter: 'Alleen mijn bewaarde reizen',
  hiddenNotices_one: '{{count}} algemene melding is verborgen',
  hiddenNotices_other: '{{count}} algemene meldingen zijn verborgen',
  showAll: 'Toon alles',
  affectsTrip: 'Geldt voor jouw reis',
  trainsMayNotRun: 'Treinen rijden mogelijk niet',
  cause: 'Oorzaak',
  advice: 'Advies',
  alternativeTransport: 'Vervangend vervoer',
  openEnded: '{{start}}, tot nader bericht',
  more_one: 'en nog {{count}}',
  more_other: 'en nog {{count}}',
  readAll: 'Lees alles',
  stations_one: '{{count}} station',
  stations_other: '{{count}} stations',
  staleFeed: 'Er is nu geen live-informatie. Nieuwe storingen kunnen ontbreken.',
  offline: 'Zonder internet weet Perron niet of er storingen zijn.',
  clear: {
    current: 'Er zijn nu geen storingen',
    planned: 'Geen werkzaamheden gepland',
    saved: 'Geen hinder op je bewaarde reizen',
  },
  noTrips: {
    title: 'Nog geen bewaarde reizen',
    text: 'Bewaar een reis, dan zie je hier alleen wat er op die route speelt.',
  },
  elsewhere: {
    current: { title: 'Er zijn werkzaamheden gepland op je route', action: 'Toon werkzaamheden' },
    planned: { title: 'Er is een storing op je route', action: 'Toon actueel' },
  },
  unsure: {
    old: {
      title: 'Nu niet bekend',
      text: 'Bij de laatste update waren er geen, maar dat kan veranderd zijn.',
    },
    stale: {
      title: 'Nu niet bekend',
      text: 'In het laatste bericht van de vervoerder stonden er geen, maar dat kan veranderd zijn.',
    },
    noFeed: {
      title: 'Niets aangekondigd',
      text: 'Dit netwerk geeft Perron geen live-informatie. Kijk dus ook op het station.',
    },
  },
} satisfies Wording<typeof en>;
