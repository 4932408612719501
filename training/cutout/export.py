"""Step 4: writes the trained head to vision/models/cutout.onnx."""

import torch
from torch import Tensor, nn

from common.paths import MODELS
from cutout.features import STEPS, feature_scale, projection
from cutout.network import trained_head
from cutout.photos import CELL


class ServedHead(nn.Module):
    """The head as the server calls it, on the backbone's raw output."""

    def __init__(self) -> None:
        super().__init__()
        self.head = trained_head()
        self.mean, self.scale = torch.tensor(projection()[0]), torch.tensor(feature_scale())
        self.register_buffer("matrix", torch.tensor(projection()[1]).half())

    def forward(self, patches: Tensor, detail: Tensor) -> tuple[Tensor, Tensor]:
        components = (patches.permute(0, 2, 3, 1) - self.mean) @ self.get_buffer("matrix").float()
        return self.head((components * STEPS).clamp(-127, 127) * self.scale, detail)


if __name__ == "__main__":
    grid, picture = {2: "rows", 3: "columns"}, {2: "height", 3: "width"}
    torch.onnx.export(
        ServedHead().eval(),
        (torch.zeros(1, len(projection()[0]), 12, 10), torch.zeros(1, 12 * CELL, 10 * CELL, 3, dtype=torch.uint8)),
        MODELS / "cutout.onnx",
        input_names=["patches", "detail"],
        output_names=["masks", "worn"],
        dynamic_axes={"patches": grid, "detail": {1: "height", 2: "width"}, "masks": picture, "worn": grid},
        opset_version=17,
        # Folding would store the matrix at twice its size.
        do_constant_folding=False,
        dynamo=False,
    )
