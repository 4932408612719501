"""Grades a garment as a stand-in for a worn piece. vision/src/similarity/grade.ts does the same."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from facts.labels import read_labels
from facts.readings import Reading
from facts.vocabulary import CATEGORIES, CATEGORY_OF_KIND, VALUES

# The categories that have each attribute.
ATTRIBUTES = {
    "kind": CATEGORIES,
    "colour": CATEGORIES,
    "pattern": CATEGORIES,
    "style": CATEGORIES,
    "sleeve": ["top", "outer", "dress"],
    "hem": ["top", "outer", "bottom", "dress"],
    "shoeCut": ["shoes"],
}
# Before anything is learnt: how much each fault counts, and the shortfall at which a garment is half good enough.
WEIGHTS = dict.fromkeys(ATTRIBUTES, 0.8) | {"shade": 0.05, "busier": 0.06, "plainer": 0.03, "look": 1, "tolerance": 3}
# What is true of a wanted piece, and changes the weights.
CIRCUMSTANCES = [*CATEGORIES, "covered", "patterned"]
SIDES = ["wanted", "owned"]
# How hard the numbers are pulled back to where they began, in graded pairs.
RESTRAINT = {"affinity": 0.25, "circumstance": 2.0, "leaning": 6.0}
# A few odd garments must not teach that a value cannot stand in for itself.
LEAST_TO_ITSELF = 0.7

_KINDS_IN = Tensor([[own == category for own in CATEGORY_OF_KIND.values()] for category in CATEGORIES])


class Pairs(NamedTuple):
    wanted: Reading
    owned: Reading
    circumstances: Tensor
    # In lightness, chroma and hue, of the main colours and then of the average ones.
    shade_gaps: Tensor
    # How much more the garment's colours vary than the piece's, along each axis of CIELAB.
    variety_gaps: Tensor


def _colour_gaps(wanted: Tensor, owned: Tensor) -> list[Tensor]:
    change, chromas = owned - wanted, torch.stack([owned, wanted])[..., 1:].norm(dim=2)
    chroma, strength = (chromas[0] - chromas[1]).abs(), chromas.mean(0)
    hue = (change[:, 1:].square().sum(1) - chroma**2).relu().sqrt()
    return [change[:, 0].abs() / 3, chroma / (1 + 0.03 * strength), hue / (1 + 0.01 * strength)]


def filed_under(reading: Reading) -> str:
    return CATEGORIES[int((_KINDS_IN @ reading["kind"]).argmax())]


def pair_up(wanted: Reading, owned: Reading, categories: list[str], are_covered: list[bool]) -> Pairs:
    is_in = Tensor([[own == category for category in CATEGORIES] for own in categories])

    def as_logits(reading: Reading) -> Reading:
        within_category = reading | {"kind": reading["kind"] * (is_in @ _KINDS_IN) + 1e-12}
        return reading | {name: within_category[name].log() for name in ATTRIBUTES}

    is_patterned = 1 - wanted["pattern"][:, VALUES["pattern"].index("plain")]
    main, average, deviation = zip(wanted["tints"].split(3, 1), owned["tints"].split(3, 1), strict=True)
    return Pairs(
        as_logits(wanted),
        as_logits(owned),
        torch.column_stack([is_in, Tensor(are_covered), is_patterned]),
        torch.stack([*_colour_gaps(*main), *_colour_gaps(*average)], 1),
        deviation[1] - deviation[0],
    )


def _first_affinity(attribute: str) -> Tensor:
    """Two values are akin if labels.csv often calls both of them right."""
    is_right = Tensor(
        [[value in labels.get(attribute, []) for labels in read_labels().values()] for value in VALUES[attribute]]
    )
    uses = functional.normalize(is_right)
    return (0.03 + 2 * uses @ uses.T).clamp(max=0.8).logit()


class Matcher(nn.Module):
    def __init__(self, sample: Pairs) -> None:
        super().__init__()
        self.first = {name: _first_affinity(name) for name in ATTRIBUTES}
        self.changes = nn.ParameterDict({name: torch.zeros_like(first) for name, first in self.first.items()})
        # These four are logarithms. Odds are raised to a power: below 1, what else a piece resembles counts more.
        self.powers = nn.Parameter(torch.zeros(len(ATTRIBUTES), len(SIDES)))
        self.usual_weights = nn.Parameter(Tensor(list(WEIGHTS.values())).log())
        self.own_weights = nn.Parameter(torch.zeros(len(CIRCUMSTANCES), len(WEIGHTS)))
        self.shade_costs = nn.Parameter(torch.zeros_like(sample.shade_gaps[0]))
        # Some looks are hard to stand in for, such as fur, and some stand in for little, such as sportswear.
        self.leanings = nn.Parameter(torch.zeros(len(SIDES), sample.wanted["look"].shape[1]))

    def affinity(self, name: str) -> Tensor:
        """From 0 to 1, for each wanted value and each owned one. What is learnt one way round half holds the other."""
        learnt = (self.first[name] + self.changes[name] + self.changes[name].T / 2).sigmoid()
        return learnt.maximum(LEAST_TO_ITSELF * torch.eye(len(learnt)))

    def weights(self, circumstances: Tensor) -> dict[str, Tensor]:
        applies = Tensor([[each in ATTRIBUTES.get(name, CATEGORIES) for name in WEIGHTS] for each in CIRCUMSTANCES])
        weights = (self.usual_weights + circumstances @ self.own_weights).exp() * (circumstances @ applies)
        return dict(zip(WEIGHTS, weights.unbind(-1), strict=True))

    def _faults(self, pairs: Pairs) -> dict[str, Tensor]:
        wanted, owned = pairs.wanted, pairs.owned
        leaning = wanted["look"] @ self.leanings[0] + owned["look"] @ self.leanings[1]
        faults = {}
        for name, (wanted_power, owned_power) in zip(ATTRIBUTES, self.powers.exp(), strict=True):
            likings = (wanted_power * wanted[name]).softmax(1) @ self.affinity(name)
            faults[name] = -(likings * (owned_power * owned[name]).softmax(1)).sum(1).log()
        return faults | {
            "shade": (pairs.shade_gaps * self.shade_costs.exp()).norm(dim=1),
            "busier": pairs.variety_gaps.relu().norm(dim=1),
            "plainer": (-pairs.variety_gaps).relu().norm(dim=1),
            "look": 1 - (wanted["look"] * owned["look"]).sum(1) + leaning,
        }

    def forward(self, pairs: Pairs) -> Tensor:
        """The logit of the grade. Faults add up as a root of squares, so the worst one counts most."""
        weights = self.weights(pairs.circumstances)
        faults = {name: weights[name] * fault for name, fault in self._faults(pairs).items()}
        cut = [faults[name] for name in ("kind", "style", "sleeve", "hem", "shoeCut")]
        cloth = [faults["colour"] + faults["shade"], faults["pattern"] + faults["busier"] + faults["plainer"]]
        return weights["tolerance"] - torch.stack(cut + cloth, 1).norm(dim=1) - faults["look"]

    def restraint(self) -> Tensor:
        changes = torch.cat([change.flatten() for change in self.changes.values()])
        learnt = {"affinity": changes, "circumstance": self.own_weights, "leaning": self.leanings}
        return torch.stack([RESTRAINT[name] * numbers.square().sum() for name, numbers in learnt.items()]).sum()
