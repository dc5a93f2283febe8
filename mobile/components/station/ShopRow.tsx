import { openState, weekOfHours, type OpeningSpan } from '@perron/domain/opening-hours';
import type { Shop } from '@perron/domain/station-content';
import { localDay, weekdayOf } from '@perron/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sentence } from '../../lib/format/formatter';
import { useFormat } from '../../lib/format/use-format';
import { dayHoursText, openStateText } from '../../lib/stations/hours-text';
import { space } from '../../lib/theme';
import { Icon, Row, Spoken, Tag, Tappable, Text } from '../ui';

export function ShopRow({ shop, timeZone, nowMs }: { shop: Shop; timeZone: string; nowMs: number }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const open = openState(shop.openingHours, nowMs, timeZone);
  const status = openStateText(t, useFormat(), open);
  const spoken = sentence(shop.name, shop.category, status);
  const today = weekdayOf(localDay(nowMs, timeZone));

  const summary = (
    <View style={styles.words}>
      <Row>
        <Text variant="label" style={styles.shrinking}>
          {shop.name}
        </Text>
        {shop.category ? (
          <Text variant="small" color="muted" style={styles.shrinking}>
            {shop.category}
          </Text>
        ) : null}
      </Row>
      <Tag tone={open.state === 'open' ? 'onTime' : 'neutral'} label={status} />
    </View>
  );

  if (open.state === 'unknown') {
    return (
      <Spoken text={spoken} style={styles.shop}>
        {summary}
      </Spoken>
    );
  }
  return (
    <View>
      <Tappable
        aria-label={spoken}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        style={styles.shop}
      >
        {summary}
        <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Tappable>
      {unfolded && (
        <View style={styles.week}>
          {weekOfHours(shop.openingHours).map(({ day, spans }) => (
            <DayHours key={day} day={day} spans={spans} today={day === today} />
          ))}
        </View>
      )}
    </View>
  );
}

function DayHours({ day, spans, today }: { day: number; spans: OpeningSpan[]; today: boolean }) {
  const { t } = useTranslation();
  const name = useFormat().weekday(day, 'wide');
  const hours = dayHoursText(t, spans);
  const look = today ? ({ variant: 'smallLabel' } as const) : ({ variant: 'small', color: 'muted' } as const);
  return (
    <Spoken text={sentence(today && t('common.today'), name, ...hours)} style={styles.day}>
      <Text {...look}>{name}</Text>
      <View style={styles.spans}>
        {hours.map((text, index) => (
          <Text key={index} {...look} figures>
            {text}
          </Text>
        ))}
      </View>
    </Spoken>
  );
}

const styles = StyleSheet.create({
  shop: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  shrinking: { flexShrink: 1 },
  week: { gap: space.sm, padding: space.md, paddingTop: 0 },
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  spans: { flexGrow: 1, alignItems: 'flex-end' },
});
