import type en from '../en/map';
import type { Wording } from '../wording';

export default {
  unavailable: 'De kaart kan nu niet worden geladen',
  zoomIn: 'Inzoomen',
  zoomOut: 'Uitzoomen',
  you: 'Jouw locatie',
  cluster: '{{count}} stations, inzoomen',
  ofStation: 'Kaart van {{name}}',
  ofWalk: 'Kaart van de looproute van {{from}} naar {{to}}',
  nearby: {
    title: 'In de buurt',
    label: 'Kaart met stations',
    showMe: 'Toon mijn locatie',
    nearYou: 'Dichtstbijzijnde stations',
    onMap: 'Op deze kaart',
    locating: 'Locatie bepalen…',
    denied:
      'Locatie staat uit voor Perron. Zet locatie aan in je instellingen om stations in de buurt te zien.',
    unavailable: 'Je locatie is nu niet te vinden.',
  },
  pick: {
    title: 'Kies op kaart',
    label: 'Kaart om een punt op te kiezen',
    hint: 'Sleep of tik op de kaart om een punt te kiezen.',
    naming: 'Adres zoeken…',
    choose: 'Kies dit punt',
  },
  cache: {
    clear: 'Kaartcache wissen',
    used: '{{used}} MB van {{limit}} MB gebruikt',
    cleared: 'Kaartcache gewist',
    notCleared: 'De kaartcache kon niet worden gewist. Probeer het opnieuw.',
  },
} satisfies Wording<typeof en>;
