import { phoneSchema } from "@penderie/core";
import type { Mail, Sms } from "@penderie/server/ports";
import type { InboxMessage } from "./devRoutes";

/** Takes the place of both mail and SMS. */
export class Inbox implements Mail, Sms {
  readonly #messages: InboxMessage[] = [];

  async send(message: InboxMessage): Promise<void> {
    this.#messages.unshift(message);
  }

  read(typed = ""): InboxMessage[] {
    // The plus of a phone number turns into a space when it is typed into a URL.
    const address = phoneSchema.safeParse(typed.replace(/^ /, "+")).data ?? typed.trim().toLowerCase();
    return this.#messages.filter(({ to }) => !address || to === address);
  }
}
