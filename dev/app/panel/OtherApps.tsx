import { Pill } from "@penderie/app/src/components/common/Pill";
import { Section } from "@penderie/app/src/components/common/Section";
import type { SheetControl } from "@penderie/app/src/components/common/useSheet";
import { Wrap } from "@penderie/app/src/components/common/Wrap";
import { usePhotoPicker } from "@penderie/app/src/hooks/usePhotoPicker";
import { sharedImages } from "../ports";

export const OtherApps = ({ closeThen }: Pick<SheetControl, "closeThen">) => {
  const { pickPhotos } = usePhotoPicker();
  const shareIn = () => closeThen(async () => (await pickPhotos(1)).forEach(sharedImages.send));

  return (
    <Section title="Other apps">
      <Wrap>
        <Pill icon="export-variant" label="Share an image in" onPress={shareIn} />
      </Wrap>
    </Section>
  );
};
