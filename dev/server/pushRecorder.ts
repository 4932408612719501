import type { Push, PushMessage, PushResult } from "@penderie/server/ports";

export class PushRecorder implements Push {
  /** Newest first. */
  readonly sent: PushMessage[] = [];

  async send(messages: PushMessage[]): Promise<PushResult[]> {
    this.sent.unshift(...messages);
    return messages.map(({ to }) => ({ to, ticketId: null, isDeviceGone: false }));
  }

  async findGone(): Promise<string[]> {
    return [];
  }
}
