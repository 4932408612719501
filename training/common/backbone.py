"""The frozen backbone, run from the very graph that the server runs."""

import shutil
from pathlib import Path

import numpy as np
import onnxruntime
from huggingface_hub import hf_hub_download

from common.paths import MODELS, WORK

REPOSITORY = "facebook/dinov2-small"
REVISION = "ed25f3a31f01632728cabb09d1542f84ab7b0056"
WEIGHTS_FILE = "model.safetensors"
PATCH, WIDTH = 14, 384
TAPPED_LAYERS = (3, 6, 9, 12)


def weights_path() -> Path:
    # A copy, because onnxruntime refuses the hub cache's symlinks.
    path = WORK / "backbone" / WEIGHTS_FILE
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        shutil.copy(hf_hub_download(REPOSITORY, WEIGHTS_FILE, revision=REVISION), path)
    return path


class Backbone:
    def __init__(self, threads: int = 1) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = threads
        options.add_session_config_entry("session.intra_op.allow_spinning", "0")
        options.add_session_config_entry(
            "session.model_external_initializers_file_folder_path", str(weights_path().parent)
        )
        self.session = onnxruntime.InferenceSession((MODELS / "backbone.onnx").read_bytes(), options)

    def __call__(self, rgb: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
        """Patch features (1536, rows, columns) and class tokens (1536,) of a photo whose sides divide by 14."""
        patches, summary = self.session.run(None, {"pixels": np.ascontiguousarray(rgb)[None]})
        return patches[0], summary[0]
