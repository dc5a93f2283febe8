import { atStation } from '../../lib/disruptions/listing';
import { severityOf } from '../../lib/disruptions/severity';
import { useDisruptions } from '../../lib/disruptions/use-disruptions';
import { useStations } from '../../lib/stations/use-stations';
import { useNow } from '../../lib/use-now';
import { DisruptionBanner } from '../disruptions/DisruptionBanner';

/** What upsets this station's trains now. Lesser works, which may last months, are left to Station. */
export function BoardDisruptions({ stationId }: { stationId: string }) {
  const presentId = useStations().byId(stationId)?.id ?? stationId;
  const { current } = atStation(useDisruptions().data?.disruptions ?? [], presentId, useNow());
  return <DisruptionBanner disruptions={current.filter((each) => severityOf(each) !== 'planned_work')} />;
}
