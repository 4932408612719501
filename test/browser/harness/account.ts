import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import type { UserChanges } from "@penderie/core";
import { Client } from "../../../dev/server/client";

const inSamples = (path: string) => fileURLToPath(new URL(`../../../dev/samples/${path}.jpg`, import.meta.url));

export const MANNEQUIN = inSamples("mannequin");
export const sample = (name: string) => inSamples(`garments/${name}`);

/** A test's own account, reached over HTTP to arrange things and to see what the server holds. */
export class Account extends Client {
  readonly email = `${randomUUID().slice(0, 8)}@example.com`;

  change(body: UserChanges) {
    return this.call("changeUser", { body });
  }

  /** Resolves to the garments, in the same order, once their stickers are made. */
  addSamples(...names: string[]) {
    return Promise.all(names.map(async (name) => this.garment(await this.addGarment(await readFile(sample(name))))));
  }

  async setBodyPhoto() {
    await this.change({ bodyPhotoKey: await this.upload(await readFile(MANNEQUIN)) });
  }

  /** The user, the quota and every record. */
  read() {
    return this.call("readFeed", { query: {} });
  }
}
