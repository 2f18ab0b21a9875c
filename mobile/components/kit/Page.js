import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useFrameInsets } from '../../hooks/useFrameInsets';
import { reconnect, useOnline } from '../../hooks/useOnline';
import { colors, sizes, space } from '../../utils/theme';
import { Banner } from './Banner';
import { Header } from './Header';

function usePullToRefresh(onRefresh, top) {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  async function refresh() {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      progressViewOffset={top}
      tintColor={colors.brand}
    />
  );
}

/**
 * The frame of every screen: header, insets, keyboard, a `footer` for the main action, and the
 * offline banner. Its children scroll in a padded column. A map or a long list passes a function
 * instead, which fills the screen and gets `{top, bottom, contentStyle}` to keep clear of the bars.
 */
export function Page({
  title,
  action,
  footer,
  grey,
  offlineBanner = true,
  onRefresh,
  scrollRef,
  children,
}) {
  const { t } = useTranslation();
  const insets = useFrameInsets();
  const showBanner = !useOnline() && offlineBanner;
  const [bannerHeight, setBannerHeight] = useState(0);
  const refreshControl = usePullToRefresh(onRefresh, insets.top);

  const floor = footer ? 0 : insets.bottom;
  const bottom = floor + (showBanner ? bannerHeight + space.s : 0);
  const contentStyle = {
    paddingTop: insets.top + space.l,
    paddingBottom: bottom + space.gutter,
    paddingHorizontal: space.gutter,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, grey && styles.grey]}>
      <Header title={title} action={action} />
      <View style={styles.body}>
        {typeof children === 'function' ? (
          children({ top: insets.top, bottom, contentStyle })
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.column, styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        )}
        {showBanner && (
          <View
            style={[styles.banner, { bottom: floor + space.s }]}
            onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
          >
            <Banner
              icon="cloud-off-outline"
              message={
                typeof offlineBanner === 'string' ? offlineBanner : t('states.offlineBanner')
              }
              actionLabel={t('actions.retry')}
              onAction={reconnect}
            />
          </View>
        )}
      </View>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.m }]}>
          <View style={[styles.column, styles.actions]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
  grey: { backgroundColor: colors.listPage },
  body: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.l },
  banner: { position: 'absolute', left: space.m, right: space.m },
  footer: {
    paddingTop: space.m,
    paddingHorizontal: space.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.white,
  },
  actions: { gap: space.s },
});
