import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GUTTER, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { SyncBanner } from './sync-banner';
import { IconButton } from './ui/button';
import { Text, type Ink } from './ui/text';

interface Props extends PropsWithChildren {
  title: string;
  /** A quiet line under a tab's title, or a spaced one over any other title. */
  caption?: string;
  captionInk?: Ink;
  /** A tab has a large title, and no way back. */
  tab?: boolean;
  /** Buttons at the header's end. */
  actions?: ReactNode;
  /** Stays under the content. */
  footer?: ReactNode;
  /** False for content that lays itself out, such as a list. It then has no gutter. */
  scroll?: boolean;
  /** Takes all of a laptop's width. */
  wide?: boolean;
}

/** The frame of every signed-in screen: insets, header, sync banner, keyboard and a readable width. */
export function Screen(props: Props): ReactNode {
  const { title, caption, captionInk = 'quiet', tab, actions, footer, scroll = true, children } = props;
  const styles = useStyles();
  const wide = props.wide && styles.wide;
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: tab ? 0 : bottom, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <View style={[styles.ground, insets]}>
        <View style={[styles.header, tab && styles.tabHeader, wide]}>
          {!tab && <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />}
          <View style={tab ? styles.tabTitle : styles.title}>
            <Text role="heading" variant={tab ? 'title' : 'heading'} numberOfLines={1} centered={!tab}>
              {title}
            </Text>
            {caption !== undefined && (
              <Text variant={tab ? 'small' : 'overline'} ink={captionInk} numberOfLines={1} centered={!tab}>
                {caption}
              </Text>
            )}
          </View>
          <View style={styles.actions}>{actions}</View>
        </View>
        <SyncBanner />
        {scroll ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, wide]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  header: { ...COLUMN, flexDirection: 'row', alignItems: 'center', padding: 4 },
  tabHeader: { paddingLeft: GUTTER, paddingRight: GUTTER, paddingTop: 14, paddingBottom: 8 },
  title: { flex: 1, flexDirection: 'column-reverse' },
  tabTitle: { flex: 1 },
  actions: { flexDirection: 'row', gap: 8, minWidth: TARGET.normal },
  content: { ...COLUMN, padding: GUTTER, paddingTop: 8, gap: GUTTER },
  body: { ...COLUMN, flex: 1 },
  wide: { maxWidth: '100%' },
  footer: { ...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8 },
}));
