"""A small U-net that weighs two readings of a person against the picture itself."""

from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.layers import convolve, enlarge

# How likely a pixel is the person, an arm and a bag, and BlazePose's silhouette.
CLUES = 4
# From half the picture's resolution down. Its sides must divide by STRIDE.
WIDTHS, STRIDE = (16, 32, 48, 64, 64), 32
# In colour levels and in pixels: how far apart two places can be and still be alike.
ALIKE, NEAR = 14, 40
# What the reading says where it is quite sure, as a logit.
SURE = 6


def _likes(colour: Tensor, values: Tensor) -> Tensor:
    """Every 4 pixels, the mean of the values over like places. A bystander's coat has many that nothing suspects."""
    ones = torch.ones_like(colour[:, :1])
    places = torch.cat([colour / ALIKE, ones.cumsum(2) / NEAR, ones.cumsum(3) / NEAR], 1)
    asking = functional.avg_pool2d(places, 4)
    queries, keys, known = (
        each.flatten(2).transpose(1, 2) for each in (asking, places[..., 4::8, 4::8], values[..., 4::8, 4::8])
    )
    likeness = (queries @ keys.transpose(1, 2) - keys.square().sum(2)[:, None] / 2).softmax(2)
    return (likeness @ known).transpose(1, 2).reshape(-1, values.shape[1], asking.shape[2], asking.shape[3])


class Belongings(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.stem = convolve(3 + CLUES + 1, WIDTHS[0], 4, 2)
        self.halve = nn.ModuleList(convolve(fine, coarse, 2, 2) for fine, coarse in pairwise(WIDTHS))
        self.liken = nn.Conv2d(3, WIDTHS[1], 1)
        self.down = nn.ModuleList(convolve(width, width) for width in WIDTHS[1:])
        self.narrow = nn.ModuleList(nn.Conv2d(coarse, fine, 1) for fine, coarse in pairwise(WIDTHS))
        self.up = nn.ModuleList(convolve(width, width) for width in WIDTHS[:-1])
        self.answer = nn.Sequential(nn.Conv2d(WIDTHS[0], 4, 1), nn.PixelShuffle(2))

    def logits(self, pixels: Tensor, clues: Tensor) -> Tensor:
        colour, odds = pixels.permute(0, 3, 1, 2).float() - 120, clues[:, :1].clamp(1e-4, 1 - 1e-4)
        level = ((odds / (1 - odds)).log() / SURE).clamp(-1, 1)
        likes = _likes(colour, torch.cat([level, (level > -0.85).float(), clues[:, 3:]], 1))
        levels = [self.stem(torch.cat([colour / 48, level, clues], 1).contiguous(memory_format=torch.channels_last))]
        for halve, down in zip(self.halve, self.down, strict=True):
            x = halve(levels[-1]) + (self.liken(likes) if len(levels) == 1 else 0)
            levels.append(x + down(x))
        x = levels.pop()
        for narrow, up in reversed(list(zip(self.narrow, self.up, strict=True))):
            x = levels.pop() + enlarge(narrow(x), 2)
            x = x + up(x)
        return self.answer(x) + 3 * level

    def forward(self, pixels: Tensor, clues: Tensor) -> Tensor:
        """How likely each pixel is the person or something that they carry."""
        return self.logits(pixels, clues).sigmoid()
