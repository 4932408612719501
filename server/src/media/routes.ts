import { ApiError } from "../http/apiError";
import type { FeatureRoutes } from "../http/registerRoutes";
import { findPicture, formatOf, readMedia } from "./files";
import { isGranted, signedPath } from "./links";
import { receivePhoto } from "./upload";

export const mediaRoutes = {
  upload: async (context, { userId, request }) => ({ key: await receivePhoto(context, userId, request) }),

  signUrls: (context, { userId, body, request }) => {
    // A picture deleted since the device last synced is left out, so that the rest of a grid still loads.
    const files = body.keys.flatMap((key) => findPicture(context, key) ?? []);
    const isNoneFound = files.length === 0 && body.keys.length > 0;
    if (isNoneFound || files.some((file) => file.userId !== userId)) throw new ApiError("notFound");
    const origin = `${request.protocol}://${request.host}`;
    return { urls: Object.fromEntries(files.map(({ key }) => [key, origin + signedPath(context, key)])) };
  },

  download: async (context, { params: { key }, query, reply }) => {
    const file = isGranted(context, key, query) && findPicture(context, key);
    if (!file) throw new ApiError("notFound", "The link has expired or is not valid.");
    const bytes = await readMedia(context, file);
    reply.type(`image/${formatOf(key)}`);
    return bytes;
  },
} satisfies FeatureRoutes;
