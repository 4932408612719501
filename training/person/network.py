"""The person head: a trunk that names the parts from the backbone's patches, and a decoder that finds their edges."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.backbone import FEATURES
from common.layers import LocalBlock, convolve, enlarge
from person.labels import GROUP_OF_PART, GROUPS, PARTS

TRUNK_WIDTH = 192
HEADS, HEAD_WIDTH = 2, 48
# One logit for each part, and a last one for whether skin is an arm's.
LOGITS = len(PARTS) + 1
# The trunk answers every 8 pixels, with the logits followed by free channels for the decoder.
COARSE_STRIDE, COARSE_WIDTH = 8, 40


def likelihoods(logits: Tensor, zoom: int = 1) -> Tensor:
    """A softmax over the channels. onnxruntime's own would take longer than all the rest of the head."""
    powers = enlarge((logits - logits.amax(1, keepdim=True)).clamp(min=-25), zoom).exp()
    return powers / powers.sum(1, keepdim=True)


class GlobalBlock(nn.Module):
    """Attention over the whole figure, so that a bodice and its skirt agree on being a dress."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.project = nn.Sequential(nn.LayerNorm(width), nn.Linear(width, 3 * HEADS * HEAD_WIDTH))
        self.merge = nn.Linear(HEADS * HEAD_WIDTH, width)

    def forward(self, x: Tensor) -> Tensor:
        query, key, value = self.project(x).view(x.shape[0], -1, 3 * HEADS, HEAD_WIDTH).transpose(1, 2).split(HEADS, 1)
        attended = functional.scaled_dot_product_attention(query, key, value).transpose(1, 2).flatten(2)
        return x + self.merge(attended).reshape(x.shape)


class Decoder(nn.Module):
    """Logits at half the picture's resolution, from the trunk's answer and the pixels (0 to 255)."""

    def __init__(self) -> None:
        super().__init__()
        self.grouping = nn.Buffer(torch.tensor(GROUP_OF_PART.T[:, :, None, None].copy()), persistent=False)
        self.down_to_half = convolve(3, 16, 4, 2)
        self.down_to_quarter = convolve(16 + len(GROUPS), 32, 2, 2)
        self.at_quarter = nn.Sequential(convolve(32 + COARSE_WIDTH, 32, 1), convolve(32, 32), convolve(32, 32))
        self.further = nn.Sequential(convolve(32, 32), nn.Conv2d(32, 32, 3, padding=2, dilation=2))
        self.lift = nn.Conv2d(32, 16, 1)
        self.skip = nn.Conv2d(16 + len(GROUPS), 16, 1)
        self.quarter_logits = nn.Conv2d(32, LOGITS, 1)
        self.half_logits = nn.Sequential(nn.ReLU(inplace=True), convolve(16, 16), nn.Conv2d(16, LOGITS, 1))

    def likeness(self, logits: Tensor, colour: Tensor) -> Tensor:
        """How close each pixel's colour is to that of each group nearby: this person's own hair, skin and wall."""
        weights = functional.conv2d(likelihoods(logits), self.grouping) ** 3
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
        quarter = quarter + self.further(quarter)
        logits = enlarged[:, :LOGITS] + self.quarter_logits(quarter)
        return enlarge(logits, 2) + self.half_logits(enlarge(self.lift(quarter), 2) + self.skip(half))


class PersonHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.mean, self.deviation = nn.Buffer(torch.zeros(FEATURES)), nn.Buffer(torch.ones(FEATURES))
        self.trunk = nn.Sequential(
            nn.Dropout(0.1),
            nn.Linear(FEATURES, TRUNK_WIDTH),
            nn.LayerNorm(TRUNK_WIDTH),
            *(
                block(TRUNK_WIDTH)
                for block in (LocalBlock, GlobalBlock, LocalBlock, LocalBlock, GlobalBlock, LocalBlock)
            ),
            nn.LayerNorm(TRUNK_WIDTH),
            nn.Linear(TRUNK_WIDTH, 4 * COARSE_WIDTH),
        )
        self.decoder = Decoder()

    def coarse(self, features: Tensor) -> Tensor:
        """The trunk's whole answer to standardised features (N, rows, columns, FEATURES)."""
        return functional.pixel_shuffle(self.trunk(features).permute(0, 3, 1, 2), 2)

    def logits(self, patches: Tensor, pixels: Tensor) -> tuple[Tensor, Tensor]:
        """The trunk's answer, every 8 pixels, and the decoder's, every 2."""
        features = (patches.permute(0, 2, 3, 1) - self.mean.to(patches.dtype)) / self.deviation.to(patches.dtype)
        coarse = self.coarse(features)
        return coarse[:, :LOGITS], self.decoder(coarse, pixels.float().permute(0, 3, 1, 2))

    def forward(self, patches: Tensor, pixels: Tensor) -> tuple[Tensor, Tensor]:
        """How likely each part is at each pixel, and how likely skin there is an arm's."""
        parts, arm = self.logits(patches, pixels)[1].split([len(PARTS), 1], 1)
        return likelihoods(parts, 2), enlarge(arm, 2).sigmoid()
