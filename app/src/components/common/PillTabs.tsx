import { Pill } from "./Pill";
import { Strip } from "./Strip";

type Props<Value> = {
  tabs: { value: Value; label: string; count?: number }[];
  selected: Value;
  onSelect: (value: Value) => void;
};

export const PillTabs = <Value extends string>({ tabs, selected, onSelect }: Props<Value>) => (
  <Strip role="tablist">
    {tabs.map(({ value, label, count }) => (
      <Pill
        key={value}
        role="tab"
        label={label}
        count={count}
        isSelected={value === selected}
        onPress={() => onSelect(value)}
      />
    ))}
  </Strip>
);
