"""Names the colour of a piece."""

from functools import partial

import torch
from torch import Tensor, nn

from facts.learning import all_right_loss, descend, draw
from facts.palette import SHADES, chroma, solidity, to_lab
from facts.pooling import MEAN, SPREAD, SUMMARY
from facts.selection import Blocks, Components
from facts.sight import Sight
from facts.vocabulary import VALUES

NAMES = VALUES["colour"]
_IS_MULTICOLOUR = torch.tensor([name == "multicolour" for name in NAMES])

# What the colour is named from besides the pixels: how the surface looks, and what the piece is.
SURFACE: Blocks = {SUMMARY: (3,), MEAN: (3,), SPREAD: (3,)}
MATERIAL: Blocks = {MEAN: (6, 9, 12)}
# Kept this faint beside the palette, the hints are enough to know denim and too weak to learn rooms by heart.
HINTS, HINT_STRENGTH, NOISE = 56, 0.08, 0.025
VOTERS, HIDDEN, PIXEL_HIDDEN = 8, 64, 32
# With more steps, the names get worse on unseen photos.
STEPS, BATCH, PIXEL_BATCH = 700, 160, 512
# Light can hide a colour, so each has at least this share of a piece. No pixel is multicolour: its share is fixed.
LEAST_SHARE, MULTICOLOUR_SHARE = 0.005, 0.22


def _magnified(lab: Tensor) -> Tensor:
    """CIELAB with the region around grey enlarged, since a few units there part black from navy and olive."""
    lightness, hue = lab[..., :1], lab[..., 1:]
    return torch.cat([lightness / 25 - 2, hue / 20, 2 * hue / (chroma(lab) + 6), chroma(lab).sqrt() / 2 - 1.5], -1)


class PixelNamer(nn.Sequential):
    def __init__(self) -> None:
        super().__init__(nn.LazyLinear(PIXEL_HIDDEN), nn.GELU(), nn.Linear(PIXEL_HIDDEN, len(NAMES)))

    def logits(self, pixels: Tensor) -> Tensor:
        return self(_magnified(to_lab(pixels[..., :3].float())))

    def shares(self, pixels: Tensor) -> Tensor:
        """How much of each piece goes by each name, when every pixel is named by itself."""
        weights = solidity(pixels.float())
        return (self.logits(pixels).softmax(2) * weights).sum(1) / weights.sum(1)

    def learn(self, pixels: Tensor, marks: Tensor, is_one_colour: Tensor) -> None:
        def loss_of(rows: Tensor) -> Tensor:
            tried = pixels[rows[:, None], torch.randint(pixels.shape[1], (len(rows), 4))]
            is_solid = tried[..., 3] > 0.95
            return all_right_loss(self.logits(tried[is_solid]), marks[rows].repeat_interleave(is_solid.sum(1), 0))

        descend(self, loss_of, draw(is_one_colour, STEPS, PIXEL_BATCH), rate=0.03, decay=0.01)


class Voter(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(nn.LazyLinear(HIDDEN), nn.GELU(), nn.Linear(HIDDEN, HIDDEN), nn.GELU())
        self.logits, self.trust = nn.Linear(HIDDEN, len(NAMES)), nn.Linear(HIDDEN, 1)

    def forward(self, clues: Tensor, shares: Tensor) -> Tensor:
        """Averages blend navy and pink into purple, so a voter also learns how far to go by the pixels' own names."""
        hidden = self.layers(clues)
        return self.logits(hidden) + 2 * self.trust(hidden).sigmoid() * shares.log()


class ColourHead(nn.Module):
    def __init__(self, sample: Sight) -> None:
        super().__init__()
        self.deviation, self.mean = torch.std_mean(sample.palettes, 0)
        self.hints = nn.ModuleList(Components(blocks, sample.pooled, HINTS) for blocks in (SURFACE, MATERIAL))
        self.namer = PixelNamer()
        self.voters = nn.ModuleList(Voter() for _ in range(VOTERS))

    def _evidence(self, sight: Sight) -> tuple[Tensor, Tensor]:
        shades = [_magnified(sight.palettes[:, shade]) for shade in SHADES]
        hints = [HINT_STRENGTH * hint(sight.pooled) for hint in self.hints]
        clues = torch.cat([(sight.palettes - self.mean) / self.deviation, *shades, *hints], 1)
        return clues, self.namer.shares(sight.pixels) + torch.where(_IS_MULTICOLOUR, MULTICOLOUR_SHARE, LEAST_SHARE)

    def forward(self, sight: Sight) -> Tensor:
        evidence = self._evidence(sight)
        return torch.stack([voter(*evidence) for voter in self.voters]).mean(0)

    def learn(self, sight: Sight, marks: dict[str, Tensor], repeats: Tensor) -> None:
        rows = (repeats * marks["colour"].any(1)).nonzero()[:, 0]
        names = marks["colour"][rows]
        is_plain = marks["pattern"][rows, VALUES["pattern"].index("plain")] == 2
        self.namer.learn(sight.pixels[rows], names, is_plain & ~names[:, _IS_MULTICOLOUR].any(1))
        with torch.no_grad():
            evidence = [self._evidence(sight.take(some)) for some in rows.split(16)]
        clues, shares = map(torch.cat, zip(*evidence, strict=True))

        def loss_of(voter: nn.Module, batch: Tensor) -> Tensor:
            return all_right_loss(voter(torch.normal(clues[batch], NOISE), shares[batch]), names[batch])

        for voter in self.voters:
            descend(voter, partial(loss_of, voter), draw(repeats[rows], STEPS, BATCH), rate=0.014, decay=0.4)
