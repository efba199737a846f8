import type { StyleProp, TextStyle } from "react-native";

import { Text } from "@/src/components/ui/Text";

type Props = { phonetic: string; isSecondary?: boolean; style?: StyleProp<TextStyle> };

export function Phonetic({ phonetic, isSecondary = true, style }: Props) {
  return (
    <Text variant="phonetic" isSecondary={isSecondary} style={style}>
      {`/${phonetic}/`}
    </Text>
  );
}
