import { Pill } from "@penderie/app/src/components/common/Pill";
import { Section } from "@penderie/app/src/components/common/Section";
import type { SheetControl } from "@penderie/app/src/components/common/useSheet";
import { Wrap } from "@penderie/app/src/components/common/Wrap";
import { openSession, useAppDispatch } from "@penderie/app/src/store";
import { askDevServer } from "./devServer";

export const Logins = ({ closeThen }: Pick<SheetControl, "closeThen">) => {
  const dispatch = useAppDispatch();

  const logIn = (account: "furnished" | "new") =>
    closeThen(() => askDevServer(async (dev) => dispatch(openSession(await dev.testLogin({ body: { account } })))));

  return (
    <Section title="Test logins">
      <Wrap>
        <Pill icon="wardrobe-outline" label="Furnished wardrobe" onPress={() => logIn("furnished")} />
        <Pill icon="account-plus-outline" label="New account" onPress={() => logIn("new")} />
      </Wrap>
    </Section>
  );
};
