import { z } from "zod";

export const id = z.uuid();
export const instant = z.iso.datetime({ offset: true });
export const day = z.iso.date();
export const mediaKey = z.string().min(1).max(100);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** What every record in the sync feed has. One with `deletedAt` is a tombstone. */
export const syncedFields = { id, createdAt: instant, updatedAt: instant, deletedAt: instant.nullable() };
