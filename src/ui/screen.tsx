import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from './button';
import { Fill } from './layout';
import { Heading } from './text';
import { Toast } from './toast';

export interface ScreenLayoutProps {
  title: string;
  /** Given on a pushed screen, which gets a back arrow and a smaller title. */
  onBack?: () => void;
  backLabel?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action. It stays above the tab bar and the keyboard. */
  footer?: ReactNode;
  /** Set when `children` hold a virtualised list, which scrolls by itself. */
  hasList?: boolean;
  children?: ReactNode;
}

// Lets a browser's keyboard scroll a screen that has no control to focus.
const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

export function Screen({
  title,
  onBack,
  backLabel = 'Back',
  actions,
  footer,
  hasList,
  children,
}: ScreenLayoutProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View role="main" style={styles.screen}>
        <View style={styles.header(onBack !== undefined)}>
          {onBack && <IconButton label={backLabel} icon={ArrowLeft} onPress={onBack} />}
          <Fill>
            <Heading level={1} preset={onBack ? 'heading' : 'title'}>
              {title}
            </Heading>
          </Fill>
          {actions}
        </View>
        <View style={styles.fill}>
          {hasList ? (
            <View style={styles.listContent}>{children}</View>
          ) : (
            <ScrollView
              contentContainerStyle={styles.scrollContent}
              keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
              keyboardShouldPersistTaps="handled"
              tabIndex={SCROLL_TAB_INDEX}
            >
              {children}
            </ScrollView>
          )}
          <Toast />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  fill: { flex: 1 },
  screen: {
    backgroundColor: theme.colors.background,
    flex: 1,
    paddingTop: runtime.insets.top,
  },
  header: (hasBackButton: boolean) => ({
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 64,
    paddingLeft: hasBackButton ? theme.space.xs : theme.space.lg,
    paddingRight: theme.space.xs,
    paddingVertical: theme.space.sm,
  }),
  scrollContent: {
    flexGrow: 1,
    gap: theme.space.lg,
    paddingBottom: theme.space.lg,
    paddingHorizontal: theme.space.lg,
  },
  listContent: { flex: 1, gap: theme.space.md, paddingHorizontal: theme.space.lg },
  footer: {
    borderTopColor: theme.colors.divider,
    borderTopWidth: 1,
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
}));
