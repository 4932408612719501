import {
  COLOURS,
  hasSleeves,
  HEM_LENGTHS_BY_CATEGORY,
  isClothing,
  SLEEVE_LENGTHS,
  STYLES,
  type Garment,
  type GarmentFacts,
} from "@penderie/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNames } from "../../i18n/useNames";
import { editGarment, useAppDispatch } from "../../store";
import { Swatch } from "../common/Swatch";
import { CategoryRow } from "./CategoryRow";
import { FactRow } from "./FactRow";
import { refile } from "./refile";
import { WARMTH_LEVELS, WarmthGauge } from "./WarmthGauge";

type Props = { garment: Garment };

export const FactList = ({ garment }: Props) => {
  const { t } = useTranslation();
  const { nameColour, nameWarmth } = useNames();
  const dispatch = useAppDispatch();
  const edit = (changes: Partial<GarmentFacts>) => dispatch(editGarment(garment.id, changes));

  return (
    <View>
      <CategoryRow garment={garment} onChoose={(kind) => edit(refile(garment, kind))} />
      <FactRow
        label={t("garment.colour")}
        options={COLOURS}
        value={garment.colour}
        name={nameColour}
        draw={(colour) => <Swatch colour={colour} />}
        onChoose={(colour) => edit({ colour })}
      />
      <FactRow
        label={t("garment.style")}
        options={STYLES}
        value={garment.style}
        name={(style) => t(`styles.${style}`)}
        onChoose={(style) => edit({ style })}
      />
      <FactRow
        label={t("garment.warmth")}
        options={WARMTH_LEVELS}
        value={garment.warmth}
        name={nameWarmth}
        draw={(warmth) => <WarmthGauge warmth={warmth} />}
        onChoose={(warmth) => edit({ warmth })}
      />
      {hasSleeves(garment.category) && (
        <FactRow
          label={t("garment.sleeves")}
          options={SLEEVE_LENGTHS}
          value={garment.sleeveLength}
          name={(length) => t(`sleeveLengths.${length}`)}
          onChoose={(sleeveLength) => edit({ sleeveLength })}
        />
      )}
      {isClothing(garment.category) && (
        <FactRow
          label={t("garment.hem")}
          options={HEM_LENGTHS_BY_CATEGORY[garment.category]}
          value={garment.hemLength}
          name={(length) => t(`hemLengths.${length}`)}
          onChoose={(hemLength) => edit({ hemLength })}
        />
      )}
    </View>
  );
};
