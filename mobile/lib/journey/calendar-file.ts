import type { Journey } from '@perron/domain/journey';
import type { Moment } from '@perron/domain/time';
import ICAL from 'ical.js';
import type { SharedFile } from '../share/shared-file';
import { journeyText, journeyTitle } from './journey-text';
import type { JourneyWords } from './journey-words';
import { outerStops } from './stops';

const utc = (moment: Moment) => ICAL.Time.fromJSDate(new Date(moment), true);

/** At the planned times, since a delay may be made up. Adding the same journey again updates its event. */
export function calendarFile(journey: Journey, link: string, words: JourneyWords): SharedFile {
  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', `${journey.id}@perron`);
  event.addPropertyWithValue('dtstamp', utc(journey.fetchedAt));
  event.addPropertyWithValue('dtstart', utc(journey.plannedDeparture));
  event.addPropertyWithValue('dtend', utc(journey.plannedArrival));
  event.addPropertyWithValue('summary', journeyTitle(journey, words));
  event.addPropertyWithValue('location', words.name(outerStops(journey)[0]));
  event.addPropertyWithValue('description', journeyText(journey, link, words));
  event.addPropertyWithValue('url', link);

  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Perron//Journey//EN');
  calendar.addSubcomponent(event);
  return {
    name: `perron-${words.day(journey)}.ics`,
    mimeType: 'text/calendar',
    text: `${calendar.toString()}\r\n`,
  };
}
