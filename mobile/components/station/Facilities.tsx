import { facilitiesByCategory, type Facility, type FacilityCategory } from '@perron/domain/station-content';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sentence } from '../../lib/format/formatter';
import { space } from '../../lib/theme';
import { useRoom } from '../../lib/use-room';
import { RingedIcon, Spoken, Text, type IconName } from '../ui';
import { StationSection } from './StationSection';

const ICONS: Record<FacilityCategory, IconName> = {
  toilets: 'human-male-female',
  lifts: 'elevator-passenger-outline',
  bike_parking: 'bike',
  ticket_machines: 'ticket-outline',
  assistance_point: 'account-question-outline',
};

export function Facilities({ facilities }: { facilities: Facility[] }) {
  const { t } = useTranslation();
  return (
    <StationSection title={t('station.facilities')}>
      {facilitiesByCategory(facilities).map((group) => (
        <FacilityGroup key={group.category} {...group} />
      ))}
    </StationSection>
  );
}

function FacilityGroup({ category, facilities }: { category: FacilityCategory; facilities: Facility[] }) {
  const name = useTranslation().t(`station.category.${category}`);
  const { narrow } = useRoom();
  const described = facilities.filter(({ description, location }) => description || location);
  const spoken = [
    sentence(name),
    ...described.map(({ description, location }) => sentence(description, location)),
  ];
  return (
    <Spoken text={spoken.join(' ')} style={styles.group}>
      {!narrow && <RingedIcon name={ICONS[category]} />}
      <View style={styles.words}>
        <Text variant="label">{name}</Text>
        {described.map(({ id, description, location }, index) => (
          <View key={id} style={index > 0 && styles.further}>
            {description ? <Text variant="small">{description}</Text> : null}
            {location ? (
              <Text variant="small" color="muted">
                {location}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
    </Spoken>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.md, padding: space.md },
  words: { flex: 1, justifyContent: 'center' },
  further: { marginTop: space.sm },
});
