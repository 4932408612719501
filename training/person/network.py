"""The person head: a trunk that names the parts from the backbone's patches, and a decoder that finds their edges."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.backbone import TAPPED_LAYERS, WIDTH
from common.layers import convolve, enlarge
from person.labels import GROUP_OF_PART, GROUPS, PARTS

GROUPING = torch.from_numpy(GROUP_OF_PART)
TRUNK_WIDTH = 128
# One logit for each part, and a last one for whether skin is an arm's.
LOGITS = len(PARTS) + 1
# The trunk answers every 8 pixels, with the logits followed by free channels for the decoder.
COARSE_STRIDE, COARSE_WIDTH = 8, 40


class LocalBlock(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.spread = nn.Conv2d(TRUNK_WIDTH, TRUNK_WIDTH, 3, padding=1, groups=TRUNK_WIDTH)
        self.mix = nn.Sequential(
            nn.LayerNorm(TRUNK_WIDTH),
            nn.Linear(TRUNK_WIDTH, 2 * TRUNK_WIDTH),
            nn.ReLU(),
            nn.Linear(2 * TRUNK_WIDTH, TRUNK_WIDTH),
        )

    def forward(self, x: Tensor) -> Tensor:
        return x + self.mix(x + self.spread(x.permute(0, 3, 1, 2)).permute(0, 2, 3, 1))


class GlobalBlock(nn.Module):
    """Attention over the whole figure, so that a bodice and its skirt agree on being a dress."""

    def __init__(self) -> None:
        super().__init__()
        self.project = nn.Sequential(nn.LayerNorm(TRUNK_WIDTH), nn.Linear(TRUNK_WIDTH, 3 * 48))
        self.merge = nn.Linear(48, TRUNK_WIDTH)

    def forward(self, x: Tensor) -> Tensor:
        query, key, value = self.project(x).flatten(1, 2)[:, None].split(48, dim=3)
        return x + self.merge(functional.scaled_dot_product_attention(query, key, value)).reshape(x.shape)


class Decoder(nn.Module):
    """Logits at half the picture's resolution, from the trunk's answer and the pixels (0 to 255)."""

    def __init__(self) -> None:
        super().__init__()
        self.down_to_half = convolve(3, 16, 4, 2)
        self.down_to_quarter = convolve(16 + len(GROUPS), 32, 2, 2)
        self.at_quarter = nn.Sequential(convolve(32 + COARSE_WIDTH, 32, 1), convolve(32, 32), convolve(32, 32))
        self.lift = nn.Conv2d(32, 16, 1)
        self.skip = nn.Conv2d(16 + len(GROUPS), 16, 1)
        self.quarter_logits = nn.Conv2d(32, LOGITS, 1)
        self.half_logits = nn.Sequential(nn.ReLU(inplace=True), convolve(16, 16), nn.Conv2d(16, LOGITS, 1))

    @staticmethod
    def likeness(logits: Tensor, colour: Tensor) -> Tensor:
        """How close each pixel's colour is to that of each group nearby: this person's own hair, skin and wall."""
        weights = functional.conv2d(logits.softmax(1), GROUPING.T[:, :, None, None]) ** 3
        at_half = functional.avg_pool2d(colour, 2)
        at_coarse = functional.avg_pool2d(at_half, COARSE_STRIDE // 2)
        totals = functional.avg_pool2d(weights, 5, 1, 2) + 1e-5
        apart = torch.zeros(())
        for channel in range(3):
            means = functional.avg_pool2d(weights * at_coarse[:, channel : channel + 1], 5, 1, 2) / totals
            apart = apart + (enlarge(means, COARSE_STRIDE // 2) - at_half[:, channel : channel + 1]).abs()
        return 2 / (0.6 + apart) - 1

    def forward(self, coarse: Tensor, pixels: Tensor) -> Tensor:
        colour, logits = (pixels - 120) / 64, coarse[:, : len(PARTS)]
        half = torch.cat([self.down_to_half(colour), self.likeness(logits.detach(), colour)], 1)
        enlarged = enlarge(coarse, 2)
        quarter = self.at_quarter(torch.cat([self.down_to_quarter(half), enlarged], 1))
        logits = enlarged[:, :LOGITS] + self.quarter_logits(quarter)
        return enlarge(logits, 2) + self.half_logits(enlarge(self.lift(quarter), 2) + self.skip(half))


class PersonHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.trunk = nn.Sequential(
            nn.Linear(WIDTH * len(TAPPED_LAYERS), TRUNK_WIDTH),
            nn.LayerNorm(TRUNK_WIDTH),
            LocalBlock(),
            GlobalBlock(),
            LocalBlock(),
            LocalBlock(),
            nn.LayerNorm(TRUNK_WIDTH),
            nn.Linear(TRUNK_WIDTH, 4 * COARSE_WIDTH),
        )
        self.decoder = Decoder()

    def coarse(self, features: Tensor) -> Tensor:
        """Takes standardised features as (1, rows, columns, channels)."""
        return functional.pixel_shuffle(self.trunk(features).permute(0, 3, 1, 2), 2)

    def forward(self, features: Tensor, pixels: Tensor) -> tuple[Tensor, Tensor]:
        """How likely each part is at each pixel, and how likely skin there is an arm's."""
        logits = enlarge(self.decoder(self.coarse(features), pixels.float().permute(0, 3, 1, 2)), 2)
        return logits[:, :-1].softmax(1), logits[:, -1:].sigmoid()
