import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CardCell } from "@/src/components/ui/CardCell";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen, screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { loadLicences } from "@/src/data/loadLicences";
import { spacing } from "@/src/theme/metrics";

import { LicenceRow } from "./LicenceRow";

export function LicencesScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [licences] = useState(loadLicences);
  const [expandedName, setExpandedName] = useState<string | null>(null);

  return (
    <Screen>
      <NavigationHeader title={t("about.licences")} />
      <FlashList
        data={licences}
        extraData={expandedName}
        keyExtractor={(licence) => licence.name}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        ListHeaderComponent={
          <Text isSecondary style={[screenStyles.column, styles.introduction]}>
            {t("about.licencesIntroduction")}
          </Text>
        }
        renderItem={({ item: licence, index }) => (
          <View style={screenStyles.column}>
            <CardCell isFirst={index === 0} isLast={index === licences.length - 1}>
              <LicenceRow
                licence={licence}
                isExpanded={licence.name === expandedName}
                onToggle={() =>
                  setExpandedName(licence.name === expandedName ? null : licence.name)
                }
              />
            </CardCell>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.lg },
});
