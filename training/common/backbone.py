"""The frozen backbone: on the device for training, and as the very graph that the server runs."""

import shutil
from functools import cache
from pathlib import Path

import numpy as np
import torch
from huggingface_hub import hf_hub_download
from safetensors.torch import load_file
from torch import Tensor
from torch.nn import functional

from common.device import DEVICE, half_precision
from common.paths import MODELS, WORK
from common.runtime import session_of

REPOSITORY = "facebook/dinov2-small"
REVISION = "ed25f3a31f01632728cabb09d1542f84ab7b0056"
WEIGHTS_FILE = "model.safetensors"
PATCH, WIDTH = 14, 384
LAYERS, HEADS, POSITION_GRID = 12, 6, 37
TAPPED_LAYERS = (3, 6, 9, 12)
FEATURES = WIDTH * len(TAPPED_LAYERS)
# A head that labels pixels draws each patch as a square of this many.
CELL = 16
MEAN = np.array([0.485, 0.456, 0.406], np.float32) * 255
DEVIATION = np.array([0.229, 0.224, 0.225], np.float32) * 255


def weights_path() -> Path:
    # A copy, because onnxruntime refuses the hub cache's symlinks.
    path = WORK / "backbone" / WEIGHTS_FILE
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        shutil.copy(hf_hub_download(REPOSITORY, WEIGHTS_FILE, revision=REVISION), path)
    return path


@cache
def _weights() -> dict[str, Tensor]:
    weights = load_file(weights_path()) | {"mean": torch.tensor(MEAN), "deviation": torch.tensor(DEVIATION)}
    return {name: value.to(DEVICE, torch.float32) for name, value in weights.items()}


def _part(name: str) -> tuple[Tensor, Tensor]:
    return _weights()[f"{name}.weight"], _weights()[f"{name}.bias"]


def _normalise(tokens: Tensor, name: str) -> Tensor:
    return functional.layer_norm(tokens, (WIDTH,), *_part(name), eps=1e-6)


@cache
def _positions(grid: tuple[int, ...]) -> Tensor:
    table = _weights()["embeddings.position_embeddings"]
    resized = functional.interpolate(table[:, 1:].mT.unflatten(2, (POSITION_GRID, -1)), grid, mode="bicubic")
    return torch.cat([table[:, :1], resized.flatten(2).mT], 1)


def _transform(tokens: Tensor, name: str) -> Tensor:
    normalised = _normalise(tokens, f"{name}.norm1")
    query, key, value = (
        functional.linear(normalised, *_part(f"{name}.attention.attention.{role}"))
        .unflatten(2, (HEADS, -1))
        .transpose(1, 2)
        for role in ("query", "key", "value")
    )
    attended = functional.scaled_dot_product_attention(query, key, value).transpose(1, 2).flatten(2)
    attended = functional.linear(attended, *_part(f"{name}.attention.output.dense"))
    tokens = tokens.addcmul(attended, _weights()[f"{name}.layer_scale1.lambda1"])
    hidden = functional.gelu(functional.linear(_normalise(tokens, f"{name}.norm2"), *_part(f"{name}.mlp.fc1")))
    output = functional.linear(hidden, *_part(f"{name}.mlp.fc2"))
    return tokens.addcmul(output, _weights()[f"{name}.layer_scale2.lambda1"])


def read_features(pixels: Tensor) -> tuple[Tensor, Tensor]:
    """Patch features (N, 1536, rows, columns) and class tokens (N, 1536) of pictures (N, H, W, 3) in 0 to 255."""
    picture = ((pixels - _weights()["mean"]) / _weights()["deviation"]).permute(0, 3, 1, 2)
    class_token = _weights()["embeddings.cls_token"].expand(len(pixels), 1, WIDTH)
    taps = []
    with half_precision():
        patches = functional.conv2d(picture, *_part("embeddings.patch_embeddings.projection"), stride=PATCH)
        tokens = torch.cat([class_token, patches.flatten(2).mT], 1) + _positions(patches.shape[2:])
        for layer in range(LAYERS):
            tokens = _transform(tokens, f"encoder.layer.{layer}")
            if layer + 1 in TAPPED_LAYERS:
                taps.append(_normalise(tokens, "layernorm").to(patches.dtype))
    features = torch.cat(taps, 2)
    return features[:, 1:].unflatten(1, patches.shape[2:]).permute(0, 3, 1, 2), features[:, 0]


def read_patches(pixels: Tensor) -> Tensor:
    """Patch features of pictures (N, H, W, 3) that have CELL pixels to a patch."""
    size = [side // CELL * PATCH for side in pixels.shape[1:3]]
    smaller = functional.interpolate(pixels.permute(0, 3, 1, 2).float(), size, mode="bicubic")
    return read_features(smaller.clamp(0, 255).permute(0, 2, 3, 1))[0]


def run_backbone(rgb: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """Patch features (1536, rows, columns) and class tokens (1536,) of a photo whose sides divide by 14."""
    session = session_of(MODELS / "backbone.onnx", weights_path().parent)
    patches, summary = session.run(None, {"pixels": np.ascontiguousarray(rgb)[None]})
    return patches[0], summary[0]
