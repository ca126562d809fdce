import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../context/runtime';
import { useAppNavigation } from '../navigation/routes';
import { createThemedStyles } from '../theme/appTheme';
import { SPACING } from '../theme/tokens';
import { OfflineBanner } from './OfflineBanner';
import { Avatar, Button, Column, IconButton, Row, Text, Touchable } from './ui';

export interface ScreenFrameProps {
  title: string;
  subtitle?: ReactNode;
  /** At the end of the header. */
  actions?: ReactNode;
  /** Stays below the content. */
  footer?: ReactNode;
  /** Replaces going back. Null hides the button. */
  onBack?: (() => void) | null;
  children: ReactNode;
}

export function Screen({ title, subtitle, actions, footer, onBack, children }: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row gap="md" style={styles.header}>
        {onBack !== null && (
          <IconButton
            label="Volver"
            icon="arrow-left"
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <Column fill>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle}
        </Column>
        {actions}
      </Row>
      <OfflineBanner />
      <Column fill>{children}</Column>
      {footer !== undefined && <Row style={styles.footer}>{footer}</Row>}
    </View>
  );
}

/** Scrolls, and keeps the focused field clear of the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxxl * 2}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <Column gap="lg" style={useStyles().content}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

export function ScrollScreen({ children, ...props }: ScreenFrameProps) {
  return (
    <Screen {...props}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

/** Controls that stay above a screen's list. */
export function Toolbar({ children }: { children: ReactNode }) {
  return (
    <Column gap="sm" style={useStyles().toolbar}>
      {children}
    </Column>
  );
}

export function TabScreen({
  title,
  actions,
  children,
}: Pick<ScreenFrameProps, 'title' | 'actions' | 'children'>) {
  const styles = useStyles();
  const account = useAccount();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="xs" style={styles.header}>
        <Text variant="title" role="heading" numberOfLines={1} fill>
          {title}
        </Text>
        {actions}
        {account ? (
          <Touchable
            label="Tu perfil"
            onPress={() => navigation.navigate('Reader', { readerId: account.id })}
            style={styles.avatar}
          >
            <Avatar reader={account} />
          </Touchable>
        ) : (
          <Button label="Entrar" compact onPress={() => navigation.navigate('Welcome')} />
        )}
      </Row>
      <OfflineBanner />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  avatar: { alignItems: 'flex-end' },
  toolbar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
