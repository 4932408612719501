import { useRef } from "react";
import { FlatList } from "react-native";
import { Pill } from "./Pill";
import { STRIP } from "./strip";

type Props<Value> = {
  tabs: { value: Value; label: string; count?: number }[];
  selected: Value;
  onSelect: (value: Value) => void;
};

/** A tapped tab slides towards the middle, which shows it whole and reveals the next. */
export const PillTabs = <Value extends string>({ tabs, selected, onSelect }: Props<Value>) => {
  const list = useRef<FlatList<(typeof tabs)[number]>>(null);

  const handlePress = (index: number) => {
    onSelect(tabs[index].value);
    list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  };

  return (
    <FlatList
      ref={list}
      {...STRIP}
      role="tablist"
      data={tabs}
      renderItem={({ item: { value, ...words }, index }) => (
        <Pill role="tab" {...words} isSelected={value === selected} onPress={() => handlePress(index)} />
      )}
      // Without this, a tap before the tabs are measured would throw.
      onScrollToIndexFailed={() => undefined}
    />
  );
};
