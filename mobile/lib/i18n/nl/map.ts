import type en from '../en/map';
import type { Wording } from '../wording';

export default {
  unavailable: 'De kaart kan nu niet laden',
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
    nearYou: 'Het dichtst bij jou',
    onMap: 'Op deze kaart',
    locating: 'Je locatie zoeken…',
    denied: 'Locatie staat uit voor Perron. Sta het toe in je instellingen om stations in de buurt te zien.',
    unavailable: 'Je locatie is nu niet te vinden.',
  },
  pick: {
    title: 'Kies op de kaart',
    label: 'Kaart om een punt op te kiezen',
    hint: 'Sleep of tik op de kaart om de speld te zetten.',
    naming: 'Het adres zoeken…',
    choose: 'Kies dit punt',
  },
  cache: {
    clear: 'Kaartgeheugen wissen',
    used: '{{used}} MB van {{limit}} MB gebruikt',
    cleared: 'Kaartgeheugen gewist',
    notCleared: 'Het kaartgeheugen kon niet worden gewist. Probeer het opnieuw.',
  },
} satisfies Wording<typeof en>;
