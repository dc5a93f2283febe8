import type { Place } from '@perron/domain/place';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { announce } from '../../lib/announce';
import { withFavourite, type End, type Faults, type Search } from '../../lib/planner/search';
import { useStations } from '../../lib/stations/use-stations';
import { radius, size, space, themedStyles } from '../../lib/theme';
import { FavouriteChips } from '../favourites/FavouriteChips';
import { FieldError, Icon, IconButton, Tappable, Text } from '../ui';
import { PlaceChips } from './PlaceChips';
import { PlaceSearchSheet } from './PlaceSearchSheet';

const ICONS = { from: 'circle-double', to: 'map-marker' } as const;

interface Props {
  search: Search;
  faults: Faults;
  onChange(fields: Partial<Search>): void;
}

/** From and To, and the shortcuts that fill them. */
export function EndFields({ search, faults, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { placeName } = useStations();
  const [editing, setEditing] = useState<End>();

  const valueOf = (end: End, place: Place | undefined) =>
    place ? placeName(place) : t(`planner.choose.${end}`);
  const spoken = (end: End, place: Place | undefined) => `${t(`planner.${end}`)}: ${valueOf(end, place)}`;

  /** A shortcut changes fields that do not have the focus, so screen readers are told. */
  function fill(fields: Partial<Search>) {
    onChange(fields);
    announce(
      (['from', 'to'] as const).flatMap((end) => (end in fields ? spoken(end, fields[end]) : [])).join('. '),
    );
  }

  const field = (end: End) => (
    <View>
      <Tappable aria-label={spoken(end, search[end])} onPress={() => setEditing(end)} style={styles.field}>
        <Icon name={ICONS[end]} />
        <View style={styles.words}>
          <Text variant="caption" color="muted">
            {t(`planner.${end}`)}
          </Text>
          <Text variant={search[end] ? 'label' : 'body'} color={search[end] ? 'ink' : 'muted'}>
            {valueOf(end, search[end])}
          </Text>
        </View>
      </Tappable>
      {faults[end] && (
        <View style={styles.fault}>
          <FieldError text={t(`planner.faults.${faults[end]}`)} />
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.group}>
      <View style={[styles.box, (faults.from ?? faults.to) && styles.wrong]}>
        {field('from')}
        <View style={styles.between}>
          <View style={styles.rule} />
          <IconButton
            icon="swap-vertical"
            label={t('planner.swap')}
            onPress={() => fill({ from: search.to, to: search.from })}
            style={styles.swap}
          />
        </View>
        {field('to')}
      </View>
      <PlaceChips value={search.from} onLocated={(from) => fill({ from })}>
        <FavouriteChips onPick={(place) => fill(withFavourite(search, place))} />
      </PlaceChips>
      {editing && (
        <PlaceSearchSheet
          title={t(`planner.${editing}`)}
          around={search[editing] ?? search.from ?? search.to}
          onPick={(place) => onChange({ [editing]: place })}
          onClose={() => setEditing(undefined)}
        />
      )}
    </View>
  );
}

const INDENT = space.md + space.lg + space.md;
const BESIDE_SWAP = size.touch + space.lg;

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm, marginBottom: -space.sm },
  box: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.critical.ink },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: BESIDE_SWAP,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  fault: { paddingLeft: INDENT, paddingRight: BESIDE_SWAP, paddingBottom: space.md, marginTop: -space.sm },
  between: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -size.touch / 2,
    marginLeft: INDENT,
    marginRight: space.md,
    pointerEvents: 'box-none',
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
  swap: { backgroundColor: colors.paper },
}));
