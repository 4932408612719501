import { MODELS_DIR, downloadBackbone } from "@penderie/vision/models/download";

export default () => downloadBackbone(MODELS_DIR);
