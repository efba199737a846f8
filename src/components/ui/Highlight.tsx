import { View, type ViewProps } from "react-native";

/**
 * A rounded view that has a background only in some states. Android flattens a View without one,
 * and recreates it without its `borderRadius` (facebook/react-native#52415).
 */
export function Highlight(props: ViewProps) {
  return <View collapsable={false} {...props} />;
}
