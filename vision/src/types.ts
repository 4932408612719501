import type { FixReason, GarmentFacts, PhotoPiece, TouchUp } from "@penderie/core";

export type Encoded = { bytes: Uint8Array; format: "jpeg" | "png" | "webp"; width: number; height: number };

/** Where the camera stood. It decides whether shoes, a hat or an accessory can be worn. */
export type View = "front" | "above" | "side";

/** What a piece looks like, for the comparisons in similarity/. */
export type Likeness = Float32Array;

export type Sticker = {
  picture: Encoded;
  thumbnail: Encoded;
  /** Grey, in the photo's frame and proportions. */
  mask: Encoded;
  quarterTurns: number;
  facts: GarmentFacts;
  likeness: Likeness;
};

export type Cutout = Sticker & { pieces: PhotoPiece[]; pieceIndex: number };

/** `attempt` counts from 0, and each later one cuts another way. */
export type CutoutRequest = { photo: Uint8Array; attempt: number; pieceIndex?: number };

export type TouchUpRequest = TouchUp & { photo: Uint8Array; mask: Uint8Array };

export type LookPiece = { id: string; facts: GarmentFacts; sticker: Uint8Array; analysis: Uint8Array };

export type LookRequest = {
  bodyPhoto: Uint8Array;
  bodyAnalysis: Uint8Array;
  pieces: LookPiece[];
  fix: FixReason | null;
  quality: "standard" | "refined";
};

export type Look = { picture: Encoded; thumbnail: Encoded; besideIds: string[]; fixReasons: FixReason[] };

/** `isCovered` is said of a top or dress that is worn under an outer, so that little of its cut shows. */
export type SeenPiece = { facts: GarmentFacts; likeness: Likeness; isCovered?: boolean };

/** Every argument and result survives structured cloning. Each call may throw a Refusal. */
export type Vision = {
  /** Any accepted upload as an upright sRGB photo without metadata. The other calls take photos made by this one. */
  preparePhoto(upload: Uint8Array): Promise<Encoded>;
  cutOut(request: CutoutRequest): Promise<Cutout>;
  keepUncropped(photo: Uint8Array): Promise<Sticker>;
  touchUp(request: TouchUpRequest): Promise<Sticker>;
  /** Makes a stored sticker's likeness again after ANALYSIS_VERSION has changed. */
  measureLikeness(sticker: Uint8Array): Promise<Likeness>;
  /** What renderLook needs to know of a piece. It holds until the sticker, its facts or ANALYSIS_VERSION change. */
  analyseGarment(piece: { sticker: Uint8Array; facts: GarmentFacts }): Promise<Uint8Array>;
  /** What renderLook needs to know of a body photo. It holds until ANALYSIS_VERSION changes. */
  analyseBody(photo: Uint8Array): Promise<Uint8Array>;
  renderLook(request: LookRequest): Promise<Look>;
  /** Each piece in a photo of a person or a flat lay. */
  findOutfitPieces(photo: Uint8Array): Promise<SeenPiece[]>;
};
