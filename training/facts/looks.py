"""Finds in a piece's identity how it looks beyond its facts: hooded, quilted, furry, flowered, wide in the leg."""

import torch
from torch import Tensor
from torch.nn import functional

from facts.pooling import MEAN
from facts.selection import Blocks, Selection

FABRIC_AND_CUT: Blocks = {MEAN: (9, 12)}
LENGTH = 40
RIDGE = 0.01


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
