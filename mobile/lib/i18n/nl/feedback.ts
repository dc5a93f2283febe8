import type en from '../en/feedback';
import type { Wording } from '../wording';

export default {
  title: 'Feedback',
  about: 'Categorie',
  category: { bug: 'Fout', idea: 'Idee', question: 'Vraag' },
  message: 'Bericht',
  prompt: {
    bug: 'Wat ging er mis, en wat had je verwacht?',
    idea: 'Wat zou Perron beter maken?',
    question: 'Wat wil je weten?',
  },
  counter: '{{length, number}} / {{limit, number}}',
  tooLong: 'Kort je bericht in tot {{limit, number}} tekens.',
  unreadable: 'Je bericht bevat een teken dat niet kan worden verstuurd. Typ geplakte tekst opnieuw.',
  replyTo: {
    label: 'E-mailadres (optioneel)',
    hint: 'We gebruiken dit alleen om je te antwoorden.',
    signedIn: 'Laat dit leeg om het antwoord op {{address}} te krijgen.',
  },
  attachVersion: 'Appversie meesturen',
  submit: 'Versturen',
  offline: 'Je concept blijft bewaard. Verstuur het zodra je weer online bent.',
  notSent: 'Niet verstuurd. Je concept blijft bewaard',
  hourlyLimit_one: 'Je kunt {{limit}} berichten per uur sturen. Probeer het over {{count}} minuut opnieuw.',
  hourlyLimit_other:
    'Je kunt {{limit}} berichten per uur sturen. Probeer het over {{count}} minuten opnieuw.',
  thanks: {
    title: 'Bedankt',
    text: 'We hebben je bericht ontvangen.',
    answerTo: 'We hebben je bericht ontvangen. Een eventueel antwoord sturen we naar {{address}}.',
  },
} satisfies Wording<typeof en>;
