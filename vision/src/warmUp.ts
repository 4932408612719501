import sharp from "sharp";
import { cutOut } from "./cutout/cutOut";
import type { Models } from "./models/runtime";
import { Refusal } from "./refusal";

const T_SHIRT = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="900" viewBox="0 0 80 100">
  <rect width="80" height="100" fill="#d9d2c5"/>
  <path d="M31 18q9 2 18 0l13 4 13 18-10 7-6-8 1 46H20l1-46-6 8-10-7 13-18z" fill="#31507f"/>
  <path d="M29 19q11 13 22 0M18 22l3 17M62 22l-3 17M20 82h40" fill="none" stroke="#223a5e" stroke-width=".6"/>
  <path d="M32 23l8-3 8 3M40 20v-9a3 3 0 1 0-3-3" fill="none" stroke="#9a6a3a" stroke-width="2" stroke-linecap="round"/>
</svg>`;

/** Cuts out a drawing. Code runs at half its speed until it has been optimised, and no user should wait for that. */
export const warmUp = async (models: Models): Promise<void> => {
  const photo = await sharp(Buffer.from(T_SHIRT)).jpeg().toBuffer();
  await cutOut(models, { photo, attempt: 0 }).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
};
