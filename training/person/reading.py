"""What the present head makes of a photo. It helps to label the photos for the next one."""

import cv2
import numpy as np
import torch

from common.backbone import CELL, read_patches
from common.device import DEVICE
from common.paths import MODELS
from common.runtime import session_of


def read_parts(rgb: np.ndarray, patches: int) -> tuple[np.ndarray, np.ndarray]:
    """How likely each part is (H, W, parts), and how likely skin is an arm's (H, W)."""
    size = rgb.shape[1::-1]
    seen = [round(side * np.sqrt(patches / np.prod(size))) * CELL for side in size]
    detail = cv2.resize(rgb, seen, interpolation=cv2.INTER_AREA)[None]
    features = read_patches(torch.from_numpy(detail).to(DEVICE)).float().numpy(force=True)
    parts, arm_share = session_of(MODELS / "person.onnx").run(None, {"patches": features, "detail": detail})
    return cv2.resize(parts[0].transpose(1, 2, 0), size), cv2.resize(arm_share[0, 0], size)
