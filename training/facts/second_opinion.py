"""A ridge regression for the category. It leans on shape more than the network does, so the two err differently."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from facts.pooling import DOWN, FLANKS, MEAN, SPREAD, SUMMARY
from facts.selection import Blocks, Selection
from facts.sight import Sight
from facts.vocabulary import CATEGORIES, CATEGORY_OF_KIND

# What a piece is like and how it changes from top to bottom, which count the same.
VIEWS: list[Blocks] = [{SUMMARY: (9, 12), MEAN: (9, 12), SPREAD: (12,), FLANKS: (12,)}, {DOWN: (9, 12)}]
# A silhouette is known by its nearness to this many others.
LANDMARKS = 400
RIDGE = 5.0
# The logits that the regression gives a category of which it is sure, and how much the network's own count.
SAY, NETWORK_SAY = 6.0, 0.5
# The regression gives whatever it doubts to these large categories, unless this is taken off.
HANDICAPS = {"top": 0.12, "outer": 0.15}

# For each kind a row, with a 1 under its category.
_MEMBERS = torch.tensor([[own == each for each in CATEGORIES] for own in CATEGORY_OF_KIND.values()]).float()
_HANDICAPS = torch.tensor([HANDICAPS.get(each, 0) for each in CATEGORIES])


class SecondOpinion(nn.Module):
    def __init__(self, sample: Sight) -> None:
        super().__init__()
        self.views = nn.ModuleList(Selection(blocks, sample.pooled) for blocks in VIEWS)
        self.landmarks = nn.Buffer(sample.silhouettes[:LANDMARKS].clone())
        self.reach = (torch.pdist(self.landmarks) ** 2).median()
        # Whitened, the nearnesses of two silhouettes multiply to their nearness to each other (Nystroem's method).
        strengths, directions = torch.linalg.eigh(self._nearness(self.landmarks))
        self.whitening = nn.Buffer(directions / (strengths + 0.01).sqrt())
        width = self._features(sample.take(torch.arange(1))).shape[1]
        self.weights = nn.Buffer(torch.zeros(width, len(CATEGORIES)))

    def _nearness(self, silhouettes: Tensor) -> Tensor:
        return (-(torch.cdist(silhouettes, self.landmarks) ** 2) / self.reach).exp()

    def _features(self, sight: Sight) -> Tensor:
        views = [functional.normalize(view(sight.pooled)) for view in self.views]
        return torch.cat([*views, self._nearness(sight.silhouettes) @ self.whitening], 1)

    def forward(self, sight: Sight, kinds: Tensor) -> Tensor:
        """Shifts the logits of the kinds, all of a category alike."""
        own = self._features(sight) @ self.weights - _HANDICAPS
        networks = (kinds.softmax(1) @ _MEMBERS + 1e-9).log()
        return kinds + (SAY * own + (NETWORK_SAY - 1) * networks) @ _MEMBERS.T

    def learn(self, sight: Sight, marks: dict[str, Tensor], repeats: Tensor) -> None:
        categories = (marks["kind"] == 2).float() @ _MEMBERS
        scatter, targets = RIDGE * torch.eye(len(self.weights)), torch.zeros_like(self.weights)
        for rows in (repeats * categories.any(1)).nonzero()[:, 0].split(1000):
            features = self._features(sight.take(rows))
            repeated = features.T * repeats[rows]
            scatter.addmm_(repeated, features)
            targets.addmm_(repeated, categories[rows])
        self.weights.copy_(torch.linalg.solve(scatter, targets))
