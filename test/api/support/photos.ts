import { readFileSync } from "node:fs";
import sharp from "sharp";
import type { Client } from "../../../dev/server/client";

const sample = (path: string) => readFileSync(new URL(`../../../dev/samples/${path}.jpg`, import.meta.url));

export const T_SHIRT = sample("garments/white-t-shirt");
export const JEANS = sample("garments/blue-jeans");
export const TRAINERS = sample("garments/white-trainers");
export const COAT = sample("garments/camel-coat");
export const MANNEQUIN = sample("mannequin");

export const BARE_WALL = await sharp({ create: { width: 300, height: 400, channels: 3, background: "#d8d2c8" } })
  .jpeg()
  .toBuffer();

export const addReady = async (client: Client, photo: Buffer) => client.garment(await client.addGarment(photo));

export const setBodyPhoto = async (client: Client, photo = MANNEQUIN) =>
  client.call("changeUser", { body: { bodyPhotoKey: await client.upload(photo) } });

export const sizeOf = async (client: Client, key: string | null) => sharp(await client.download(key!)).metadata();
