import { baseLanguage, spokenLanguage, type Language } from '@perron/domain/language';
import type { Cause, FeedAlert, Translations } from '../live/feed-alert';

type Words = Record<Language, string>;

/** An unknown or "other" cause tells a traveller nothing, so it has no words. */
const CAUSES: Partial<Record<Cause, Words>> = {
  TECHNICAL_PROBLEM: { en: 'Technical problem', nl: 'Technische storing' },
  STRIKE: { en: 'Strike', nl: 'Staking' },
  DEMONSTRATION: { en: 'Demonstration', nl: 'Demonstratie' },
  ACCIDENT: { en: 'Accident', nl: 'Ongeval' },
  HOLIDAY: { en: 'Public holiday', nl: 'Feestdag' },
  WEATHER: { en: 'Weather', nl: 'Weersomstandigheden' },
  MAINTENANCE: { en: 'Maintenance', nl: 'Onderhoud' },
  CONSTRUCTION: { en: 'Construction work', nl: 'Werkzaamheden' },
  POLICE_ACTIVITY: { en: 'Police activity', nl: 'Inzet van de politie' },
  MEDICAL_EMERGENCY: { en: 'Medical emergency', nl: 'Medisch noodgeval' },
  SPECIAL_EVENT: { en: 'Special event', nl: 'Evenement' },
};

const UNTITLED: Words = { en: 'Travel notice', nl: 'Reismelding' };

export const inLanguage = (translations: Translations, tag: string) =>
  translations.find(({ language }) => language === tag.toLowerCase()) ??
  translations.find(({ language }) => baseLanguage(language) === baseLanguage(tag));

/** In the first of these languages that it has, else the untagged text, else any. */
function textIn(translations: Translations, languages: string[]): string {
  const best = [...languages, ''].map((tag) => inLanguage(translations, tag)).find(Boolean);
  return (best ?? translations.at(0))?.text ?? '';
}

export function alertWords(alert: FeedAlert, languages: string[]) {
  const spoken = spokenLanguage(languages);
  const cause =
    textIn(alert.causeDetail, languages) || ((alert.cause && CAUSES[alert.cause]?.[spoken]) ?? '');
  return {
    title: textIn(alert.title, languages) || cause || UNTITLED[spoken],
    cause,
    advice: textIn(alert.advice, languages),
  };
}
