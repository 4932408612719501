import { CATEGORIES, KINDS_BY_CATEGORY, type Category, type Garment, type Kind } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/useNames";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { Sheet } from "../common/Sheet";
import { useSheet } from "../common/useSheet";
import { Choices } from "./Choices";

type Props = { garment: Garment; onChoose: (kind: Kind) => void };

export const CategoryRow = ({ garment: { category, kind }, onChoose }: Props) => {
  const { t } = useTranslation();
  const { nameKind } = useNames();
  const sheet = useSheet();
  const nameCategory = (named: Category) => t(`categories.${named}`);

  const handleChooseCategory = (chosen: Category) => {
    if (chosen !== category) onChoose(KINDS_BY_CATEGORY[chosen][0]);
  };

  return (
    <>
      <ListRow
        label={t("garment.category")}
        value={[...new Set([nameCategory(category), nameKind(kind)])].join(" · ")}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.state}
        title={t("garment.category")}
        footer={<Button label={t("common.done")} onPress={sheet.state.onClose} />}
      >
        <Choices options={CATEGORIES} value={category} name={nameCategory} onChoose={handleChooseCategory} />
        <Section title={t("garment.kind")}>
          <Choices<Kind> options={KINDS_BY_CATEGORY[category]} value={kind} name={nameKind} onChoose={onChoose} />
        </Section>
      </Sheet>
    </>
  );
};
