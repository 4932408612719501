"""Step 3: writes the trained head to vision/models, for whole photos or for close-ups of hangers."""

import argparse

import torch
from torch import Tensor, nn

from common.backbone import CELL, FEATURES
from common.graphs import DETAIL_AXES, GRID_AXES, MASK_AXES, export_head
from common.paths import MODELS
from cutout.network import WIDTH, trained_head


class ServedHead(nn.Module):
    """The head as the server calls it, which answers in likelihoods."""

    def __init__(self) -> None:
        super().__init__()
        self.head = trained_head().requires_grad_(False)
        # The features are evened out by the first layer's weights, which spares three passes over them.
        self.weight = nn.Buffer(self.head.enter.weight * self.head.scale)
        self.bias = nn.Buffer(self.head.enter.bias - self.weight @ self.head.mean)

    def forward(self, patches: Tensor, detail: Tensor) -> tuple[Tensor, Tensor]:
        entered = (self.weight @ patches.reshape(FEATURES, -1)).T + self.bias
        masks, _, worn = self.head.answer(entered.reshape(1, patches.shape[2], -1, WIDTH), detail)
        return masks.sigmoid(), worn.sigmoid()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("name", choices=["cutout", "hanger"])
    inputs = {
        "patches": torch.zeros(1, FEATURES, 12, 10),
        "detail": torch.zeros(1, 12 * CELL, 10 * CELL, 3, dtype=torch.uint8),
    }
    axes = {"patches": GRID_AXES, "detail": DETAIL_AXES, "masks": MASK_AXES, "worn": GRID_AXES}
    export_head(ServedHead(), MODELS / f"{parser.parse_args().name}.onnx", inputs, ["masks", "worn"], **axes)
