const LANGUAGES = ['en', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

/** "nl" for "nl-BE". */
export const baseLanguage = (tag: string) => tag.toLowerCase().replace(/[-_].*/, '');

/** The first of these language tags that Perron speaks, else English. */
export function spokenLanguage(tags: readonly (string | undefined)[]): Language {
  const spoken = tags.flatMap((tag) => LANGUAGES.filter((language) => language === baseLanguage(tag ?? '')));
  return spoken[0] ?? 'en';
}
