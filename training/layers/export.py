"""Joins the reading of the patches and the trained voters into the one graph that the server runs."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.backbone import FEATURES, PATCH
from common.graphs import export_head
from common.paths import MODELS
from layers.network import LayersHead
from layers.patches import Patches
from layers.views import COLUMNS, ROWS


class ServedHead(nn.Module):
    def __init__(self, reader: Patches, voters: list[LayersHead]) -> None:
        super().__init__()
        self.reader, self.voters = reader, nn.ModuleList(voters)

    def forward(self, patches: Tensor, pixels: Tensor, cloth: Tensor) -> Tensor:
        """The odds of each layer at each patch, times the patch's share of cloth."""
        seen, shares = self.reader(patches, pixels, cloth)[None], functional.avg_pool2d(cloth[None], PATCH)
        odds = torch.stack([voter(seen, shares.flatten(1))[0].softmax(2) for voter in self.voters]).mean(0)
        return odds.transpose(1, 2).reshape(1, -1, ROWS, COLUMNS) * shares


def export(reader: Patches, voters: list[LayersHead]) -> None:
    inputs = {
        "patches": torch.zeros(1, FEATURES, ROWS, COLUMNS),
        "pixels": torch.zeros(1, ROWS * PATCH, COLUMNS * PATCH, 3, dtype=torch.uint8),
        "cloth": torch.ones(1, ROWS * PATCH, COLUMNS * PATCH),
    }
    export_head(ServedHead(reader, voters), MODELS / "layers.onnx", inputs, ["layers"])
