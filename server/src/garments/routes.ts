import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import type { FeatureRoutes } from "../http/registerRoutes";
import { settlePeriod } from "../quotas/periods";
import { getRecord } from "../sync/records";
import { addGarment } from "./add";
import type { GarmentRow } from "./garments";
import { requestCut } from "./jobs";

type GarmentCall = { userId: string; params: { id: string } };

/** The newest request takes the place of one that is still under way. */
const recut = (
  context: Context,
  { userId, params }: GarmentCall,
  request: (garment: GarmentRow) => GarmentRow,
): GarmentRow => context.db.transaction(() => request(getRecord(context, "garments", userId, params.id)));

export const garmentRoutes = {
  addGarment: async (context, { userId, body }) => {
    await settlePeriod(context, userId);
    return context.db.transaction(() => addGarment(context, userId, body));
  },

  getGarment: (context, { userId, params }) => getRecord(context, "garments", userId, params.id),

  retryGarment: (context, call) =>
    recut(context, call, (garment) =>
      garment.status === "processing"
        ? garment
        : requestCut(context, { ...garment, attempt: garment.attempt + 1 }, { way: "cutOut" }),
    ),

  keepUncropped: (context, call) =>
    recut(context, call, (garment) => requestCut(context, garment, { way: "uncropped" })),

  choosePiece: (context, call) =>
    recut(context, call, (garment) => {
      const { pieceIndex } = call.body;
      if (pieceIndex >= garment.pieces.length) throw new ApiError("invalidRequest", "The photo has no such piece.");
      return requestCut(context, garment, { way: "cutOut", pieceIndex });
    }),

  touchUp: (context, call) =>
    recut(context, call, (garment) => {
      if (!garment.maskKey) throw new ApiError("notReady", "There is no sticker to touch up yet.");
      return requestCut(context, garment, { way: "touchUp", maskKey: garment.maskKey, ...call.body });
    }),
} satisfies FeatureRoutes;
