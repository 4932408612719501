import { selectTags, useAppSelector } from "../../store";
import { toggled } from "../../utils/toggled";
import { Chip } from "../common/Chip";

type Props = { selected: string[]; onChange: (tags: string[]) => void };

/** Rarer tags are found by typing them. */
const MOST_USED = 40;

/** The wardrobe's tags, to tick. They stand in alphabetical order, so that ticking one moves none. */
export const TagChips = ({ selected, onChange }: Props) => {
  const common = useAppSelector(selectTags).slice(0, MOST_USED);
  return [...new Set([...common, ...selected])]
    .sort((a, b) => a.localeCompare(b))
    .map((tag) => (
      <Chip
        key={tag}
        label={tag}
        isSelected={selected.includes(tag)}
        onPress={() => onChange(toggled(selected, tag))}
      />
    ));
};
