import { useCallback, useEffect, useState } from "react";
import { usePorts, type Product } from "../../ports";

type PriceList = { status: "loading" | "ready" | "failed" | "unavailable"; prices: Partial<Record<Product, string>> };

export const usePrices = (): PriceList & { reload: () => void } => {
  const { billing } = usePorts();
  const [list, setList] = useState<PriceList>({ status: billing ? "loading" : "unavailable", prices: {} });

  const reload = useCallback(() => {
    billing?.getPlans().then(
      (plans) => setList({ status: "ready", prices: Object.fromEntries(plans.map(({ id, price }) => [id, price])) }),
      () => setList({ status: "failed", prices: {} }),
    );
  }, [billing]);
  useEffect(reload, [reload]);

  return { ...list, reload };
};
