import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, size, space, typography, useColors, useScheme } from '../../lib/theme';
import { Row, Text } from '../ui';
import type { WallTimePickerProps } from './wall-time-picker-props';

export function WallTimePicker({ value, firstDay, lastDay, dateOnly, onChange }: WallTimePickerProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Field
        label={t('planner.when.date')}
        type="date"
        min={firstDay}
        max={lastDay}
        value={value.day}
        onChange={({ target }) => onChange({ ...value, day: target.value })}
      />
      {!dateOnly && (
        <Field
          label={t('planner.when.time')}
          type="time"
          value={value.time}
          onChange={({ target }) => onChange({ ...value, time: target.value })}
        />
      )}
    </Row>
  );
}

function Field({ label, ...input }: ComponentProps<'input'> & { label: string }) {
  const colors = useColors();
  const style = {
    minHeight: size.touch,
    paddingInline: space.md,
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
      <input {...input} style={style} />
    </label>
  );
}
