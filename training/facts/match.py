"""Step 4: learns from pairs.csv how well a garment stands in for a worn piece, and writes vision/models/match.json."""

import csv
import json
from collections.abc import Iterable
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.utils.data import default_collate

from common.paths import MODELS
from facts.examples import all_examples
from facts.labels import category_of, read_labels
from facts.looks import look_directions, served_identity
from facts.matcher import ATTRIBUTES, CIRCUMSTANCES, SIDES, WEIGHTS, Matcher, Pairs, filed_under, pair_up
from facts.readings import AS_IN_USE, Reading, unseen_readings
from facts.vocabulary import CATEGORIES

Row = dict[str, str]

GRADES = {"wrong": 0.0, "poor": 0.22, "fair": 0.52, "good": 0.8, "same": 1.0}
# How much the pairs of each batch count. Each was graded to a slightly different standard, and the last one's holds.
BATCHES = {"1": 0.4, "2": 0.7, "3": 1.0}
STEPS = 150


def _category(sticker: str) -> str:
    return str(category_of(read_labels()[sticker]))


def pairs_of(rows: list[Row], readings: dict[str, Reading]) -> Pairs:
    wanted, owned = (default_collate([readings[row[side]] for row in rows]) for side in SIDES)
    with_outer = {sticker.split("-")[0] for sticker in readings if _category(sticker) == "outer"}
    pieces = [row["wanted"] for row in rows]
    are_covered = [_category(piece) in ("top", "dress") and piece.split("-")[0] in with_outer for piece in pieces]
    return pair_up(wanted, owned, [_category(piece) for piece in pieces], are_covered)


def fit(graded: list[Row], readings: dict[str, Reading]) -> Matcher:
    # A garment that is filed under another category is never offered.
    rows = [row for row in graded if filed_under(readings[row["owned"]]) == _category(row["wanted"])]
    pairs, grades = pairs_of(rows, readings), Tensor([GRADES[row["grade"]] for row in rows])
    is_in_batch = Tensor([[row["batch"] == batch for batch in BATCHES] for row in rows])
    counts = is_in_batch @ Tensor(list(BATCHES.values()))
    matcher, standards = Matcher(pairs), nn.Parameter(torch.zeros(len(BATCHES) - 1, 2))
    optimiser = torch.optim.Adam([*matcher.parameters(), standards], 0.12, betas=(0.8, 0.95))
    schedule = torch.optim.lr_scheduler.LinearLR(optimiser, 1, 0, STEPS)
    for _ in range(STEPS):
        optimiser.zero_grad()
        steeper, kinder = (is_in_batch[:, :-1] @ standards).T
        logits = (1 + steeper) * matcher(pairs) + kinder
        loss = functional.binary_cross_entropy_with_logits(logits, grades, counts, reduction="sum")
        (loss + matcher.restraint()).backward()
        optimiser.step()
        schedule.step()
    return matcher


def export(matcher: Matcher, directions: Tensor) -> None:
    def rounded(values: Tensor, decimals: int = 4) -> list[float]:
        return values.double().round(decimals=decimals).tolist()

    def named(names: Iterable[str], values: Iterable[object]) -> object:
        return dict(zip(names, values, strict=True))

    def weights_of(circumstance: str) -> object:
        """A category's weights, or what another circumstance multiplies them by."""
        holds = Tensor([each == circumstance for each in CIRCUMSTANCES])
        if circumstance in CATEGORIES:
            return matcher.weights(holds)
        return named(WEIGHTS, (holds @ matcher.own_weights).exp())

    learned = {
        "powers": named(SIDES, [named(ATTRIBUTES, powers) for powers in matcher.powers.exp().T]),
        "affinities": {name: matcher.affinity(name) for name in ATTRIBUTES},
        "weights": {circumstance: weights_of(circumstance) for circumstance in CIRCUMSTANCES},
        "shadeCosts": matcher.shade_costs.exp(),
        "leanings": named(SIDES, matcher.leanings),
        "lookDirections": rounded(directions.T, 2),
    }
    (MODELS / "match.json").write_text(json.dumps(learned, separators=(",", ":"), default=rounded))


def main() -> None:
    with (Path(__file__).parent / "pairs.csv").open() as table:
        rows = list(csv.DictReader(table))
    pieces = [each for each in all_examples() if (each.source, each.version) in AS_IN_USE and "kind" in each.labels]
    pooled = np.stack([piece.features()[0] for piece in pieces])
    identities = torch.stack([served_identity(each) for each in pooled])
    groups = [piece.source + _category(piece.sticker) for piece in pieces]
    directions = look_directions(identities, torch.from_numpy(pooled), groups)
    odds, looks = unseen_readings(), functional.normalize(identities @ directions)
    readings = {piece.sticker: odds[piece.sticker] | {"look": look} for piece, look in zip(pieces, looks, strict=True)}
    export(fit(rows, readings), directions)


if __name__ == "__main__":
    main()
