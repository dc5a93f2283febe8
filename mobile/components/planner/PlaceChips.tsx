import type { Place } from '@perron/domain/place';
import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePointNamer } from '../../lib/location/use-point-name';
import { usePosition } from '../../lib/location/use-position';
import { Chip, ChipRow, Notice } from '../ui';

interface Props extends PropsWithChildren {
  /** What the field holds. When that changes, a position that is still on its way is dropped. */
  value?: Place;
  onLocated(place: Place): void;
}

/** "Use my location", followed by the chips in `children`. */
export function PlaceChips({ value, onLocated, children }: Props) {
  const { t } = useTranslation();
  const { locate } = usePosition();
  const namePoint = usePointNamer();
  const { data, isPending, mutate, reset } = useMutation({
    async mutationFn() {
      const { status, position } = await locate();
      return { denied: status === 'denied', place: position && (await namePoint(position)) };
    },
  });
  useEffect(() => reset, [value, reset]);

  return (
    <>
      <ChipRow scroll>
        <Chip
          icon="crosshairs-gps"
          label={t(isPending ? 'planner.location.locating' : 'planner.location.use')}
          aria-busy={isPending}
          onPress={() => mutate(undefined, { onSuccess: ({ place }) => place && onLocated(place) })}
        />
        {children}
      </ChipRow>
      {data && !data.place && (
        <Notice
          announced
          icon="crosshairs-off"
          text={t(data.denied ? 'planner.location.denied' : 'planner.location.unavailable')}
          action={
            data.denied && Platform.OS !== 'web'
              ? { label: t('planner.location.settings'), onPress: openSettings }
              : undefined
          }
        />
      )}
    </>
  );
}
