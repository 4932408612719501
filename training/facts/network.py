"""The head that files a piece, from its pooled features, its palette and its silhouette."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from facts.palette import palette
from facts.pooling import ACROSS, DOWN, FLANKS, MEAN, SPREAD, SUMMARY
from facts.selection import Blocks, Components, Selection
from facts.silhouette import silhouette
from facts.vocabulary import VALUES

MEANING: Blocks = {SUMMARY: (9, 12), MEAN: (6, 9, 12), SPREAD: (9, 12), DOWN: (12,), FLANKS: (12,)}
DIRECTION: Blocks = {SUMMARY: (9, 12), MEAN: (9,), ACROSS: (9, 12), DOWN: (9, 12)}
# What the colour is named from besides the palette: how the surface looks, and what the piece is.
SURFACE: Blocks = {SUMMARY: (3,), MEAN: (3,), SPREAD: (3,)}
MATERIAL: Blocks = {MEAN: (6, 9, 12)}
HIDDEN, SHAPE_HIDDEN, DIRECTION_HIDDEN, COLOUR_HIDDEN = 320, 128, 48, 96
# Kept this faint beside the palette, the hints are enough to know denim and too weak to learn rooms by heart.
HINTS, HINT_STRENGTH = 56, 0.05
COLOUR_VOTERS = 3
# In deviations of a feature, either way. With less, the head leans on details of its few thousand photos.
NOISE = 3.0


class Sight(NamedTuple):
    """All that the head is told about some squares."""

    pooled: Tensor
    palettes: Tensor
    silhouettes: Tensor

    @classmethod
    def of(cls, pooled: Tensor, swatches: Tensor) -> "Sight":
        return cls(pooled, palette(swatches), silhouette(swatches))

    def take(self, rows: Tensor) -> "Sight":
        return Sight(*(part.index_select(0, rows) for part in self))


class Noise(nn.Module):
    def forward(self, features: Tensor) -> Tensor:
        return torch.empty_like(features).uniform_(-NOISE, NOISE).add_(features) if self.training else features


def _reader(blocks: Blocks, pooled: Tensor, width: int) -> nn.Sequential:
    selection = Selection(blocks, pooled)
    return nn.Sequential(selection, Noise(), nn.Linear(selection.width, width), nn.GELU(), nn.Dropout(0.25))


def _perceptron(inputs: int, hidden: int, outputs: int) -> nn.Sequential:
    return nn.Sequential(
        nn.Linear(inputs, hidden), nn.GELU(), nn.Linear(hidden, hidden), nn.GELU(), nn.Linear(hidden, outputs)
    )


class ColourHead(nn.Module):
    def __init__(self, sample: Sight) -> None:
        super().__init__()
        self.deviation, self.mean = torch.std_mean(sample.palettes, 0)
        self.hints = nn.ModuleList(Components(blocks, sample.pooled, HINTS) for blocks in (SURFACE, MATERIAL))
        width = len(self.mean) + len(self.hints) * HINTS
        self.voters = nn.ModuleList(
            _perceptron(width, COLOUR_HIDDEN, len(VALUES["colour"])) for _ in range(COLOUR_VOTERS)
        )

    def forward(self, sight: Sight) -> Tensor:
        hints = [HINT_STRENGTH * hint(sight.pooled) for hint in self.hints]
        seen = torch.cat([(sight.palettes - self.mean) / self.deviation, *hints], 1)
        # Each voter learns from batches of its own, so that they err differently.
        if self.training:
            return self.voters[int(torch.randint(COLOUR_VOTERS, ()))](seen)
        return torch.stack([voter(seen) for voter in self.voters]).mean(0)


class FactsHead(nn.Module):
    def __init__(self, sample: Sight) -> None:
        super().__init__()
        self.usual_silhouette = sample.silhouettes.mean(0)
        self.meaning = _reader(MEANING, sample.pooled, HIDDEN)
        # The same proportions mean one hem on a skirt and another on a coat.
        self.shape = nn.Sequential(nn.Linear(HIDDEN + len(self.usual_silhouette), SHAPE_HIDDEN), nn.GELU())
        self.turns = _reader(DIRECTION, sample.pooled, DIRECTION_HIDDEN).append(nn.Linear(DIRECTION_HIDDEN, 4))
        self.colour = ColourHead(sample)
        self.others = nn.ModuleDict(
            {
                name: nn.Linear(HIDDEN + SHAPE_HIDDEN, len(values))
                for name, values in VALUES.items()
                if name not in ("colour", "turns")
            }
        )

    def forward(self, sight: Sight) -> dict[str, Tensor]:
        """The logits of each attribute in VALUES."""
        meaning = self.meaning(sight.pooled)
        shape = self.shape(torch.cat([meaning / 4, 2 * (sight.silhouettes - self.usual_silhouette)], 1))
        logits = {name: head(torch.cat([meaning, shape], 1)) for name, head in self.others.items()}
        return logits | {"colour": self.colour(sight), "turns": self.turns(sight.pooled)}
