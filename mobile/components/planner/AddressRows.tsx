import type { Place } from '@perron/domain/place';
import { useTranslation } from 'react-i18next';
import type { useAddresses } from '../../lib/planner/use-addresses';
import { size } from '../../lib/theme';
import { Bone, ListRow, Notice, SectionHeading, SheetRows, Skeleton } from '../ui';

export const PLACE_ICONS = { station: 'train', address: 'map-marker-outline', poi: 'domain' } as const;

interface Props {
  addresses: ReturnType<typeof useAddresses>;
  onPick(place: Place): void;
}

/** Comes last in its list, so that a late answer moves nothing. */
export function AddressRows({ addresses: { state, places, retry }, onPick }: Props) {
  const { t } = useTranslation();
  const title = t('planner.search.addresses');
  if (state === 'offline') return <Notice icon="wifi-off" text={t('planner.search.addressesOffline')} />;
  if (state === 'failed')
    return (
      <Notice
        announced
        text={t('planner.search.addressesFailed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  if (state === 'loading') {
    return (
      <>
        <SectionHeading title={title} />
        <Skeleton rows={2}>
          <Bone height={size.touch} />
        </Skeleton>
      </>
    );
  }
  if (places.length === 0) return null;
  return (
    <SheetRows title={title}>
      {places.map((place, position) => (
        <ListRow
          key={position}
          icon={PLACE_ICONS[place.type]}
          title={place.label}
          detail={place.detail}
          onPress={() => onPick(place)}
        />
      ))}
    </SheetRows>
  );
}
