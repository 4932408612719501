import { PhotoAnalysis } from "../components/matching/PhotoAnalysis";
import { RecreationResult } from "../components/matching/RecreationResult";
import { recreateLook } from "../store";
import type { RootScreenProps } from "../types/navigation";

export const RecreateScreen = ({ navigation, route }: RootScreenProps<"Recreate">) => (
  <PhotoAnalysis
    feature="recreate"
    photo={route.params?.photo}
    analyse={recreateLook}
    onPick={(photo) => navigation.setParams({ photo })}
  >
    {(recreation, props) => <RecreationResult recreation={recreation} {...props} />}
  </PhotoAnalysis>
);
