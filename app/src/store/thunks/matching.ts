import type { PurchaseCheck, Recreation } from "@penderie/core";
import type { Photo } from "../../ports/types";
import { upload } from "../sync/sendPhoto";
import { attemptOnPhotos, type Attempt } from "./attempt";

export const recreateLook = (photo: Photo): Attempt<Recreation> =>
  attemptOnPhotos(async (dispatch, _, { api }) => api.recreate({ body: { imageKey: await dispatch(upload(photo)) } }));

export const checkPurchase = (photo: Photo): Attempt<PurchaseCheck & { imageKey: string }> =>
  attemptOnPhotos(async (dispatch, _, { api }) => {
    const imageKey = await dispatch(upload(photo));
    return { ...(await api.checkPurchase({ body: { imageKey } })), imageKey };
  });
