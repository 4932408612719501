"""The head that files a sticker, from its pooled features and its palette."""

import torch
from torch import Tensor, nn

from common.backbone import TAPPED_LAYERS, WIDTH
from facts.palette import PALETTE_WIDTH
from facts.pooling import ACROSS, DOWN, ENDS, FLANKS, MEAN, SPREAD, SUMMARY
from facts.vocabulary import VALUES

# For each row of a pooled sticker, the backbone layers that are taken from it.
Blocks = dict[int, tuple[int, ...]]

MEANING: Blocks = {SUMMARY: (9, 12), MEAN: (6, 9, 12), SPREAD: (9,), DOWN: (12,), FLANKS: (12,), ENDS: (12,)}
DIRECTION: Blocks = {SUMMARY: (9, 12), MEAN: (9,), ACROSS: (9, 12), DOWN: (9, 12)}
HIDDEN, COLOUR_HIDDEN, DIRECTION_HIDDEN = 320, 128, 32
# The colour head hears this few numbers about what the piece is: enough to know denim, too few to learn rooms by heart.
COLOUR_HINTS = 8


class Selection(nn.Module):
    """Takes some blocks of the pooled features and standardises them."""

    def __init__(self, blocks: Blocks, pooled: Tensor) -> None:
        super().__init__()
        taps = len(TAPPED_LAYERS)
        self.places = torch.tensor([row * taps + TAPPED_LAYERS.index(layer) for row in blocks for layer in blocks[row]])
        self.deviation, self.mean = torch.std_mean(self._take(pooled), 0)
        self.width = len(self.mean)

    def _take(self, pooled: Tensor) -> Tensor:
        return pooled.reshape(pooled.shape[0], -1, WIDTH)[:, self.places].flatten(1).float()

    def forward(self, pooled: Tensor) -> Tensor:
        return (self._take(pooled) - self.mean) / self.deviation


def _reader(blocks: Blocks, pooled: Tensor, width: int) -> nn.Sequential:
    selection = Selection(blocks, pooled)
    return nn.Sequential(selection, nn.Dropout(0.35), nn.Linear(selection.width, width), nn.GELU(), nn.Dropout(0.25))


class FactsHead(nn.Module):
    def __init__(self, pooled: Tensor, palettes: Tensor) -> None:
        super().__init__()
        self.palette_deviation, self.palette_mean = torch.std_mean(palettes, 0)
        self.meaning = _reader(MEANING, pooled, HIDDEN)
        self.turns = _reader(DIRECTION, pooled, DIRECTION_HIDDEN).append(nn.Linear(DIRECTION_HIDDEN, 4))
        self.hints = nn.Sequential(nn.Linear(HIDDEN, COLOUR_HINTS), nn.Tanh(), nn.Dropout(0.3))
        self.colour = nn.Sequential(
            nn.Linear(PALETTE_WIDTH + COLOUR_HINTS, COLOUR_HIDDEN),
            nn.GELU(),
            nn.Linear(COLOUR_HIDDEN, COLOUR_HIDDEN),
            nn.GELU(),
            nn.Linear(COLOUR_HIDDEN, len(VALUES["colour"])),
        )
        self.others = nn.ModuleDict(
            {name: nn.Linear(HIDDEN, len(values)) for name, values in VALUES.items() if name not in ("colour", "turns")}
        )

    def forward(self, pooled: Tensor, palettes: Tensor) -> dict[str, Tensor]:
        """The logits of each attribute in VALUES."""
        meaning = self.meaning(pooled)
        colours = torch.cat([(palettes - self.palette_mean) / self.palette_deviation, self.hints(meaning.detach())], 1)
        logits = {name: head(meaning) for name, head in self.others.items()}
        return logits | {"colour": self.colour(colours), "turns": self.turns(pooled)}
