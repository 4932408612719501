"""A small head that tells other people from the main person and from the street."""

from torch import Tensor, nn
from torch.nn import functional

from common.backbone import WIDTH
from common.layers import LocalBlock

# The classes that follow the background.
MAIN, OTHER = 1, 2
# Only the two deepest layers are read. The others would give a pasted person away.
DEEP = 2 * WIDTH
# Answers along the side of a patch.
FINER = 4
TRUNK = 64


class Bystanders(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.trunk = nn.Sequential(
            nn.Linear(DEEP, TRUNK),
            nn.Dropout(0.1),
            LocalBlock(TRUNK),
            LocalBlock(TRUNK),
            nn.LayerNorm(TRUNK),
            nn.Linear(TRUNK, 3 * FINER**2),
        )

    def logits(self, patches: Tensor) -> Tensor:
        return functional.pixel_shuffle(self.trunk(patches[:, -DEEP:].permute(0, 2, 3, 1)).permute(0, 3, 1, 2), FINER)

    def forward(self, patches: Tensor) -> Tensor:
        """How likely each place is the main person, and someone else."""
        return self.logits(patches).softmax(1)[:, MAIN:]
