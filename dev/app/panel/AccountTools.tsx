import { Pill } from "@penderie/app/src/components/common/Pill";
import { Section } from "@penderie/app/src/components/common/Section";
import { TextField } from "@penderie/app/src/components/common/TextField";
import { showToast } from "@penderie/app/src/components/common/toast";
import type { SheetControl } from "@penderie/app/src/components/common/useSheet";
import { Wrap } from "@penderie/app/src/components/common/Wrap";
import { useState } from "react";
import { askDevServer, type DevRequest } from "./devServer";

const run = (request: DevRequest<unknown>, done: string) =>
  askDevServer(async (dev) => {
    await request(dev);
    showToast(done, { type: "success" });
  });

export const AccountTools = ({ closeThen }: Pick<SheetControl, "closeThen">) => {
  const [folder, setFolder] = useState("");

  const endPeriod = (renews: boolean) => run((dev) => dev.endPeriod({ body: { renews } }), "The period has ended.");
  const runMorningJob = () => run((dev) => dev.runMorningJob(), "The morning job has run.");
  const furnish = () =>
    closeThen(() =>
      run(
        (dev) => dev.furnish({ body: { folder: folder.trim() || undefined }, timeout: 0 }),
        "The wardrobe is furnished.",
      ),
    );

  return (
    <>
      <Section title="This account">
        <Wrap>
          <Pill label="End the trial or plan" onPress={() => endPeriod(false)} />
          <Pill label="Renew the plan" onPress={() => endPeriod(true)} />
          <Pill label="Run the morning job" onPress={runMorningJob} />
          <Pill label={folder ? "Furnish from the folder" : "Furnish with samples"} onPress={furnish} />
        </Wrap>
      </Section>
      <TextField
        label="Or a folder of your photos on the dev server’s machine"
        value={folder}
        onChangeText={setFolder}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={furnish}
      />
    </>
  );
};
