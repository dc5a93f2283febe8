import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ModalProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, themedStyles } from '../../../lib/theme';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
  onShow?(): void;
  /** As high as the screen, whatever it holds. */
  full?: boolean;
  /** Off for content that fills the sheet or scrolls by itself. */
  scroll?: boolean;
  /** A button beside Close. */
  action?: ReactNode;
  /** Stays in place under the title. */
  header?: ReactNode;
  /** Stays in place above the keyboard. */
  footer?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  onShow,
  full,
  scroll = true,
  action,
  header,
  footer,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <CoverableModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // In a browser the sheet takes the keyboard only after its fade, which would lose the first keys.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.md }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, full && styles.filling, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.titleRow}>
            <Text variant="title" level={1} style={styles.filling}>
              {title}
            </Text>
            {action}
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {header ? <View style={styles.header}>{header}</View> : null}
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </CoverableModal>
  );
}

const CoverContext = createContext<((covered: boolean) => void) | undefined>(undefined);

/** Phones hide a modal from screen readers while another is open over it. A browser has to be told. */
function CoverableModal({ children, ...modal }: ModalProps) {
  const [covered, setCovered] = useState(false);
  const coverParent = use(CoverContext);
  useEffect(() => {
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [coverParent]);
  return (
    <Modal {...modal} aria-hidden={covered && Platform.OS === 'web'}>
      <CoverContext value={setCovered}>{children}</CoverContext>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  filling: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
  header: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  content: { gap: space.md, padding: space.md, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
