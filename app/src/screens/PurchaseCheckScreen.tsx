import { PhotoAnalysis } from "../components/matching/PhotoAnalysis";
import { PurchaseResult } from "../components/matching/PurchaseResult";
import { checkPurchase } from "../store";
import type { RootScreenProps } from "../types/navigation";

export const PurchaseCheckScreen = ({ navigation, route }: RootScreenProps<"PurchaseCheck">) => (
  <PhotoAnalysis
    feature="purchaseCheck"
    photo={route.params?.photo}
    analyse={checkPurchase}
    onPick={(photo) => navigation.setParams({ photo })}
  >
    {(check, props) => <PurchaseResult check={check} {...props} />}
  </PhotoAnalysis>
);
