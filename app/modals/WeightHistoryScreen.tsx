import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import Button from "@/src/components/ui/Button";
import EmptyState from "@/src/components/ui/EmptyState";
import WeightRow from "@/src/components/weight/WeightRow";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useToday } from "@/src/hooks/useDays";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import { useWeightHistory } from "@/src/hooks/useWeights";
import { t } from "@/src/i18n";

export default function WeightHistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { weights, readMore } = useWeightHistory();
  const { remove } = useRecordActions("weightEntry");
  const add = (): void => navigation.navigate("AddWeight", { date: today, kg: weights?.[0]?.kg });

  return (
    <Page
      scrolls={false}
      header={<TopBar title={t("weight.historyTitle")} />}
      footer={<Button label={t("weight.add")} onPress={add} />}
    >
      {weights && (
        <FlashList
          data={weights.map((weight, index) => ({ weight, previous: weights[index + 1] }))}
          keyExtractor={({ weight }) => weight.id}
          renderItem={({ item: { weight, previous } }) => (
            <WeightRow
              weight={weight}
              previous={previous}
              onOpen={() =>
                navigation.navigate("AddWeight", {
                  date: weight.date,
                  kg: weight.kg,
                  editing: true,
                })
              }
              onDelete={() => reportFailure(remove(weight.id, t("weight.weight")))}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={ScalesIcon}
              title={t("weight.noHistory")}
              message={t("weight.noHistoryHint")}
            />
          }
          onEndReached={readMore}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // The last row can be scrolled clear of a toast.
  list: { paddingHorizontal: space.lg, paddingBottom: 56 },
});
