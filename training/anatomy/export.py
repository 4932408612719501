"""Step 4: writes the trained head to vision/models/anatomy.onnx."""

import torch
from torch import Tensor, nn

from anatomy.network import WIDTH, AnatomyHead, elect, enlarged
from anatomy.train import CHECKPOINT
from anatomy.views import DETAIL, SIDE
from common.backbone import PATCH
from common.paths import MODELS
from cutout.features import projection


class ServedHead(nn.Module):
    """The head as the server calls it, with the features' projection folded into its first layer."""

    def __init__(self) -> None:
        super().__init__()
        weights = torch.load(CHECKPOINT)["head"]
        mean, matrix, _ = (torch.from_numpy(each).float() for each in projection())
        folded = weights["read.1.weight"].flatten(1) @ matrix.T
        self.head = AnatomyHead()
        self.head.read[1] = nn.Conv2d(len(mean), WIDTH, 1)
        self.head.load_state_dict(
            weights | {"read.1.weight": folded[..., None, None], "read.1.bias": weights["read.1.bias"] - folded @ mean}
        )

    def forward(self, patches: Tensor, detail: Tensor) -> tuple[Tensor, Tensor]:
        scores, votes, logits = self.head(patches.permute(0, 2, 3, 1), detail)
        return elect(scores, votes), enlarged(logits).sigmoid()


if __name__ == "__main__":
    torch.backends.mha.set_fastpath_enabled(False)
    torch.onnx.export(
        ServedHead().eval(),
        (
            torch.zeros(1, len(projection()[0]), SIDE // PATCH, SIDE // PATCH),
            torch.zeros(1, DETAIL, DETAIL, 4, dtype=torch.uint8),
        ),
        MODELS / "anatomy.onnx",
        input_names=["patches", "detail"],
        output_names=["landmarks", "parts"],
        opset_version=17,
        dynamo=False,
    )
