"""The head that reads a photo of shoes."""

import torch
from torch import Tensor, nn

from common.backbone import FEATURES
from common.layers import LocalBlock, convolve, enlarge

# As in vision/src/tryon/extras/shoes/readShoes.ts: the sides of the backbone's picture and of the head's own.
SIDE, DETAIL_SIDE = 280, 160
MAP_SIDE = DETAIL_SIDE // 2
COMPONENTS, WIDTH = 192, 48


class ShoeHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.project = nn.Conv2d(FEATURES, COMPONENTS, 1).requires_grad_(False)
        self.mix = nn.Sequential(nn.Dropout(0.15), nn.Linear(COMPONENTS, WIDTH), *(LocalBlock(WIDTH) for _ in range(3)))
        self.coarse = convolve(WIDTH, 24, 1)
        self.fine_edges, self.edges = convolve(3, 8, 4, 2), convolve(8, 8, 4, 2)
        self.middle = convolve(32, 8)
        self.fine = nn.Sequential(convolve(16, 8), nn.Conv2d(8, 3, 1))

    def fit_projection(self, features: Tensor) -> None:
        """So few photos can only teach the use of the features' main components."""
        mean = features.mean(0)
        variances, directions = torch.linalg.eigh(torch.cov(features.T))
        weight = (directions[:, -COMPONENTS:] / (variances[-COMPONENTS:] * variances[-COMPONENTS // 4]) ** 0.25).T
        self.project.load_state_dict({"weight": weight[..., None, None], "bias": -weight @ mean})

    def logits(self, components: Tensor, colours: Tensor) -> Tensor:
        tokens = self.mix(components.permute(0, 2, 3, 1)).permute(0, 3, 1, 2)
        # Edges in black leather count as much as those in white.
        fine_edges = self.fine_edges((colours.float() + 12).log() - 4.5)
        middle = self.middle(torch.cat([enlarge(self.coarse(tokens), 2), self.edges(fine_edges)], 1))
        return self.fine(torch.cat([enlarge(middle, 2), fine_edges], 1))

    def forward(self, patches: Tensor, detail: Tensor) -> Tensor:
        return self.logits(self.project(patches), detail.permute(0, 3, 1, 2)).sigmoid()
