import { stationName, stationPlace } from '@perron/domain/station';
import { useTranslation } from 'react-i18next';
import { failureCode } from '../../lib/api/api-error';
import { useNextDepartures } from '../../lib/departures/use-board';
import { openBoard } from '../../lib/departures/use-board-choice';
import { useDisruptions } from '../../lib/disruptions/use-disruptions';
import { useStationPage } from '../../lib/stations/use-station-page';
import { useStations } from '../../lib/stations/use-stations';
import { size } from '../../lib/theme';
import { StarButton } from '../favourites/StarButton';
import { AccessTag } from '../journey/AccessTag';
import { StationMap } from '../map/StationMap';
import {
  BlankState,
  Bone,
  Button,
  Card,
  FreshnessNotice,
  Loaded,
  Row,
  Screen,
  Skeleton,
  ZoneNotice,
} from '../ui';
import { useNow } from '../../lib/use-now';
import { goBack } from '../../lib/navigation';
import { Facilities } from './Facilities';
import { NextDepartures } from './NextDepartures';
import { ShopRow } from './ShopRow';
import { StationDisruptions } from './StationDisruptions';
import { StationSection } from './StationSection';

const NEXT_DEPARTURES = 3;

export function StationScreen({ id }: { id: string }) {
  const { t, i18n } = useTranslation();
  const nowMs = useNow();
  const page = useStationPage(id);
  const board = useNextDepartures(id, NEXT_DEPARTURES);
  const disruptions = useDisruptions();
  const listed = useStations().byId(id);
  const station = page.data?.station ?? listed;
  const title = station ? stationName(station, i18n.language) : t('station.title');
  const updatedAt = board.data?.updatedAt ?? page.dataUpdatedAt;
  const refetch = () => Promise.all([page.refetch(), board.refetch(), disruptions.refetch()]);

  if (failureCode(page.error) === 'not_found') {
    return (
      <Screen title={title}>
        <BlankState
          icon="map-marker-off-outline"
          title={t('station.gone.title')}
          text={t('station.gone.text')}
          action={{ label: t('station.gone.action'), onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      onRefresh={refetch}
      actions={station && <StarButton station={stationPlace(station)} />}
      footer={station && <Button label={t('station.allDepartures')} onPress={() => openBoard(station.id)} />}
    >
      {updatedAt ? (
        <FreshnessNotice
          query={{ isError: board.isRefetchError || page.isRefetchError, refetch }}
          updatedAt={updatedAt}
          live={board.data?.live}
          timeZone={station?.timeZone}
        />
      ) : null}
      {station && (
        <>
          <StationDisruptions station={station} query={disruptions} nowMs={nowMs} />
          <StationMap station={station} />
          <Row>
            <AccessTag need="stepFree" state={station.stepFree} />
          </Row>
          <NextDepartures board={board} rows={NEXT_DEPARTURES} timeZone={station.timeZone} />
        </>
      )}
      <Loaded
        query={page}
        offlineText={t('station.offline')}
        skeleton={
          <Card>
            <Skeleton rows={3}>
              <Bone height={size.touch} />
            </Skeleton>
          </Card>
        }
      >
        {({ station: { timeZone }, facilities, shops }) => (
          <>
            <Facilities facilities={facilities} />
            <StationSection title={t('station.shops')}>
              {shops.map((shop) => (
                <ShopRow key={shop.id} shop={shop} timeZone={timeZone} nowMs={nowMs} />
              ))}
            </StationSection>
            <ZoneNotice zones={[timeZone]} at={nowMs} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
