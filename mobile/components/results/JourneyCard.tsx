import type { Disruption } from '@perron/domain/disruption';
import type { Journey } from '@perron/domain/journey';
import { ridesOf } from '@perron/domain/journey-state';
import { journeyAccess, type Need } from '../../lib/journey/access';
import type { JourneyWords } from '../../lib/journey/journey-words';
import type { Countdown } from '../../lib/journey/outlook';
import { useStations } from '../../lib/stations/use-stations';
import { AccessTag } from '../journey/AccessTag';
import { JourneySummary } from '../journey/JourneySummary';
import { Row, TappableCard } from '../ui';
import { RemarkLines } from './RemarkLines';
import { remarksOn } from './remarks';
import { StageStrip } from './StageStrip';

interface Props {
  journey: Journey;
  disruptions: Disruption[];
  needs: Need[];
  countdown: Countdown;
  words: JourneyWords;
  onPress(): void;
}

export function JourneyCard({ journey, disruptions, needs, countdown, words, onPress }: Props) {
  const stations = useStations();
  const [boarding] = ridesOf(journey);
  const remarks = remarksOn(journey, disruptions, words);
  const access = boarding
    ? needs.map((need) => ({ need, state: journeyAccess(journey, need, stations) }))
    : [];
  const more = [
    words.countdown(countdown),
    ...remarks.map(({ text }) => text),
    ...access.map(({ need, state }) => words.t(`journey.${need}.${state}`)),
  ];

  return (
    <TappableCard aria-label={words.spokenSummary(journey, more)} onPress={onPress}>
      <JourneySummary journey={journey} countdown={countdown} words={words} />
      <StageStrip journey={journey} />
      {access.length > 0 && (
        <Row gap="xs">
          {access.map((each) => (
            <AccessTag key={each.need} {...each} />
          ))}
        </Row>
      )}
      <RemarkLines remarks={remarks} />
    </TappableCard>
  );
}
