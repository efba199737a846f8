import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
} from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View, type ViewInstance } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MOTION_DURATION_MS, radii, spacing } from "@/src/theme/metrics";

const MAX_SHEET_WIDTH = 560;
/** The default easing starts slowly, which keeps the content off screen for several frames. */
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

// A new `footerComponent` would remount the footer, so its content reaches it through a context.
const FooterContext = createContext<ReactNode>(null);

export type SheetBodyProps = {
  /** Called once the user has dismissed the sheet. The parent then unmounts it. */
  onClose: () => void;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** The content scrolls back to its top when this changes. */
  scrollKey?: string;
  children: ReactNode;
};

type Props = SheetBodyProps & {
  sheetRef: RefObject<BottomSheet | null>;
  closeButtonRef?: Ref<ViewInstance>;
};

/** Fills its parent with a sheet that slides in as it mounts, and closes it on a tap outside. */
export function SheetBody({
  sheetRef,
  closeButtonRef,
  onClose,
  footer,
  scrollKey,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + spacing.lg;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  const measuredFooter = (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.content, styles.footer, { paddingBottom: bottomPadding }]}
    >
      {footer}
    </View>
  );

  return (
    <>
      <Pressable
        ref={closeButtonRef}
        role="button"
        aria-label={t("common.close")}
        onPress={() => sheetRef.current?.close()}
        style={StyleSheet.absoluteFill}
      />
      <FooterContext value={measuredFooter}>
        <BottomSheet
          // A full-height sheet can keep its old position when the window shrinks.
          key={height}
          ref={sheetRef}
          enablePanDownToClose
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          maxDynamicContentSize={height - insets.top - spacing.xxl}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          footerComponent={footer ? SheetFooter : undefined}
          style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }]}
          onClose={onClose}
        >
          <BottomSheetScrollView ref={scrollRef}>
            <View
              style={[
                styles.content,
                { paddingBottom: footer ? footerHeight + spacing.md : bottomPadding },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </>
  );
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 44,
    height: 5,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: spacing.lg + spacing.xs },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
