import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { spokenLanguage } from '@perron/domain/language';
import express, { Router } from 'express';
import Mustache from 'mustache';
import type { Context } from '../feature';
import { PAGES_FOLDER } from '../folders';
import { callerLanguages } from '../http/caller';

/** The pages that the app stores ask for. */
const LEGAL_TITLES = {
  '/legal/privacy': { en: 'Privacy', nl: 'Privacy' },
  '/legal/terms': { en: 'Terms of use', nl: 'Gebruiksvoorwaarden' },
  '/legal/delete-account': { en: 'Delete your account', nl: 'Je account verwijderen' },
};

const TITLES = { ...LEGAL_TITLES, '/shared': { en: 'A shared journey', nl: 'Een gedeelde reis' } };

const template = (name: string) => readFile(join(PAGES_FOLDER, `${name}.mustache`), 'utf8');

/** Pages for travellers' browsers, in the language of `?lang=` or else of the browser. */
export function publicPages({ settings, mail, sms }: Context): Router {
  const pages = Router().use('/pages', express.static(join(PAGES_FOLDER, 'assets')));
  for (const [address, titles] of Object.entries(TITLES)) {
    pages.get(address, async (request, response) => {
      const language = spokenLanguage([request.query.lang?.toString(), ...callerLanguages(request)]);
      const view = {
        language,
        title: titles[language],
        links: Object.entries(LEGAL_TITLES).map(([path, words]) => ({ path, words: words[language] })),
        operator: settings.OPERATOR_NAME,
        email: settings.OPERATOR_EMAIL,
        hasSignIn: Boolean(mail ?? sms),
      };
      const body = await template(`${language}/${basename(address)}`);
      response.vary('Accept-Language').send(Mustache.render(await template('layout'), view, { body }));
    });
  }
  return pages;
}
