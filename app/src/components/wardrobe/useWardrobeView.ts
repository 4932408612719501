import type { Category, Garment } from "@penderie/core";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { selectGarments, selectQueuedPhotos, selectReadyGarments, useAppSelector } from "../../store";
import { filterGarments, NO_FILTER } from "./filterGarments";
import { hasFailed, isRepeat, type WardrobeItem } from "./hitches";

type Tab = Category | "all";

const TABS: Tab[] = ["all", "top", "bottom", "outer", "dress", "shoes", "head", "accessory"];

const under = (tab: Tab, garments: Garment[]) => garments.filter(({ category }) => tab === "all" || category === tab);

/** What the grid shows. Pieces on their way lead every view, since they have no category yet; failed ones only the full one. */
export const useWardrobeView = () => {
  const { t } = useTranslation();
  const garments = useAppSelector(selectGarments);
  const ready = useAppSelector(selectReadyGarments);
  const photos = useAppSelector(selectQueuedPhotos);
  const [tab, setTab] = useState<Tab>("all");
  const [filter, setFilter] = useState(NO_FILTER);

  const settledFilter = useDeferredValue(filter);
  const matching = useMemo(() => filterGarments(ready, settledFilter, t), [ready, settledFilter, t]);
  const items = useMemo((): WardrobeItem[] => {
    const shown = under(tab, matching);
    const unfinished = [
      ...photos.filter((photo) => !isRepeat(photo) && !garments.some(({ id }) => id === photo.id)),
      ...garments.filter(({ status }) => status !== "ready"),
    ];
    return [...unfinished.filter((item) => shown.length === ready.length || !hasFailed(item)), ...shown];
  }, [photos, garments, ready, tab, matching]);
  const tabs = TABS.map((value) => ({
    value,
    label: value === "all" ? t("wardrobe.all") : t(`categories.${value}`),
    count: under(value, matching).length,
  }));

  return {
    items,
    tabs,
    tab,
    setTab,
    filter,
    setFilter,
    matchCount: matching.length,
    isEmpty: garments.length + photos.length === 0,
  };
};
