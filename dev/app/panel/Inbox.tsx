import { Section } from "@penderie/app/src/components/common/Section";
import { SheetRow } from "@penderie/app/src/components/common/SheetRow";
import { usePolled, type DevRequest } from "./devServer";
import type { InboxMessage } from "../../server/devRoutes";

const SHOWN = 3;

const readInbox: DevRequest<InboxMessage[]> = (dev) => dev.readInbox({ query: {} });

export const Inbox = () => {
  const [messages = []] = usePolled(readInbox);

  return (
    <Section title="Inbox">
      {messages.length === 0 && (
        <SheetRow icon="email-outline" title="Ask for a code with any address and it lands here." />
      )}
      {messages.slice(0, SHOWN).map(({ to, text }, index) => (
        <SheetRow key={index} icon="email-outline" title={to} detail={text} />
      ))}
    </Section>
  );
};
