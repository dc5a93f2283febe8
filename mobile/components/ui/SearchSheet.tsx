import { LIMITS } from '@perron/domain/limits';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { space } from '../../lib/theme';
import { IconButton } from './design-system/Button';
import { SectionHeading } from './design-system/SectionHeading';
import { Sheet } from './design-system/Sheet';
import { TextField } from './design-system/TextField';

interface Props extends PropsWithChildren {
  title: string;
  placeholder: string;
  typed: string;
  onType(typed: string): void;
  /** The keyboard's search key. */
  onSubmit(): void;
  onClose(): void;
  /** Stay in place under the field. */
  shortcuts?: ReactNode;
}

/** A full-height sheet with a search field that has the keyboard at once. */
export function SearchSheet({
  title,
  placeholder,
  typed,
  onType,
  onSubmit,
  onClose,
  shortcuts,
  children,
}: Props) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);

  function clear() {
    onType('');
    field.current?.focus();
  }

  return (
    <Sheet
      full
      title={title}
      onClose={onClose}
      onShow={() => field.current?.focus()}
      header={
        <>
          <TextField
            ref={field}
            role="searchbox"
            label={placeholder}
            labelHidden
            icon="magnify"
            placeholder={placeholder}
            value={typed}
            onChangeText={onType}
            onSubmitEditing={onSubmit}
            maxLength={LIMITS.searchLength}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
            trailing={
              typed !== '' && (
                <IconButton
                  icon="close-circle"
                  color="muted"
                  label={t('common.stationSearch.clear')}
                  onPress={clear}
                />
              )
            }
          />
          {shortcuts}
        </>
      }
    >
      {children}
    </Sheet>
  );
}

/** Rows that run from edge to edge of a sheet. */
export function SheetRows({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <>
      {title ? <SectionHeading title={title} /> : null}
      <View style={styles.rows}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.md } });
