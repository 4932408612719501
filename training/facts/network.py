"""The head that files a piece, from its pooled features, its palette and its silhouette."""

import torch
from torch import Tensor, nn

from facts.colour import ColourHead
from facts.learning import any_right_loss, descend
from facts.pooling import ACROSS, DOWN, FLANKS, MEAN, SPREAD, SUMMARY
from facts.second_opinion import SecondOpinion
from facts.selection import Blocks, Selection
from facts.sight import Sight
from facts.vocabulary import VALUES

MEANING: Blocks = {SUMMARY: (9, 12), MEAN: (6, 9, 12), SPREAD: (9, 12), DOWN: (12,), FLANKS: (12,)}
DIRECTION: Blocks = {SUMMARY: (9, 12), MEAN: (9,), ACROSS: (9, 12), DOWN: (9, 12)}
HIDDEN, SHAPE_HIDDEN, DIRECTION_HIDDEN = 320, 128, 48
# In deviations of a feature, either way. With less, the head leans on details of its few thousand photos.
NOISE = 3.0

EPOCHS, BATCH = 14, 128
LOSS_WEIGHTS = {"kind": 2.0, "sleeve": 1.5, "warmth": 0.4, "pattern": 0.5, "view": 0.5}
# A rare value counts more, by this power of its rarity.
BALANCE = 0.2


class Noise(nn.Module):
    """Drawn once and read from a random place, since drawing it anew takes as long as the learning."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.store = torch.empty(2 * BATCH * width).uniform_(-NOISE, NOISE)

    def forward(self, features: Tensor) -> Tensor:
        if not self.training:
            return features
        start = int(torch.randint(len(self.store) // 2, ()))
        return features + self.store[start : start + features.numel()].view_as(features)


def _reader(blocks: Blocks, pooled: Tensor, width: int) -> nn.Sequential:
    chosen = Selection(blocks, pooled)
    return nn.Sequential(chosen, Noise(chosen.width), nn.Linear(chosen.width, width), nn.GELU(), nn.Dropout(0.25))


def _rarity(marks: Tensor) -> Tensor:
    """A weight for each example, which is 0 where the attribute is not known."""
    best = (marks == 2).float()
    weights = best @ (best.sum(0) + 10) ** -BALANCE
    return weights / weights[weights > 0].mean()


class Attributes(nn.Module):
    """Everything but the colour."""

    def __init__(self, sample: Sight) -> None:
        super().__init__()
        self.usual_silhouette = sample.silhouettes.mean(0)
        self.meaning = _reader(MEANING, sample.pooled, HIDDEN)
        # The same proportions mean one hem on a skirt and another on a coat.
        self.shape = nn.Sequential(nn.Linear(HIDDEN + len(self.usual_silhouette), SHAPE_HIDDEN), nn.GELU())
        self.turns = _reader(DIRECTION, sample.pooled, DIRECTION_HIDDEN).append(nn.Linear(DIRECTION_HIDDEN, 4))
        self.sizes = {name: len(values) for name, values in VALUES.items() if name not in ("colour", "turns")}
        self.others = nn.Linear(HIDDEN + SHAPE_HIDDEN, sum(self.sizes.values()))

    def forward(self, sight: Sight) -> dict[str, Tensor]:
        meaning = self.meaning(sight.pooled)
        shape = self.shape(torch.cat([meaning / 4, 2 * (sight.silhouettes - self.usual_silhouette)], 1))
        logits = self.others(torch.cat([meaning, shape], 1)).split(list(self.sizes.values()), 1)
        return dict(zip(self.sizes, logits, strict=True)) | {"turns": self.turns(sight.pooled)}

    def learn(self, sight: Sight, marks: dict[str, Tensor], repeats: Tensor) -> None:
        weights = {name: LOSS_WEIGHTS.get(name, 1) * _rarity(marks[name]) for name in marks if name != "colour"}

        def loss_of(rows: Tensor) -> Tensor:
            answers = self(sight.take(rows)).items()
            losses = [weights[name][rows] * any_right_loss(logits, marks[name][rows]) for name, logits in answers]
            return torch.stack(losses).mean(1).sum()

        epoch = torch.repeat_interleave(repeats * torch.stack(list(weights.values())).any(0))
        batches = [batch for _ in range(EPOCHS) for batch in epoch[torch.randperm(len(epoch))].split(BATCH)]
        descend(self, loss_of, batches, rate=1.2e-3, decay=1)


class FactsHead(nn.Module):
    def __init__(self, sample: Sight) -> None:
        super().__init__()
        self.attributes, self.second_opinion, self.colour = (
            Attributes(sample),
            SecondOpinion(sample),
            ColourHead(sample),
        )

    def forward(self, sight: Sight) -> dict[str, Tensor]:
        """The logits of each attribute in VALUES."""
        logits = self.attributes(sight)
        return {**logits, "kind": self.second_opinion(sight, logits["kind"]), "colour": self.colour(sight)}
