"""Step 4: learns from pairs.csv how well a garment stands in for a worn piece, and writes vision/models/match.json.

vision/src/similarity/rankMatches.ts does the same sum.
"""

import csv
import json
from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.utils.data import default_collate

from common.paths import MODELS
from facts.labels import read_labels
from facts.readings import Reading, unseen_readings
from facts.vocabulary import CATEGORIES, CATEGORY_OF_KIND, VALUES

# How much each attribute counts before anything is learnt, and the categories that have it.
ATTRIBUTES = {
    "kind": (1.0, CATEGORIES),
    "colour": (1.0, CATEGORIES),
    "pattern": (0.8, CATEGORIES),
    "style": (0.2, CATEGORIES),
    "sleeve": (0.3, ("top", "outer", "dress")),
    "hem": (0.3, ("top", "outer", "bottom", "dress")),
    "shoeCut": (0.8, ("shoes",)),
}
# Lightness, chroma and hue, of the main colours and then the average ones, and how much busier or plainer a garment is.
GAPS = 8
GRADES = {"wrong": 0.0, "poor": 0.22, "fair": 0.52, "good": 0.8, "same": 1.0}
# Odds are taken to this power, so that what else a piece resembles counts too.
SOFTENING = 0.6
# In CIELAB units, so that a gap's cost is about as large as the other weights.
GAP_UNIT = 40
# How hard the weights are pulled back to where they began, in judged pairs.
RESTRAINT = {"affinity": 0.4, "category": 5.0}
# A few odd garments must not teach that a value cannot stand in for itself.
LEAST_TO_ITSELF = 0.7
STEPS = 200

_KINDS_IN = torch.tensor([[own == category for own in CATEGORY_OF_KIND.values()] for category in CATEGORIES]).float()


class Pairs(NamedTuple):
    wanted: Reading
    owned: Reading
    categories: Tensor
    gaps: Tensor


def _colour_gaps(wanted: Tensor, owned: Tensor) -> list[Tensor]:
    change, chromas = owned - wanted, torch.stack([owned, wanted])[..., 1:].norm(dim=2)
    chroma, strength = (chromas[0] - chromas[1]).abs(), chromas.mean(0)
    hue = (change[:, 1:].square().sum(1) - chroma**2).relu().sqrt()
    return [change[:, 0].abs() / 3, chroma / (1 + 0.03 * strength), hue / (1 + 0.01 * strength)]


def _gaps(wanted: Tensor, owned: Tensor) -> Tensor:
    main, average, deviation = zip(wanted.split(3, 1), owned.split(3, 1), strict=True)
    busier = deviation[1] - deviation[0]
    variety = [busier.relu().norm(dim=1), (-busier).relu().norm(dim=1)]
    return torch.stack([*_colour_gaps(*main), *_colour_gaps(*average), *variety], 1)


def pair_up(wanted: Reading, owned: Reading) -> Pairs:
    categories = (wanted["kind"] @ _KINDS_IN.T).argmax(1)

    def softened(reading: Reading) -> Reading:
        within_category = reading | {"kind": reading["kind"] * _KINDS_IN[categories]}
        return {name: functional.normalize(within_category[name] ** SOFTENING, p=1) for name in ATTRIBUTES}

    return Pairs(softened(wanted), softened(owned), categories, _gaps(wanted["tints"], owned["tints"]))


def _first_affinity(attribute: str) -> Tensor:
    """Two values are akin if labels.csv often calls both of them right."""
    is_right = torch.tensor(
        [[value in labels.get(attribute, []) for labels in read_labels().values()] for value in VALUES[attribute]]
    )
    uses = functional.normalize(is_right.float())
    return (0.03 + 2 * uses @ uses.T).clamp(max=0.8).logit()


class Matcher(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.first = {name: _first_affinity(name) for name in ATTRIBUTES}
        self.changes = nn.ParameterDict({name: torch.zeros_like(first) for name, first in self.first.items()})
        # The last column is the bias.
        self.usual_weights = nn.Parameter(torch.tensor([*(weight for weight, _ in ATTRIBUTES.values()), 4]))
        self.own_weights = nn.Parameter(torch.zeros(len(CATEGORIES), len(self.usual_weights)))
        self.applies = torch.tensor([[*(each in some for _, some in ATTRIBUTES.values()), True] for each in CATEGORIES])
        self.log_costs = nn.Parameter(torch.zeros(GAPS))

    def affinity(self, name: str) -> Tensor:
        """From 0 to 1, for each wanted value and each owned one. What is learnt one way round half holds the other."""
        learnt = (self.first[name] + self.changes[name] + self.changes[name].T / 2).sigmoid()
        return learnt.maximum(LEAST_TO_ITSELF * torch.eye(len(learnt)))

    def weights(self) -> Tensor:
        return (self.usual_weights + self.own_weights).relu() * self.applies

    def costs(self) -> Tensor:
        return self.log_costs.exp() / GAP_UNIT

    def forward(self, pairs: Pairs) -> Tensor:
        logs = [(pairs.wanted[name] @ self.affinity(name) * pairs.owned[name]).sum(1).log() for name in ATTRIBUTES]
        weights = self.weights()[pairs.categories]
        return (torch.stack(logs, 1) * weights[:, :-1]).sum(1) + weights[:, -1] - pairs.gaps @ self.costs()

    def restraint(self) -> Tensor:
        changes = torch.cat([change.flatten() for change in self.changes.values()])
        return RESTRAINT["affinity"] * changes.square().sum() + RESTRAINT["category"] * self.own_weights.square().sum()


def fit(pairs: Pairs, grades: Tensor) -> Matcher:
    matcher = Matcher()
    optimiser = torch.optim.Adam(matcher.parameters(), 0.06)
    for _ in range(STEPS):
        optimiser.zero_grad()
        loss = functional.binary_cross_entropy_with_logits(matcher(pairs), grades, reduction="sum")
        (loss + matcher.restraint()).backward()
        optimiser.step()
    return matcher


def export(matcher: Matcher) -> None:
    def rounded(values: Tensor) -> list[float]:
        return values.double().round(decimals=4).tolist()

    learned = {
        "affinities": {name: rounded(matcher.affinity(name)) for name in ATTRIBUTES},
        "weights": {
            category: dict(zip([*ATTRIBUTES, "bias"], rounded(weights), strict=True))
            for category, weights in zip(CATEGORIES, matcher.weights(), strict=True)
        },
        "costs": rounded(matcher.costs()),
        "softening": SOFTENING,
    }
    (MODELS / "match.json").write_text(json.dumps(learned, separators=(",", ":")))


def main() -> None:
    with (Path(__file__).parent / "pairs.csv").open() as table:
        rows = list(csv.DictReader(table))
    readings = unseen_readings()
    wanted, owned = (default_collate([readings[row[side]] for row in rows]) for side in ("wanted", "owned"))
    export(fit(pair_up(wanted, owned), torch.tensor([GRADES[row["grade"]] for row in rows])))


if __name__ == "__main__":
    main()
