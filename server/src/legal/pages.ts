import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { spokenLanguage } from '@perron/domain/language';
import express, { Router } from 'express';
import Mustache from 'mustache';
import type { Context } from '../feature';
import { LEGAL_FOLDER } from '../folders';
import { callerLanguages } from '../http/caller';

const TITLES = {
  privacy: { en: 'Privacy', nl: 'Privacy' },
  terms: { en: 'Terms of use', nl: 'Gebruiksvoorwaarden' },
  'delete-account': { en: 'Delete your account', nl: 'Je account verwijderen' },
};

const template = (name: string) => readFile(join(LEGAL_FOLDER, `${name}.mustache`), 'utf8');

/** The pages that the app stores ask for, in the language of `?lang=` or else of the browser. */
export function legalPages({ settings, mail, sms }: Context): Router {
  const pages = Router().use('/assets', express.static(join(LEGAL_FOLDER, 'assets')));
  for (const [name, titles] of Object.entries(TITLES)) {
    pages.get(`/${name}`, async (request, response) => {
      const language = spokenLanguage([request.query.lang?.toString(), ...callerLanguages(request)]);
      const view = {
        language,
        title: titles[language],
        links: Object.entries(TITLES).map(([path, words]) => ({ path, words: words[language] })),
        operator: settings.OPERATOR_NAME,
        email: settings.OPERATOR_EMAIL,
        hasSignIn: Boolean(mail ?? sms),
      };
      const page = Mustache.render(await template('layout'), view, {
        body: await template(`${language}/${name}`),
      });
      response.vary('Accept-Language').send(page);
    });
  }
  return pages;
}
