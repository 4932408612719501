"""Finds in a piece's identity how it looks beyond its facts: hooded, quilted, furry, flowered, wide in the leg."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from common.paths import MODELS
from common.runtime import session_of
from facts.pooling import GRID, MEAN, SIDE, SPREAD, SUMMARY
from facts.selection import Blocks, Selection

FABRIC_AND_CUT: Blocks = {MEAN: (9, 12)}
LENGTH = 40
RIDGE = 0.01


def served_identity(pooled: np.ndarray) -> Tensor:
    """As vision/models/facts.onnx gives it, whose directions are its own. Any patches of this mean and spread do."""
    signs = np.resize(np.array([1, -1], np.float32), (GRID, GRID))
    inputs = {
        "summary": pooled[SUMMARY].astype(np.float32),
        "patches": pooled[MEAN, :, None, None] + pooled[SPREAD, :, None, None] * signs,
        "pixels": np.zeros((SIDE, SIDE, 3), np.uint8),
        "alpha": np.ones((SIDE, SIDE), np.float32),
    }
    (identity,) = session_of(MODELS / "facts.onnx").run(["identity"], {name: inputs[name][None] for name in inputs})
    return torch.from_numpy(identity[0])


def look_directions(identities: Tensor, pooled: Tensor, groups: list[str]) -> Tensor:
    """The matrix that turns an identity into a look: the main ways in which a piece differs from others of its group.

    With worn and unworn pieces in groups of their own, one garment has a like look on a person and on a bed.
    """
    features = Selection(FABRIC_AND_CUT, pooled)(pooled)
    for group in set(groups):
        is_member = torch.tensor([each == group for each in groups])
        features[is_member] -= features[is_member].mean(0)
    features = functional.normalize(features / features.std(0))
    _, weakest_first = torch.linalg.eigh(features.T @ features)
    looks = functional.normalize(features @ weakest_first[:, -LENGTH:])
    scatter = identities.T @ identities
    return torch.linalg.solve(scatter + RIDGE * torch.eye(len(scatter)), identities.T @ looks)
