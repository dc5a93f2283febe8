import about from './about';
import account from './account';
import common from './common';
import departures from './departures';
import disruptions from './disruptions';
import favourites from './favourites';
import feedback from './feedback';
import journey from './journey';
import map from './map';
import planner from './planner';
import results from './results';
import saved from './saved';
import station from './station';

export default {
  about,
  account,
  common,
  departures,
  disruptions,
  favourites,
  feedback,
  journey,
  map,
  planner,
  results,
  saved,
  station,
};
