import type { Language } from '@perron/domain/language';
import { enGB } from 'date-fns/locale/en-GB';
import { nl as nlNL } from 'date-fns/locale/nl';

/** A `train` is what `train` or `laterTrain` gives, and a `spot` is a station, a platform or both. */
const en = {
  dateLocale: enGB,
  train: (time: string, to: string) => `${time} to ${to}`,
  laterTrain: (time: string, from: string, to: string) => `${time} from ${from} to ${to}`,
  sameTrain: 'It',
  onDay: (time: string, day: string) => `${time} on ${day}`,
  platform: (platform: string) => `platform ${platform}`,

  cancelled: (train: string) => `${train} is cancelled.`,
  reinstated: (train: string) => `${train} is running again.`,
  gone: (train: string) => `${train} is not running: the timetable has changed.`,
  retimed: (train: string, leaves: string, arrives: string) =>
    `${train} has new times: it leaves at ${leaves} and arrives at ${arrives}.`,
  usualTimes: (train: string) => `${train} runs at its usual times again.`,
  missed: (station: string) => `You'll miss your change at ${station}.`,
  tight: (minutes: number, station: string) => `Only ${minutes} min to change at ${station}.`,
  newPlatform: (train: string, platform: string, former: string) =>
    `${train} leaves from platform ${platform} instead of ${former}.`,
  late: (train: string, minutes: number, andLeaves: string) => `${train} is ${minutes} min late${andLeaves}.`,
  onTime: (train: string, andLeaves: string) => `${train} is on time${andLeaves}.`,
  andLeaves: (time: string, spot?: string) => ` and leaves at ${time}${spot ? ` from ${spot}` : ''}`,
  arrives: (station: string, time: string) => `You reach ${station} at ${time}.`,
  works: (train: string, title: string) => `Planned works affect the ${train}${title && `: ${title}`}.`,
  mayNotRun: 'It may not run.',

  take: (leaves: string, arrives: string, spot?: string) =>
    `Take the ${leaves} ${spot ? `from ${spot}` : 'instead'}, arriving ${arrives}.`,
  getOff: (station: string, arrives: string) => `Get off at ${station} instead, arriving ${arrives}.`,
  walk: (leaves: string, arrives: string) => `Walk instead at ${leaves}, arriving ${arrives}.`,
  noWayOn: 'No other connection was found.',
  checkFirst: 'Check your trip before you leave.',
};

const nl: typeof en = {
  dateLocale: nlNL,
  train: (time, to) => `${time} naar ${to}`,
  laterTrain: (time, from, to) => `${time} van ${from} naar ${to}`,
  sameTrain: 'Hij',
  onDay: (time, day) => `${time} op ${day}`,
  platform: (platform) => `spoor ${platform}`,

  cancelled: (train) => `${train} rijdt niet.`,
  reinstated: (train) => `${train} rijdt weer.`,
  gone: (train) => `${train} rijdt niet: de dienstregeling is gewijzigd.`,
  retimed: (train, leaves, arrives) =>
    `${train} heeft nieuwe tijden: vertrek ${leaves}, aankomst ${arrives}.`,
  usualTimes: (train) => `${train} rijdt weer op de gewone tijden.`,
  missed: (station) => `Je mist je overstap in ${station}.`,
  tight: (minutes, station) => `Je hebt maar ${minutes} min om over te stappen in ${station}.`,
  newPlatform: (train, platform, former) =>
    `${train} vertrekt van spoor ${platform} in plaats van ${former}.`,
  late: (train, minutes, andLeaves) => `${train} heeft ${minutes} min vertraging${andLeaves}.`,
  onTime: (train, andLeaves) => `${train} rijdt op tijd${andLeaves}.`,
  andLeaves: (time, spot) => ` en vertrekt om ${time}${spot ? ` van ${spot}` : ''}`,
  arrives: (station, time) => `Je bent om ${time} in ${station}.`,
  works: (train, title) => `Werkzaamheden bij je rit van ${train}${title && `: ${title}`}.`,
  mayNotRun: 'Deze rit vervalt mogelijk.',

  take: (leaves, arrives, spot) =>
    `Neem die van ${leaves}${spot ? ` vanaf ${spot}` : ''}, aankomst ${arrives}.`,
  getOff: (station, arrives) => `Stap uit in ${station}, aankomst ${arrives}.`,
  walk: (leaves, arrives) => `Ga om ${leaves} lopen, aankomst ${arrives}.`,
  noWayOn: 'Er is geen andere verbinding gevonden.',
  checkFirst: 'Bekijk je reis voordat je vertrekt.',
};

export const PHRASES: Record<Language, typeof en> = { en, nl };
