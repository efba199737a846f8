import { useImperativeHandle } from "react";

export { ScrollView as BottomSheetScrollView, View as BottomSheetFooter } from "react-native";

/** The library's own mock neither renders the footer nor reports a close. */
export default function BottomSheet({ ref, footerComponent: Footer, onClose, children }) {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return (
    <>
      {children}
      {Footer && <Footer />}
    </>
  );
}
