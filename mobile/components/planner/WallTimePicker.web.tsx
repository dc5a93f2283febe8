import { daysBetween, shiftDay } from '@perron/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/use-format';
import { radius, size, space, typography, useColors, useScheme } from '../../lib/theme';
import { Icon, Row, Text } from '../ui';
import type { WallTimePickerProps } from './wall-time-picker-props';

const twoDigits = (length: number) => Array.from({ length }, (_, value) => String(value).padStart(2, '0'));

/** Lists rather than date and time inputs, which follow the browser's region and may show a 12-hour clock. */
export function WallTimePicker({
  value: { day, time },
  zone,
  firstDay,
  lastDay,
  dateOnly,
  onChange,
}: WallTimePickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = Array.from({ length: daysBetween(firstDay, lastDay) + 1 }, (_, ahead) =>
    shiftDay(firstDay, ahead),
  );
  const [hour, minute] = [time.slice(0, 2), time.slice(3)];
  return (
    <Row>
      <List
        label={t('planner.when.date')}
        values={days}
        value={day}
        wordsFor={(each) => format.day(each, zone)}
        onChange={(next) => onChange({ day: next, time })}
      />
      {!dateOnly && (
        <>
          <List
            label={t('planner.when.hour')}
            values={twoDigits(24)}
            value={hour}
            onChange={(next) => onChange({ day, time: `${next}:${minute}` })}
          />
          <List
            label={t('planner.when.minute')}
            values={twoDigits(60)}
            value={minute}
            onChange={(next) => onChange({ day, time: `${hour}:${next}` })}
          />
        </>
      )}
    </Row>
  );
}

interface ListProps {
  label: string;
  values: string[];
  value: string;
  wordsFor?(value: string): string;
  onChange(value: string): void;
}

function List({ label, values, value, wordsFor = String, onChange }: ListProps) {
  const colors = useColors();
  const style = {
    minHeight: size.touch,
    width: '100%',
    appearance: 'none' as const,
    paddingLeft: space.sm + space.xs,
    paddingRight: space.xl,
    border: `1px solid ${colors.outline}`,
    borderRadius: radius.field,
    background: colors.card,
    color: colors.ink,
    colorScheme: useScheme(),
    outlineColor: colors.accentInk,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  };
  return (
    <label style={{ display: 'grid', flexGrow: 1, gap: space.sm }}>
      <Text variant="smallLabel">{label}</Text>
      <span style={{ position: 'relative', display: 'flex', alignItems: 'center' }}>
        <select value={value} onChange={({ target }) => onChange(target.value)} style={style}>
          {values.map((each) => (
            <option key={each} value={each}>
              {wordsFor(each)}
            </option>
          ))}
        </select>
        <span style={{ position: 'absolute', right: space.sm, display: 'flex', pointerEvents: 'none' }}>
          <Icon name="chevron-down" color="muted" size="medium" />
        </span>
      </span>
    </label>
  );
}
