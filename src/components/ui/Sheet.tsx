import type BottomSheet from "@gorhom/bottom-sheet";
import { useRef } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { createThemedStyles } from "@/src/theme/createThemedStyles";

import { SheetBody, type SheetBodyProps } from "./SheetBody";

export type SheetProps = SheetBodyProps & {
  /** Names the sheet for screen readers. */
  label: string;
};

/**
 * A bottom sheet that is open while it is mounted. The Modal covers the tab bar, keeps a screen
 * reader inside the sheet, and receives Android's back button.
 */
export function Sheet({ label, ...bodyProps }: SheetProps) {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = () => sheetRef.current?.close();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView style={styles.scrim} onAccessibilityEscape={closeSheet}>
        <SheetBody sheetRef={sheetRef} {...bodyProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
