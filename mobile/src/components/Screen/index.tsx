import { useIsFocused } from "@react-navigation/native";
import { Refusal } from "@repasse/domain/core";
import { LinearGradient } from "expo-linear-gradient";
import { createContext, use, type ReactNode, type Ref } from "react";
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
  type ScrollView,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { backdrop, colors, radii, sizes, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { queries } from "@/lib/reads/queries";
import { useRead, type Read } from "@/lib/reads/useRead";
import { useIsDemo } from "@/stores/mode";
import { useOffline } from "@/stores/connection";
import { FormScrollView } from "../FormScrollView";
import { ScreenStatusBar } from "../ScreenStatusBar";
import { ScreenTitle } from "../ScreenTitle";
import { Steps } from "../Steps";
import { Text } from "../Text";
import { TopBar, type TopBarProps } from "../TopBar";
import { OfflineBanner } from "./OfflineBanner";

interface Props extends TopBarProps {
  title?: string;
  subtitle?: string;
  titleAside?: ReactNode;
  step?: 1 | 2 | 3;
  /** Stands in the steps' place, where it does not scroll away. */
  pinned?: ReactNode;
  /** What the screen shows: gives the offline banner its age, and pull to refresh. */
  read?: Pick<Read<unknown>, "savedAt" | "error" | "refreshing" | "refresh">;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False for a body that scrolls by itself, such as a list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The body scrolls this far under the footer, so that its edge is hidden behind the total bar. */
export const UNDER_FOOTER = radii.float;

const FootInset = createContext(0);

/** The room that a body which scrolls by itself must leave under its last item. */
export const useFootInset = () => use(FootInset);

export function Screen({ scrollRef, children, ...props }: Props) {
  const { title, subtitle, titleAside, step, read, footer, scroll = true, dark } = props;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDemo = useIsDemo();
  // A first visit to a screen that reads nothing must still learn whether the money is real.
  useRead(isDemo === undefined && !read ? queries.support() : null);
  const offline = useOffline();
  const isStale = read?.error instanceof Refusal && read?.savedAt !== undefined;
  const foot = Math.max(insets.bottom, spacing.lg);
  const bodyFoot = footer ? UNDER_FOOTER + spacing.md : foot;

  const body = (
    <>
      {title ? <ScreenTitle {...{ title, subtitle, dark }} aside={titleAside} /> : null}
      {children}
    </>
  );

  return (
    <View style={[styles.fill, { backgroundColor: dark ? colors.ink : colors.white }]}>
      {!dark && <LinearGradient {...backdrop} style={StyleSheet.absoluteFill} />}
      {isFocused && <ScreenStatusBar style={dark ? "light" : "dark"} />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { marginLeft: insets.left, marginRight: insets.right }]}
      >
        <View
          style={[styles.column, styles.head, { paddingTop: Math.max(insets.top, spacing.sm) }]}
        >
          {isDemo && (
            <Text
              role="status"
              variant="caption"
              maxFontSizeMultiplier={1.2}
              color={dark ? "mutedOnDark" : "muted"}
              center
            >
              {commonTexts().demo}
            </Text>
          )}
          <TopBar {...props} />
        </View>
        <View role="main" style={styles.fill}>
          {(offline || isStale || step) && (
            <View style={[styles.column, styles.status]}>
              {(offline || isStale) && <OfflineBanner offline={offline} savedAt={read?.savedAt} />}
              {props.pinned ?? (step && <Steps current={step} />)}
            </View>
          )}
          {scroll ? (
            <FormScrollView
              ref={scrollRef}
              contentContainerStyle={[styles.column, styles.body, { paddingBottom: bodyFoot }]}
              refreshControl={
                read && (
                  <RefreshControl
                    refreshing={read.refreshing}
                    onRefresh={read.refresh}
                    tintColor={dark ? colors.white : colors.purple}
                  />
                )
              }
            >
              {body}
            </FormScrollView>
          ) : (
            <FootInset value={bodyFoot}>
              <View style={[styles.fill, styles.column, styles.body]}>{body}</View>
            </FootInset>
          )}
          {footer ? (
            <View style={[styles.column, styles.footer, { paddingBottom: foot }]}>{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
  },
  head: { gap: spacing.xs, paddingBottom: spacing.sm },
  status: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  body: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, marginTop: -UNDER_FOOTER },
});
