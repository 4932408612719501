import { COLOURS } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/useNames";
import { selectReadyGarments, selectTags, useAppSelector } from "../../store";
import { toggled } from "../../utils/toggled";
import { Button } from "../common/Button";
import { Pill } from "../common/Pill";
import { Section } from "../common/Section";
import { Sheet, type SheetState } from "../common/Sheet";
import { Swatch } from "../common/Swatch";
import { Wrap } from "../common/Wrap";
import { NO_FILTER, type Filter } from "./filterGarments";
import { TagChips } from "./TagChips";

type Props = SheetState & { filter: Filter; matchCount: number; onChange: (filter: Filter) => void };

export const FilterSheet = ({ filter, matchCount, onChange, ...state }: Props) => {
  const { t } = useTranslation();
  const { nameColour } = useNames();
  const hasTags = useAppSelector(selectTags).length > 0;
  const owned = new Set(useAppSelector(selectReadyGarments).map(({ colour }) => colour));

  const footer = (
    <>
      <Button label={t("wardrobe.show", { count: matchCount })} onPress={state.onClose} />
      <Button variant="plain" label={t("wardrobe.clearFilters")} onPress={() => onChange(NO_FILTER)} />
    </>
  );

  return (
    <Sheet {...state} title={t("wardrobe.filter")} footer={footer}>
      <Section title={t("garment.colour")}>
        <Wrap>
          {COLOURS.filter((colour) => owned.has(colour) || filter.colours.includes(colour)).map((colour) => (
            <Pill
              key={colour}
              role="checkbox"
              label={nameColour(colour)}
              adornment={<Swatch colour={colour} />}
              isSelected={filter.colours.includes(colour)}
              onPress={() => onChange({ ...filter, colours: toggled(filter.colours, colour) })}
            />
          ))}
        </Wrap>
      </Section>
      {hasTags && (
        <Section title={t("tags.title")}>
          <Wrap>
            <TagChips selected={filter.tags} onChange={(tags) => onChange({ ...filter, tags })} />
          </Wrap>
        </Section>
      )}
    </Sheet>
  );
};
