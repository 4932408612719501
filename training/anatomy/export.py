"""Step 3: writes the trained head to vision/models/anatomy.onnx."""

import torch
from torch import Tensor, nn

from anatomy.network import CHECKPOINT, AnatomyHead, elect
from anatomy.views import DETAIL, SIDE
from common.backbone import FEATURES, PATCH
from common.graphs import export_head
from common.layers import enlarge
from common.paths import MODELS


class ServedHead(nn.Module):
    """The head as the server calls it."""

    def __init__(self) -> None:
        super().__init__()
        self.head = AnatomyHead()
        self.head.load_state_dict(torch.load(CHECKPOINT))

    def forward(self, patches: Tensor, detail: Tensor) -> tuple[Tensor, Tensor]:
        scores, votes, logits = self.head(patches, detail)
        return elect(scores, votes), enlarge(logits, 2).sigmoid()


if __name__ == "__main__":
    torch.backends.mha.set_fastpath_enabled(False)
    inputs = {
        "patches": torch.zeros(1, FEATURES, SIDE // PATCH, SIDE // PATCH),
        "detail": torch.zeros(1, DETAIL, DETAIL, 4, dtype=torch.uint8),
    }
    export_head(ServedHead(), MODELS / "anatomy.onnx", inputs, ["landmarks", "parts"])
