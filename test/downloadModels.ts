import { DEFAULT_MODELS_DIR, downloadBackbone } from "@penderie/vision/models/download";

export default () => downloadBackbone(process.env.MODELS_DIR ?? DEFAULT_MODELS_DIR);
