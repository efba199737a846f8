import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { isWordToken, type Token, type WordToken } from "@/src/domain/content";
import { groupTokensBySpace } from "@/src/domain/tokenGroups";
import { useBook } from "@/src/hooks/useBook";
import { useLessonTextStyle } from "@/src/hooks/useLessonTextStyle";
import { useFontScale } from "@/src/theme/useFontScale";

const SPACE_WIDTH_EM = 0.28;

type Props = {
  sentenceId: string;
  renderWord: (token: WordToken) => ReactNode;
};

/** Lays words out as siblings in a wrapping row, because a nested Text takes no touches or corners. */
export function TokenFlow({ sentenceId, renderWord }: Props) {
  const groups = groupTokensBySpace(useBook().getTokens(sentenceId));
  const textStyle = useLessonTextStyle().en;
  const columnGap = textStyle.fontSize * useFontScale() * SPACE_WIDTH_EM;

  const renderToken = (token: Token) => (
    <Fragment key={token.index}>
      {isWordToken(token) ? renderWord(token) : <Text style={textStyle}>{token.surface}</Text>}
    </Fragment>
  );

  // Most groups are a single word, which needs no view to keep it on one line.
  return (
    <View style={[styles.flow, { columnGap }]}>
      {groups.map((group, groupIndex) =>
        group.length === 1 ? (
          group.map(renderToken)
        ) : (
          <View key={groupIndex} style={styles.group}>
            {group.map(renderToken)}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  group: { flexDirection: "row", alignItems: "center" },
});
